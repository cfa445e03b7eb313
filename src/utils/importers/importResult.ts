import type { Register } from '../model/register';

/** A change that an importer made to fit the data model. `message` is shown in the import preview. */
export type Adjustment = {
  registerName: string;
  fieldName: string | null;
  message: string;
  /** Nothing that the source states was changed or dropped, and no bit range was guessed. */
  isNote?: boolean;
};

export type ImportResult = { registers: Register[]; adjustments: Adjustment[] };
