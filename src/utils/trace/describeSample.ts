import union from 'lodash/union';

import { extractFieldValue, getFieldMask } from '../bits/fieldMath';
import type { Field } from '../model/field';
import type { TraceAnalysis } from './analyzeTrace';
import { describeAnomalies, type Anomaly } from './anomalies';
import { getLineText } from './reader/sourceLines';
import { getLineNumber, getSampleValue } from './trace';
import { formatTracedValue } from './tracedFields';

type SampleDescription = {
  registerValue: bigint;
  lineNumber: number;
  lineText: string;
  /** The fields that differ from the previous sample. For the first sample, every field. */
  changedFields: Field[];
  anomalies: Anomaly[];
};

/** `shortLabel` has no number, so it may be cut off. Screen readers read `description`. */
export type SampleNote = {
  label: string;
  shortLabel: string;
  description: string;
  isAnomaly: boolean;
  field?: Field;
};

export function describeSample(analysis: TraceAnalysis, sampleIndex: number): SampleDescription {
  const { trace, lanes, anomalyRules } = analysis;
  const registerValue = getSampleValue(trace, sampleIndex);
  const previousValue = sampleIndex === 0 ? ~registerValue : getSampleValue(trace, sampleIndex - 1);
  const changedMask = registerValue ^ previousValue;
  return {
    registerValue,
    lineNumber: getLineNumber(trace, sampleIndex),
    lineText: getLineText(trace.text, trace, sampleIndex),
    changedFields: lanes
      .map(({ field }) => field)
      .filter((field) => (getFieldMask(field) & changedMask) !== 0n),
    anomalies: describeAnomalies(anomalyRules, registerValue),
  };
}

export function formatDecodedField(field: Field, registerValue: bigint): string {
  return formatTracedValue(field, extractFieldValue(registerValue, field));
}

/** Returns what a list row shows, most important first: anomalies, the filtered field, changed fields. */
export function getSampleNotes(sample: SampleDescription, filteredField: Field | undefined): SampleNote[] {
  const { registerValue, changedFields, anomalies } = sample;
  const fieldNotes = union(filteredField ? [filteredField] : [], changedFields)
    .filter((field) => !anomalies.some((anomaly) => anomaly.field === field))
    .map((field) => {
      const label = `${field.name} ${formatDecodedField(field, registerValue)}`;
      return { label, shortLabel: field.name, description: label, isAnomaly: false, field };
    });
  return [
    ...anomalies.map(({ field, label, message }) => ({
      label,
      shortLabel: field?.name ?? 'Unused bits',
      description: message,
      isAnomaly: true,
    })),
    ...fieldNotes,
  ];
}

/** Names the field's values in two register values, with the unit once: "24.5 to 31 °C". */
export function describeValueRange(field: Field, bottomValue: bigint, topValue: bigint): string {
  const bottomText = formatDecodedField(field, bottomValue);
  const topText = formatDecodedField(field, topValue);
  if (bottomText === topText) return topText;
  const unitSuffix = ` ${field.numberFormat?.unit ?? ''}`;
  const hasSharedUnit = bottomText.endsWith(unitSuffix) && topText.endsWith(unitSuffix);
  return `${hasSharedUnit ? bottomText.slice(0, -unitSuffix.length) : bottomText} to ${topText}`;
}
