import { formatHex } from '../../../bits/formatValue';
import type { Constant } from '../constants/constant';
import { isContiguousMask } from '../masks';

/**
 * What shows that a field is one, from strongest to weakest:
 * - `position`: a position macro, such as `MODE_Pos`.
 * - `mask`: a mask suffix without a position, as in `MODE_MASK`, or a list of its choices.
 * - `value`: only the value of one macro, as in `EN BIT(3)`.
 */
type FieldEvidence = 'position' | 'mask' | 'value';

/** A field before its register is known. */
export type HeaderField = {
  evidence: FieldEvidence;
  /** The macro name without its role suffix: `USART_CR1_UE`. */
  stem: string;
  /** The stem without the register's prefix. Empty until the register is known. */
  name: string;
  /** The macros that define the bits. The first one has the mask, if any does. */
  definitions: [Constant, ...Constant[]];
  /** Other macros that belong to the field: choices, single bits, the reset value and the access. */
  members: Constant[];
  /** Contiguous, or 0 if the field is skipped. */
  mask: bigint;
  skipReason: string | null;
  /** The vendor's field names omit the register, so only the position in the file identifies it. */
  isPositional: boolean;
  adjustmentMessages: string[];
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
  evidence: FieldEvidence,
  stem: string,
  definitions: HeaderField['definitions'],
  result: MaskResult,
): HeaderField {
  const skipReason = getSkipReason(result);
  return {
    evidence,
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

/** Creates the field whose only macro is its mask. */
export function createValueField(mask: Constant): HeaderField {
  return createHeaderField('value', mask.name, [mask], getConstantMask(mask));
}

export function markMacrosAsUsed({ definitions, members }: HeaderField): void {
  for (const constant of definitions) constant.isUsed = true;
  for (const constant of members) constant.isUsed = true;
}

export function getSourceIndex({ definitions }: HeaderField): number {
  return definitions[0].index;
}

/** Returns the definition that comes first in the source, which has the field's leading comment. */
export function getFirstDefinition({ definitions }: HeaderField): Constant {
  return definitions.reduce((first, constant) => (constant.index < first.index ? constant : first));
}

/** Whether a definition or the last member of `field` is directly before `constant`. */
export function isDirectlyBefore({ definitions, members }: HeaderField, { previous }: Constant): boolean {
  return previous !== null && (members[members.length - 1] === previous || definitions.includes(previous));
}
