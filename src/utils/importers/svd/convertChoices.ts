import type { Access } from '../../model/access';
import { MAX_CHOICE_COUNT } from '../../model/limits';
import { formatCount } from '../../text/formatCount';
import type { RawChoice, ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import { getDescription, type SvdElement, type SvdProperties } from './svdElement';
import { parseSvdNumber } from './svdNumber';

/** More copies of a default label, usually "reserved", would bury the named values in a list of choices. */
const MAX_DEFAULT_CHOICE_COUNT = 32;

const PLACEHOLDER_DESCRIPTION = 'no description available';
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

/**
 * Some vendors name a value after itself and explain it only in the description: NXP `101` or `MODE_5`,
 * ST `B_0x5`, and Nuvoton `5` for `#101`.
 */
function isLabelledByDescription(
  { name, description }: SvdProperties,
  valueText: string,
  value: bigint | null,
  fieldName = '',
): boolean {
  if (description === undefined || description === PLACEHOLDER_DESCRIPTION) return false;
  if (name === undefined || name === `B_${valueText}`) return true;
  if (name.startsWith(fieldName) && name === `${fieldName}_${value}`) return true;
  if (valueText[0] !== '#') return false;
  return valueText === `#${name.padStart(valueText.length - 1, '0')}` || name === `${value}`;
}

/** Nuvoton writes some binary values without their "#". Read as decimal, `0010` would label the value 10. */
function isUnprefixedBinary({ children }: SvdElement, fieldWidth: number): boolean {
  const valueTexts = children.map(({ properties }) => properties.value ?? '');
  return (
    valueTexts.some((text) => Number(text) >= 2 ** fieldWidth) &&
    valueTexts.every((text) => /^[01]+$/.test(text))
  );
}

/** Returns exact values, then patterns, then the default: the first choice for a value is the one kept. */
function convertValueList(
  valueList: SvdElement,
  fieldName: string | undefined,
  fieldWidth: number,
  report: ReportAdjustment,
): RawChoice[] {
  const exactChoices: RawChoice[] = [];
  const patternChoices: RawChoice[] = [];
  let defaultLabel: string | null = null;
  let hasDescriptionLabels = false;
  const isBinary = isUnprefixedBinary(valueList, fieldWidth);
  if (isBinary)
    report('Choice values are read as binary: they have only 0s and 1s, and don’t fit as decimal.');

  for (const { properties } of valueList.children) {
    const valueText = (isBinary ? '#' : '') + (properties.value ?? '');
    const exactValue = parseSvdNumber(valueText);
    const usesDescription = isLabelledByDescription(properties, valueText, exactValue, fieldName);
    const label = usesDescription ? getDescription(properties) : (properties.name ?? '');
    hasDescriptionLabels ||= usesDescription;
    if (exactValue !== null) {
      exactChoices.push({ value: exactValue, label });
    } else if (properties.isDefault === 'true' || properties.isDefault === '1') {
      defaultLabel = label;
    } else {
      listPatternValues(valueText, label, report).forEach((value) => patternChoices.push({ value, label }));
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
  const isSecondary = ({ properties }: SvdElement): boolean => properties.usage === secondaryUsage;
  return field.children
    .filter((valueList) => !isSecondary(valueList))
    .concat(field.children.filter(isSecondary))
    .flatMap((valueList) => convertValueList(valueList, field.properties.name, fieldWidth, report));
}
