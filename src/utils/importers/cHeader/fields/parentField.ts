import { MAX_CHOICE_COUNT } from '../../../model/limits';
import { isAlias, type Constant } from '../constant';
import { findLongestPrefix, getLastWord, hasNumberSuffix, hasPrefix, removeLastWord } from '../macroNames';
import { containsMask, getLowestBit, isSingleBit } from '../masks';
import { isExplicitAddress } from '../registers/addressMacros';
import { getSourceIndex, hasPositionMacro, isDirectlyBefore, type HeaderField } from './headerField';

/** A literal padded to the register's width is positioned, except in Silicon Labs' and the Pico SDK's values. */
function isPositionedValue({ notation, macro }: Constant): boolean {
  return (
    notation === 'shift' || (/0x0[\da-f]{3}/i.test(macro.body) && !/^_|_RESET$|_VALUE_/.test(macro.name))
  );
}

/** A member's value lies within the mask, either as it is written or after a shift to the field's position. */
function hasMemberValue(constant: Constant, { mask, definitions }: HeaderField): boolean {
  const { value, notation } = constant;
  if (notation === 'pointer' || notation === 'address') return false;
  // The bits of a skipped field are not fields either.
  if (value === null) return notation !== 'shift' || (mask === 0n && hasNumberSuffix(constant.name));
  if (containsMask(mask || (definitions[0].value ?? 0n), value)) return true;
  return mask !== 0n && !isPositionedValue(constant) && containsMask(mask, value * getLowestBit(mask));
}

/** Far from the mask `IRQ_RX`, the flag `IRQ_RX_CLEAR` and the offset `IRQ_RX_COUNT` are not its choices. */
function hasMemberPosition(constant: Constant, constants: readonly Constant[], field: HeaderField): boolean {
  const { index, name, notation, value } = constant;
  const maskIndex = getSourceIndex(field);
  // A register with one field can share its stem: `COUNT_OFFSET`, then `COUNT_MASK`.
  if (index < maskIndex && isExplicitAddress(constant, constants)) return false;
  if (isDirectlyBefore(field, constant)) return true;
  if (hasPositionMacro(field) && (index > maskIndex || notation !== 'hex')) return true;
  if (notation === 'shift' && value !== field.mask && removeLastWord(name) === field.stem) return true;

  const isShortlyBefore = index < maskIndex && maskIndex - index <= MAX_CHOICE_COUNT;
  return (
    isShortlyBefore &&
    constants
      .slice(index, maskIndex)
      .every(
        (other) => field.definitions.includes(other) || (!other.isUsed && hasPrefix(other.name, field.stem)),
      )
  );
}

/** ST appends some choices to the stem: `PLLMUL6` is a value of PLLMUL, whereas `EN1` is bit 0 or 1 of EN. */
function findNumberedChoiceField(
  constant: Constant,
  fieldsByStem: ReadonlyMap<string, HeaderField>,
): HeaderField | undefined {
  const { name, value } = constant;
  const digits = /\d+$/.exec(getLastWord(name))?.[0];
  const field = digits ? fieldsByStem.get(name.slice(0, -digits.length)) : undefined;
  if (!field || value === null || (value !== 0n && !isAlias(constant))) return undefined;
  const bitNumber = (value / (getLowestBit(field.mask) || 1n)).toString(2).length;
  const isNumberedBit = isSingleBit(value) && [bitNumber - 1, bitNumber].includes(Number(digits));
  return isNumberedBit || value === field.mask ? undefined : field;
}

/** Returns the field of which `constant` is a choice, a bit or a property. */
export function findParentField(
  constant: Constant,
  constants: readonly Constant[],
  fieldsByStem: ReadonlyMap<string, HeaderField>,
): HeaderField | null {
  const field =
    fieldsByStem.get(findLongestPrefix(removeLastWord(constant.name), fieldsByStem) ?? '') ??
    findNumberedChoiceField(constant, fieldsByStem);
  return field && hasMemberValue(constant, field) && hasMemberPosition(constant, constants, field)
    ? field
    : null;
}
