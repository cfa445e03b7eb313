import { isValidRange, type BitRange } from '../../bits/bitRange';
import { getFieldMask, getMaxValue } from '../../bits/fieldMath';
import { formatAddress, formatHex } from '../../bits/formatValue';
import type { Diagnostic } from '../../layout/diagnostics/diagnostic';
import { getRegisterReset } from '../../layout/resetValue';
import type { Layout, Register } from '../../model/register';

// Wording that several formats share. Every result is unescaped text.

/** "32-bit register of DMA1 at 0x40020008" */
export function describeRegister({ width, groupName, address }: Register): string {
  const group = groupName === null ? '' : ` of ${groupName}`;
  return `${width}-bit register${group}${address === null ? '' : ` at ${formatAddress(address)}`}`;
}

/** "Error: Overlap on bit 6. MODE [6:4] and READY [6] both claim it." */
export function describeDiagnostic({ severity, title, message }: Diagnostic): string {
  return `${severity === 'error' ? 'Error' : 'Warning'}: ${title}. ${message}`;
}

/** Pads the mask to `width` bits. A range that is invalid for `width` has no mask: the result is empty. */
export function formatMask(bitRange: BitRange, width: number): string {
  return isValidRange(bitRange, width) ? formatHex(getFieldMask(bitRange), width) : '';
}

/** "Reset value: 0x0020 (known bits: 0x00FF)." `formatValue` marks up each hex value. */
export function describeReset(layout: Layout, formatValue: (hexValue: string) => string = String): string {
  const { value, knownMask } = getRegisterReset(layout);
  if (knownMask === 0n) return 'Reset value: unknown.';
  const isFullyKnown = knownMask === getMaxValue(layout.width);
  const knownBits = isFullyKnown
    ? 'all bits known'
    : `known bits: ${formatValue(formatHex(knownMask, layout.width))}`;
  return `Reset value: ${formatValue(formatHex(value, layout.width))} (${knownBits}).`;
}

/** For the app's own wording in a source file, where some toolchains accept only ASCII. */
export function convertPunctuationToAscii(text: string): string {
  return text.replace(/’/g, "'").replace(/–/g, '-');
}
