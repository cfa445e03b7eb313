import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldValueChange } from '../../utils/diff/diffValues';
import { formatFieldValue, getValueLabel } from '../../utils/layout/decodeField';
import { AppText } from '../AppText';
import { RowGroup } from '../layout/Card';
import { SPACING } from '../theme/tokens';
import { FieldRow } from './FieldRow';

function describeLabelChange({ field, before, after }: FieldValueChange): string | undefined {
  const beforeLabel = getValueLabel(field, before);
  const afterLabel = getValueLabel(field, after);
  if (beforeLabel === null && afterLabel === null) return undefined;
  return `${beforeLabel ?? '(no label)'} → ${afterLabel ?? '(no label)'}`;
}

/** One row per changed field: "COUNT 512 → 1024". Renders nothing without changes. */
export function FieldValueChanges({ changes }: { changes: readonly FieldValueChange[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <RowGroup>
      {changes.map((change) => (
        <FieldRow
          key={change.field.id}
          field={change.field}
          subtitle={describeLabelChange(change)}
          trailing={
            <View style={styles.values}>
              <AppText variant="mono" color="textMuted">
                {formatFieldValue(change.field, change.before)} →
              </AppText>
              <AppText variant="monoStrong">{formatFieldValue(change.field, change.after)}</AppText>
            </View>
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
