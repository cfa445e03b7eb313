import type { ReferenceInput } from '../model/reference';
import type { Register } from '../model/register';
import type { ReviewRecord } from '../model/review';
import type { Version } from '../model/version';

/** Everything that an export can draw on. */
export type ExportSource = {
  register: Register;
  /** `null` when `register` is the project's current state. */
  versionName: string | null;
  /** The versions saved before `register`, newest first. */
  earlierVersions: Version[];
  references: ReferenceInput[];
  reviews: ReviewRecord[];
};
