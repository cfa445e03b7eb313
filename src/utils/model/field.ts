import range from 'lodash/range';
import * as v from 'valibot';

import { AccessSchema } from './access';
import {
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LABEL_LENGTH,
  MAX_DECIMAL_LENGTH,
  MAX_FIELD_COUNT,
  MAX_FIELD_NAME_LENGTH,
  MAX_REGISTER_WIDTH,
  MAX_UNIT_LENGTH,
} from './limits';
import { memoizeSchema } from './memoizeSchema';
import { createPatternSchema, DescriptionSchema, HexStringSchema, IdSchema } from './primitives';

export const FIELD_NAME_PATTERN = /^[A-Z_][A-Z0-9_]*$/;

export const FieldNameSchema = v.pipe(
  v.string(),
  v.regex(FIELD_NAME_PATTERN),
  v.maxLength(MAX_FIELD_NAME_LENGTH),
);

export const BitIndexSchema = v.picklist(range(MAX_REGISTER_WIDTH));

const DecimalStringSchema = v.pipe(v.string(), v.regex(/^-?\d+(?:\.\d+)?$/), v.maxLength(MAX_DECIMAL_LENGTH));

const ChoiceSchema = v.object({
  value: HexStringSchema,
  label: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_CHOICE_LABEL_LENGTH)),
});
export type Choice = v.InferOutput<typeof ChoiceSchema>;

const NumberFormatSchema = v.object({
  encoding: v.picklist(['unsigned', 'signed', 'float']),
  // A scale of 0 has no inverse, so it needs a non-zero digit.
  scale: v.pipe(DecimalStringSchema, v.regex(/[1-9]/)),
  valueOffset: DecimalStringSchema,
  unit: v.pipe(v.string(), v.maxLength(MAX_UNIT_LENGTH)),
});
export type NumberFormat = v.InferOutput<typeof NumberFormatSchema>;

/** Accepts layout mistakes such as `lsb > msb`: those are diagnostics, not damaged data. */
export const FieldSchema = v.object({
  id: IdSchema,
  name: FieldNameSchema,
  lsb: BitIndexSchema,
  msb: BitIndexSchema,
  description: DescriptionSchema,
  color: createPatternSchema(/^#[0-9A-Fa-f]{6}$/),
  access: AccessSchema,
  resetValue: v.nullable(HexStringSchema),
  choices: v.pipe(v.array(ChoiceSchema), v.maxLength(MAX_CHOICE_COUNT)),
  numberFormat: v.nullable(NumberFormatSchema),
});
export type Field = v.InferOutput<typeof FieldSchema>;

function createFieldListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(v.array(itemSchema), v.maxLength(MAX_FIELD_COUNT));
}

export const FieldListSchema = createFieldListSchema(FieldSchema);

const ProjectFieldSchema = v.object({ ...FieldSchema.entries, projectId: IdSchema });
export type ProjectField = v.InferOutput<typeof ProjectFieldSchema>;

export const ProjectFieldListSchema = createFieldListSchema(ProjectFieldSchema);

/** Most fields are the same in every version of a project. */
export const SnapshotFieldListSchema = createFieldListSchema(memoizeSchema(ProjectFieldSchema));

export function isReserved(field: Pick<Field, 'access'>): boolean {
  return field.access === 'RSVD';
}
