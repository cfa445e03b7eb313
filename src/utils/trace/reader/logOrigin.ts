import { GDB_LABEL, getLabelName, type TokenGroup } from './logTokens';
import { getSlot, getValueSlot } from './origins';
import type { OriginTerm } from './traceFormat';

const LOG_LEVELS = 'trace debug dbg verbose info inf notice warn warning wrn error err fatal crit critical';
const KERNEL_LEVELS = '<0> <1> <2> <3> <4> <5> <6> <7>';
const DATE_WORDS = 'jan feb mar apr may jun jul aug sep oct nov dec mon tue wed thu fri sat sun am pm utc';
const TIME_UNITS = 'ms us µs ns sec';
const COUNTER_NAMES = 't time timestamp ts tick ticks uptime sample seq count cnt iter loop step frame';

function createWordSet(...wordLists: string[]): Set<string> {
  return new Set(wordLists.join(' ').split(' '));
}

const IGNORED_WORDS = createWordSet(LOG_LEVELS, KERNEL_LEVELS, DATE_WORDS, TIME_UNITS, COUNTER_NAMES);
const COUNTER_WORDS = createWordSet(DATE_WORDS, COUNTER_NAMES);
/** ESP-IDF and Android abbreviate the level. T and Z are part of a timestamp. */
const LEADING_LETTERS = createWordSet('v d i w e t z s');

const BUS_NAMES =
  'ch|chan|channel|port|bus|dev|device|unit|slave|node|cpu|core|phy|ep|uart|usart|spi|i2c|can';
/** What follows such a word selects the register, wherever it is on the line: "addr=0x40", "ch 2". */
const SELECTOR_PATTERN = new RegExp(
  String.raw`^(?:\w*addr(?:ess)?|(?:\w+_)?id|reg|register|offset|bank|name|src|source|${BUS_NAMES})$`,
);
const INSTANCE_PATTERN = new RegExp(String.raw`^(?:${BUS_NAMES})_?\d+$`);
const ADDRESS_PREPOSITIONS = createWordSet('at from');
/** A time or a duration such as "10ms", but not a PCI address such as 0000:01:00.0. */
const TIMESTAMP_TOKEN_PATTERN = /^(?!\d{4}:)\d+(?:[.:-]|[mun]?s$)/;
/** A name that is also valid hex, such as ADC1. A longer one is a pointer or a hash. */
const HEX_NAME_PATTERN = /^[A-Fa-f]\w{0,4}$/;
/** GDB, OpenOCD's read_memory and these shell commands print a value without saying whose it is. */
const READ_COMMAND_PATTERN =
  /^(?:\(gdb\) *p(?:rint)? ?(?:\/\w+)?|.*[#$] (?:\w+ )?(?:devmem|i2cget|rdmsr|setpci|cat)|> read_memory) +(\S.*)/;

export function isIgnoredLabel(label: string): boolean {
  return IGNORED_WORDS.has(getLabelName(label).toLowerCase());
}

/** Returns the operands of a command that prints a register, such as "UART1->SR" in "(gdb) p/x UART1->SR". */
export function findCommandOperands(lineText: string): string | undefined {
  return READ_COMMAND_PATTERN.exec(lineText)?.[1];
}

export function isSelector({ label, tokens }: TokenGroup): boolean {
  const name = getLabelName(label).toLowerCase();
  return SELECTOR_PATTERN.test(name) || (ADDRESS_PREPOSITIONS.has(name) && /^0x/i.test(tokens[0] ?? ''));
}

/** Whether the next word is the value of `group`, as in "state=IDLE" or "dev: imu". */
function isOpenKey(group: TokenGroup | undefined): group is TokenGroup {
  return group?.tokens.length === 0 && getLabelName(group.label) !== group.label;
}

/** Whether the first number of `group` is the value of its label, as in "CTRL=0x01" or "tick 12". */
function hasOwnValue({ label, tokens }: TokenGroup, valueLabel: string): boolean {
  if (label === '') return false;
  if (label.endsWith('=') || COUNTER_WORDS.has(getLabelName(label).toLowerCase())) return true;
  return /^0x/i.test(tokens[0] ?? '') || (label.endsWith(':') && valueLabel.endsWith(':'));
}

class TermList {
  readonly terms: OriginTerm[] = [];
  private lastWord = '';
  private numberCount = 0;

  addWord(word: string): void {
    const name = getLabelName(word);
    if (
      word === '' ||
      word === GDB_LABEL ||
      (this.lastWord === '' && LEADING_LETTERS.has(name.toLowerCase()))
    )
      return;
    this.terms.push({ text: name });
    this.lastWord = name;
    this.numberCount = 0;
  }

  addNumber(token: string): void {
    if (TIMESTAMP_TOKEN_PATTERN.test(token)) return;
    this.terms.push({ text: token, slot: getSlot(this.lastWord, this.numberCount++) });
  }
}

/**
 * Returns the terms that say whose value follows the label of `groups[groupIndex]`, after `tokenIndex` other
 * numbers. Timestamps and log levels are left out.
 */
export function getOriginTerms(
  groups: readonly TokenGroup[],
  groupIndex: number,
  tokenIndex: number,
): OriginTerm[] {
  const list = new TermList();
  const valueLabel = groups[groupIndex]?.label ?? '';

  groups.forEach((group, index) => {
    const { label } = group;
    const tokens = index === groupIndex ? group.tokens.slice(0, tokenIndex) : [...group.tokens];
    const previousGroup = groups[index - 1];
    const isSelected = isOpenKey(previousGroup) && isSelector(previousGroup);

    if (isSelector(group) && tokens.length > 0) {
      list.addWord(label);
      list.addWord(tokens.shift() as string);
    } else if (index > groupIndex) {
      if (isSelected || INSTANCE_PATTERN.test(getLabelName(label).toLowerCase())) list.addWord(label);
    } else if (index === groupIndex) {
      list.addWord(label);
    } else {
      const isState =
        isOpenKey(previousGroup) && previousGroup.label.endsWith('=') && !isSelected && !/\d/.test(label);
      if (!isState && !isIgnoredLabel(label)) list.addWord(label);
      const ownValue = hasOwnValue(group, valueLabel) ? tokens.shift() : undefined;
      if (ownValue && !isIgnoredLabel(label)) list.terms.push({ text: ownValue, slot: getValueSlot(label) });
    }

    if (index > groupIndex) return;
    for (const token of tokens) {
      if (index < groupIndex && HEX_NAME_PATTERN.test(token)) list.addWord(token);
      else list.addNumber(token);
    }
  });
  return list.terms;
}
