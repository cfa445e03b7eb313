import type { ReportAdjustment } from '../../rawRegister';
import type { HeaderField } from '../fields/headerField';

/** Returns the width that a mask's cast, suffix or padding suggests. */
function getMaskWidth({ definitions, isPositional }: HeaderField): number | null {
  const { body, name } = definitions[0].macro;
  // Only AVR and ESP-IDF headers have positional fields.
  if (isPositional) return /_[bg]m$/.test(name) ? 8 : 32;
  const castWidth = /int(8|16|32|64)_/i.exec(body)?.[1];
  if (castWidth) return Number(castWidth);
  if (/(?:\b\d\w*|_)ULL\b|(?:BIT|GENMASK)64/i.test(body)) return 64;
  if (/\b\d\w*UL\b/i.test(body)) return 32;
  const digitCount = body.includes('<<') ? 0 : (/0x([\da-f]+)/i.exec(body)?.[1]?.length ?? 0);
  return [4, 8, 16].includes(digitCount) ? digitCount * 4 : null;
}

/** Returns `null` unless all masks suggest one width, and it holds them. */
export function inferWidth(allFields: readonly HeaderField[], report: ReportAdjustment): number | null {
  const fields = allFields.filter(({ mask }) => mask !== 0n);
  const width = fields[0] ? getMaskWidth(fields[0]) : null;
  if (width === null) return null;
  if (!fields.every((field) => getMaskWidth(field) === width && field.mask >> BigInt(width) === 0n))
    return null;
  report(`No width is given. ${width} bits matches how its masks are written.`);
  return width;
}
