import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { Badge } from '../../component/Badge';
import { Button } from '../../component/Button';
import { BottomBar } from '../../component/layout/BottomBar';
import { List } from '../../component/layout/List';
import { ListRow } from '../../component/layout/ListRow';
import type { ImportSource } from '../../utils/importJob/importSource';
import type { PlannedItem } from '../../utils/importJob/planImport';
import { formatCount } from '../../utils/text/formatCount';
import { AppScreen } from '../shared/AppScreen';
import { useHardwareBack } from '../shared/useHardwareBack';
import { ImportStatus } from './ImportStatus';
import { useImportJob } from './useImportJob';

type ImportJobViewProps = {
  title: string;
  /** Must not change while the view is mounted. */
  source: ImportSource;
  /** Singular, such as "register". */
  itemNoun: string;
  /** Shown above the status. */
  summary?: ReactNode;
  /** Skips the preview, for a flow that has shown its own. */
  isAutoStarted?: boolean;
  /** Called when the user leaves before every item is saved. */
  onCancel: () => void;
  onDone: () => void;
  /** Offers to open the project after an import of exactly one. */
  onOpenProject?: (projectId: string) => void;
};

function ItemRow({ plannedItem, isStarted }: { plannedItem: PlannedItem; isStarted: boolean }): ReactNode {
  const { item, name, createdId } = plannedItem;
  const badge = createdId ? (
    <Badge label="Saved" tone="success" icon="check" />
  ) : (
    isStarted && <Badge label="Waiting" />
  );
  return <ListRow title={name} subtitle={item.summary} trailing={badge} />;
}

/** A whole screen that previews `source` and imports it, with progress, failure, retry and success states. */
export function ImportJobView({
  title,
  source,
  itemNoun,
  summary,
  isAutoStarted = false,
  onCancel,
  onDone,
  onOpenProject,
}: ImportJobViewProps): ReactNode {
  const { state, plannedItems, startImport, stopImport } = useImportJob(source, isAutoStarted);
  const { status } = state;
  const createdIds = plannedItems.map(({ createdId }) => createdId).filter((createdId) => createdId !== null);
  const closeView = status === 'completed' ? onDone : onCancel;
  useHardwareBack(true, closeView);

  // The status scrolls with the list, so a new one is brought into view.
  const listRef = useRef<FlashListRef<PlannedItem>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [status]);

  function renderButtons(): ReactNode {
    const [projectId] = createdIds;
    if (status === 'completed' && onOpenProject && projectId && createdIds.length === 1) {
      return (
        <>
          <Button label="Done" variant="secondary" onPress={closeView} />
          <Button label="Open project" isExpanded onPress={() => onOpenProject(projectId)} />
        </>
      );
    }
    if (status === 'completed') return <Button label="Done" isExpanded onPress={closeView} />;
    if (status === 'saving') {
      return (
        <>
          <Button label="Stop" variant="secondary" onPress={stopImport} />
          <Button label="Importing…" isBusy isExpanded onPress={startImport} />
        </>
      );
    }
    const startLabels = {
      previewing: `Import ${formatCount(plannedItems.length, itemNoun)}`,
      cancelled: 'Resume import',
      failed: 'Retry import',
    };
    const isResumable = status === 'previewing' && createdIds.length > 0;
    return (
      <>
        <Button label="Cancel" variant="secondary" onPress={closeView} />
        <Button label={startLabels[isResumable ? 'cancelled' : status]} isExpanded onPress={startImport} />
      </>
    );
  }

  return (
    <AppScreen
      title={title}
      subtitle={source.fileName}
      backIcon="close"
      onBack={closeView}
      footer={<BottomBar>{renderButtons()}</BottomBar>}
    >
      <List
        ref={listRef}
        items={plannedItems}
        getKey={({ item }) => item.key}
        renderItem={(plannedItem) => (
          <ItemRow plannedItem={plannedItem} isStarted={status !== 'previewing'} />
        )}
        header={
          <>
            {summary}
            <ImportStatus
              state={state}
              savedCount={createdIds.length}
              itemCount={plannedItems.length}
              itemNoun={itemNoun}
            />
          </>
        }
      />
    </AppScreen>
  );
}
