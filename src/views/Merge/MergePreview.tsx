import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { Card } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { describeLayout } from '../../utils/layout/describeLayout';
import type { Field } from '../../utils/model/field';
import type { Layout } from '../../utils/model/register';

function LayoutCaption({ title, layout }: { title: string; layout: Layout }): ReactNode {
  return (
    <View style={styles.caption}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color="textMuted">
        {describeLayout(layout)}
      </AppText>
    </View>
  );
}

export function MergePreview({ target, addedFields }: { target: Layout; addedFields: Field[] }): ReactNode {
  const mergedLayout = { width: target.width, fields: [...target.fields, ...addedFields] };
  return (
    <Card style={styles.card}>
      <LayoutCaption title="Now" layout={target} />
      <LayoutStrip layout={target} />
      <LayoutStrip layout={mergedLayout} />
      <LayoutCaption title="After merge" layout={mergedLayout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
