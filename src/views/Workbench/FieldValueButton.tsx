import type { ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { CARD_PADDING } from '../../component/layout/Card';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { useAppSelector } from '../../redux/hooks';
import { selectFieldValues } from '../../redux/layout/layoutSelectors';
import { findChoice, formatFieldValue } from '../../utils/layout/decodeField';
import { isReserved, type Field } from '../../utils/model/field';
import { formatScaledValue } from '../../utils/numberFormat/scaledValue';

type FieldValueButtonProps = {
  ownerId: string;
  field: Field;
  onPress: (field: Field, fieldValue: bigint) => void;
};

const MAX_LARGE_VALUE_LENGTH = 8;

/** A field's decoded value with its choice and scaled value. Renders nothing for an invalid range. */
export function FieldValueButton({ ownerId, field, onPress }: FieldValueButtonProps): ReactNode {
  const styles = useStyles();
  const fieldValue = useAppSelector((state) => selectFieldValues(state, ownerId).get(field.id));
  if (fieldValue === undefined) return null;

  const valueText = formatFieldValue(field, fieldValue);
  const isLongValue = valueText.length > MAX_LARGE_VALUE_LENGTH;
  const choiceLabel = findChoice(field, fieldValue)?.label ?? null;
  const labels = [choiceLabel, formatScaledValue(field, fieldValue)].filter((label) => label !== null);
  return (
    <Touchable
      aria-label={[`${field.name} value`, valueText, ...labels].join(', ')}
      onPress={() => onPress(field, fieldValue)}
      style={[styles.button, isLongValue && styles.wideButton]}
      pressedStyle={styles.pressed}
    >
      {labels.map((label, index) => (
        <Badge key={index} label={label} field={field} />
      ))}
      <AppText
        variant={isLongValue ? 'monoCaption' : 'monoLarge'}

        color={isReserved(field) ? 'textMuted' : 'text'}
        style={styles.value}
      >
        {valueText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    rowGap: 2,
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '48%',
    paddingLeft: SPACING.sm,
    paddingRight: CARD_PADDING,
    paddingVertical: SPACING.xs,
  },
  wideButton: { maxWidth: '100%' },
  pressed: { backgroundColor: colors.surfaceRaised },
  value: { flexShrink: 1 },
}));
