import * as v from 'valibot';

import { IdSchema } from './primitives';

export const ImportJobSchema = v.object({
  id: IdSchema,
  fileName: v.string(),
  /** Identifies the source, so that importing it again resumes an unfinished job. */
  sourceHash: v.string(),
  state: v.picklist(['previewing', 'saving', 'saved', 'failed', 'paused']),
  /** Index and content hash of each item that the job has added. */
  itemKeys: v.array(v.string()),
  createdIds: v.array(IdSchema),
});
export type ImportJob = v.InferOutput<typeof ImportJobSchema>;
