import type { Field } from '../model/field';

/** What a change means for firmware written against the earlier layout, most severe first. */
export const CHANGE_IMPACTS = ['breaking', 'additive', 'documentation'] as const;
export type ChangeImpact = (typeof CHANGE_IMPACTS)[number];

export const IMPACT_LABELS: Record<ChangeImpact, string> = {
  breaking: 'Breaking',
  additive: 'Additive',
  documentation: 'Documentation only',
};

/** One change in words: `label` is "Moved" and `detail` is "[6:4] → [7:5]". Both are unescaped text. */
export type Change = { impact: ChangeImpact; label: string; detail: string };

export type FieldChange = {
  kind: 'added' | 'removed' | 'changed';
  /** The later definition, or the earlier one if the field was removed. */
  field: Field;
  /** The most severe impact in `changes`. */
  impact: ChangeImpact;
  /** One item per changed property. An added or removed field has exactly one. */
  changes: Change[];
};

export type LayoutDiff = { registerChanges: Change[]; fieldChanges: FieldChange[] };

export function formatTransition(before: string, after: string): string {
  return `${before} → ${after}`;
}

/** Compares two formatted values, where `null` means unset. Returns no change if they are equal. */
export function diffProperty(
  label: string,
  before: string | null,
  after: string | null,
  impact: ChangeImpact,
): Change[] {
  if (before === after) return [];
  return [{ impact, label, detail: formatTransition(before ?? 'not set', after ?? 'not set') }];
}

export function diffText(label: string, before: string | null, after: string | null): Change[] {
  const quoteText = (text: string | null): string | null => (text ? `“${text}”` : null);
  return diffProperty(label, quoteText(before), quoteText(after), 'documentation');
}

export function getHighestImpact(changes: readonly { impact: ChangeImpact }[]): ChangeImpact {
  return (
    CHANGE_IMPACTS.find((impact) => changes.some((change) => change.impact === impact)) ?? 'documentation'
  );
}

/** Counts each changed register property and each changed field once, under its most severe impact. */
export function countChanges({ registerChanges, fieldChanges }: LayoutDiff): Record<ChangeImpact, number> {
  const changeCounts = { breaking: 0, additive: 0, documentation: 0 };
  for (const { impact } of [...registerChanges, ...fieldChanges]) changeCounts[impact]++;
  return changeCounts;
}

export function isEmptyDiff({ registerChanges, fieldChanges }: LayoutDiff): boolean {
  return registerChanges.length === 0 && fieldChanges.length === 0;
}
