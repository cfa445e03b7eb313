import type { RegisterReset } from '../layout/resetValue';
import type { Access } from '../model/access';
import type { NumberFormat } from '../model/field';
import type { Adjustment } from './importResult';

export type RawChoice = { value: bigint; label: string };

/** A field as its source states it. No property has to satisfy the data model. */
export type RawField = {
  name: string;
  lsb: number;
  msb: number;
  description?: string;
  access?: Access;
  /** The source can state RSVD itself, so a name such as RESERVED does not override `access`. */
  hasExactAccess?: boolean;
  /** If omitted, it is extracted from `RawRegister.reset`. */
  resetValue?: bigint | null;
  choices?: readonly RawChoice[];
  color?: string;
  numberFormat?: NumberFormat | null;
  /** The parser's own adjustments to this field. They are listed under its normalized name. */
  adjustmentMessages?: readonly string[];
};

export type RawAdjustment = Omit<Adjustment, 'registerName'>;

export type RawLayout = {
  /** Any bit count. With `null`, the narrowest width that holds the fields is used. */
  width: number | null;
  fields: readonly RawField[];
  reset?: RegisterReset | null;
};

export type RawMetadata = {
  name: string;
  description?: string;
  groupName?: string | null;
  address?: bigint | null;
  /** Defaults to a prefix derived from `name`. */
  symbolPrefix?: string;
};

/**
 * A register as its source states it: the input of `normalizeRegister`. `adjustments` holds the parser's own
 * adjustments to the register, and the fields that it skipped.
 */
export type RawRegister = RawLayout & RawMetadata & { adjustments?: readonly RawAdjustment[] };

export type ReportAdjustment = (message: string) => void;

export function createNote(message: string, fieldName: string | null = null): RawAdjustment {
  return { fieldName, message, isNote: true };
}
