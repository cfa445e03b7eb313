import * as v from 'valibot';

import { ProjectFieldListSchema } from './field';
import { ProjectSchema } from './project';
import { ReferenceInputSchema } from './reference';
import { ReviewRecordSchema } from './review';
import { VersionSchema } from './version';

/** A project with every record that belongs to it: the unit of creation, duplication and backup. */
export const ProjectBundleSchema = v.object({
  project: ProjectSchema,
  fields: ProjectFieldListSchema,
  references: v.array(ReferenceInputSchema),
  versions: v.array(VersionSchema),
  reviews: v.array(ReviewRecordSchema),
});
export type ProjectBundle = v.InferOutput<typeof ProjectBundleSchema>;
