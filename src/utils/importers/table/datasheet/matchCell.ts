import { matchAccess } from '../../notation/parseAccess';
import { parseNumber } from '../../notation/parseNumber';
import { isUnknownValue } from '../cells/numberColumns';
import { BIT_RANGE_SOURCE } from '../cells/parseBitsCell';
import type { Column } from '../tableColumns';
import { splitAccessAndReset } from '../cells/combinedCells';

// Text copied from a PDF file has single spaces between cells, so each cell is recognized by its content.

const BIT_LIST_SOURCE = String.raw`bits? [\d:]+(?:, ?\d\d?(?::\d\d?)?)+`;
const BITS_PATTERN = new RegExp(
  String.raw`^(?:• ?)?(?:${BIT_LIST_SOURCE}|(?:bits? ?)?${BIT_RANGE_SOURCE})(?= |:|$)`,
  'i',
);
const NAME_PATTERN = /^(?:not used|[-–—]+|\d*[A-Za-z_][\w/#]*(?: ?[[<][\d:–-]+[\]>])?)(?=[ ,:.]|$)/i;
const ACCESS_PATTERN = /^(?:(?:read|write) only|\S+)/i;
const NUMBER_PATTERN = /^(?:(?:0x)?[\dA-F]{2,4}(?: [\dA-F]{4})+[bh]?|\S+)(?= |$)(?! ?[=:])/;

function matchAccessCell(text: string): string | undefined {
  const token = ACCESS_PATTERN.exec(text)?.[0] ?? '';
  const match = matchAccess(splitAccessAndReset(token).access);
  // "Write" and "Reserved" also start sentences.
  const isWord = /^[A-Za-z][a-z]{3,}[.,:]?$/.test(token) || (!match?.isExact && /[a-z]{3}/.test(token));
  return match && !isWord ? token : undefined;
}

function matchNumberCell(text: string, isExpected: boolean): string | undefined {
  const token = NUMBER_PATTERN.exec(text)?.[0] ?? '';
  const { readings, hasExplicitRadix } = parseNumber(token);
  // "ADC", "Add" and "Each" are valid hex numbers.
  const isNumber = readings.length > 0 && /\d|^F+$|^[A-F]+h$|^[A-F]{2}$/.test(token);
  return (isExpected ? isNumber || isUnknownValue(token) : isNumber && hasExplicitRadix) ? token : undefined;
}

/** Returns the cell of `column` at the start of `text`. */
export function matchCell(
  text: string,
  column: Column | null,
  isNumberExpected: boolean,
): string | undefined {
  switch (column) {
    case 'bits':
    case 'msb':
    case 'lsb':
    case 'fieldWidth':
      return BITS_PATTERN.exec(text)?.[0];
    case 'name':
      return NAME_PATTERN.exec(text)?.[0];
    case 'access':
      return matchAccessCell(text) ?? /^[-–—](?= |$)/.exec(text)?.[0];
    case 'resetValue':
    case 'mask':
      return matchNumberCell(text, isNumberExpected);
    default:
      return undefined;
  }
}
