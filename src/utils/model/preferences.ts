import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './primitives';

export const PreferencesSchema = v.object({
  lastBackupAt: v.nullable(TimestampSchema),
  favoriteRecipeIds: v.array(IdSchema),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
