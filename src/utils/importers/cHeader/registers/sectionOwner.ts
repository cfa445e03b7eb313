import { getFirstDefinition } from '../fields/headerField';
import { getLastWord, hasPrefix, isRegisterWord, removeLastWord } from '../macroNames';
import { isContiguousMask, mergeMasks } from '../masks';
import { isExplicitAddress } from './addressMacros';
import { matchHeading } from './headings';
import type { Section } from './outlineHeader';
import { fitsOneRegister } from './redundantFields';
import { findDeclaredPrefix, type GroupingContext } from './registerGroup';

/** The register that owns the fields of a section by their position, although their names omit it. */
type SectionOwner = { name: string; isByConvention: boolean };

function isOwnedByHeading({ addressMacros }: GroupingContext, { heading, fields }: Section): boolean {
  return (
    addressMacros.has(heading?.identifier ?? '') &&
    fields.every(({ stem }) => matchHeading(heading, `${removeLastWord(stem)}_`) === null)
  );
}

function isOwnedByAddress(
  context: GroupingContext,
  { heading, addressMacro, isEndOfList, fields }: Section,
): boolean {
  if (!addressMacro || !fields[0] || isEndOfList) return false;
  if (fields.some(({ stem }) => findDeclaredPrefix(context, stem, heading) !== null)) return false;

  const { name, value, macro } = addressMacro;
  if (isExplicitAddress(addressMacro, context.constants) || isRegisterWord(getLastWord(name))) return true;
  if (getFirstDefinition(fields[0]).macro.line.lineNumber > macro.line.lineNumber + 2) return false;

  // `CTRL_EN 0x1` above `CTRL_MODE_MASK 0x6` is one more field, and not their address.
  const canBeMask = value !== null && isContiguousMask(value) && (mergeMasks(fields) & value) === 0n;
  return !canBeMask || !fields.every(({ stem }) => hasPrefix(stem, removeLastWord(name)));
}

export function findSectionOwner(context: GroupingContext, section: Section): SectionOwner | null {
  const { heading, addressMacro, fields } = section;
  const name = addressMacro?.name ?? heading?.identifier;
  if (!name || fields.some(({ kind }) => kind === 'labeled')) return null;
  if (fields.some(({ isPositional }) => isPositional)) return { name, isByConvention: true };
  if (!fitsOneRegister(fields)) return null;
  if (isOwnedByAddress(context, section)) return { name, isByConvention: false };
  return !addressMacro && isOwnedByHeading(context, section) ? { name, isByConvention: false } : null;
}
