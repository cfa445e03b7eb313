import type { Constant } from '../constant';
import { getLastWord, hasNumberSuffix, hasPrefix } from '../macroNames';
import { containsMask, isSingleBit } from '../masks';
import { getSourceIndex, hasPositionMacro, type HeaderField } from './headerField';
import { findSequenceStarts } from './valueSequences';

/** `CR1_M` beside `CR1_UE`, or `CTRL_MASK` beside `CTRL_EN`: the suffix is the field's name. */
function isSuffixFieldName(mask: Constant, stem: string, constants: readonly Constant[]): boolean {
  const { value, notation, index } = mask;
  const suffix = getLastWord(mask.name);
  if (value === null || (suffix !== 'M' && !(notation === 'shift' && isSingleBit(value)))) return false;
  return [constants[index - 1], constants[index + 1]].some(
    (neighbor) =>
      neighbor?.value &&
      neighbor.notation === notation &&
      (neighbor.value & value) === 0n &&
      hasPrefix(neighbor.name, stem) &&
      getLastWord(neighbor.name) !== suffix,
  );
}

/** `IRQ_MASK` is a register if it is in a list of offsets, or if flags such as `IRQ_MASK_RX` follow it. */
function isRegisterOffset(mask: Constant, stem: string, constants: readonly Constant[]): boolean {
  if (mask.notation !== 'hex') return false;
  const next = constants[mask.index + 1];
  if (next?.notation === 'shift' && hasPrefix(next.name, mask.name)) return true;

  const suffix = getLastWord(mask.name);
  if ([constants[mask.index - 1], next].some((neighbor) => neighbor?.name.endsWith(suffix))) return false;
  return findSequenceStarts(mask, constants).some((start) => {
    const isChoice =
      start !== mask && hasPrefix(start.name, stem) && containsMask(mask.value ?? 0n, start.value ?? 0n);
    return !isChoice;
  });
}

/** Whether a macro with a mask suffix, but with no position macro, is the mask of the field `stem`. */
export function isLoneFieldMask(mask: Constant, stem: string, constants: readonly Constant[]): boolean {
  if (mask.name.endsWith('_M') && mask.notation === 'decimal') return false;
  return !isSuffixFieldName(mask, stem, constants) && !isRegisterOffset(mask, stem, constants);
}

function isNamedFlag({ name, notation, value, expandedBody }: Constant): boolean {
  // `(2 << 4)` has one bit too, but is written as a value.
  return (
    notation === 'shift' &&
    isSingleBit(value ?? 0n) &&
    !hasNumberSuffix(name) &&
    /^[\s(]*(?:0x0*)?1[ul\s)]*<</i.test(expandedBody)
  );
}

/**
 * Whether the members of `field` are flags that its mask only groups, as `IRQ_MASK` groups `IRQ_RX` and `IRQ_TX`.
 * Two bits below a 2-bit mask are more often its choices.
 */
export function isFlagGroup(field: HeaderField): boolean {
  const { members, definitions } = field;
  const [, secondMember] = members;
  if (!secondMember || hasPositionMacro(field) || !members.every(isNamedFlag)) return false;
  if (members.reduce((sum, { value }) => sum + (value ?? 0n), 0n) !== definitions[0].value) return false;
  return members.length > 2 || secondMember.index < getSourceIndex(field);
}
