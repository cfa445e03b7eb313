import partition from 'lodash/partition';

import type { Access } from '../../model/access';
import { MAX_CHOICE_COUNT } from '../../model/limits';
import { formatCount } from '../../text/formatCount';
import type { RawChoice, ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import { getDescription, type SvdElement, type SvdProperties } from './svdElement';
import { parseSvdNumber } from './svdNumber';

/** More copies of a default label, usually "reserved", would bury the named values in a list of choices. */
const MAX_DEFAULT_CHOICE_COUNT = 32;

const BIT_PATTERN = /^\+?(?:#|0b)([01x]{1,64})$/i;

/** Lists the values that match binary digits with "do not care" bits: `1x0` gives 4 and 6. */
function expandBitPattern(digits: string): bigint[] {
  if (!digits.includes('x')) return [BigInt(`0b${digits}`)];
  return ['0', '1'].flatMap((bit) => expandBitPattern(digits.replace('x', bit)));
}

function listPatternValues(valueText: string, label: string, report: ReportAdjustment): bigint[] {
  const digits = BIT_PATTERN.exec(valueText)?.[1]?.toLowerCase();
  if (digits !== undefined && 2 ** (digits.split('x').length - 1) <= MAX_CHOICE_COUNT)
    return expandBitPattern(digits);

  const cause = digits === undefined ? 'isn’t a number' : `matches more than ${MAX_CHOICE_COUNT} values`;
  report(`Choice ${quoteText(label)} skipped: its value ${quoteText(valueText)} ${cause}.`);
  return [];
}

function listDefaultChoices(
  label: string,
  choices: RawChoice[],
  fieldWidth: number,
  report: ReportAdjustment,
): RawChoice[] {
  const valueCount = 2 ** fieldWidth;
  const listedValues = new Set(choices.map(({ value }) => Number(value)));
  if (valueCount - listedValues.size > MAX_DEFAULT_CHOICE_COUNT) {
    report(
      `Default choice ${quoteText(label)} skipped: it covers more than ${MAX_DEFAULT_CHOICE_COUNT} values.`,
    );
    return [];
  }
  const values = Array.from({ length: valueCount }, (_, value) => value).filter(
    (value) => !listedValues.has(value),
  );
  report(`Default choice ${quoteText(label)} is applied to ${formatCount(values.length, 'unlisted value')}.`);
  return values.map((value) => ({ value: BigInt(value), label }));
}

/** Some vendors name a value after itself, NXP `01` and ST `B_0x1`, and explain it only in the description. */
function isLabelledByDescription({ name, value, description }: SvdProperties): boolean {
  return description !== undefined && (name === undefined || value === `#${name}` || name === `B_${value}`);
}

/** Returns exact values, then patterns, then the default: the first choice for a value is the one kept. */
function convertValueList(valueList: SvdElement, fieldWidth: number, report: ReportAdjustment): RawChoice[] {
  const exactChoices: RawChoice[] = [];
  const patternChoices: RawChoice[] = [];
  let defaultLabel: string | null = null;
  let hasDescriptionLabels = false;

  for (const { properties } of valueList.children) {
    const usesDescription = isLabelledByDescription(properties);
    const label = usesDescription ? getDescription(properties) : (properties.name ?? '');
    const exactValue = parseSvdNumber(properties.value);
    hasDescriptionLabels ||= usesDescription;
    if (exactValue !== null) {
      exactChoices.push({ value: exactValue, label });
    } else if (properties.isDefault === 'true' || properties.isDefault === '1') {
      defaultLabel = label;
    } else {
      listPatternValues(properties.value ?? '', label, report).forEach((value) =>
        patternChoices.push({ value, label }),
      );
    }
  }

  if (valueList.derivationMessage !== null) report(valueList.derivationMessage);
  if (hasDescriptionLabels)
    report('Choices without a descriptive name are labelled with their descriptions.');
  const choices = exactChoices.concat(patternChoices);
  return defaultLabel === null
    ? choices
    : choices.concat(listDefaultChoices(defaultLabel, choices, fieldWidth, report));
}

/** A decoded value has been read, so read values precede write values unless the field is write-only. */
export function convertChoices(
  field: SvdElement,
  fieldWidth: number,
  access: Access,
  report: ReportAdjustment,
): RawChoice[] {
  if (field.children.length === 0) return [];
  const secondaryUsage = access === 'WO' ? 'read' : 'write';
  return partition(field.children, (valueList) => valueList.properties.usage !== secondaryUsage)
    .flat()
    .flatMap((valueList) => convertValueList(valueList, fieldWidth, report));
}
