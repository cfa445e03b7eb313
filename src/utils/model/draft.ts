import * as v from 'valibot';

import { FieldFormSchema } from './fieldForm';
import { IdSchema } from './primitives';
import { ReferenceFormSchema } from './referenceForm';
import { SettingsFormSchema } from './settingsForm';

/** An open form, stored so that it survives the system ending the app. A `null` id means a new record. */
export const DraftSchema = v.variant('kind', [
  v.object({
    kind: v.literal('field'),
    ownerId: IdSchema,
    fieldId: v.nullable(IdSchema),
    form: FieldFormSchema,
  }),
  v.object({
    kind: v.literal('reference'),
    ownerId: IdSchema,
    referenceId: v.nullable(IdSchema),
    form: ReferenceFormSchema,
  }),
  v.object({ kind: v.literal('settings'), ownerId: IdSchema, form: SettingsFormSchema }),
]);
export type Draft = v.InferOutput<typeof DraftSchema>;
