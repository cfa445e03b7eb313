import { getFieldWidth } from '../bits/bitRange';
import { getFieldMask, getMaxValue } from '../bits/fieldMath';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';
import { getValidFields } from './coverage';

/** `value` is meaningful only where `knownMask` is 1; its other bits are 0. */
export type RegisterReset = { value: bigint; knownMask: bigint };

/** Returns the reset value shifted to the field's position, or `null` if it is missing or too wide. */
export function getPositionedReset(field: Field): bigint | null {
  if (field.resetValue === null) return null;
  const resetValue = BigInt(field.resetValue);
  return resetValue <= getMaxValue(getFieldWidth(field)) ? resetValue << BigInt(field.lsb) : null;
}

/** A bit is unknown if no field gives it a reset value, or if overlapping fields disagree on it. */
export function getRegisterReset(layout: Layout): RegisterReset {
  let onesMask = 0n;
  let zerosMask = 0n;
  for (const field of getValidFields(layout)) {
    const positionedReset = getPositionedReset(field);
    if (positionedReset === null) continue;
    onesMask |= positionedReset;
    zerosMask |= getFieldMask(field) ^ positionedReset;
  }
  const knownMask = onesMask ^ zerosMask;
  return { value: onesMask & knownMask, knownMask };
}
