import { getMaxValue } from '../../../bits/fieldMath';
import { isAlias, isComplement, isFieldValue, takeFollowingConstants, type Constant } from '../constant';
import { findCommonPrefix } from '../macroNames';
import { createHeaderField, getConstantMask, type HeaderField } from './headerField';

const SHIFTED_VALUE_PATTERN = /^[\s(]*(0x[\da-f]+|\d+)[ul]*\)?\s*<<\s*\(?([1-5]?\d|6[0-3])u?[\s)]*$/i;

const QUANTITY_NAME_PATTERN = /(?:BUF|BUFFER|PAGE|MAX|MIN)_(?:SIZE|LEN)$/;

const MAX_AVR_REGISTER_WIDTH = 16;

export function createSingleField(mask: Constant): HeaderField {
  return createHeaderField('single', mask.name, [mask], getConstantMask(mask));
}

function getShiftCount({ isUsed, value, macro }: Constant): string | undefined {
  return isUsed || value === null ? undefined : SHIFTED_VALUE_PATTERN.exec(macro.body)?.[2];
}

/** Reads `(0 << 4)`, `(1 << 4)`, `(2 << 4)` as the choices of one field that has no mask macro. */
function readEnumeratedField(first: Constant, constants: readonly Constant[]): HeaderField | null {
  const shiftCount = getShiftCount(first);
  if (shiftCount === undefined) return null;

  const values = new Set([first.value]);
  const members = [
    first,
    ...takeFollowingConstants(first, constants, (next) => {
      const isNewValue = !values.has(next.value);
      values.add(next.value);
      return (
        isNewValue &&
        getShiftCount(next) === shiftCount &&
        findCommonPrefix([`${first.name}_`, next.name]) !== ''
      );
    }),
  ];
  const mergedValue = members.reduce((merged, { value }) => merged | (value ?? 0n), 0n) >> BigInt(shiftCount);
  const stem = findCommonPrefix(members.map(({ name }) => `${name}_`));
  // The first macro is the mask of the others if they start with its name, or count up from 0 after it.
  if (mergedValue < 2n || stem === first.name || members[1]?.value === 0n) return null;

  const mask = getMaxValue(mergedValue.toString(2).length) << BigInt(shiftCount);
  const adjustmentMessage = 'No mask is given. The bits are the fewest that hold its choices.';
  return { ...createHeaderField('family', stem, [first], { mask, adjustmentMessage }), members };
}

/** Reads a field whose only macro is a mask expression, such as `BIT(3)` or `(0x7 << 4)`. */
export function readExpressionField(constant: Constant, constants: readonly Constant[]): HeaderField | null {
  const { name, value, macro } = constant;
  if (macro.parameters || isAlias(constant) || isComplement(constant)) return null;
  const field = createSingleField(constant);
  if (/GENMASK|\bBIT/.test(macro.body)) return field;
  if (QUANTITY_NAME_PATTERN.test(name) || isFieldValue(constant)) return null;

  // `(2 << 4)` is a value of a field at bit 4, and not a mask.
  const factor = SHIFTED_VALUE_PATTERN.exec(macro.body)?.[1];
  const isMask = value !== 0n && (factor === undefined || BigInt(factor) % 2n === 1n);
  return readEnumeratedField(constant, constants) ?? (isMask ? field : null);
}

function isBitNumber({ isUsed, notation, value }: Constant): boolean {
  return !isUsed && notation === 'decimal' && value !== null && value < MAX_AVR_REGISTER_WIDTH;
}

/** In avr-libc, the bit numbers of a register follow its `_SFR_` macro. */
export function readBitNumberFields(register: Constant, constants: readonly Constant[]): HeaderField[] {
  if (!register.macro.body.startsWith('_SFR_')) return [];
  const bitNumbers = takeFollowingConstants(
    register,
    constants,
    (next) => isBitNumber(next) && next.macro.precedingComments.length === 0,
  );
  return bitNumbers.map((constant) => ({
    ...createHeaderField('single', constant.name, [constant], { mask: 1n << (constant.value ?? 0n) }),
    isPositional: true,
  }));
}
