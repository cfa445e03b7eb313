import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../component/AppText';
import { Touchable } from '../../../component/Touchable';
import {
  formatDigits,
  formatLiteral,
  RADIX_LABELS,
  RADIX_NAMES,
  type Radix,
} from '../../../utils/bits/formatValue';
import { DigitGroups } from './DigitGroups';

type ValueRowProps = {
  radix: Radix;
  registerValue: bigint;
  width: number;
  rowWidth: number;
  isActive: boolean;
  /** Typed text that is not a valid value. It is shown instead of the value. */
  invalidText: string | null;
  onPress: () => void;
  onLongPress: () => void;
};

const LABEL_WIDTH = 34;

export function ValueRow({
  radix,
  registerValue,
  width,
  rowWidth,
  isActive,
  invalidText,
  onPress,
  onLongPress,
}: ValueRowProps): ReactNode {
  const digits = formatDigits(registerValue, radix, width);
  const spokenValue = radix === 16 ? formatLiteral(registerValue, radix, width) : digits;
  return (
    <Touchable
      aria-label={`Edit ${RADIX_NAMES[radix]} value, ${spokenValue}`}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, radix === 16 && styles.hexRow, { maxWidth: rowWidth }]}
    >
      <AppText
        variant={isActive ? 'monoTinyStrong' : 'monoTiny'}
        color={isActive ? 'text' : 'textMuted'}
        allowFontScaling={false}
        style={styles.label}
      >
        {RADIX_LABELS[radix]}
      </AppText>
      {invalidText === null ? (
        <DigitGroups digits={digits} radix={radix} availableWidth={rowWidth - LABEL_WIDTH} />
      ) : (
        <AppText variant="monoStrong" color="error" numberOfLines={3} style={styles.invalidText}>
          {invalidText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 23 },
  hexRow: { minHeight: 38 },
  label: { width: LABEL_WIDTH },
  invalidText: { flex: 1 },
});
