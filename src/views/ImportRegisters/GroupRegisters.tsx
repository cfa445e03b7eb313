import { useCallback, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '../../component/EmptyState';
import { useTheme } from '../../component/theme/ThemeProvider';
import { getUserMessage } from '../../utils/errors/UserFacingError';
import type { CatalogGroup } from '../../utils/importers/registerCatalog';
import type { RegisterEntry, RegisterListing } from '../../utils/importers/registerListing';
import { runTask, type Task, type TaskOptions } from '../../utils/tasks/runTask';
import { useTaskState, type TaskState } from '../shared/useTaskState';
import { CatalogList, type SharedListProps } from './CatalogList';

type SelectEntries = (entries: RegisterEntry[]) => void;

function* listGroup(group?: CatalogGroup, selectSoleEntry?: SelectEntries): Task<RegisterListing> {
  const listing = group ? yield* group.listRegisters() : { entries: [], adjustments: [] };
  if (listing.entries.length === 1) selectSoleEntry?.(listing.entries);
  return listing;
}

/** Lists the registers of `group`, and calls `selectSoleEntry` if there is exactly one. */
export function useGroupListing(
  group?: CatalogGroup,
  selectSoleEntry?: SelectEntries,
): TaskState<RegisterListing> {
  return useTaskState(
    useCallback(
      (options: TaskOptions) => runTask(listGroup(group, selectSoleEntry), { signal: options.signal }),
      [group, selectSoleEntry],
    ),
  );
}

type GroupRegistersProps = SharedListProps & { group: CatalogGroup; listing: TaskState<RegisterListing> };

export function GroupRegisters({ group, listing, ...listProps }: GroupRegistersProps): ReactNode {
  const { colors } = useTheme();
  if (listing.status === 'running') {
    return (
      <ActivityIndicator
        aria-label={`Reading ${group.name}`}
        color={colors.textMuted}
        style={styles.spinner}
      />
    );
  }
  if (listing.status === 'failed') {
    const message = getUserMessage(listing.error, 'Its part of the file isn’t valid SVD.');
    return <EmptyState icon="file-alert-outline" title={`Can’t read ${group.name}`} message={message} />;
  }

  const { entries, adjustments } = listing.result;
  if (entries.length > 0) return <CatalogList groups={[]} sections={[{ group, entries }]} {...listProps} />;
  const message = adjustments[0]?.message ?? `The file describes no registers for ${group.name}.`;
  return <EmptyState icon="chip" title="No registers" message={message} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
