import type { Task } from '../../../tasks/runTask';
import { visitItems } from '../../../tasks/taskSteps';
import type { Constant } from '../constant';
import type { FieldsByConstant } from '../fields/collectFields';
import type { HeaderField } from '../fields/headerField';
import { canBeAddress, getRegisterName } from './addressMacros';
import { findHeading, matchHeading, MAX_HEADING_LENGTH, type Heading } from './headings';

/** Consecutive fields with no heading or address macro between them. */
export type Section = {
  heading: Heading | null;
  /** The macro before the fields, if it can be an address. */
  addressMacro: Constant | null;
  /** `addressMacro` follows another one. The last of a list of addresses says nothing about what follows. */
  isEndOfList: boolean;
  fields: HeaderField[];
};

export type Outline = {
  sections: Section[];
  /** The heading in effect at each constant, by `Constant.index`. */
  headings: (Heading | null)[];
  /** Each possible address macro, by every prefix that its fields may have. */
  addressMacros: Map<string, Constant>;
};

function indexAddressMacro(addressMacros: Map<string, Constant>, constant: Constant): void {
  const registerName = getRegisterName(constant);
  addressMacros.set(constant.name, constant);
  // Linux drivers often omit the device from field names: `MII_BMCR` has `BMCR_RESET`.
  for (const prefix of [registerName, registerName.slice(registerName.indexOf('_') + 1)]) {
    if (!addressMacros.has(prefix)) addressMacros.set(prefix, constant);
  }
}

/** Recognizes a comment that is only the name of an address macro, or its name in words with its value. */
function findAddressHeading(
  { macro }: Constant,
  addressMacros: ReadonlyMap<string, Constant>,
): Heading | null {
  const comment = macro.precedingComments.at(-1);
  if (addressMacros.size === 0 || comment === undefined || comment.length > MAX_HEADING_LENGTH) return null;
  const address = /\b0x[\da-f]+\b/i.exec(comment)?.[0];
  const identifier =
    comment
      .replace(/\b(?:0x\w+|R\d+|addr)\b/gi, '')
      .match(/\w+/g)
      ?.join('_')
      .toUpperCase() ?? '';
  const addressMacro = addressMacros.get(identifier);
  const isConfirmed = address ? addressMacro?.value === BigInt(address) : addressMacro?.name === identifier;
  return isConfirmed ? { identifier, facts: {} } : null;
}

/** A field's own comment can read like a heading: "Clears the status register". */
function findNewHeading(
  constant: Constant,
  field: HeaderField | undefined,
  { heading: currentHeading }: Section,
): Heading | null {
  const heading = findHeading(constant.macro.precedingComments);
  if (!heading || heading.title !== undefined) return heading;
  if (field?.kind === 'labeled') return null;
  return heading.identifier === null && matchHeading(currentHeading, constant.name) !== null ? null : heading;
}

export function* outlineHeader(
  constants: readonly Constant[],
  fieldsByConstant: FieldsByConstant,
): Task<Outline> {
  const outline: Outline = { sections: [], headings: [], addressMacros: new Map() };
  let section: Section = { heading: null, addressMacro: null, isEndOfList: false, fields: [] };

  yield* visitItems(constants, (constant) => {
    const field = fieldsByConstant.get(constant);
    const followsAddress = section.addressMacro?.index === constant.index - 1;
    const heading =
      findNewHeading(constant, field, section) ?? findAddressHeading(constant, outline.addressMacros);
    if (heading) {
      const keepsAddress = followsAddress && !outline.addressMacros.has(heading.identifier ?? '');
      section = { ...section, heading, addressMacro: keepsAddress ? section.addressMacro : null, fields: [] };
    }
    outline.headings.push(section.heading);

    if (field) {
      if (section.fields.length === 0) outline.sections.push(section);
      section.fields.push(field);
    } else if (canBeAddress(constant, constants)) {
      indexAddressMacro(outline.addressMacros, constant);
      // The list continues, so the fields between its two macros belong to the first one.
      if (!heading) section.isEndOfList = false;
      section = {
        heading: section.heading,
        addressMacro: constant,
        isEndOfList: followsAddress && !heading,
        fields: [],
      };
    }
  });
  return outline;
}
