import { memo, type ReactNode } from 'react';
import { View, type Insets } from 'react-native';

import { AppText } from '../../../component/AppText';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { SPACING } from '../../../component/theme/tokens';
import { Touchable } from '../../../component/Touchable';
import { useAppSelector } from '../../../redux/hooks';
import { selectRegisterValue } from '../../../redux/layout/layoutSelectors';
import {
  formatDigits,
  formatLiteral,
  RADIX_LABELS,
  RADIX_NAMES,
  type Radix,
} from '../../../utils/bits/formatValue';
import { ValueDigits } from './ValueDigits';

type ValueRowProps = {
  radix: Radix;
  ownerId: string;
  width: number;
  rowWidth: number;
  isActive: boolean;
  /** Typed text that is not a valid value. It is shown instead of the value. */
  invalidText: string | null;
  onPress: () => void;
  onLongPress: () => void;
};

const LABEL_WIDTH = 32;
const CARET_SPACE = 4;

/** The outer rows extend over the card's padding. The keypad has a full-size button for each radix. */
const HIT_SLOPS: Record<Radix, Insets> = { 16: { top: SPACING.sm }, 10: {}, 2: { bottom: SPACING.sm } };

const RadixLabel = memo(function RadixLabel({
  radix,
  isActive,
}: Pick<ValueRowProps, 'radix' | 'isActive'>): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant={isActive ? 'monoTinyStrong' : 'monoTiny'}
      color={isActive ? 'text' : 'textMuted'}
      allowFontScaling={false}
      style={styles.label}
    >
      {RADIX_LABELS[radix]}
    </AppText>
  );
});

export function ValueRow({
  radix,
  ownerId,
  width,
  rowWidth,
  isActive,
  invalidText,
  onPress,
  onLongPress,
}: ValueRowProps): ReactNode {
  const styles = useStyles();
  const registerValue = useAppSelector((state) => selectRegisterValue(state, ownerId));
  const digits = formatDigits(registerValue, radix, width);
  const spokenValue = radix === 16 ? formatLiteral(registerValue, radix, width) : digits;
  return (
    <Touchable
      aria-label={`Edit ${RADIX_NAMES[radix]} value, ${spokenValue}`}
      onPress={onPress}
      onLongPress={onLongPress}
      hitSlop={HIT_SLOPS[radix]}
      style={[styles.row, radix === 16 && styles.hexRow, { maxWidth: rowWidth }]}
    >
      <RadixLabel radix={radix} isActive={isActive} />
      {invalidText === null ? (
        <ValueDigits digits={digits} radix={radix} availableWidth={rowWidth - LABEL_WIDTH - CARET_SPACE} />
      ) : (
        <AppText variant="monoStrong" color="error" numberOfLines={3} style={styles.invalidText}>
          {invalidText}
        </AppText>
      )}
      {isActive && invalidText === null && <View style={styles.caret} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 24, paddingVertical: 2 },
  hexRow: { minHeight: 36, paddingVertical: 0 },
  label: { width: LABEL_WIDTH },
  invalidText: { flex: 1 },
  caret: {
    alignSelf: 'stretch',
    width: 2,
    marginLeft: 2,
    marginVertical: 4,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
