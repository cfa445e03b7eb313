import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { LayoutStrip } from '../../../component/fields/LayoutStrip';
import { SPACING } from '../../../component/theme/tokens';
import { describeLayout } from '../../../utils/layout/describeLayout';
import type { Layout } from '../../../utils/model/register';

export function LayoutSummary({ layout, badge }: { layout: Layout; badge?: ReactNode }): ReactNode {
  return (
    <View style={styles.summary}>
      <LayoutStrip layout={layout} />
      <View style={styles.details}>
        <AppText variant="caption" color="textMuted">
          {describeLayout(layout)}
        </AppText>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingTop: 6 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: 22,
  },
});
