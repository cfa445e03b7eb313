import { LITERAL_PREFIXES, type Radix } from '../../bits/formatValue';

/** One way to read a number. "10" has three readings; "0x10" has one. */
export type NumberReading = { radix: Radix; value: bigint };

type ParsedNumber = { readings: NumberReading[]; hasExplicitRadix: boolean };

type Notation = { radix: Radix; pattern: RegExp };

const MAX_NUMBER_LENGTH = 100;

/** C, assembler, Verilog and VHDL literals, and decimal with commas in groups of three. */
const EXPLICIT_NOTATIONS: Notation[] = [
  { radix: 16, pattern: /^(?:0?[x×]|\$|\d*['’]h|h['’])"?([\da-f]+)"?(?:ul{0,2}|l{1,2})?$/i },
  { radix: 16, pattern: /^([\da-f]+)h$/i },
  { radix: 2, pattern: /^(?:0b|%|\d*['’][bB]|[bB]['’])([01]+)['’]?$/ },
  { radix: 10, pattern: /^\d*['’]d(\d+)$/i },
  { radix: 10, pattern: /^([1-9]\d{0,2}(?:,\d{3})+)$/ },
];

/** "1b" and "b1" are listed here because they are also hex numbers. */
const IMPLICIT_NOTATIONS: Notation[] = [
  { radix: 16, pattern: /^([\da-f]+)$/i },
  { radix: 10, pattern: /^(\d+)(?:d|[.,]00?)?$/i },
  { radix: 2, pattern: /^(?:0?b)?([01]+)b?$/i },
];

function readNotations(literal: string, notations: Notation[]): NumberReading[] {
  const readings: NumberReading[] = [];
  for (const { radix, pattern } of notations) {
    const digits = pattern.exec(literal)?.[1]?.replaceAll(',', '');
    if (digits !== undefined) readings.push({ radix, value: BigInt(LITERAL_PREFIXES[radix] + digits) });
  }
  return readings;
}

/** Parses an unsigned integer as datasheets write it. `readings` is empty if `text` is not one. */
export function parseNumber(text: string): ParsedNumber {
  if (text.length > MAX_NUMBER_LENGTH) return { readings: [], hasExplicitRadix: false };
  // Most cells are plain hex, which needs none of the slower steps below.
  if (/^0x[\da-f]+$/i.test(text))
    return { readings: [{ radix: 16, value: BigInt(text) }], hasExplicitRadix: true };
  const literal = text.replace(/[\s_]/g, '').replace(/^['‘"“](\w+)['’"”]$/, '$1');
  const readings = readNotations(literal, EXPLICIT_NOTATIONS);
  if (readings.length > 0) return { readings, hasExplicitRadix: true };
  return { readings: readNotations(literal, IMPLICIT_NOTATIONS), hasExplicitRadix: false };
}

/** Returns the value in its explicit radix, or else in `defaultRadix`. */
export function getNumberValue(
  { readings, hasExplicitRadix }: ParsedNumber,
  defaultRadix: Radix,
): bigint | null {
  return readings.find(({ radix }) => hasExplicitRadix || radix === defaultRadix)?.value ?? null;
}
