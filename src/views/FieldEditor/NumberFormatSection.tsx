import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Icon } from '../../component/Icon';
import { InlineError } from '../../component/inputs/InlineError';
import { NumberColumns } from '../../component/inputs/NumberColumns';
import { SegmentedControl } from '../../component/inputs/SegmentedControl';
import { Stepper } from '../../component/inputs/Stepper';
import { TextField } from '../../component/inputs/TextField';
import { DECIMAL_KEYBOARD_TYPE } from '../../component/keyboard/keyboardTypes';
import { CARD_PADDING, RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { SPACING } from '../../component/theme/tokens';
import { getFieldWidth } from '../../utils/bits/bitRange';
import { parseInteger } from '../../utils/bits/parseInteger';
import type { NumberFormatErrors, NumberFormatForm } from '../../utils/forms/numberFormatForm';
import type { Field } from '../../utils/model/field';
import { MAX_DECIMAL_LENGTH, MAX_REGISTER_WIDTH, MAX_UNIT_LENGTH } from '../../utils/model/limits';
import { describeNumberFormat } from '../../utils/numberFormat/describeNumberFormat';
import { getFixedPointScale, getFractionBitCount } from '../../utils/numberFormat/fractionBits';
import { describeScaledRange } from '../../utils/numberFormat/parseScaledValue';

type NumberFormatSectionProps = {
  form: NumberFormatForm;
  errors: NumberFormatErrors;
  field: Field | null;
  onChange: (changes: Partial<NumberFormatForm>) => void;
};

const ENCODINGS = [
  { value: 'unsigned', label: 'Unsigned' },
  { value: 'signed', label: 'Signed' },
  { value: 'float', label: 'Float' },
] as const;

const DECIMAL_INPUT_PROPS = {
  isCode: true,
  keyboardType: DECIMAL_KEYBOARD_TYPE,
  maxLength: MAX_DECIMAL_LENGTH,
  selectTextOnFocus: true,
} as const;

export function NumberFormatSection({ form, errors, field, onChange }: NumberFormatSectionProps): ReactNode {
  const [isOpened, setIsOpened] = useState(false);
  const hasError = Object.values(errors).some(Boolean);
  const isExpanded = isOpened || hasError;
  const numberFormat = field?.numberFormat;
  const summary = numberFormat ? describeNumberFormat(numberFormat) : 'Unsigned integer';

  function changeFractionBits(text: string): void {
    const fractionBitCount = parseInteger(text || '0', MAX_REGISTER_WIDTH);
    if (fractionBitCount !== null) onChange({ scale: getFixedPointScale(fractionBitCount) });
  }

  return (
    <RowGroup>
      <ListRow
        accessibilityLabel="Number format"
        aria-expanded={isExpanded}
        title="Number format"
        subtitle={hasError || !field ? 'Sign, scale, offset and unit' : summary}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textMuted" />}
        onPress={() => setIsOpened(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.inputs}>
          <SegmentedControl
            accessibilityLabel="Encoding"
            segments={ENCODINGS}
            value={form.encoding}
            onChange={(encoding) => onChange({ encoding })}
          />
          <InlineError message={errors.encoding} />
          <NumberColumns texts={[form.scale]}>
            <TextField
              label="Scale"
              value={form.scale}
              error={errors.scale}
              onChangeText={(scale) => onChange({ scale })}
              {...DECIMAL_INPUT_PROPS}
            />
            <Stepper
              label="Fraction bits"
              value={String(getFractionBitCount(form.scale) ?? '')}
              min={0}
              max={MAX_REGISTER_WIDTH}
              onChangeText={changeFractionBits}
            />
          </NumberColumns>
          <NumberColumns texts={[form.valueOffset]}>
            <TextField
              label="Offset"
              value={form.valueOffset}
              error={errors.valueOffset}
              onChangeText={(valueOffset) => onChange({ valueOffset })}
              {...DECIMAL_INPUT_PROPS}
            />
            <TextField
              label="Unit"
              placeholder="None"
              isCode
              maxLength={MAX_UNIT_LENGTH}
              value={form.unit}
              onChangeText={(unit) => onChange({ unit })}
            />
          </NumberColumns>
          <AppText variant="caption" color="textMuted">
            Value = raw × scale + offset.
            {numberFormat &&
              numberFormat.encoding !== 'float' &&
              `\nRange: ${describeScaledRange(getFieldWidth(field), numberFormat)}.`}
          </AppText>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: SPACING.md, padding: CARD_PADDING },
});
