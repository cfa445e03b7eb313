import takeWhile from 'lodash/takeWhile';

import { isExplicitAddress } from '../constants/addressMacros';
import type { Constant } from '../constants/constant';
import { matchHeading } from '../constants/headings';
import {
  findCommonPrefix,
  getLastWord,
  hasPrefix,
  isRegisterWord,
  removeLastWord,
} from '../constants/macroNames';
import { getFirstDefinition, type HeaderField } from '../fields/headerField';
import { isContiguousMask, mergeMasks } from '../masks';
import type { Section } from './outlineHeader';
import { fitsOneRegister } from './redundantFields';
import {
  addGroupAdjustment,
  addToGroup,
  findDeclaredPrefix,
  getGroupName,
  type GroupingContext,
  type RegisterGroup,
} from './registerGroup';

const UNCONFIRMED_MESSAGE = 'Its fields are the macros below it. Their names don’t confirm it.';

/** Whether a number that is directly above `fields` is their address. */
function isAddressOf(constant: Constant, fields: readonly HeaderField[]): boolean {
  const { name, value, macro } = constant;
  if (isExplicitAddress(constant) || isRegisterWord(getLastWord(name))) return true;
  if (!fields[0] || getFirstDefinition(fields[0]).macro.line.lineNumber > macro.line.lineNumber + 2)
    return false;

  // `CTRL_EN 0x1` above `CTRL_MODE_MASK 0x6` is one more field.
  const canBeMask = value !== null && isContiguousMask(value) && (mergeMasks(fields) & value) === 0n;
  return !canBeMask || !fields.every(({ stem }) => hasPrefix(stem, removeLastWord(name)));
}

/** Returns the fields whose names omit the address macro above them, unless one names another register. */
function selectByAddress(
  context: GroupingContext,
  { addressMacro, isEndOfList, fields }: Section,
): HeaderField[] {
  if (!addressMacro || isEndOfList || !isAddressOf(addressMacro, fields)) return [];
  const undeclaredFields: HeaderField[] = [];
  for (const field of fields) {
    const declared = findDeclaredPrefix(context, field.stem, field.definitions[0]);
    if (!declared) undeclaredFields.push(field);
    else if (context.addressMacros.get(declared.prefix) !== addressMacro) return [];
  }
  return undeclaredFields;
}

/** Returns the fields below a heading that names an address macro, if none of their names repeats it. */
function selectByHeading({ addressMacros }: GroupingContext, { heading, fields }: Section): HeaderField[] {
  const isOwner =
    addressMacros.has(heading?.identifier ?? '') &&
    fields.every(({ stem }) => matchHeading(heading, `${removeLastWord(stem)}_`) === null);
  return isOwner ? fields : [];
}

/** Names the fields without the leading words that they all share with the register: `UART` for `UART_CONF0`. */
function addToOwner(context: GroupingContext, ownerName: string, fields: HeaderField[]): RegisterGroup {
  const registerWords = getGroupName(context, ownerName).split('_');
  const commonWords = findCommonPrefix(fields.map(({ stem }) => stem)).split('_');
  const prefix = takeWhile(commonWords, (word) => registerWords.includes(word)).join('_');
  return addToGroup(context, { prefix, fields }, ownerName);
}

/** Assigns fields to the address macro or heading above them, where their names omit the register. */
export function groupByPosition(context: GroupingContext, section: Section): void {
  const { heading, addressMacro, fields } = section;
  const ownerName = addressMacro?.name ?? heading?.identifier;
  if (!ownerName) return;
  if (fields.some(({ isPositional }) => isPositional)) {
    // XMEGA headers end with pin masks that have no heading of their own.
    const [peripheralName = ''] = ownerName.split('_');
    const registerFields = addressMacro
      ? fields
      : fields.filter(({ stem }) => stem.startsWith(peripheralName));
    addToOwner(context, ownerName, registerFields.length > 0 ? registerFields : fields);
    return;
  }

  const ownedFields = addressMacro ? selectByAddress(context, section) : selectByHeading(context, section);
  if (ownedFields.length === 0 || !fitsOneRegister(fields)) return;
  addGroupAdjustment(addToOwner(context, ownerName, ownedFields), {
    fieldName: null,
    message: UNCONFIRMED_MESSAGE,
  });
}
