import { createBitRange } from '../../../bits/bitRange';
import { getFieldMask, getMaxValue } from '../../../bits/fieldMath';
import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import { REGISTER_WIDTHS } from '../../../model/register';
import { isComplement, type Constant } from '../constants/constant';
import { getLowestBit, isContiguousMask } from '../masks';
import { getConstantMask, type MaskResult } from './headerField';
import type { Roles } from './suffixRoles';

const SINGLE_BIT_POSITION_PATTERN = /_(?:BIT|bp)$/i;

function getInvalidCountReason(constant: Constant | undefined): string | null {
  if (!constant) return null;
  const { value, macro, failure } = constant;
  if (value === null) return `${macro.name} ${failure}`;
  return value > MAX_REGISTER_WIDTH ? `${macro.name} is ${value}, beyond the widest register` : null;
}

function getMaskFromExtent({ width, msb }: Roles, lsb: bigint): bigint | null {
  if (msb) return getFieldMask(createBitRange(Number(lsb), Number(msb.value)));
  return width ? getMaxValue(Number(width.value)) << lsb : null;
}

/** Returns the bits that an inverted mask clears: `~(3 << 4)`, or 0xCF beside the position 4. */
function findClearedBits(mask: Constant, value: bigint, lowestBit: bigint): bigint | null {
  if ((value & lowestBit) !== 0n) return null;
  if (isComplement(mask)) return value ^ getMaxValue((value | lowestBit) > getMaxValue(32) ? 64 : 32);
  if (isContiguousMask(value) && (value & 1n) === 1n) return null;

  const width = REGISTER_WIDTHS.find((bitCount) => value >> BigInt(bitCount - 1) === 1n);
  const clearedBits = width ? value ^ getMaxValue(width) : 0n;
  return isContiguousMask(clearedBits) && getLowestBit(clearedBits) === lowestBit ? clearedBits : null;
}

/** Finds the bits of a field that has a position. Its mask takes precedence over macros that disagree. */
export function resolveMask(position: Constant, roles: Roles): MaskResult {
  const { mask, width } = roles;
  const skipReason = getInvalidCountReason(position) ?? getInvalidCountReason(width);
  if (skipReason !== null) return { skipReason };

  const lsb = position.value ?? 0n;
  const lowestBit = 1n << lsb;
  const extentMask = getMaskFromExtent(roles, lsb);
  if (!mask || mask.value === null) {
    if (extentMask !== null) return { mask: extentMask };
    if (mask) return getConstantMask(mask);
    if (SINGLE_BIT_POSITION_PATTERN.test(position.name)) return { mask: lowestBit };
    return { mask: lowestBit, adjustmentMessage: 'Imported as one bit: no mask or width is given.' };
  }

  const clearedBits = findClearedBits(mask, mask.value, lowestBit);
  if (clearedBits !== null) {
    const adjustmentMessage = `${mask.macro.name} is inverted. The bits that it clears are used.`;
    return { mask: clearedBits, adjustmentMessage };
  }

  // A mask that includes bit 0 has not been shifted to the position yet.
  const positionedMask = (mask.value & 1n) === 1n ? mask.value << lsb : mask.value;
  const isConsistent =
    getLowestBit(positionedMask) === lowestBit && (extentMask ?? positionedMask) === positionedMask;
  if (isConsistent) return { mask: positionedMask };
  const adjustmentMessage = `The position or width disagrees with ${mask.macro.name}. The mask is used.`;
  return { mask: positionedMask, adjustmentMessage };
}
