import type { ReactNode } from 'react';

import { WithError } from '../../component/inputs/InlineError';
import { NumberField } from '../../component/inputs/NumberField';
import { SegmentedControl, type Segment } from '../../component/inputs/SegmentedControl';
import { Stepper } from '../../component/inputs/Stepper';
import { Section } from '../../component/layout/Section';
import { Notice } from '../../component/Notice';
import { formatHex } from '../../utils/bits/formatValue';
import type { ValueParseResult } from '../../utils/bits/parseValue';
import { getParseError } from '../../utils/errors/parseResult';
import { describeUnknownReset } from '../../utils/inspector/describeUnknownReset';
import {
  isLogicOperator,
  isShiftOperator,
  type OperationForm,
  type Operator,
} from '../../utils/inspector/operations';
import { getRegisterReset } from '../../utils/layout/resetValue';
import type { Layout } from '../../utils/model/register';
import { ValueChange } from './ValueChange';

type OperationsTabProps = {
  layout: Layout;
  registerValue: bigint;
  form: OperationForm;
  result: ValueParseResult;
  onChange: (form: OperationForm) => void;
};

const LOGIC_SEGMENTS: Segment<Operator>[] = [
  { value: 'and', label: 'AND' },
  { value: 'or', label: 'OR' },
  { value: 'xor', label: 'XOR' },
  { value: 'not', label: 'NOT' },
];

const OTHER_SEGMENTS: Segment<Operator>[] = [
  { value: 'shift_left', label: 'Shift left' },
  { value: 'shift_right', label: 'Shift right' },
  { value: 'reset', label: 'Reset' },
];

function ResetNotice({ layout }: { layout: Layout }): ReactNode {
  const { value, knownMask } = getRegisterReset(layout);
  const unknownSubjects = describeUnknownReset(layout);
  const title =
    knownMask === 0n ? 'No reset value is known' : `Reset value ${formatHex(value, layout.width)}`;
  if (unknownSubjects === null)
    return <Notice tone="success" title={title} message="The reset of every bit is known." />;
  return (
    <Notice
      tone="warning"
      title={title}
      message={`Known bits: ${formatHex(knownMask, layout.width)}. There is no reset value for ${unknownSubjects}, so those bits stay as they are.`}
    />
  );
}

export function OperationsTab({
  layout,
  registerValue,
  form,
  result,
  onChange,
}: OperationsTabProps): ReactNode {
  const error = getParseError(result);
  const changeOperator = (operator: Operator): void => onChange({ ...form, operator });
  return (
    <>
      <Section title="Operation">
        <SegmentedControl
          accessibilityLabel="Logic operation"
          segments={LOGIC_SEGMENTS}
          value={form.operator}
          onChange={changeOperator}
        />
        <SegmentedControl
          accessibilityLabel="Shift or reset"
          segments={OTHER_SEGMENTS}
          value={form.operator}
          onChange={changeOperator}
        />
      </Section>
      {isLogicOperator(form.operator) && (
        <NumberField
          label="Operand"
          radix={16}
          selectTextOnFocus
          value={form.operandText}
          error={error}
          onChangeText={(operandText) => onChange({ ...form, operandText })}
        />
      )}
      {isShiftOperator(form.operator) && (
        <WithError message={error}>
          <Stepper
            label="Shift"
            min={0}
            max={layout.width}
            value={form.shiftText}
            isInvalid={error !== undefined}
            onChangeText={(shiftText) => onChange({ ...form, shiftText })}
          />
        </WithError>
      )}
      {form.operator === 'reset' && <ResetNotice layout={layout} />}
      <ValueChange
        layout={layout}
        before={registerValue}
        after={result.status === 'valid' ? result.value : null}
      />
    </>
  );
}
