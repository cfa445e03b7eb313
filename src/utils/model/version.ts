import * as v from 'valibot';

import { SnapshotFieldListSchema } from './field';
import { HexStringSchema, IdSchema, NameSchema, TimestampSchema } from './primitives';
import { RegisterMetadataSchema, RegisterWidthSchema } from './register';

const SnapshotSchema = v.object({
  width: RegisterWidthSchema,
  currentValue: HexStringSchema,
  fields: SnapshotFieldListSchema,
  ...RegisterMetadataSchema.entries,
});
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;

export const VersionSchema = v.object({
  id: IdSchema,
  projectId: IdSchema,
  name: NameSchema,
  createdAt: TimestampSchema,
  snapshot: SnapshotSchema,
});
export type Version = v.InferOutput<typeof VersionSchema>;
