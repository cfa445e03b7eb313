import { getMaxValue } from '../../../bits/fieldMath';
import { isAlias, isComplement, isFieldValue, takeNeighbors, type Constant } from '../constants/constant';
import { findCommonPrefix } from '../constants/macroNames';
import { createHeaderField, createValueField, type HeaderField } from './headerField';

const SHIFTED_VALUE_PATTERN = /^[\s(]*(0x[\da-f]+|\d+)[ul]*\)?\s*<<\s*\(?([1-5]?\d|6[0-3])u?[\s)]*$/i;

const QUANTITY_NAME_PATTERN = /(?:BUF|BUFFER|PAGE|MAX|MIN)_(?:SIZE|LEN)$/;

const MAX_AVR_REGISTER_WIDTH = 16;

function getShiftCount({ isUsed, value, macro }: Constant): string | undefined {
  return isUsed || value === null ? undefined : SHIFTED_VALUE_PATTERN.exec(macro.body)?.[2];
}

/** Reads `(0 << 4)`, `(1 << 4)`, `(2 << 4)` as the choices of one field that has no mask macro. */
function readEnumeratedField(first: Constant): HeaderField | null {
  const shiftCount = getShiftCount(first);
  if (shiftCount === undefined) return null;

  const values = new Set([first.value]);
  function isNextChoice(next: Constant): boolean {
    if (values.has(next.value) || getShiftCount(next) !== shiftCount) return false;
    values.add(next.value);
    return findCommonPrefix([`${first.name}_`, next.name]) !== '';
  }

  const members = [first, ...takeNeighbors(first, 'next', isNextChoice)];
  const mergedValue = members.reduce((merged, { value }) => merged | (value ?? 0n), 0n) >> BigInt(shiftCount);
  const stem = findCommonPrefix(members.map(({ name }) => `${name}_`));
  // The first macro is the mask of the others if they start with its name, or count up from 0 after it.
  if (mergedValue < 2n || stem === first.name || members[1]?.value === 0n) return null;

  const mask = getMaxValue(mergedValue.toString(2).length) << BigInt(shiftCount);
  const adjustmentMessage = 'No mask is given. The bits are the fewest that hold its choices.';
  return { ...createHeaderField('mask', stem, [first], { mask, adjustmentMessage }), members };
}

/** Reads a field whose only macro is a mask expression, such as `BIT(3)` or `(0x7 << 4)`. */
export function readExpressionField(constant: Constant): HeaderField | null {
  const { name, value, macro } = constant;
  if (macro.parameters || isAlias(constant) || isComplement(constant)) return null;
  if (/GENMASK|\bBIT/.test(macro.body)) return createValueField(constant);
  if (QUANTITY_NAME_PATTERN.test(name) || isFieldValue(constant)) return null;

  // `(2 << 4)` is a value of a field at bit 4, and not a mask.
  const factor = SHIFTED_VALUE_PATTERN.exec(macro.body)?.[1];
  const isMask = value !== 0n && (factor === undefined || BigInt(factor) % 2n === 1n);
  return readEnumeratedField(constant) ?? (isMask ? createValueField(constant) : null);
}

function isBitNumber({ isUsed, notation, value, macro }: Constant): boolean {
  const isInRange = value !== null && value < MAX_AVR_REGISTER_WIDTH;
  return isInRange && !isUsed && notation === 'decimal' && macro.precedingComments.length === 0;
}

/** In avr-libc, the bit numbers of a register follow its `_SFR_` macro. */
export function readBitNumberFields(register: Constant): HeaderField[] {
  if (!register.macro.body.startsWith('_SFR_')) return [];
  return takeNeighbors(register, 'next', isBitNumber).map((constant) => ({
    ...createHeaderField('value', constant.name, [constant], { mask: 1n << (constant.value ?? 0n) }),
    isPositional: true,
  }));
}
