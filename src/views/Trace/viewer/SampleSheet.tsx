import type { ReactNode } from 'react';

import { AppText } from '../../../component/AppText';
import { Badge } from '../../../component/Badge';
import { FieldRow } from '../../../component/fields/FieldRow';
import { RowGroup } from '../../../component/layout/Card';
import { Notice } from '../../../component/Notice';
import { Sheet } from '../../../component/overlay/Sheet';
import { formatBitRange } from '../../../utils/bits/bitRange';
import { formatHex } from '../../../utils/bits/formatValue';
import type { Field } from '../../../utils/model/field';
import { formatInteger } from '../../../utils/text/formatCount';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { describeSample, formatDecodedField } from '../../../utils/trace/describeSample';
import { getSampleValue } from '../../../utils/trace/trace';
import { getTracedFields } from '../../../utils/trace/tracedFields';

export function SampleSheet({
  analysis,
  sampleIndex,
}: {
  analysis: TraceAnalysis;
  sampleIndex: number;
}): ReactNode {
  const { trace, layout } = analysis;
  const { registerValue, lineNumber, lineText, changedFields, anomalies } = describeSample(
    analysis,
    sampleIndex,
  );
  const fields = getTracedFields(layout);

  function describeField(field: Field): string {
    if (sampleIndex === 0 || !changedFields.includes(field)) return formatBitRange(field);
    return `${formatBitRange(field)} was ${formatDecodedField(field, getSampleValue(trace, sampleIndex - 1))}`;
  }

  return (
    <Sheet
      title={formatHex(registerValue, layout.width)}
      subtitle={`Sample ${formatInteger(sampleIndex + 1)} of ${formatInteger(trace.sampleCount)} · line ${lineNumber}`}
    >
      <AppText variant="monoSmall" color="textMuted" numberOfLines={6} selectable>
        {lineText.trim()}
      </AppText>
      {anomalies.map(({ message }) => (
        <Notice key={message} tone="warning" title={message} />
      ))}
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((field) => (
            <FieldRow
              key={field.id}
              field={field}
              subtitle={describeField(field)}
              trailing={<Badge field={field} label={formatDecodedField(field, registerValue)} />}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
