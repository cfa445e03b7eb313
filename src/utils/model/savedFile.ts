import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './primitives';

export const SavedFileSchema = v.object({
  id: IdSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  kind: v.picklist([
    'c_header',
    'c_test',
    'rust',
    'python',
    'svd',
    'annotations',
    'markdown',
    'csv',
    'svg',
    'reference_report',
    'handoff',
    'trace_csv',
    'backup',
  ]),
  projectId: v.nullable(IdSchema),
  /** Relative to the documents directory, whose absolute path changes when an iOS app updates. */
  path: v.pipe(v.string(), v.nonEmpty()),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(0)),
  createdAt: TimestampSchema,
});
export type SavedFile = v.InferOutput<typeof SavedFileSchema>;
export type SavedFileKind = SavedFile['kind'];
