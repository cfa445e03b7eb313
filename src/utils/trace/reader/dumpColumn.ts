import { formatHex } from '../../bits/formatValue';
import type { Task } from '../../tasks/runTask';
import { parseDumpLine, type DumpLine } from './dumpLine';
import { mapLines, type SourceLine } from './sourceLines';
import { createEmptyRow, type ColumnMatch, type DumpColumn, type TokenRow } from './traceFormat';

/** hexdump and `xxd -a` print this instead of lines that equal the line above. */
export const REPEAT_MARKER = '*';

const DUMP_ADDRESS_PATTERN = /^\s*(?:0x\w+|[\da-f]{8,})(?::| [=<])/i;

type DumpEntry = { line: SourceLine; dumpLine: DumpLine | null };

function parseEntry(line: SourceLine, addressRadix: DumpColumn['addressRadix']): DumpEntry {
  return { line, dumpLine: parseDumpLine(line.text, addressRadix) };
}

function getEndAddress({ address, sizeBytes }: DumpLine): bigint {
  return address + BigInt(sizeBytes);
}

/** Pairs each line with the address on the next one. A blank line is passed through without waiting. */
function* iterateEntries(
  lines: Iterable<SourceLine>,
  column: DumpColumn,
): Generator<DumpEntry & { nextAddress?: bigint }, void> {
  let heldEntry: DumpEntry | null = null;
  for (const line of lines) {
    const entry = parseEntry(line, column.addressRadix);
    if (line.text === '') {
      yield entry;
      continue;
    }
    if (heldEntry) yield { ...heldEntry, nextAddress: entry.dumpLine?.address };
    heldEntry = entry;
  }
  if (heldEntry) yield heldEntry;
}

/** hexdump pads its last word with zeros, then prints the address at which the data ends. */
function getUnpaddedSize(dumpLine: DumpLine, nextAddress = getEndAddress(dumpLine)): number {
  const paddingSizeBytes = Number(getEndAddress(dumpLine) - nextAddress);
  const isPadded = paddingSizeBytes > 0 && paddingSizeBytes < dumpLine.sizeBytes / dumpLine.words.length;
  return isPadded ? dumpLine.sizeBytes - paddingSizeBytes : dumpLine.sizeBytes;
}

function countRepeats(repeatedLine: DumpLine, nextAddress = getEndAddress(repeatedLine)): number {
  const repeatCount = Number(nextAddress - getEndAddress(repeatedLine)) / repeatedLine.sizeBytes;
  return Number.isInteger(repeatCount) ? repeatCount : 0;
}

export function* iterateDumpRows(lines: Iterable<SourceLine>, column: DumpColumn): Generator<TokenRow, void> {
  let previousLine: DumpLine | null = null;
  let expectedAddress: bigint | undefined;
  for (const { line, dumpLine, nextAddress } of iterateEntries(lines, column)) {
    const repeatCount =
      previousLine && line.text.trim() === REPEAT_MARKER ? countRepeats(previousLine, nextAddress) : 0;
    if (dumpLine && dumpLine.words.length > 0) {
      const sizeBytes = getUnpaddedSize(dumpLine, nextAddress);
      // The addresses of one dump never recur, so they count. Those of polled registers do.
      const originTerms = [{ text: formatHex(dumpLine.address), slot: 'address' }];
      const isContinuation = dumpLine.address === expectedAddress;
      yield { line, tokens: dumpLine.words, originTerms, isContinuation, sizeBytes };
      previousLine = dumpLine;
      expectedAddress = dumpLine.address + BigInt(sizeBytes);
    } else if (previousLine && repeatCount > 0) {
      for (let index = 0; index < repeatCount; index++) {
        yield { line, tokens: previousLine.words, isContinuation: true };
      }
      expectedAddress = nextAddress;
    } else if (!dumpLine || dumpLine.address !== expectedAddress) {
      yield createEmptyRow(line);
    }
  }
}

type DumpMatch = {
  match: ColumnMatch;
  /** Whether addresses advance by each line's size, or are written as only a dump writes them. */
  isLikely: boolean;
};

function hasContiguousLines(entries: readonly DumpEntry[]): boolean {
  return entries.some(({ dumpLine }, index) => {
    const nextAddress = entries[index + 1]?.dumpLine?.address;
    return (
      dumpLine?.sizeBytes && nextAddress === dumpLine.address + BigInt(getUnpaddedSize(dumpLine, nextAddress))
    );
  });
}

export function* findDumpColumn(lines: readonly SourceLine[]): Task<DumpMatch | null> {
  const entries = yield* mapLines(lines, (line) => parseEntry(line, 16));
  const dataEntries = entries.filter(({ dumpLine }) => dumpLine?.sizeBytes);
  const [firstEntry] = dataEntries;
  if (!firstEntry) return null;

  const isHex = hasContiguousLines(entries);
  const isOctal = !isHex && hasContiguousLines(yield* mapLines(lines, (line) => parseEntry(line, 8)));
  const hasRepeatMarker = lines.some(({ text }) => text === REPEAT_MARKER);
  const match: ColumnMatch = {
    column: { kind: 'dump', addressRadix: isOctal ? 8 : 16 },
    title: 'Hex memory dump',
    tokens: dataEntries.flatMap(({ dumpLine }) => dumpLine?.words ?? []),
    lineCount: dataEntries.length,
    firstOffset: firstEntry.line.offset,
    isAmbiguous: true,
  };
  return {
    match,
    isLikely: isHex || isOctal || hasRepeatMarker || DUMP_ADDRESS_PATTERN.test(firstEntry.line.text),
  };
}
