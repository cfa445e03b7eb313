import { combineMasks } from '../bits/fieldMath';
import type { Access } from '../model/access';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';
import { getValidFields } from './coverage';

/** A safe write has 0 in every bit of `clearMask` and 1 in every bit of `setMask`. They share no bit. */
export type SafeWriteMasks = { clearMask: bigint; setMask: bigint };

const WRITE_TRIGGERED_ACCESS_KINDS: readonly Access[] = ['W1C', 'W1S', 'W1T', 'W0C'];

/** Whether writing back the value that was read can clear, set or toggle the field. */
export function isWriteTriggered(field: Pick<Field, 'access'>): boolean {
  return WRITE_TRIGGERED_ACCESS_KINDS.includes(field.access);
}

/** No value is safe for a bit that a W0C field shares with a write-1 field. Such a bit is written as 0. */
export function getSafeWriteMasks(layout: Layout): SafeWriteMasks {
  const triggeredFields = getValidFields(layout).filter(isWriteTriggered);
  const clearMask = combineMasks(triggeredFields.filter((field) => field.access !== 'W0C'));
  return { clearMask, setMask: combineMasks(triggeredFields) & ~clearMask };
}

/** Turns a value that was read into one that triggers no W1C, W1S, W1T or W0C field when written. */
export function applySafeWriteMasks(readValue: bigint, { clearMask, setMask }: SafeWriteMasks): bigint {
  return (readValue & ~clearMask) | setMask;
}
