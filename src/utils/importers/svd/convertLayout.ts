import { getFieldWidth } from '../../bits/bitRange';
import { getMaxValue } from '../../bits/fieldMath';
import { formatHex } from '../../bits/formatValue';
import { UserFacingError } from '../../errors/UserFacingError';
import type { RegisterReset } from '../../layout/resetValue';
import { MAX_FIELD_COUNT, MAX_REGISTER_WIDTH } from '../../model/limits';
import { runTaskSync } from '../../tasks/runTask';
import type { RawAdjustment, RawField, RawLayout, ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import { convertBitPosition } from './bitPosition';
import { convertAccess } from './convertAccess';
import { convertChoices } from './convertChoices';
import { listInstances, substituteIndex } from './dimension';
import { resolveElement } from './resolveElement';
import { getDescription, type SvdElement, type SvdProperties } from './svdElement';
import { parseSvdInteger, parseSvdNumber } from './svdNumber';

const DEFAULT_REGISTER_WIDTH = 32;

function resolveDerivation(element: SvdElement): void {
  if (element.derivedFrom !== null) runTaskSync(resolveElement(element));
}

function convertField(
  field: SvdElement,
  registerProperties: SvdProperties,
  adjustments: RawAdjustment[],
): RawField[] {
  resolveDerivation(field);
  field.children.forEach(resolveDerivation);

  const { properties, derivationMessage } = field;
  const adjustmentMessages = derivationMessage === null ? [] : [derivationMessage];
  const report: ReportAdjustment = (message) => adjustmentMessages.push(message);

  const bitRange = convertBitPosition(properties, report);
  if (bitRange === null) {
    report('Skipped: it has no valid bit range.');
    adjustmentMessages.forEach((message) => adjustments.push({ fieldName: properties.name ?? '', message }));
    return [];
  }

  const description = getDescription(properties);
  const access = convertAccess(properties, registerProperties, report);
  const choices = convertChoices(field, getFieldWidth(bitRange), access, report);
  return listInstances(properties, MAX_FIELD_COUNT, report).map(({ name, indexText, offset }) => ({
    name,
    lsb: bitRange.lsb + Number(offset),
    msb: bitRange.msb + Number(offset),
    description: substituteIndex(description, indexText),
    access,
    choices,
    adjustmentMessages,
  }));
}

function convertFields(
  register: SvdElement,
  properties: SvdProperties,
  adjustments: RawAdjustment[],
): RawField[] {
  try {
    runTaskSync(resolveElement(register));
    return register.children.flatMap((field) => convertField(field, properties, adjustments));
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    adjustments.push({ fieldName: null, message: `Fields skipped. ${error.userMessage}` });
    return [];
  }
}

function convertWidth({ size, width: busWidth }: SvdProperties, report: ReportAdjustment): number {
  const width = parseSvdInteger(size);
  if (width) return width;
  const defaultWidth = parseSvdInteger(busWidth) || DEFAULT_REGISTER_WIDTH;
  report(`No valid size is given, so it’s read as ${defaultWidth} bits.`);
  return defaultWidth;
}

function convertReset(
  register: SvdElement,
  properties: SvdProperties,
  bitCount: number,
  report: ReportAdjustment,
): RegisterReset | null {
  const { resetValue, resetMask } = properties;
  if (resetValue === undefined) return null;

  const registerMask = getMaxValue(bitCount);
  const value = parseSvdNumber(resetValue);
  const knownMask = resetMask === undefined ? registerMask : parseSvdNumber(resetMask);
  if (value === null || knownMask === null) {
    report(
      `Reset value skipped: ${quoteText(value === null ? resetValue : (resetMask ?? ''))} isn’t a number.`,
    );
    return null;
  }
  // An inherited value is a default for registers of every size, so its excess bits are not an error.
  if (value > registerMask && register.properties.resetValue !== undefined) {
    report(`Reset value ${formatHex(value)} is truncated to ${bitCount} bits.`);
  }
  return { value: value & knownMask & registerMask, knownMask: knownMask & registerMask };
}

/** `properties` are those of `register` over the defaults that it inherits. Appends to `adjustments`. */
export function convertLayout(
  register: SvdElement,
  properties: SvdProperties,
  adjustments: RawAdjustment[],
): RawLayout {
  const report: ReportAdjustment = (message) => adjustments.push({ fieldName: null, message });
  const width = convertWidth(properties, report);
  const fields = convertFields(register, properties, adjustments);
  const bitCount = fields.reduce(
    (count, { msb }) => (msb < MAX_REGISTER_WIDTH ? Math.max(count, msb + 1) : count),
    Math.min(width, MAX_REGISTER_WIDTH),
  );
  return { width, fields, reset: convertReset(register, properties, bitCount, report) };
}
