import { MAX_CHOICE_COUNT } from '../../../model/limits';
import { isExplicitAddress } from '../constants/addressMacros';
import { isAlias, takeNeighbors, type Constant } from '../constants/constant';
import {
  findLongestPrefix,
  getLastWord,
  hasNumberSuffix,
  hasPrefix,
  removeLastWord,
} from '../constants/macroNames';
import { containsMask, getLowestBit, isSingleBit } from '../masks';
import { getSourceIndex, isDirectlyBefore, type HeaderField } from './headerField';

export type FieldsByStem = Map<string, HeaderField>;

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

/** Whether only macros that start with the stem lie between `constant` and the mask below it. */
function isInListAbove(constant: Constant, { stem, definitions }: HeaderField): boolean {
  const distance = definitions[0].index - constant.index;
  if (distance < 0 || distance > MAX_CHOICE_COUNT) return false;
  return takeNeighbors(definitions[0], 'previous', ({ index }) => index >= constant.index).every(
    (other) => definitions.includes(other) || (!other.isUsed && hasPrefix(other.name, stem)),
  );
}

/** Far from the mask `IRQ_RX`, the flag `IRQ_RX_CLEAR` and the offset `IRQ_RX_COUNT` are not its choices. */
function hasMemberPosition(constant: Constant, field: HeaderField): boolean {
  const { index, name, notation, value, macro } = constant;
  const isAbove = index < getSourceIndex(field);
  // A register with one field can share its stem: `COUNT_OFFSET`, then `COUNT_MASK`.
  if (isAbove && isExplicitAddress(constant)) return false;
  // The stem of `ADC_MASK` also starts every other macro of its peripheral, so only its own list counts.
  if (!field.stem.includes('_')) {
    const continuesList = isDirectlyBefore(field, constant) && macro.line.detachedComments.length === 0;
    return continuesList || isInListAbove(constant, field);
  }
  if (isDirectlyBefore(field, constant)) return true;
  if (field.evidence === 'position' && (!isAbove || notation !== 'hex')) return true;
  if (notation === 'shift' && value !== field.mask && removeLastWord(name) === field.stem) return true;
  return isInListAbove(constant, field);
}

/** ST appends some choices to the stem: `PLLMUL6` is a value of PLLMUL, whereas `EN1` is bit 0 or 1 of EN. */
function findNumberedChoiceField(constant: Constant, fieldsByStem: FieldsByStem): HeaderField | undefined {
  const { name, value } = constant;
  const digits = /\d+$/.exec(getLastWord(name))?.[0];
  const field = digits ? fieldsByStem.get(name.slice(0, -digits.length)) : undefined;
  if (!field || value === null || (value !== 0n && !isAlias(constant))) return undefined;
  const bitNumber = (value / (getLowestBit(field.mask) || 1n)).toString(2).length;
  const isNumberedBit = isSingleBit(value) && [bitNumber - 1, bitNumber].includes(Number(digits));
  return isNumberedBit || value === field.mask ? undefined : field;
}

/** Returns the field of which `constant` is a choice, a bit or a property. */
export function findParentField(constant: Constant, fieldsByStem: FieldsByStem): HeaderField | null {
  const field =
    fieldsByStem.get(findLongestPrefix(removeLastWord(constant.name), fieldsByStem) ?? '') ??
    findNumberedChoiceField(constant, fieldsByStem);
  return field && hasMemberValue(constant, field) && hasMemberPosition(constant, field) ? field : null;
}
