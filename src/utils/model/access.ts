import * as v from 'valibot';

export const ACCESS_KINDS = ['RW', 'RO', 'WO', 'W1C', 'RC', 'W0C', 'W1S', 'W1T', 'RSVD'] as const;

export const AccessSchema = v.picklist(ACCESS_KINDS);
export type Access = v.InferOutput<typeof AccessSchema>;

export const ACCESS_LABELS: Record<Access, string> = {
  RW: 'Read / write',
  RO: 'Read only',
  WO: 'Write only',
  W1C: 'Write 1 to clear',
  RC: 'Read to clear',
  W0C: 'Write 0 to clear',
  W1S: 'Write 1 to set',
  W1T: 'Write 1 to toggle',
  RSVD: 'Reserved',
};
