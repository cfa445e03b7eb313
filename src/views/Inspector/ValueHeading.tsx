import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { SPACING } from '../../component/theme/tokens';

export function ValueHeading({ label, valueText }: { label: string; valueText: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText variant="monoStrong" selectable>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
});
