import type { BitRange } from '../../../bits/bitRange';
import { extractFieldValue } from '../../../bits/fieldMath';
import type { RawChoice, ReportAdjustment } from '../../rawRegister';
import { getTrailingDescription } from '../constants/commentText';
import type { Constant } from '../constants/constant';
import { findCommonPrefix, hasPrefix } from '../constants/macroNames';
import type { HeaderField } from '../fields/headerField';
import { containsMask } from '../masks';

type MemberProperties = { choices: RawChoice[]; resetValue: bigint | null; accessText: string | null };

/** `label` is the macro's name after the field's stem. */
type Member = { constant: Constant; label: string; value: bigint };

/** Microchip's `_Val`, the Pico SDK's `VALUE_` and AVR's `_gc`. */
const CHOICE_MARKER_PATTERN = /^VALUE_|_Val$|_gc$/;
const BIT_NUMBER_PATTERN = /^\d\d?$/;
const LIMIT_COMMENT_PATTERN = /\bM(?:in|ax) (?:enumerator )?(?:value|size) of/;

/** ST's `MODE_0` and `MODE_1` are the bits of MODE. TI's `ID_0` to `ID_3` are choices. */
function removePerBitMembers(members: Member[], { lsb }: BitRange): Member[] {
  const isNumbered = ({ label }: Member): boolean => BIT_NUMBER_PATTERN.test(label);
  const isPerBit = ({ label, value }: Member): boolean => value === 1n << BigInt(lsb + Number(label));
  return members.filter(isNumbered).every(isPerBit)
    ? members.filter((member) => !isNumbered(member))
    : members;
}

function isUnshiftedByConvention({ constant, label }: Member): boolean {
  return (
    constant.notation === 'decimal' ||
    constant.macro.name.startsWith('_') ||
    /^VALUE_|^RESET|[a-z]/.test(label)
  );
}

/** Vendors write choices both shifted to the field's position and not. */
function convertToFieldValues(
  members: Member[],
  mask: bigint,
  bitRange: BitRange,
  report: ReportAdjustment,
): Member[] {
  if (bitRange.lsb === 0 || members.length === 0) return members;
  const maxValue = extractFieldValue(mask, bitRange);
  const literals = members.filter(({ constant, value }) => constant.notation !== 'shift' && value !== 0n);
  const isAmbiguous =
    literals.length > 0 &&
    literals.every(({ value }) => value <= maxValue && containsMask(mask, value)) &&
    !literals.some(isUnshiftedByConvention);
  if (isAmbiguous) report('Its choices fit both shifted and unshifted. They are read as shifted.');

  const hasShiftedLiterals = isAmbiguous || literals.some(({ value }) => value > maxValue);
  return members.map(({ constant, label, value }) => {
    const isShifted = constant.notation === 'shift' || (hasShiftedLiterals && containsMask(mask, value));
    return { constant, label, value: isShifted ? extractFieldValue(value, bitRange) : value };
  });
}

function findResetMember(members: Member[]): Member | undefined {
  return members.find((member) => {
    // Only in Silicon Labs' `_NAME_DEFAULT` is the default the hardware's and not a driver's.
    if (member.label === 'DEFAULT') return member.constant.macro.name.startsWith('_');
    if (member.label !== 'RESET') return /^(?:RESET_?VALUE|RESET_VAL)$/.test(member.label);
    // Among unmarked choices, `COMMAND_RESET` is one more choice unless another one has its value.
    const choices = members.filter((other) => other !== member && !CHOICE_MARKER_PATTERN.test(other.label));
    return (
      choices.length === 0 || choices.some(({ label, value }) => label !== 'RESET' && value === member.value)
    );
  });
}

/** Removes `stem` from `name`, or as many of its words as they share. */
function getMemberLabel(name: string, stem: string): string {
  const prefix = hasPrefix(name, stem) ? stem : findCommonPrefix([`${stem}_`, name]);
  return prefix === '' ? name : name.slice(prefix.length + 1);
}

function createChoice({ constant, label, value }: Member): RawChoice {
  const name = label.replace(CHOICE_MARKER_PATTERN, '');
  return { value, label: (/^\d+$/.test(name) && getTrailingDescription(constant.macro.line)) || name };
}

/** Interprets the macros that start with the stem of `field`. */
export function readFieldMembers(
  field: HeaderField,
  bitRange: BitRange,
  report: ReportAdjustment,
): MemberProperties {
  if (field.members.length === 0) return { choices: [], resetValue: null, accessText: null };

  const rawMembers: Member[] = [];
  let accessText: string | null = null;
  for (const constant of field.members) {
    const { name, value, macro, failure } = constant;
    const label = getMemberLabel(name, field.stem);
    if (value !== null) {
      const isLimit = label === 'LIMIT' || LIMIT_COMMENT_PATTERN.test(macro.line.trailingComment);
      if (!isLimit) rawMembers.push({ constant, label, value });
    } else if (label === 'ACCESS') {
      accessText = macro.body.replace(/"/g, '');
    } else if (!macro.parameters && !macro.body.startsWith('"')) {
      report(`${macro.name} skipped: it ${failure}.`);
    }
  }

  const members = convertToFieldValues(
    removePerBitMembers(rawMembers, bitRange),
    field.mask,
    bitRange,
    report,
  );
  const resetMember = findResetMember(members);
  const choices = members.filter(({ label }) => label !== resetMember?.label).map(createChoice);
  return { choices, resetValue: resetMember?.value ?? null, accessText };
}
