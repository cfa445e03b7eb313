import { extractFieldValue, getFieldMask } from '../bits/fieldMath';
import type { Field } from '../model/field';
import type { TraceAnalysis } from './analyzeTrace';
import { describeAnomalies, type Anomaly } from './anomalies';
import { findTimestamp } from './reader/logTokens';
import { getLineText } from './reader/sourceLines';
import { getLineNumber, getSampleValue } from './trace';
import { formatTracedValue } from './tracedFields';

export type SampleDescription = {
  registerValue: bigint;
  lineNumber: number;
  lineText: string;
  timestamp: string;
  /** The fields that differ from the previous sample. For the first sample, every field. */
  changedFields: Field[];
  anomalies: Anomaly[];
};

export function describeSample(analysis: TraceAnalysis, sampleIndex: number): SampleDescription {
  const { trace, lanes, anomalyRules } = analysis;
  const registerValue = getSampleValue(trace, sampleIndex);
  const previousValue = sampleIndex === 0 ? ~registerValue : getSampleValue(trace, sampleIndex - 1);
  const changedMask = registerValue ^ previousValue;
  const lineText = getLineText(trace.text, trace, sampleIndex);
  return {
    registerValue,
    lineNumber: getLineNumber(trace, sampleIndex),
    lineText,
    timestamp: findTimestamp(lineText),
    changedFields: lanes
      .map(({ field }) => field)
      .filter((field) => (getFieldMask(field) & changedMask) !== 0n),
    anomalies: describeAnomalies(anomalyRules, registerValue),
  };
}

export function formatDecodedField(field: Field, registerValue: bigint): string {
  return formatTracedValue(field, extractFieldValue(registerValue, field));
}
