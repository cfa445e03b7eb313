import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { ProgressBar } from '../../component/ProgressBar';
import { SPACING } from '../../component/theme/tokens';
import type { ChecklistItem } from '../../utils/model/review';

/** Renders nothing for an empty checklist. */
export function ChecklistProgress({ checklist }: { checklist: readonly ChecklistItem[] }): ReactNode {
  if (checklist.length === 0) return null;
  const doneCount = checklist.filter((item) => item.done).length;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar accessibilityLabel="Checklist progress" progress={doneCount / checklist.length} />
      </View>
      <AppText variant="smallStrong" color={doneCount === checklist.length ? 'success' : 'textMuted'}>
        {doneCount} of {checklist.length} done
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
