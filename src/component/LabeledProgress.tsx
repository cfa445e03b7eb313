import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { SPACING } from './theme/tokens';

type LabeledProgressProps = {
  label: string;
  /** Defaults to the percentage. */
  detail?: string;
  /** From 0 to 1. */
  progress: number;
};

export function LabeledProgress({ label, detail, progress }: LabeledProgressProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail ?? `${Math.round(progress * 100)}%`}
        </AppText>
      </View>
      <ProgressBar progress={progress} accessibilityLabel={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
