import type { Register } from '../model/register';

/** A change that an importer made to fit the data model. `message` is shown in the import preview. */
export type Adjustment = { registerName: string; fieldName: string | null; message: string };

export type ImportResult = { registers: Register[]; adjustments: Adjustment[] };
