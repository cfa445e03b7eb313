import * as v from 'valibot';

import { MAX_CHECKLIST_ITEM_COUNT, MAX_CHECKLIST_ITEM_LENGTH, MAX_REVIEW_NOTES_LENGTH } from './limits';
import { IdSchema, NameSchema, TimestampSchema } from './primitives';

const ChecklistItemSchema = v.object({
  text: v.pipe(v.string(), v.maxLength(MAX_CHECKLIST_ITEM_LENGTH)),
  done: v.boolean(),
});
export type ChecklistItem = v.InferOutput<typeof ChecklistItemSchema>;

export const ReviewRecordSchema = v.object({
  id: IdSchema,
  projectId: IdSchema,
  title: NameSchema,
  decisions: v.pipe(v.string(), v.maxLength(MAX_REVIEW_NOTES_LENGTH)),
  checklist: v.pipe(v.array(ChecklistItemSchema), v.maxLength(MAX_CHECKLIST_ITEM_COUNT)),
  referenceIds: v.array(IdSchema),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});
export type ReviewRecord = v.InferOutput<typeof ReviewRecordSchema>;

export function isBlankItem({ text }: ChecklistItem): boolean {
  return text.trim() === '';
}
