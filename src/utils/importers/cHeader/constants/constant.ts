import type { Macro } from '../preprocessor/macro';
import type { Heading } from './headings';

/** How a value is written, which is evidence of its purpose: `1 << 4` is a mask, `BASE + 0x10` an address. */
export type Notation = 'pointer' | 'address' | 'shift' | 'hex' | 'decimal';

export type Constant = {
  macro: Macro;
  /** The macro's name without leading underscores. */
  name: string;
  /** `index`, `previous` and `next` follow the source order. */
  index: number;
  previous: Constant | null;
  next: Constant | null;
  /** `null` if the macro is not an integer constant. `failure` then gives the reason. */
  value: bigint | null;
  failure: string | null;
  expandedBody: string;
  notation: Notation;
  /** The heading between `previous` and this constant. */
  heading: Heading | null;
  /** The assumptions that `value` depends on. */
  adjustmentMessages: string[];
  /** Set when a field or a register claims this constant. */
  isUsed: boolean;
};

/** Whether the body only names other macros: `OTHER` or `(RX | TX)`. */
export function isAlias({ macro }: Constant): boolean {
  return /^[\w\s()|]+$/.test(macro.body) && !/\b(?:\d|BIT\d)|\w\s*\(/.test(macro.body);
}

/** Whether the body inverts a mask: `~(3 << 4)`, but not the all-ones value in `~0U << 4`. */
export function isComplement({ macro }: Constant): boolean {
  return /^[\w\s()]*~(?!0[ul]*\b)/i.test(macro.body);
}

export function isPicoHexLiteral({ macro }: Constant): boolean {
  return macro.body.startsWith('_u(0x');
}

/** Whether a vendor's naming marks `constant` as a value of a field. An excerpt can omit that field. */
export function isFieldValue(constant: Constant): boolean {
  const { name, macro } = constant;
  if (isPicoHexLiteral(constant)) return name.endsWith('_RESET') || name.includes('_VALUE_');
  // AVR's `_gc`. Microchip's `NAME_Val` and Silicon Labs' `_NAME`, of which `NAME` is the shifted form.
  return (
    /_(?:gc|Val)$/.test(name) || macro.body.includes(`${name}_Val`) || macro.body.startsWith(`(_${name} <<`)
  );
}

/** Returns the consecutive constants on one side of `constant` that satisfy `isIncluded`, nearest first. */
export function takeNeighbors(
  constant: Constant,
  side: 'previous' | 'next',
  isIncluded: (neighbor: Constant) => boolean,
): Constant[] {
  const neighbors: Constant[] = [];
  for (let neighbor = constant[side]; neighbor && isIncluded(neighbor); neighbor = neighbor[side]) {
    neighbors.push(neighbor);
  }
  return neighbors;
}

function getUnusedHexValue(constant: Constant | null | undefined): bigint | null {
  return constant?.notation === 'hex' && !constant.isUsed ? constant.value : null;
}

function startsSequence(constant: Constant | null | undefined): constant is Constant {
  const first = getUnusedHexValue(constant);
  const second = getUnusedHexValue(constant?.next);
  const third = getUnusedHexValue(constant?.next?.next);
  if (first === null || second === null || third === null) return false;
  // Flags that follow a zero, 0, 1, 2, 4, start like a sequence.
  if (first === 0n && getUnusedHexValue(constant?.next?.next?.next) === third * 2n) return false;
  return second > first && second - first === third - second;
}

/**
 * Returns the first term of each ascending sequence of three evenly spaced hex values that includes
 * `constant`. Offsets and enumerated values form such sequences; disjoint masks never do.
 */
export function findSequenceStarts(constant: Constant): Constant[] {
  return [constant.previous?.previous, constant.previous, constant].filter(startsSequence);
}
