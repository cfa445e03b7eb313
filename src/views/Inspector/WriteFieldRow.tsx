import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { FieldValueSheet } from '../../component/fields/FieldValueSheet';
import { CheckboxRow } from '../../component/inputs/Checkbox';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { formatBitRange, getFieldWidth } from '../../utils/bits/bitRange';
import { extractFieldValue, getMaxValue } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { TRIGGER_VERBS } from '../../utils/inspector/describeWrite';
import { formatFieldValue, getValueLabel } from '../../utils/layout/decodeField';
import type { Field } from '../../utils/model/field';

type WriteFieldRowProps = {
  field: Field;
  readValue: bigint;
  request: bigint | undefined;
  onChange: (request: bigint | undefined) => void;
};

function describeFieldValue(field: Field, fieldValue: bigint): string {
  return [formatFieldValue(field, fieldValue), getValueLabel(field, fieldValue)].filter(Boolean).join(' ');
}

export function WriteFieldRow({ field, readValue, request, onChange }: WriteFieldRowProps): ReactNode {
  const overlay = useOverlay();
  const fieldValue = extractFieldValue(readValue, field);
  const isFlag = getFieldWidth(field) === 1;
  const isWriteOnly = field.access === 'WO';
  const verb = TRIGGER_VERBS[field.access];

  function promptTriggerMask(): Promise<bigint | undefined> {
    return overlay.showSheet((close) => (
      <FieldValueSheet
        field={{ ...field, choices: [], numberFormat: null }}
        subtitle={`The bits to ${verb}, as a mask within the field`}
        initialValue={getMaxValue(getFieldWidth(field))}
        confirmLabel={`${upperFirst(verb)} these bits`}
        onSubmit={close}
      />
    ));
  }

  async function promptRequest(): Promise<bigint | undefined> {
    if (verb) return isFlag ? 1n : promptTriggerMask();
    if (isFlag && !isWriteOnly) return fieldValue ^ 1n;
    const initialValue = isWriteOnly ? BigInt(field.resetValue ?? 0) : fieldValue;
    return overlay.showSheet((close) => (
      <FieldValueSheet field={field} initialValue={initialValue} onSubmit={close} />
    ));
  }

  function describeRequest(requestedValue: bigint): string {
    if (!verb) return `→ ${describeFieldValue(field, requestedValue)}`;
    return isFlag ? upperFirst(verb) : `${upperFirst(verb)} ${formatHex(requestedValue)}`;
  }

  const subtitle = `${formatBitRange(field)} ${field.access}`;
  const valueText = isWriteOnly ? null : describeFieldValue(field, fieldValue);
  const requestText = request === undefined ? null : describeRequest(request);
  return (
    <CheckboxRow
      isCode
      accessibilityLabel={`${upperFirst(verb ?? 'change')} ${field.name}`}
      accessibilityHint={[subtitle, valueText, requestText].filter(Boolean).join(', ')}
      title={field.name}
      subtitle={subtitle}
      isChecked={request !== undefined}
      onChange={(isChecked) => (isChecked ? void promptRequest().then(onChange) : onChange(undefined))}
      trailing={
        <>
          {valueText !== null && (
            <AppText variant="monoCaption" color="textMuted">
              {valueText}
            </AppText>
          )}
          {requestText !== null && <Badge field={field} label={requestText} />}
        </>
      }
    />
  );
}
