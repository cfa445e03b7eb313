import type { ByteOrder } from '../../bits/byteOrder';
import type { Radix } from '../../bits/formatValue';
import type { SourceLine } from './sourceLines';

/** The numbers that follow `label` on a line. The label of the numbers before any word is empty. */
export type LogColumn = {
  kind: 'log';
  label: string;
  numberIndex: number | 'all';
  /** How many numbers follow `label` on most lines. A line with more is reported. */
  usualNumberCount: number;
  /** Whether no word follows the numbers on most lines, so that a number which starts a sentence is no sample. */
  isUsuallyLast: boolean;
};

export type TableShape = {
  delimiter: string;
  cellCount: number;
  /** The offset of the first row below the header. */
  dataOffset: number;
  /** Whether most rows start with a digit, so that one which starts with a word is a message or a header. */
  hasNumberFirst: boolean;
};

/** A cell that says whose value its row holds. `heading` is empty in a table without a header. */
export type OriginCell = { cellIndex: number; heading: string };

export type CellColumn = { kind: 'cell'; table: TableShape; cellIndex: number; originCells: OriginCell[] };

/** One cell per bit, as a logic analyzer exports its channels. `cellIndexes` starts at the MSB. */
export type ChannelsColumn = { kind: 'channels'; table: TableShape; cellIndexes: number[] };

/** `od` prints octal addresses in lines that otherwise look like those of hexdump. */
export type DumpColumn = { kind: 'dump'; addressRadix: 8 | 16 };

/** Selects the numbers of a line that hold the register. */
export type TraceColumn = LogColumn | CellColumn | ChannelsColumn | { kind: 'last_number' } | DumpColumn;

/** Each number is split into bytes in `wordOrder`, and the bytes are joined into samples in `registerOrder`. */
export type BytePacking = { wordSizeBytes: number; wordOrder: ByteOrder; registerOrder: ByteOrder };

/** The radix of numbers without a `0x` prefix. With `prefixed`, such numbers are skipped. */
export type TraceRadix = Radix | 'prefixed';

/**
 * A word or number that says whose value a line holds: "UART1" in "UART1 SR=0x1D84", or an address. A number
 * that could also be a counter has a `slot`, which identifies its position across lines.
 */
export type OriginTerm = { text: string; slot?: string };

/** Selects the lines whose terms, without the numbers in `counterSlots`, spell `name`. `null` selects all. */
export type OriginFilter = { name: string | null; counterSlots: string[] };

export type TraceFormat = {
  column: TraceColumn;
  origin: OriginFilter;
  radix: TraceRadix;
  /** `null` when each number is one sample. */
  packing: BytePacking | null;
  /** A shorter number has lost digits. It is 0 unless the log pads its numbers with zeros. */
  minTokenLength: number;
  /** Only lines that contain this text are read. */
  lineFilter: string;
};

/** The numbers that a column selects on one line, still as text. */
export type TokenRow = {
  line: SourceLine;
  tokens: string[];
  originTerms?: OriginTerm[];
  /** Set if a number in the value's position was left out of `tokens`, because its line reads like a message. */
  isMessage?: boolean;
  /** Whether the bytes of `tokens` directly follow those of the previous row. */
  isContinuation: boolean;
  /** Set if the last token may hold fewer bytes than a full word. */
  sizeBytes?: number;
  hasExtraNumbers?: boolean;
};

/** A column, with the tokens that it selects on the surveyed lines. */
export type ColumnMatch = {
  column: TraceColumn;
  title: string;
  tokens: string[];
  lineCount: number;
  firstOffset: number;
  /** Whether the text leaves doubt that every token belongs to one register. */
  isAmbiguous: boolean;
  /** Whether the tokens look like the address or number of a register, rather than its value. */
  isAddress?: boolean;
};

export function createEmptyRow(line: SourceLine): TokenRow {
  return { line, tokens: [], isContinuation: true };
}

/** A token with a digit could be a sample after all, so its loss is reported. A word of hex letters is not. */
export function createMessageRow(line: SourceLine, tokens: string[]): TokenRow {
  return { ...createEmptyRow(line), isMessage: tokens.some((token) => /\d/.test(token)) };
}
