import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHex } from '../../utils/bits/formatValue';
import type { AmbiguousValue } from '../../utils/bits/parseValue';
import { Button } from '../Button';
import { SPACING } from '../theme/tokens';

type RadixChoiceProps = { ambiguousValue: AmbiguousValue; onChoose: (value: bigint) => void };

/** Asks whether text such as "0b11" is hex or binary. */
export function RadixChoice({ ambiguousValue, onChoose }: RadixChoiceProps): ReactNode {
  const options = [
    { radixName: 'Binary', value: ambiguousValue.binaryValue },
    { radixName: 'Hex', value: ambiguousValue.hexValue },
  ];
  return (
    <View style={styles.row}>
      {options.map(({ radixName, value }) => (
        <Button
          key={radixName}
          label={`${radixName}: ${formatHex(value)}`}
          variant="secondary"
          size="small"
          isExpanded
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
