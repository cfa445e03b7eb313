import type { ParseResult } from '../errors/parseResult';
import type { BitRange } from './bitRange';
import { parseInteger } from './parseInteger';

export type BitRangeText = { msb: string; lsb: string };

export function parseBitRange(text: BitRangeText, width: number): ParseResult<BitRange> {
  const msb = parseInteger(text.msb, width - 1);
  const lsb = parseInteger(text.lsb, width - 1);
  if (msb === null || lsb === null) {
    return { status: 'invalid', message: `Enter an ${msb === null ? 'MSB' : 'LSB'} from 0 to ${width - 1}.` };
  }
  if (lsb > msb) return { status: 'invalid', message: `The LSB (${lsb}) can’t be above the MSB (${msb}).` };
  return { status: 'valid', value: { lsb, msb } };
}
