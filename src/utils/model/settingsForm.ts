import * as v from 'valibot';

import { RegisterWidthSchema } from './register';

/** The inputs of a project's or template's settings as typed. The text may be invalid. */
export const SettingsFormSchema = v.object({
  name: v.string(),
  description: v.string(),
  width: RegisterWidthSchema,
  groupName: v.string(),
  address: v.string(),
  symbolPrefix: v.string(),
});
export type SettingsForm = v.InferOutput<typeof SettingsFormSchema>;
