/** One line of a memory dump. `words` are hex digits without a prefix; the last may be shorter. */
export type DumpLine = { address: bigint; words: string[]; sizeBytes: number };

/** An optional timestamp, the address, GDB's `<symbol+4>`, then a colon, J-Link's `=` or nothing. */
const ADDRESS_PATTERN = /^\s*(?:\[[^\]]*\]\s*)?(?:0x)?([\da-f]{4,16})(?: <.*>(?=:))?(?::| =)?(?=\s|$)/i;
const WORD_LIST_PATTERN = /^(?: +(?:0[xX])?[\dA-Fa-f]{2,16}(?!\S))*/;
/** GDB separates with a tab, which a terminal copies as spaces. Without 0x, its numbers are decimal or binary. */
const UNPREFIXED_GDB_BODY_PATTERN = /^(?:\t| {3,})(?!0x| )/;
/** hexdump puts its ASCII column between bars, and Zephyr also adds a space in the middle. */
const BARRED_ASCII_PATTERN = /^ +\|.*\|$/;

/** Whether `tail` is the ASCII column for `words`. Text such as "1234" also looks like one more word. */
function isAsciiColumn(tail: string, words: readonly string[]): boolean {
  const digits = words.join('');
  const text = tail.trim();
  if (text.length > digits.length / 2) return false;
  const bytes = (digits.match(/../g) ?? []).map((byteDigits) => parseInt(byteDigits, 16));
  return [...text].every((character) => character === '.' || bytes.includes(character.charCodeAt(0)));
}

function splitWords(body: string): { words: string[]; tail: string } {
  const words: string[] = [];
  let offset = 0;
  for (const part of (WORD_LIST_PATTERN.exec(body)?.[0] ?? '').split(' ')) {
    if (part === '') continue;
    if (part.length % 2 === 1 || (body[offset + 1] === ' ' && isAsciiColumn(body.slice(offset), words)))
      break;
    words.push(part[1] === 'x' || part[1] === 'X' ? part.slice(2) : part);
    offset = body.indexOf(part, offset) + part.length;
  }
  return { words, tail: body.slice(offset) };
}

/** Longer text holds the words after a garbled one, which must not be dropped unnoticed. */
function hasAsciiColumnShape(tail: string, sizeBytes: number): boolean {
  return (tail.startsWith('  ') && tail.trimStart().length <= sizeBytes) || BARRED_ASCII_PATTERN.test(tail);
}

/** Parses a line of GDB, OpenOCD, J-Link, U-Boot, Zephyr, hexdump or xxd. A bare address has no words. */
export function parseDumpLine(lineText: string, addressRadix: 8 | 16): DumpLine | null {
  const addressMatch = ADDRESS_PATTERN.exec(lineText);
  const addressDigits = addressMatch?.[1] ?? '';
  if (!addressMatch || (addressRadix === 8 && /[^0-7]/.test(addressDigits))) return null;

  const body = lineText.slice(addressMatch[0].length).trimEnd();
  if (UNPREFIXED_GDB_BODY_PATTERN.test(body) && (body[0] === '\t' || addressMatch[0].includes('0x')))
    return null;

  const { words, tail } = splitWords(body.replace(/[\t\xA0]/g, ' '));
  const sizeBytes = words.join('').length / 2;
  const wordLength = words[0]?.length ?? 0;
  const lastIndex = words.length - 1;
  const hasAsciiColumn = words.length > 0 && hasAsciiColumnShape(tail, sizeBytes);
  const hasRegularWords = words.every(
    ({ length }, index) =>
      length === wordLength || (length < wordLength && index === lastIndex && hasAsciiColumn),
  );
  if (!hasRegularWords || (tail !== '' && !hasAsciiColumn)) return null;
  return {
    address: BigInt((addressRadix === 8 ? '0o' : '0x') + addressDigits),
    words,
    sizeBytes,
  };
}
