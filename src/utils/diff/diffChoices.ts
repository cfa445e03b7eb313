import type { Choice } from '../model/field';
import { formatTransition, type Change, type ChangeImpact } from './change';
import { matchItems } from './matchItems';

export function formatChoice({ value, label }: Choice): string {
  return `${value} ${label}`;
}

function summarizeChoices(participle: string, details: string[], impact: ChangeImpact): Change[] {
  if (details.length === 0) return [];
  const label = `${details.length === 1 ? 'Choice' : 'Choices'} ${participle}`;
  return [{ impact, label, detail: details.join(', ') }];
}

/** Ignores the order of the choices. A changed label is breaking because it names a generated constant. */
export function diffChoices(beforeChoices: readonly Choice[], afterChoices: readonly Choice[]): Change[] {
  const { pairs, removed, added } = matchItems(beforeChoices, afterChoices, [
    formatChoice,
    (choice) => choice.label,
    (choice) => choice.value,
  ]);
  const transitions = pairs
    .filter(([before, after]) => before.value !== after.value || before.label !== after.label)
    .map(([before, after]) => formatTransition(formatChoice(before), formatChoice(after)));
  return [
    ...summarizeChoices('changed', transitions, 'breaking'),
    ...summarizeChoices('removed', removed.map(formatChoice), 'breaking'),
    ...summarizeChoices('added', added.map(formatChoice), 'additive'),
  ];
}
