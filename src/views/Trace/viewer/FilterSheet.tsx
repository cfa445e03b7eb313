import { useState, type ReactNode } from 'react';

import { Button } from '../../../component/Button';
import { FieldValueSheet } from '../../../component/fields/FieldValueSheet';
import { SegmentedControl, type Segment } from '../../../component/inputs/SegmentedControl';
import { SelectField } from '../../../component/inputs/SelectField';
import { Section } from '../../../component/layout/Section';
import { useOverlay } from '../../../component/overlay/OverlayProvider';
import { Sheet } from '../../../component/overlay/Sheet';
import type { TraceFilter } from '../../../redux/trace/traceSlice';
import { formatBitRange } from '../../../utils/bits/bitRange';
import { formatHex } from '../../../utils/bits/formatValue';
import type { Field } from '../../../utils/model/field';
import { FILTER_OPERATORS, type FilterOperator, type SampleFilter } from '../../../utils/trace/sampleRows';

type FilterSheetProps = {
  fields: Field[];
  filter: SampleFilter | null;
  onApply: (filter: TraceFilter) => void;
};

type Comparison = FilterOperator | 'any';

const OPERATOR_NAMES: Record<FilterOperator, string> = {
  '=': 'Equal to',
  '≠': 'Not equal to',
  '<': 'Less than',
  '>': 'Greater than',
};

const COMPARISON_SEGMENTS: Segment<Comparison>[] = [
  { value: 'any', label: 'Any', accessibilityLabel: 'Any value' },
  ...FILTER_OPERATORS.map((value) => ({ value, label: value, accessibilityLabel: OPERATOR_NAMES[value] })),
];

export function FilterSheet({ fields, filter, onApply }: FilterSheetProps): ReactNode {
  const overlay = useOverlay();
  const [fieldId, setFieldId] = useState((filter?.field ?? fields[0])?.id ?? '');
  const [comparison, setComparison] = useState<Comparison>(filter?.condition?.operator ?? 'any');

  async function applyFilter(): Promise<void> {
    const field = fields.find(({ id }) => id === fieldId);
    if (!field || comparison === 'any') return onApply({ fieldId, condition: null });

    const previousValue = filter?.field === field ? filter.condition?.fieldValue : undefined;
    const fieldValue = await overlay.showSheet<bigint>((close) => (
      <FieldValueSheet
        field={field}
        subtitle={OPERATOR_NAMES[comparison]}
        initialValue={BigInt(previousValue ?? 0)}
        confirmLabel="Apply filter"
        onSubmit={close}
      />
    ));
    if (fieldValue === undefined) return;
    onApply({ fieldId, condition: { operator: comparison, fieldValue: formatHex(fieldValue) } });
  }

  return (
    <Sheet
      title="Filter samples"
      subtitle="List where one field changes or has a value."
      footer={
        <Button
          label={comparison === 'any' ? 'Apply filter' : 'Choose value'}
          onPress={() => void applyFilter()}
        />
      }
    >
      <SelectField
        label="Field"
        options={fields.map((field) => ({
          value: field.id,
          label: field.name,
          description: formatBitRange(field),
        }))}
        value={fieldId}
        onChange={setFieldId}
      />
      <Section title="Value">
        <SegmentedControl
          accessibilityLabel="Value"
          segments={COMPARISON_SEGMENTS}
          value={comparison}
          onChange={setComparison}
        />
      </Section>
    </Sheet>
  );
}
