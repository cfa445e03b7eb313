import type { ReactNode } from 'react';

import { IconButton } from '../../component/IconButton';
import { Dropdown } from '../../component/inputs/Dropdown';
import { NumberField } from '../../component/inputs/NumberField';
import { TextField } from '../../component/inputs/TextField';
import { HEX_KEYBOARD_TYPE } from '../../component/keyboard/keyboardTypes';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { encodeBytes } from '../../utils/bits/byteOrder';
import { MAX_VALUE_TEXT_LENGTH } from '../../utils/bits/parseValue';
import { evaluateBytesForm, type BytesForm } from '../../utils/inspector/bytesForm';
import type { Layout } from '../../utils/model/register';
import { formatCount } from '../../utils/text/formatCount';
import { useCopyText } from '../shared/useCopyText';
import { ByteComparison } from './ByteComparison';
import { ChangedFields } from './ValueChange';

type BytesTabProps = {
  layout: Layout;
  registerValue: bigint;
  form: BytesForm;
  onChange: (form: BytesForm) => void;
};

const BYTE_ORDERS = [
  { value: 'LE', label: 'Little-endian' },
  { value: 'BE', label: 'Big-endian' },
] as const;

export function BytesTab({ layout, registerValue, form, onChange }: BytesTabProps): ReactNode {
  const copyText = useCopyText();
  const { encoded, decoded } = evaluateBytesForm(form, layout.width);
  const byteCount = layout.width / 8;
  const getBytes = (value: bigint | null): number[] | null =>
    value === null ? null : encodeBytes(value, layout.width, form.byteOrder);

  return (
    <>
      <Dropdown
        label="Byte order"
        options={BYTE_ORDERS}
        value={form.byteOrder}
        onChange={(byteOrder) => onChange({ ...form, byteOrder })}
      />
      <Section title="Encode">
        <NumberField
          label="Value to encode"
          isLabelHidden
          placeholder="Value"
          radix={16}
          selectTextOnFocus
          value={encoded.valueText}
          error={encoded.valueError}
          onChangeText={(valueText) => onChange({ ...form, valueText })}
        />
        {encoded.value !== null && (
          <RowGroup>
            <ListRow
              isCode
              title={encoded.bytesText}
              action={
                <IconButton
                  icon="content-copy"
                  size={18}
                  color="textMuted"
                  accessibilityLabel="Copy bytes"
                  onPress={() => copyText(encoded.bytesText, 'bytes')}
                />
              }
            />
          </RowGroup>
        )}
      </Section>
      <Section title="Decode">
        <TextField
          label="Bytes to decode"
          isLabelHidden
          placeholder={formatCount(byteCount, 'hex byte')}
          isCode
          keyboardType={HEX_KEYBOARD_TYPE}
          maxLength={MAX_VALUE_TEXT_LENGTH}
          value={decoded.bytesText}
          error={decoded.bytesError}
          onChangeText={(text) => onChange({ ...form, decodeEntry: { input: 'bytes', text } })}
        />
        <NumberField
          label="Decoded value"
          isLabelHidden
          placeholder="Or a value"
          radix={16}
          value={decoded.valueText}
          error={decoded.valueError}
          onChangeText={(text) => onChange({ ...form, decodeEntry: { input: 'value', text } })}
        />
      </Section>
      <Section title="Compare">
        <ByteComparison
          byteCount={byteCount}
          first={{
            label: encoded.value === registerValue ? 'Canvas' : 'Encoded',
            bytes: getBytes(encoded.value),
          }}
          second={{ label: 'Decoded', bytes: getBytes(decoded.value) }}
        />
      </Section>
      {encoded.value !== null && decoded.value !== null && (
        <ChangedFields layout={layout} before={encoded.value} after={decoded.value} />
      )}
    </>
  );
}
