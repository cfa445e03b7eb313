import * as v from 'valibot';

import { BitIndexSchema, FieldNameSchema } from './field';
import { MAX_FIELD_COUNT } from './limits';
import { HexStringSchema, IdSchema, NameSchema, TimestampSchema } from './primitives';

const FieldMappingSchema = v.object({
  id: IdSchema,
  name: FieldNameSchema,
  lsb: BitIndexSchema,
  msb: BitIndexSchema,
});
export type FieldMapping = v.InferOutput<typeof FieldMappingSchema>;

const MismatchSchema = v.object({
  fieldName: FieldNameSchema,
  expected: HexStringSchema,
  /** `null` when the layout has no field named `fieldName`. */
  actual: v.nullable(HexStringSchema),
});
export type Mismatch = v.InferOutput<typeof MismatchSchema>;

export const ReferenceInputSchema = v.object({
  id: IdSchema,
  projectId: IdSchema,
  name: NameSchema,
  rawValue: HexStringSchema,
  expected: v.pipe(v.record(FieldNameSchema, HexStringSchema), v.maxEntries(MAX_FIELD_COUNT)),
  /** The fields as they were when `expected` was saved. */
  baselineMappings: v.pipe(v.array(FieldMappingSchema), v.maxLength(MAX_FIELD_COUNT)),
  lastStatus: v.picklist(['unchecked', 'pass', 'fail', 'stale']),
  lastCheckedAt: v.nullable(TimestampSchema),
  mismatches: v.pipe(v.array(MismatchSchema), v.maxLength(MAX_FIELD_COUNT)),
});
export type ReferenceInput = v.InferOutput<typeof ReferenceInputSchema>;
export type ReferenceStatus = ReferenceInput['lastStatus'];
/** Hex values by field name. A field without an entry is not checked. */
export type ExpectedValues = ReferenceInput['expected'];

export const REFERENCE_STATUS_LABELS: Record<ReferenceStatus, string> = {
  unchecked: 'Unchecked',
  pass: 'Pass',
  fail: 'Fail',
  stale: 'Stale',
};
