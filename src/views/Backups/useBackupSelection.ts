import { useCallback, useMemo, useState } from 'react';

import { selectBackupItems } from '../../redux/backups/backupSelectors';
import { getItemRecord, type BackupItem } from '../../utils/backup/backupItem';
import { measureBackupItems, type SizedItem } from '../../utils/backup/serializeBackup';
import { runTask, type TaskOptions } from '../../utils/tasks/runTask';
import { useFocusedSelector } from '../shared/useFocusedSelector';
import { useTaskState } from '../shared/useTaskState';

export type BackupSelection = {
  items: BackupItem[];
  selectedCount: number;
  /** `undefined` until the items are measured. */
  selectedItems: SizedItem[] | undefined;
  getSizeBytes: (item: BackupItem) => number | undefined;
  isSelected: (item: BackupItem) => boolean;
  setSelected: (items: readonly BackupItem[], isSelected: boolean) => void;
};

/** Every item starts selected, so a complete backup is the default. */
export function useBackupSelection(): BackupSelection {
  // An import above this screen changes the items with every commit. They are measured once, on return.
  const items = useFocusedSelector(selectBackupItems);
  const measurement = useTaskState(
    useCallback((options: TaskOptions) => runTask(measureBackupItems(items), options), [items]),
  );
  const sizedItems = measurement.status === 'completed' ? measurement.result : undefined;
  const sizesByItem = useMemo(
    () => new Map(sizedItems?.map(({ item, sizeBytes }) => [item, sizeBytes])),
    [sizedItems],
  );

  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const isSelected = (item: BackupItem): boolean => !excludedIds.has(getItemRecord(item).id);

  function setSelected(changedItems: readonly BackupItem[], isIncluded: boolean): void {
    const nextExcludedIds = new Set(excludedIds);
    for (const { id } of changedItems.map(getItemRecord)) {
      if (isIncluded) nextExcludedIds.delete(id);
      else nextExcludedIds.add(id);
    }
    setExcludedIds(nextExcludedIds);
  }

  return {
    items,
    selectedCount: items.filter(isSelected).length,
    selectedItems: sizedItems?.filter(({ item }) => isSelected(item)),
    getSizeBytes: (item) => sizesByItem.get(item),
    isSelected,
    setSelected,
  };
}
