import * as v from 'valibot';

import { HexStringSchema, IdSchema, NameSchema, TimestampSchema } from './primitives';
import { RegisterMetadataSchema, RegisterWidthSchema } from './register';

export const ProjectSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  width: RegisterWidthSchema,
  currentValue: HexStringSchema,
  favorite: v.boolean(),
  sourceTemplateId: v.nullable(IdSchema),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  ...RegisterMetadataSchema.entries,
});
export type Project = v.InferOutput<typeof ProjectSchema>;
