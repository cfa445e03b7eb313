import type { Constant } from '../constant';

function getHexValue(constant: Constant | undefined): bigint | null {
  return constant?.notation === 'hex' && !constant.isUsed ? constant.value : null;
}

function startsSequence(constants: readonly Constant[], index: number): boolean {
  const first = getHexValue(constants[index]);
  const second = getHexValue(constants[index + 1]);
  const third = getHexValue(constants[index + 2]);
  if (first === null || second === null || third === null) return false;
  // Flags that follow a zero, 0, 1, 2, 4, start like a sequence.
  if (first === 0n && getHexValue(constants[index + 3]) === third * 2n) return false;
  return second > first && second - first === third - second;
}

/**
 * Returns the first term of each ascending sequence of three evenly spaced hex values that includes
 * `constant`. Offsets and enumerated values form such sequences; disjoint masks never do.
 */
export function findSequenceStarts({ index }: Constant, constants: readonly Constant[]): Constant[] {
  return constants
    .slice(Math.max(index - 2, 0), index + 1)
    .filter((start) => startsSequence(constants, start.index));
}
