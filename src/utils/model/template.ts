import * as v from 'valibot';

import { FieldListSchema } from './field';
import { DescriptionSchema, HexStringSchema, IdSchema, NameSchema, TimestampSchema } from './primitives';
import { RegisterWidthSchema } from './register';

/** A recipe is a template with `builtIn: true`. Recipes are constants and are never stored. */
export const TemplateSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  description: DescriptionSchema,
  builtIn: v.boolean(),
  width: RegisterWidthSchema,
  currentValue: HexStringSchema,
  fields: FieldListSchema,
  favorite: v.boolean(),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});
export type Template = v.InferOutput<typeof TemplateSchema>;
