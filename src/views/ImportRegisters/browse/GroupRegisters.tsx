import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '../../../component/EmptyState';
import { useTheme } from '../../../component/theme/ThemeProvider';
import { getUserMessage } from '../../../utils/errors/UserFacingError';
import type { CatalogGroup } from '../../../utils/importers/registerCatalog';
import type { RegisterListing } from '../../../utils/importers/registerListing';
import type { TaskState } from '../../shared/useTaskState';
import { CatalogList, type SharedListProps } from './CatalogList';

type GroupRegistersProps = SharedListProps & { group: CatalogGroup; listing: TaskState<RegisterListing> };

export function GroupRegisters({ group, listing, ...listProps }: GroupRegistersProps): ReactNode {
  const { colors } = useTheme();
  const sections = useMemo(
    () => (listing.status === 'completed' ? [{ group, entries: listing.result.entries }] : []),
    [group, listing],
  );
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
  if (entries.length > 0) return <CatalogList sections={sections} {...listProps} />;
  const message = adjustments[0]?.message ?? `The file describes no registers for ${group.name}.`;
  return <EmptyState icon="chip" title="No registers" message={message} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
