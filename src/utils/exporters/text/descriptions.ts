import { formatHex } from '../../bits/formatValue';
import type { Diagnostic } from '../../layout/diagnostics/diagnostic';
import type { NumberFormat } from '../../model/field';
import type { Register } from '../../model/register';

// Wording that several formats share. Every result is unescaped text.

const ENCODING_NAMES: Record<NumberFormat['encoding'], string> = {
  unsigned: 'Unsigned',
  signed: "Two's complement",
  float: 'IEEE 754',
};

/** "Two's complement, scale 0.0625, offset -40, in °C" */
export function describeNumberFormat({ encoding, scale, valueOffset, unit }: NumberFormat): string {
  const phrases = [ENCODING_NAMES[encoding]];
  if (scale !== '1') phrases.push(`scale ${scale}`);
  if (valueOffset !== '0') phrases.push(`offset ${valueOffset}`);
  if (unit !== '') phrases.push(`in ${unit}`);
  return phrases.join(', ');
}

/** Pads an address to whole bytes: "0x0F", "0x40020008". */
export function formatAddress(address: string): string {
  const digitCount = address.length - '0x'.length;
  return formatHex(BigInt(address), Math.ceil(digitCount / 2) * 8);
}

/** "32-bit register of DMA1 at 0x40020008" */
export function describeRegister({ width, groupName, address }: Register): string {
  const group = groupName === null ? '' : ` of ${groupName}`;
  return `${width}-bit register${group}${address === null ? '' : ` at ${formatAddress(address)}`}`;
}

/** "Error: Overlap on bit 6. MODE [6:4] and READY [6] both claim it." */
export function describeDiagnostic({ severity, title, message }: Diagnostic): string {
  return `${severity === 'error' ? 'Error' : 'Warning'}: ${title}. ${message}`;
}
