import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { FieldColorBar } from '../../component/fields/FieldRow';
import { CARD_PADDING } from '../../component/layout/Card';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, SPACING } from '../../component/theme/tokens';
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

export const DecodedFieldRow = memo(function DecodedFieldRow({
  ownerId,
  field,
  width,
  onFieldPress,
  onValuePress,
}: DecodedFieldRowProps): ReactNode {
  const styles = useStyles();
  const isRangeValid = isValidRange(field, width);
  const rangeText = `${formatBitRange(field)} ${field.access}`;
  const maskText = isRangeValid
    ? `${formatHex(getFieldMask(field), width)} · shift\u00A0${field.lsb}`
    : 'Invalid range';

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Edit ${field.name}`}
        accessibilityHint={`${rangeText}, ${maskText}`}
        onPress={() => onFieldPress(field)}
        style={styles.definition}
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
          <AppText
            variant="monoSmall"
            color={isRangeValid ? 'textMuted' : 'error'}
            maxFontSizeMultiplier={width === 64 ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          >
            {maskText}
          </AppText>
        </View>
      </Touchable>
      <FieldValueButton ownerId={ownerId} field={field} onPress={onValuePress} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  pressed: { backgroundColor: colors.surfaceRaised },
  definition: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: CARD_PADDING,
    paddingVertical: 9,
  },
  textBlock: { flex: 1, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
}));
