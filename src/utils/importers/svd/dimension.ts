import { formatInteger } from '../../text/formatCount';
import type { ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import type { SvdProperties } from './svdElement';
import { parseSvdInteger, parseSvdNumber } from './svdNumber';

/** A longer array describes a memory, not registers that anyone would pick one by one. */
export const MAX_ARRAY_LENGTH = 4096;

export const INDEX_PLACEHOLDER = '%s';

/** One member of a `dim` array. `offset` is from the first member, in bytes or, for fields, in bits. */
type Instance = { name: string; indexText: string | null; offset: bigint };

/** Returns the first `count` indices, or `null` if `dimIndex` does not define `length` of them. */
function parseDimIndex(dimIndex: string, length: number, count: number): string[] | null {
  const [, first, last] =
    /^(\d+)\s*-\s*(\d+)$/.exec(dimIndex) ?? /^([a-z])\s*-\s*([a-z])$/i.exec(dimIndex) ?? [];
  if (first === undefined || last === undefined) {
    const indexTexts = dimIndex.split(',').map((indexText) => indexText.trim());
    return indexTexts.length >= length ? indexTexts.slice(0, count) : null;
  }

  const isNumeric = /\d/.test(first);
  const parseBound = (bound: string): number => (isNumeric ? Number(bound) : bound.charCodeAt(0));
  const formatIndex = isNumeric ? String : String.fromCharCode;
  const firstIndex = parseBound(first);
  if (parseBound(last) - firstIndex + 1 < length) return null;
  return Array.from({ length: count }, (_, position) => formatIndex(firstIndex + position));
}

export function substituteIndex(text: string, indexText: string | null): string {
  return indexText === null ? text : text.split(INDEX_PLACEHOLDER).join(indexText);
}

/**
 * Lists the members of a `dim` array, or the element itself if it has no `dim`. Of an array with more than
 * `maxLength` members, only the first is listed.
 */
export function listInstances(
  properties: SvdProperties,
  maxLength: number,
  report: ReportAdjustment,
): Instance[] {
  const { name = '', dim, dimIncrement, dimIndex } = properties;
  if (dim === undefined) return [{ name, indexText: null, offset: 0n }];

  const length = parseSvdInteger(dim) ?? 0;
  const increment = length === 1 ? 0n : parseSvdNumber(dimIncrement);
  let count = 1;
  if (length === 0 || increment === null) {
    report(`Only the first of ${quoteText(name)} is listed: its dim or dimIncrement isn’t valid.`);
  } else if (length > Math.max(maxLength, 1)) {
    report(`Only the first of ${quoteText(name)} is listed: it’s an array of ${formatInteger(length)}.`);
  } else {
    count = length;
  }

  const indexTexts = dimIndex === undefined ? [] : parseDimIndex(dimIndex, length, count);
  if (indexTexts === null)
    report(`${quoteText(name)} is numbered from 0: its dimIndex doesn’t match its dim.`);

  const nameTemplate =
    name.includes(INDEX_PLACEHOLDER) || length <= 1 ? name : `${name}[${INDEX_PLACEHOLDER}]`;
  return Array.from({ length: count }, (_, position) => {
    const indexText = indexTexts?.[position] ?? String(position);
    return {
      name: substituteIndex(nameTemplate, indexText),
      indexText,
      offset: BigInt(position) * (increment ?? 0n),
    };
  });
}
