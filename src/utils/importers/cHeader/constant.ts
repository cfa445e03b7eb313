import type { Macro } from './preprocessor/macro';

/** How a value is written, which is evidence of its purpose: `1 << 4` is a mask, `BASE + 0x10` an address. */
export type Notation = 'pointer' | 'address' | 'shift' | 'hex' | 'decimal';

export type Constant = {
  macro: Macro;
  /** The macro's name without leading underscores. */
  name: string;
  /** The index in the list of constants, which is in source order. */
  index: number;
  /** `null` if the macro is not an integer constant. `failure` then gives the reason. */
  value: bigint | null;
  failure: string | null;
  expandedBody: string;
  notation: Notation;
  /** The assumptions that `value` depends on. */
  adjustmentMessages: string[];
  /** Set when a field or a register accounts for this constant. */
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

/** Returns the consecutive constants after `constant` that satisfy `isIncluded`. */
export function takeFollowingConstants(
  constant: Constant,
  constants: readonly Constant[],
  isIncluded: (next: Constant) => boolean,
): Constant[] {
  const following: Constant[] = [];
  for (let next = constants[constant.index + 1]; next && isIncluded(next); next = constants[next.index + 1]) {
    following.push(next);
  }
  return following;
}
