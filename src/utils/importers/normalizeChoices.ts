import { getMaxValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import type { Choice } from '../model/field';
import { MAX_CHOICE_COUNT, MAX_CHOICE_LABEL_LENGTH } from '../model/limits';
import { formatCount } from '../text/formatCount';
import type { RawChoice, ReportAdjustment } from './rawRegister';
import { quoteText, shortenText } from './shortenText';

/** Keeps the first label of each value that fits in `fieldWidth` bits, in source order. */
export function normalizeChoices(
  rawChoices: readonly RawChoice[],
  fieldWidth: number,
  report: ReportAdjustment,
): Choice[] {
  if (rawChoices.length === 0) return [];

  const maxValue = getMaxValue(fieldWidth);
  const choicesByValue = new Map<string, Choice>();
  let excessCount = 0;
  for (const { value: rawValue, label: rawLabel } of rawChoices) {
    if (rawValue < 0n || rawValue > maxValue) {
      report(
        `Choice ${quoteText(rawLabel)} skipped: ${rawValue} doesn’t fit in ${formatCount(fieldWidth, 'bit')}.`,
      );
      continue;
    }

    const value = formatHex(rawValue);
    const existingChoice = choicesByValue.get(value);
    if (rawLabel === '') {
      report(`Choice ${value} skipped: it has no label.`);
    } else if (existingChoice) {
      if (existingChoice.label === rawLabel) continue;
      report(
        `Choice ${quoteText(rawLabel)} skipped: ${value} is already ${quoteText(existingChoice.label)}.`,
      );
    } else if (choicesByValue.size === MAX_CHOICE_COUNT) {
      excessCount++;
    } else {
      const label = shortenText(rawLabel, MAX_CHOICE_LABEL_LENGTH, `Label of choice ${value}`, report);
      choicesByValue.set(value, { value, label });
    }
  }

  if (excessCount > 0) {
    report(`${formatCount(excessCount, 'choice')} skipped: a field holds at most ${MAX_CHOICE_COUNT}.`);
  }
  return Array.from(choicesByValue.values());
}
