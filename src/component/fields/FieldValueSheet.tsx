import { useState, type ReactNode } from 'react';

import { formatBitRange, getFieldWidth } from '../../utils/bits/bitRange';
import { getMaxValue } from '../../utils/bits/fieldMath';
import { findChoice, formatFieldValue, getFieldRadix } from '../../utils/layout/decodeField';
import { evaluateFieldValueEntry, type FieldValueEntry } from '../../utils/layout/fieldValueEntry';
import type { Field } from '../../utils/model/field';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { InlineError } from '../inputs/InlineError';
import { NumberColumns } from '../inputs/NumberColumns';
import { NumberField } from '../inputs/NumberField';
import { TextField } from '../inputs/TextField';
import { DECIMAL_KEYBOARD_TYPE } from '../keyboard/keyboardTypes';
import { ListRow } from '../layout/ListRow';
import { ListSheet } from '../overlay/Sheet';

type FieldValueSheetProps = {
  field: Field;
  initialValue: bigint;
  /** Defaults to the field's range and access. */
  subtitle?: string;
  confirmLabel?: string;
  onSubmit: (fieldValue: bigint) => void;
};

const FLAG_LABELS = ['Clear', 'Set'];

function getOptions(field: Field): { value: bigint; label: string }[] {
  const fieldWidth = getFieldWidth(field);
  if (fieldWidth === 1) {
    return FLAG_LABELS.map((label, bit) => ({
      value: BigInt(bit),
      label: findChoice(field, BigInt(bit))?.label ?? label,
    }));
  }
  return field.choices
    .map(({ value, label }) => ({ value: BigInt(value), label }))
    .filter(({ value }) => value <= getMaxValue(fieldWidth));
}

function NumberEntry({
  field,
  initialValue,
  confirmLabel = 'Set value',
  onSubmit,
}: FieldValueSheetProps): ReactNode {
  const [entry, setEntry] = useState<FieldValueEntry>({
    input: 'raw',
    text: formatFieldValue(field, initialValue),
  });
  const { fieldValue, rawText, scaledText, error, roundingNote } = evaluateFieldValueEntry(field, entry);
  const invalidInput = error ? entry.input : null;

  function submitValue(): void {
    if (fieldValue !== null) onSubmit(fieldValue);
  }

  return (
    <>
      <NumberColumns texts={[scaledText, rawText]}>
        {field.numberFormat && (
          <TextField
            label="Scaled value"
            isCode
            value={scaledText}
            onChangeText={(text) => setEntry({ input: 'scaled', text })}
            isInvalid={invalidInput === 'scaled'}
            keyboardType={DECIMAL_KEYBOARD_TYPE}
            selectTextOnFocus
            onSubmitEditing={submitValue}
            trailing={
              <AppText variant="caption" color="textMuted">
                {field.numberFormat.unit}
              </AppText>
            }
          />
        )}
        <NumberField
          label={field.numberFormat ? 'Raw value' : 'Value'}
          radix={getFieldRadix(field)}
          value={rawText}
          onChangeText={(text) => setEntry({ input: 'raw', text })}
          isInvalid={invalidInput === 'raw'}
          autoFocus={field.choices.length === 0 && !field.numberFormat}
          selectTextOnFocus
          onSubmitEditing={submitValue}
        />
      </NumberColumns>
      <InlineError message={error} />
      {roundingNote !== undefined && (
        <AppText variant="caption" color="warning">
          {roundingNote}
        </AppText>
      )}
      <Button label={confirmLabel} isDisabled={fieldValue === null} onPress={submitValue} />
    </>
  );
}

/** Asks for one field's value: a choice, a raw number or a scaled number. */
export function FieldValueSheet(props: FieldValueSheetProps): ReactNode {
  const { field, initialValue, subtitle = `${formatBitRange(field)} ${field.access}`, onSubmit } = props;
  return (
    <ListSheet
      title={field.name}
      subtitle={subtitle}
      footer={getFieldWidth(field) > 1 && <NumberEntry {...props} />}
      items={getOptions(field)}
      renderItem={({ value, label }) => (
        <ListRow
          role="radio"
          aria-checked={value === initialValue}
          accessibilityLabel={label}
          title={label}
          leading={
            <AppText variant="mono" color="textMuted">
              {formatFieldValue(field, value)}
            </AppText>
          }
          trailing={value === initialValue && <Icon name="check" />}
          onPress={() => onSubmit(value)}
        />
      )}
    />
  );
}
