import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { FieldColorBar } from '../../component/fields/FieldRow';
import { CARD_PADDING } from '../../component/layout/Card';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { useAppSelector } from '../../redux/hooks';
import { selectRegisterValue } from '../../redux/layout/layoutSelectors';
import { formatBitRange } from '../../utils/bits/bitRange';
import { getFieldMask } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { decodeFieldValue, findChoice, formatFieldValue } from '../../utils/layout/decodeField';
import { isReserved, type Field } from '../../utils/model/field';
import { formatScaledValue } from '../../utils/numberFormat/scaledValue';

type DecodedFieldRowProps = {
  ownerId: string;
  field: Field;
  width: number;
  onFieldPress: (field: Field) => void;
  onValuePress: (field: Field, fieldValue: bigint) => void;
};

const MAX_LARGE_VALUE_LENGTH = 8;

export const DecodedFieldRow = memo(function DecodedFieldRow({
  ownerId,
  field,
  width,
  onFieldPress,
  onValuePress,
}: DecodedFieldRowProps): ReactNode {
  const styles = useStyles();
  const fieldValue = useAppSelector((state) =>
    decodeFieldValue(selectRegisterValue(state, ownerId), field, width),
  );
  const rangeText = `${formatBitRange(field)} ${field.access}`;
  const maskText =
    fieldValue === null
      ? 'Invalid range'
      : `${formatHex(getFieldMask(field), width)} · shift\u00A0${field.lsb}`;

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
          <AppText variant="monoSmall" color={fieldValue === null ? 'error' : 'textMuted'}>
            {maskText}
          </AppText>
        </View>
      </Touchable>
      {fieldValue !== null && (
        <ValueButton field={field} fieldValue={fieldValue} onPress={() => onValuePress(field, fieldValue)} />
      )}
    </View>
  );
});

type ValueButtonProps = { field: Field; fieldValue: bigint; onPress: () => void };

function ValueButton({ field, fieldValue, onPress }: ValueButtonProps): ReactNode {
  const styles = useStyles();
  const valueText = formatFieldValue(field, fieldValue);
  const labels = [findChoice(field, fieldValue)?.label ?? null, formatScaledValue(field, fieldValue)].filter(
    (label) => label !== null,
  );
  return (
    <Touchable
      aria-label={[`${field.name} value`, valueText, ...labels].join(', ')}
      onPress={onPress}
      style={styles.value}
      pressedStyle={styles.pressed}
    >
      {labels.map((label, index) => (
        <Badge key={index} label={label} field={field} />
      ))}
      <AppText
        variant={valueText.length > MAX_LARGE_VALUE_LENGTH ? 'monoCaption' : 'monoLarge'}
        color={isReserved(field) ? 'textMuted' : 'text'}
        style={styles.name}
      >
        {valueText}
      </AppText>
    </Touchable>
  );
}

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
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    rowGap: 2,
    minWidth: 56,
    maxWidth: '48%',
    paddingLeft: SPACING.sm,
    paddingRight: CARD_PADDING,
    paddingVertical: SPACING.xs,
  },
}));
