import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { FieldColorBar } from '../../component/fields/FieldRow';
import { useCharacterWidth } from '../../component/theme/useCharacterWidth';
import { CARD_PADDING } from '../../component/layout/Card';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { formatBitRange, isValidRange } from '../../utils/bits/bitRange';
import { getFieldMask } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { isReserved, type Field } from '../../utils/model/field';
import { FieldValueButton } from './FieldValueButton';

type DecodedFieldRowProps = {
  ownerId: string;
  field: Field;
  width: number;
  onFieldPress: (field: Field) => void;
  onValuePress: (field: Field, fieldValue: bigint) => void;
};

/** The padding, color bar and gap before the text, and a point for rounding. */
const TEXT_INSET = CARD_PADDING + SPACING.xs + SPACING.md + 1;

function describePosition(field: Field, width: number): { rangeText: string; maskText: string } {
  const rangeText = `${formatBitRange(field)} ${field.access}`;
  if (!isValidRange(field, width)) return { rangeText, maskText: 'Invalid range' };

  const maskText = formatHex(getFieldMask(field), width);
  const shiftText = `shift\u00A0${field.lsb}`;
  // A 64-bit mask fills its line.
  if (width === 64) return { rangeText: `${rangeText} · ${shiftText}`, maskText };
  return { rangeText, maskText: `${maskText} · ${shiftText}` };
}

export const DecodedFieldRow = memo(function DecodedFieldRow({
  ownerId,
  field,
  width,
  onFieldPress,
  onValuePress,
}: DecodedFieldRowProps): ReactNode {
  const styles = useStyles();
  const characterWidth = useCharacterWidth('monoSmall');
  const { rangeText, maskText } = describePosition(field, width);
  // The value moves to a line of its own before it would split the mask.
  const definitionWidth = TEXT_INSET + formatHex(0n, width).length * characterWidth;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Edit ${field.name}`}
        accessibilityHint={`${rangeText}, ${maskText}`}
        onPress={() => onFieldPress(field)}
        style={[styles.definition, { flexBasis: definitionWidth }]}
        pressedStyle={styles.pressed}
      >
        <FieldColorBar field={field} />
        <View style={styles.textBlock}>
          <View style={styles.titleLine}>
            <AppText
              variant="monoStrong"
              color={isReserved(field) ? 'textMuted' : 'text'}
              style={styles.name}
            >
              {field.name}
            </AppText>
            <AppText variant="monoSmall" color="textMuted">
              {rangeText}
            </AppText>
          </View>
          <AppText variant="monoSmall" color={isValidRange(field, width) ? 'textMuted' : 'error'}>
            {maskText}
          </AppText>
        </View>
      </Touchable>
      <FieldValueButton ownerId={ownerId} field={field} onPress={onValuePress} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  pressed: { backgroundColor: colors.surfaceRaised },
  definition: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: CARD_PADDING,
    paddingVertical: 9,
  },
  textBlock: { flex: 1, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
}));
