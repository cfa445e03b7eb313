import { createBitRange } from '../../../bits/bitRange';
import { getFieldMask, getMaxValue } from '../../../bits/fieldMath';
import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import { isComplement, type Constant } from '../constant';
import { getLowestBit } from '../masks';
import { getConstantMask, type MaskResult } from './headerField';

/** The macros of one field, by role. */
export type FamilyRoles = { position?: Constant; mask?: Constant; width?: Constant; msb?: Constant };

const SINGLE_BIT_POSITION_PATTERN = /_(?:BIT|bp)$/i;

function getInvalidCountReason(constant: Constant | undefined): string | null {
  if (!constant) return null;
  const { value, macro, failure } = constant;
  if (value === null) return `${macro.name} ${failure}`;
  return value > MAX_REGISTER_WIDTH ? `${macro.name} is ${value}, beyond the widest register` : null;
}

function getMaskFromExtent({ width, msb }: FamilyRoles, lsb: bigint): bigint | null {
  if (msb) return getFieldMask(createBitRange(Number(lsb), Number(msb.value)));
  return width ? getMaxValue(Number(width.value)) << lsb : null;
}

/** The mask takes precedence over a position or a width that disagrees with it. */
export function resolveFamilyMask(roles: FamilyRoles & { position: Constant }): MaskResult {
  const { position, mask, width } = roles;
  const skipReason = getInvalidCountReason(position) ?? getInvalidCountReason(width);
  if (skipReason !== null) return { skipReason };

  const lsb = position.value ?? 0n;
  const lowestBit = 1n << lsb;
  const extentMask = getMaskFromExtent(roles, lsb);
  if (mask && mask.value !== null) {
    if ((mask.value & lowestBit) === 0n && isComplement(mask)) {
      const allBits = getMaxValue(mask.value > getMaxValue(32) || lsb >= 32n ? 64 : 32);
      const adjustmentMessage = `${mask.macro.name} is inverted. The bits that it clears are used.`;
      return { mask: allBits ^ mask.value, adjustmentMessage };
    }
    // A mask that includes bit 0 has not been shifted to the position yet.
    const positionedMask = (mask.value & 1n) === 1n ? mask.value << lsb : mask.value;
    const isConsistent =
      getLowestBit(positionedMask) === lowestBit && (extentMask ?? positionedMask) === positionedMask;
    if (isConsistent) return { mask: positionedMask };
    const adjustmentMessage = `The position or width disagrees with ${mask.macro.name}. The mask is used.`;
    return { mask: positionedMask, adjustmentMessage };
  }

  if (extentMask !== null) return { mask: extentMask };
  if (mask) return getConstantMask(mask);
  if (SINGLE_BIT_POSITION_PATTERN.test(position.name)) return { mask: lowestBit };
  return { mask: lowestBit, adjustmentMessage: 'Imported as one bit: no mask or width is given.' };
}
