import * as v from 'valibot';

/** The reference form's inputs as typed. The text may be invalid; `ReferenceInput` holds the parsed result. */
export const ReferenceFormSchema = v.object({
  name: v.string(),
  rawValue: v.string(),
  expected: v.record(v.string(), v.string()),
});
export type ReferenceForm = v.InferOutput<typeof ReferenceFormSchema>;
