import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { CARD_PADDING } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { describeBitRanges, type BitRange } from '../../utils/bits/bitRange';

type UnassignedRangeRowProps = {
  bitRange: BitRange;
  /** The warning above already names a range that is the only one. */
  isOnlyRange: boolean;
  onCreateField: () => void;
  onMarkReserved: () => void;
};

export function UnassignedRangeRow({
  bitRange,
  isOnlyRange,
  onCreateField,
  onMarkReserved,
}: UnassignedRangeRowProps): ReactNode {
  const rangeText = describeBitRanges([bitRange]);
  return (
    <View style={styles.row}>
      {!isOnlyRange && (
        <AppText variant="label" style={styles.range}>
          {upperFirst(rangeText)}
        </AppText>
      )}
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
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  range: { flexGrow: 1, minWidth: 56 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.sm },
});
