import * as v from 'valibot';

import { AccessSchema } from './access';

/** The Field Editor's inputs as typed. The text may be invalid; `Field` holds the parsed result. */
export const FieldFormSchema = v.object({
  name: v.string(),
  msb: v.string(),
  lsb: v.string(),
  description: v.string(),
  color: v.string(),
  access: AccessSchema,
  resetValue: v.string(),
  choices: v.array(v.object({ key: v.string(), value: v.string(), label: v.string() })),
  encoding: v.picklist(['unsigned', 'signed', 'float']),
  scale: v.string(),
  valueOffset: v.string(),
  unit: v.string(),
});
export type FieldForm = v.InferOutput<typeof FieldFormSchema>;
