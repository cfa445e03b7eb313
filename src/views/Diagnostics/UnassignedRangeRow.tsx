import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { CARD_PADDING } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { describeBitRanges, type BitRange } from '../../utils/bits/bitRange';

type UnassignedRangeRowProps = { bitRange: BitRange; onCreateField: () => void; onMarkReserved: () => void };

export function UnassignedRangeRow({
  bitRange,
  onCreateField,
  onMarkReserved,
}: UnassignedRangeRowProps): ReactNode {
  const rangeText = describeBitRanges([bitRange]);
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.range}>
        {upperFirst(rangeText)}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Create field"
          accessibilityLabel={`Create field, ${rangeText}`}
          variant="secondary"
          size="small"
          onPress={onCreateField}
        />
        <Button
          label="Mark reserved"
          accessibilityLabel={`Mark reserved, ${rangeText}`}
          variant="secondary"
          size="small"
          onPress={onMarkReserved}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  range: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.sm },
});
