import type { FlashListRef } from '@shopify/flash-list';
import countBy from 'lodash/countBy';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import { List } from '../../component/layout/List';
import type { CatalogGroup } from '../../utils/importers/registerCatalog';
import type { RegisterEntry } from '../../utils/importers/registerListing';
import type { CatalogSection } from '../../utils/importers/searchCatalog';
import { GroupRow, SectionHeading } from './GroupRows';
import { RegisterRow } from './RegisterRow';
import type { RegisterSelection } from './useRegisterSelection';

export type SharedListProps = {
  selection: RegisterSelection;
  footer: ReactElement;
  onOpenGroup: (group: CatalogGroup) => void;
};

type CatalogListProps = SharedListProps & {
  groups: readonly CatalogGroup[];
  sections: readonly CatalogSection[];
  /** The list returns to the top when this changes. */
  contentKey?: unknown;
};

type Row = { key: string } & (
  | { kind: 'group'; group: CatalogGroup }
  | { kind: 'heading'; section: CatalogSection }
  | { kind: 'register'; entry: RegisterEntry; groupName: string }
);

function createSectionRows(section: CatalogSection): Row[] {
  const groupName = section.group.name;
  return [
    { kind: 'heading', key: `${groupName}/`, section },
    ...section.entries.map((entry): Row => ({
      kind: 'register',
      key: `${groupName}/${entry.metadata.name}`,
      entry,
      groupName,
    })),
  ];
}

/** Lists `groups` as rows that open, then the registers of each section as checkboxes. */
export function CatalogList({
  groups,
  sections,
  contentKey,
  selection,
  footer,
  onOpenGroup,
}: CatalogListProps): ReactNode {
  const { registersByEntry, selectEntries, deselectEntries } = selection;
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [contentKey]);

  const rows = groups
    .map((group): Row => ({ kind: 'group', key: group.name, group }))
    .concat(sections.flatMap(createSectionRows));
  const selectedCounts = new Map(
    Object.entries(countBy([...registersByEntry.keys()], ({ metadata }) => metadata.groupName)),
  );

  function renderRow(row: Row): ReactNode {
    switch (row.kind) {
      case 'group':
        return (
          <GroupRow
            group={row.group}
            selectedCount={selectedCounts.get(row.group.name) ?? 0}
            onOpen={onOpenGroup}
          />
        );
      case 'heading':
        return <SectionHeading section={row.section} selection={selection} />;
      case 'register': {
        const isSelected = registersByEntry.has(row.entry);
        return (
          <RegisterRow
            entry={row.entry}
            groupName={row.groupName}
            isSelected={isSelected}
            onToggle={isSelected ? deselectEntries : selectEntries}
          />
        );
      }
    }
  }

  return (
    <List
      ref={listRef}
      items={rows}
      getKey={(row) => row.key}
      getItemType={(row) => row.kind}
      isHeading={(row) => row.kind === 'heading'}
      renderItem={renderRow}
      footer={footer}
    />
  );
}
