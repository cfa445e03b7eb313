import { formatHex } from '../../../bits/formatValue';
import type { RawChoice } from '../../rawRegister';
import type { Constant } from '../constant';
import { isContiguousMask } from '../masks';

/**
 * - `labeled`: a family under a comment such as "MODE [6:4] RW", as in a generated header.
 * - `family`: macros with role suffixes, such as `_Pos` and `_Msk`.
 * - `single`: one macro that is the mask itself.
 */
type FieldKind = 'labeled' | 'family' | 'single';

/** A field before its register is known. */
export type HeaderField = {
  kind: FieldKind;
  /** The macro name without its role suffix: `USART_CR1_UE`. */
  stem: string;
  /** The stem without the register's prefix. Empty until the register is known. */
  name: string;
  /** The macros that define the bits. The first one has the mask, if any does. */
  definitions: [Constant, ...Constant[]];
  /** Other macros that start with the stem: choices, single bits, the reset value and the access. */
  members: Constant[];
  /** Contiguous, or 0 if the field is skipped. */
  mask: bigint;
  skipReason: string | null;
  /** The vendor's field names omit the register, so only the position in the file identifies it. */
  isPositional: boolean;
  adjustmentMessages: string[];
};

/** What a header can state about a field besides its bits. */
export type FieldProperties = {
  description: string;
  accessText: string | null;
  resetValue: bigint | null;
  choices: RawChoice[];
};

export type MaskResult = { mask: bigint; adjustmentMessage?: string } | { skipReason: string };

export function getConstantMask({ macro, value, failure }: Constant): MaskResult {
  return value === null ? { skipReason: `${macro.name} ${failure}` } : { mask: value };
}

function getSkipReason(result: MaskResult): string | null {
  if ('skipReason' in result) return result.skipReason;
  if (result.mask === 0n) return 'its mask is 0';
  return isContiguousMask(result.mask) ? null : `its mask ${formatHex(result.mask)} is not contiguous`;
}

export function createHeaderField(
  kind: FieldKind,
  stem: string,
  definitions: HeaderField['definitions'],
  result: MaskResult,
): HeaderField {
  const skipReason = getSkipReason(result);
  return {
    kind,
    stem,
    name: '',
    definitions,
    members: [],
    mask: 'mask' in result && skipReason === null ? result.mask : 0n,
    skipReason,
    isPositional: false,
    adjustmentMessages: 'mask' in result && result.adjustmentMessage ? [result.adjustmentMessage] : [],
  };
}

export function markMacrosAsUsed({ definitions, members }: HeaderField): void {
  for (const constant of definitions) constant.isUsed = true;
  for (const constant of members) constant.isUsed = true;
}

/** False for a field that only a mask defines, which is weaker evidence. */
export function hasPositionMacro({ definitions }: HeaderField): boolean {
  return definitions.length > 1;
}

export function getSourceIndex({ definitions }: HeaderField): number {
  return definitions[0].index;
}

/** Returns the definition that comes first in the source, which has the field's leading comment. */
export function getFirstDefinition({ definitions }: HeaderField): Constant {
  return definitions.reduce((first, constant) => (constant.index < first.index ? constant : first));
}

/** Whether the last macro of `field` is the one before `constant`. */
export function isDirectlyBefore({ definitions, members }: HeaderField, constant: Constant): boolean {
  const previousIndex = constant.index - 1;
  return (
    members[members.length - 1]?.index === previousIndex ||
    definitions.some(({ index }) => index === previousIndex)
  );
}
