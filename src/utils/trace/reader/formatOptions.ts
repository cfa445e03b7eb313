import { getMaxValue } from '../../bits/fieldMath';
import { REGISTER_WIDTHS } from '../../model/register';
import { runTaskSync } from '../../tasks/runTask';
import type { Origin } from './origins';
import type { ColumnCandidate } from './profileColumn';
import type { BytePacking, TraceFormat, TraceRadix } from './traceFormat';

type PackingOption = { label: string; detail: string; packing: BytePacking | null };

/** What the user has chosen so far. `packingLabel` is the label of a `PackingOption`. */
export type FormatAnswers = {
  columnKey?: string;
  /** `null` selects every origin. */
  originName?: string | null;
  radix?: TraceRadix;
  packingLabel?: string;
  lineFilter: string;
};

export type FormatSelection = {
  candidate: ColumnCandidate;
  origins: Origin[];
  /** `null` when lines of any origin are read. */
  origin: Origin | null;
  radix: TraceRadix | null;
  packingOptions: PackingOption[];
  packingOption: PackingOption | null;
  /** `null` while a question is unanswered. */
  format: TraceFormat | null;
};

type ByteOrders = [wordOrder: BytePacking['wordOrder'], registerOrder: BytePacking['registerOrder']];

const UNPACKED: PackingOption = {
  label: 'One number per sample',
  detail: 'Nothing is joined',
  packing: null,
};

function createOption(label: string, detail: string, wordWidth: number, orders: ByteOrders): PackingOption {
  const [wordOrder, registerOrder] = orders;
  return { label, detail, packing: { wordSizeBytes: wordWidth / 8, wordOrder, registerOrder } };
}

function getJoinOptions(wordWidth: number, width: number): PackingOption[] {
  const parts = `${width / wordWidth} ${wordWidth === 8 ? 'bytes' : 'numbers'} per sample`;
  return [
    createOption('Little-endian', `${parts}, least significant first`, wordWidth, ['LE', 'LE']),
    createOption('Big-endian', `${parts}, most significant first`, wordWidth, ['BE', 'BE']),
  ];
}

/** A debugger prints words as the CPU reads them, but xxd prints bytes in memory order. The lines look alike. */
function getDumpOptions(wordWidth: number, width: number): PackingOption[] {
  if (wordWidth === 8) return width === 8 ? [UNPACKED] : getJoinOptions(wordWidth, width);
  if (wordWidth === width) {
    return [
      createOption('As printed', 'GDB, OpenOCD, J-Link, U-Boot', wordWidth, ['LE', 'LE']),
      createOption('Bytes swapped', 'xxd of little-endian data', wordWidth, ['BE', 'LE']),
    ];
  }
  const wordOption = createOption('Little-endian words', 'A debugger, U-Boot or hexdump', wordWidth, [
    'LE',
    'LE',
  ]);
  if (width === 8)
    return [
      wordOption,
      createOption('Left to right', 'xxd, or a big-endian target', wordWidth, ['BE', 'BE']),
    ];
  return [
    wordOption,
    createOption('Little-endian bytes', 'xxd of little-endian data', wordWidth, ['BE', 'LE']),
    createOption('Big-endian', 'A debugger, U-Boot or xxd', wordWidth, ['BE', 'BE']),
    createOption('Big-endian in swapped words', 'hexdump of big-endian data', wordWidth, ['LE', 'BE']),
  ];
}

function getPackingOptions(candidate: ColumnCandidate, radix: TraceRadix, width: number): PackingOption[] {
  const { column, maxDigitCount } = candidate;
  if (column.kind === 'dump') return getDumpOptions(maxDigitCount * 4, width);
  const wordWidth = REGISTER_WIDTHS.find(
    (bitCount) => maxDigitCount <= getMaxValue(bitCount).toString(radix === 'prefixed' ? 16 : radix).length,
  );
  return wordWidth && wordWidth < width ? [UNPACKED, ...getJoinOptions(wordWidth, width)] : [UNPACKED];
}

/** Combines `answers` with the defaults. A dump's byte order and an unclear radix have no default. */
export function resolveFormat(
  candidates: readonly ColumnCandidate[],
  answers: FormatAnswers,
  width: number,
): FormatSelection | null {
  const candidate = candidates.find(({ key }) => key === answers.columnKey) ?? candidates[0];
  if (!candidate) return null;

  const origins = runTaskSync(candidate.listOrigins());
  const origin =
    answers.originName === null
      ? null
      : (origins.find(({ name }) => name === answers.originName) ?? origins[0] ?? null);
  const originFilter = { name: origin?.name ?? null, counterSlots: origins[0]?.counterSlots ?? [] };

  const radix = candidate.radixOptions.find((option) => option === answers.radix) ?? candidate.suggestedRadix;
  const packingOptions = radix === null ? [] : getPackingOptions(candidate, radix, width);
  const packingOption =
    packingOptions.find(({ label }) => label === answers.packingLabel) ??
    (packingOptions.includes(UNPACKED) ? UNPACKED : null);
  const { column, minTokenLength } = candidate;
  const format =
    radix && packingOption
      ? {
          column,
          origin: originFilter,
          radix,
          packing: packingOption.packing,
          minTokenLength,
          lineFilter: answers.lineFilter,
        }
      : null;
  return { candidate, origins, origin, radix, packingOptions, packingOption, format };
}

/** Whether the text can be read in only one way: one column of one register, in explicit hex. */
export function isUnambiguous([candidate, otherCandidate]: readonly ColumnCandidate[]): boolean {
  if (!candidate || otherCandidate || candidate.isAmbiguous) return false;
  return candidate.radixOptions.length === 1 && runTaskSync(candidate.listOrigins()).length <= 1;
}
