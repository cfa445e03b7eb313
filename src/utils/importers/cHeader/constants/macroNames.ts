import { formatInteger } from '../../../text/formatCount';
import { formatList } from '../../../text/formatList';

const MAX_LISTED_NAME_COUNT = 12;

/** Words that name a register much more often than a peripheral or a field. */
const REGISTER_WORD_PATTERN =
  /^(?:\w*(?:CTRL|CTL|CFG)|CONTROL|CONF|CONFIG|STAT|STATUS|STS|FLAGS|REG|[A-Z]{0,3}[CS]R|I[EFM]R)\d*[A-D]?$/i;

export function isRegisterWord(word: string | undefined): boolean {
  return word !== undefined && REGISTER_WORD_PATTERN.test(word);
}

export function getLastWord(name: string): string {
  return name.slice(name.lastIndexOf('_') + 1);
}

export function hasNumberSuffix(name: string): boolean {
  return /^\d+$/.test(getLastWord(name));
}

/** Returns '' for a name of one word. */
export function removeLastWord(name: string): string {
  return name.slice(0, Math.max(name.lastIndexOf('_'), 0));
}

/** `CTRL_EN` has the prefix `CTRL`; `CTRL2_EN` and `CTRL` do not. */
export function hasPrefix(name: string, prefix: string): boolean {
  return name[prefix.length] === '_' && name.startsWith(prefix);
}

/** Returns the longest whole-word prefix of `name`, itself included, that is a key of `names`. */
export function findLongestPrefix(name: string, names: ReadonlyMap<string, unknown>): string | null {
  for (let prefix = name; prefix !== ''; prefix = removeLastWord(prefix)) {
    if (names.has(prefix)) return prefix;
  }
  return null;
}

/** Returns the longest prefix that leaves at least one word of each name. */
export function findCommonPrefix(names: readonly string[]): string {
  let prefix = names[0] ?? '';
  for (const name of names) {
    while (prefix !== '' && !hasPrefix(name, prefix)) prefix = removeLastWord(prefix);
  }
  return prefix;
}

/** Lists `names` in a message: "A, B and 3 more". */
export function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  const unlistedCount = names.length - listedNames.length;
  return formatList(
    unlistedCount > 0 ? [...listedNames, `${formatInteger(unlistedCount)} more`] : listedNames,
  );
}
