import memoize from 'lodash/memoize';

import { getFieldWidth, type BitRange } from '../bits/bitRange';
import type { Field } from '../model/field';
import { decodeFloat, isFloatWidth } from '../numberFormat/float';
import { WORD_BIT_COUNT, type Samples } from './trace';

type SampleReader = (sampleIndex: number) => number;

/**
 * An integer within one 32-bit word. Loops over every sample use it directly, since on Hermes a call costs more
 * than the masking. `(word & mask) ^ orderBit`, as a signed integer, has the order of the field's number.
 */
export type WordField = { words: Uint32Array; mask: number; shift: number; orderBit: number };

/**
 * Reads a field's number, before scale and offset, as `readHigh * 2^32 + readLow`. Only integers wider than
 * 32 bits have a high part, which keeps them exact beyond 53 bits. A float that is not finite reads as NaN.
 */
export type FieldReader = { readLow: SampleReader; readHigh: SampleReader | null; wordField?: WordField };

const WORD_RANGE = 2 ** WORD_BIT_COUNT;

const floatView = new DataView(new ArrayBuffer(8));
const decodeHalfFloat = memoize((bits: number) => decodeFloat(BigInt(bits), 16));

/** `bitRange` has at most 32 bits. */
function createNarrowReader(
  { lowWords, highWords }: Samples,
  bitRange: BitRange,
  isSigned: boolean,
): FieldReader {
  const { lsb, msb } = bitRange;
  const leftShift = WORD_BIT_COUNT - 1 - (msb % WORD_BIT_COUNT);
  const rightShift = WORD_BIT_COUNT - getFieldWidth(bitRange);
  const words = msb < WORD_BIT_COUNT ? lowWords : highWords;
  const isInBothWords = lsb < WORD_BIT_COUNT && msb >= WORD_BIT_COUNT;
  const readLow: SampleReader = (index) => {
    const lowWordBits = isInBothWords ? (lowWords[index] ?? 0) >>> (WORD_BIT_COUNT - leftShift) : 0;
    const bits = ((words[index] ?? 0) << leftShift) | lowWordBits;
    return isSigned ? bits >> rightShift : bits >>> rightShift;
  };
  if (isInBothWords) return { readLow, readHigh: null };

  const shift = lsb % WORD_BIT_COUNT;
  const isReadAsSigned = leftShift === 0;
  const orderBit = isSigned === isReadAsSigned ? 0 : 1 << (msb % WORD_BIT_COUNT);
  return {
    readLow,
    readHigh: null,
    wordField: { words, mask: (-1 >>> rightShift) << shift, shift, orderBit },
  };
}

export function createIntegerReader(samples: Samples, { lsb, msb }: BitRange, isSigned = false): FieldReader {
  const highLsb = lsb + WORD_BIT_COUNT;
  if (msb < highLsb) return createNarrowReader(samples, { lsb, msb }, isSigned);
  return {
    readLow: createNarrowReader(samples, { lsb, msb: highLsb - 1 }, false).readLow,
    readHigh: createNarrowReader(samples, { lsb: highLsb, msb }, isSigned).readLow,
  };
}

function createFloatReader(samples: Samples, field: Field): SampleReader {
  const { readLow, readHigh } = createIntegerReader(samples, field);
  if (getFieldWidth(field) === 16) return (index) => decodeHalfFloat(readLow(index));
  return (index) => {
    floatView.setUint32(4, readLow(index));
    if (!readHigh) return floatView.getFloat32(4);
    floatView.setUint32(0, readHigh(index));
    return floatView.getFloat64(0);
  };
}

export function isFloatField(field: Field): boolean {
  return field.numberFormat?.encoding === 'float' && isFloatWidth(getFieldWidth(field));
}

export function createFieldReader(samples: Samples, field: Field): FieldReader {
  if (!isFloatField(field))
    return createIntegerReader(samples, field, field.numberFormat?.encoding === 'signed');
  const readFloat = createFloatReader(samples, field);
  const readLow: SampleReader = (index) => {
    const number = readFloat(index);
    return Number.isFinite(number) ? number : NaN;
  };
  return { readLow, readHigh: null };
}

/** Returns the first number minus the second. The sign is exact, and so is any result below 2^53. */
export function subtractSamples(
  reader: FieldReader,
  firstIndex: number,
  secondIndex: number,
  secondReader = reader,
): number {
  const lowDifference = reader.readLow(firstIndex) - secondReader.readLow(secondIndex);
  if (!reader.readHigh || !secondReader.readHigh) return lowDifference;
  return (reader.readHigh(firstIndex) - secondReader.readHigh(secondIndex)) * WORD_RANGE + lowDifference;
}

/** A negative scale reverses the order of a field's values. */
export function hasNegativeScale({ numberFormat }: Field): boolean {
  return numberFormat?.scale.startsWith('-') ?? false;
}
