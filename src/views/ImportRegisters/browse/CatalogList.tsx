import type { FlashListRef } from '@shopify/flash-list';
import countBy from 'lodash/countBy';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';

import { List } from '../../../component/layout/List';
import type { CatalogGroup } from '../../../utils/importers/registerCatalog';
import type { RegisterEntry } from '../../../utils/importers/registerListing';
import type { CatalogSection } from '../../../utils/importers/searchCatalog';
import type { RegisterSelection } from '../useRegisterSelection';
import { GroupRow } from './GroupRow';
import { RegisterRow } from './RegisterRow';
import { SectionHeading } from './SectionHeading';

export type SharedListProps = {
  selection: RegisterSelection;
  footer: ReactElement;
  onOpenGroup: (group: CatalogGroup) => void;
};

type CatalogListProps = SharedListProps & {
  groups?: readonly CatalogGroup[];
  sections?: readonly CatalogSection[];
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

function createRows(groups: readonly CatalogGroup[] = [], sections: readonly CatalogSection[] = []): Row[] {
  return groups
    .map((group): Row => ({ kind: 'group', key: group.name, group }))
    .concat(sections.flatMap(createSectionRows));
}

/** Lists `groups`, then the registers of `sections`. A new array for either returns the list to the top. */
export function CatalogList({
  groups,
  sections,
  selection,
  footer,
  onOpenGroup,
}: CatalogListProps): ReactNode {
  const rows = useMemo(() => createRows(groups, sections), [groups, sections]);
  const selectedCounts = useMemo(
    () => new Map(Object.entries(countBy(selection.registers, ({ register }) => register.groupName))),
    [selection.registers],
  );
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [rows]);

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
        const isSelected = selection.isSelected(row.entry);
        return (
          <RegisterRow
            entry={row.entry}
            groupName={row.groupName}
            isSelected={isSelected}
            onToggle={isSelected ? selection.deselectEntries : selection.selectEntries}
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
