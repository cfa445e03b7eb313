/** One line of a memory dump. `words` are hex digits without a prefix; the last may be shorter. */
export type DumpLine = { address: bigint; words: string[]; sizeBytes: number };

/** An optional timestamp, the address, GDB's `<symbol+4>`, then a colon, J-Link's `=` or nothing. */
const ADDRESS_PATTERN = /^\s*(?:\[[^\]]*\]\s*)?(?:0x)?([\da-f]{4,16})(?: <.*>(?=:))?(?::| =)?(?=\s|$)/i;
const WORD_PATTERN = /^(?:0x)?((?:[\da-f]{2}){1,8})$/i;

/** Whether `tail` is the ASCII column for `words`. Text such as "1234" also looks like one more word. */
function isAsciiColumn(tail: string, words: readonly string[]): boolean {
  const bytes = (words.join('').match(/../g) ?? []).map((digits) => parseInt(digits, 16));
  const characters = [...tail.trim()];
  return (
    characters.length <= bytes.length &&
    characters.every((character) => character === '.' || bytes.includes(character.charCodeAt(0)))
  );
}

function splitWords(body: string): { words: string[]; tail: string } {
  const words: string[] = [];
  let offset = 0;
  for (const part of body.match(/\s+\S+/g) ?? []) {
    const word = WORD_PATTERN.exec(part.trim())?.[1];
    if (word === undefined || (part.startsWith('  ') && isAsciiColumn(body.slice(offset), words))) break;
    words.push(word);
    offset += part.length;
  }
  return { words, tail: body.slice(offset) };
}

/** Parses a line of GDB, OpenOCD, J-Link, U-Boot, hexdump or xxd. A bare address has no words. */
export function parseDumpLine(lineText: string, addressRadix: 8 | 16): DumpLine | null {
  const addressMatch = ADDRESS_PATTERN.exec(lineText);
  const addressDigits = addressMatch?.[1] ?? '';
  if (!addressMatch || (addressRadix === 8 && /[^0-7]/.test(addressDigits))) return null;

  const body = lineText.slice(addressMatch[0].length).trimEnd();
  // Only GDB separates with tabs, and its numbers are decimal or binary unless they have a prefix.
  if (body.startsWith('\t') && !body.startsWith('\t0x')) return null;

  const { words, tail } = splitWords(body);
  const wordLength = words[0]?.length ?? 0;
  const lastIndex = words.length - 1;
  const hasAsciiColumn = words.length > 0 && tail.startsWith('  ');
  const hasRegularWords = words.every(
    ({ length }, index) =>
      length === wordLength || (length < wordLength && index === lastIndex && hasAsciiColumn),
  );
  if (!hasRegularWords || (tail !== '' && !hasAsciiColumn)) return null;
  return {
    address: BigInt((addressRadix === 8 ? '0o' : '0x') + addressDigits),
    words,
    sizeBytes: words.join('').length / 2,
  };
}
