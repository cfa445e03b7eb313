import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import orderBy from 'lodash/orderBy';

import type { Task } from '../../tasks/runTask';
import { visitItems } from '../../tasks/taskSteps';
import type { OriginFilter, OriginTerm, TokenRow } from './traceFormat';

/** An origin of the surveyed lines. `firstOffset` is the offset of its first line. */
export type Origin = OriginFilter & { name: string; lineCount: number; firstOffset: number };

const MAX_ORIGIN_COUNT = 100;
/** A slot with more distinct numbers holds a counter or a measurement. */
const MAX_INSTANCE_COUNT = 16;

/** `word` is the last word of the origin before the number. It is empty at the start of a line. */
export function getSlot(word: string, numberIndex: number): string {
  return `${word}#${numberIndex}`;
}

export function getValueSlot(label: string): string {
  return `=${label}`;
}

/** The number of an instance recurs. So does a coarse timestamp, but it starts the line and never falls. */
function isCounterSlot(slot: string, terms: OriginTerm[]): boolean {
  const texts = terms.map(({ text }) => text);
  // "pump=2" can number an instance, whereas "CTRL=0x01" is another register.
  if (slot.startsWith('=') && texts.some(({ length }) => length > 1)) return true;
  const distinctCount = new Set(texts).size;
  if (distinctCount === texts.length || distinctCount > MAX_INSTANCE_COUNT) return true;
  const isRising = texts.every(
    (text, index) => /^\d+$/.test(text) && Number(text) >= Number(texts[index - 1] ?? 0),
  );
  return slot.startsWith('#') && distinctCount > 1 && isRising;
}

function findCounterSlots(rows: readonly TokenRow[]): string[] {
  const slotTerms = rows.flatMap(({ originTerms = [] }) => originTerms.filter(({ slot }) => slot));
  return Object.entries(groupBy(slotTerms, 'slot')).flatMap(([slot, terms]) =>
    isCounterSlot(slot, terms) ? [slot] : [],
  );
}

export function omitCounters(terms: readonly OriginTerm[], counterSlots: readonly string[]): string[] {
  return terms.filter(({ slot }) => !slot || !counterSlots.includes(slot)).map(({ text }) => text);
}

function formatOrigin({ originTerms = [] }: TokenRow, counterSlots: readonly string[]): string {
  return omitCounters(originTerms, counterSlots).join(' ');
}

/** Consecutive rows usually share one array of terms, which is then compared once. */
export function createOriginMatcher({ name, counterSlots }: OriginFilter): (row: TokenRow) => boolean {
  if (name === null) return () => true;
  let matchedTerms: TokenRow['originTerms'] | null = null;
  return (row) => {
    if (row.originTerms !== matchedTerms && formatOrigin(row, counterSlots) !== name) return false;
    matchedTerms = row.originTerms;
    return true;
  };
}

function splitWords(text: string): string[] {
  return text.toUpperCase().match(/[A-Z\d]+/g) ?? [];
}

/** Lists the origins of `tokenRows`: first by the words they share with `registerName`, then by frequency. */
export function* findOrigins(tokenRows: Iterable<TokenRow>, registerName: string): Task<Origin[]> {
  const rows: TokenRow[] = [];
  for (const row of tokenRows) {
    if (row.tokens.length > 0) rows.push(row);
    yield 1;
  }
  const counterSlots = findCounterSlots(rows);
  const originsByName = new Map<string, Origin>();
  yield* visitItems(rows, (row) => {
    const name = formatOrigin(row, counterSlots);
    const origin = originsByName.get(name) ?? {
      name,
      counterSlots,
      lineCount: 0,
      firstOffset: row.line.offset,
    };
    origin.lineCount++;
    originsByName.set(name, origin);
  });

  const origins = orderBy([...originsByName.values()], 'lineCount', 'desc').slice(0, MAX_ORIGIN_COUNT);
  const nameWords = splitWords(registerName);
  return orderBy(origins, ({ name }) => intersection(splitWords(name), nameWords).length, 'desc');
}
