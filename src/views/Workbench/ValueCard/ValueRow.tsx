import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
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
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 23 },
  hexRow: { minHeight: 38 },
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
