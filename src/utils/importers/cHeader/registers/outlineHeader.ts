import type { Task } from '../../../tasks/runTask';
import { visitItems } from '../../../tasks/taskSteps';
import { canBeAddress, getRegisterName } from '../constants/addressMacros';
import type { Constant } from '../constants/constant';
import { matchHeading, MAX_HEADING_LENGTH, type Heading } from '../constants/headings';
import type { FieldsByConstant } from '../fields/collectFields';
import type { HeaderField } from '../fields/headerField';

/** Consecutive fields with no heading or address macro between them. */
export type Section = {
  heading: Heading | null;
  /** The macro before the fields, if it can be an address. */
  addressMacro: Constant | null;
  /** `addressMacro` follows another one. The last of a list of addresses says nothing about what follows. */
  isEndOfList: boolean;
  fields: HeaderField[];
};

/** Each possible address macro, by every prefix that its fields may have. */
type AddressMacros = Map<string, Constant>;

export type Outline = {
  sections: Section[];
  /** The heading in effect at each constant, by `Constant.index`. */
  headings: (Heading | null)[];
  addressMacros: AddressMacros;
};

function indexAddressMacro(addressMacros: AddressMacros, constant: Constant): void {
  const registerName = getRegisterName(constant);
  addressMacros.set(constant.name, constant);
  // Linux drivers often omit the device from field names: `MII_BMCR` has `BMCR_RESET`.
  for (const prefix of [registerName, registerName.slice(registerName.indexOf('_') + 1)]) {
    if (!addressMacros.has(prefix)) addressMacros.set(prefix, constant);
  }
}

/** Recognizes a comment that is only the name of an address macro, or its name in words with its value. */
function findAddressHeading({ macro }: Constant, addressMacros: AddressMacros): Heading | null {
  const comment = macro.precedingComments.at(-1);
  if (comment === undefined || comment.length > MAX_HEADING_LENGTH) return null;
  const address = /\b0x[\da-f]+\b/i.exec(comment)?.[0];
  const words = comment.replace(/\b(?:0x\w+|R\d+|addr)\b/gi, '').match(/\w+/g) ?? [];
  const identifier = words.join('_').toUpperCase();
  const addressMacro = addressMacros.get(identifier);
  const isConfirmed = address ? addressMacro?.value === BigInt(address) : addressMacro?.name === identifier;
  return isConfirmed ? { comment, identifier, facts: {} } : null;
}

/** A field's own comment can read like a heading: "Clears the status register". */
function findNewHeading({ heading, name }: Constant, currentHeading: Heading | null): Heading | null {
  return heading?.identifier === null && matchHeading(currentHeading, name) !== null ? null : heading;
}

/** Divides the fields into sections, and indexes the headings and address macros around them. */
export function* outlineHeader(
  constants: readonly Constant[],
  fieldsByConstant: FieldsByConstant,
): Task<Outline> {
  const { sections, headings, addressMacros }: Outline = {
    sections: [],
    headings: [],
    addressMacros: new Map(),
  };
  let section: Section = { heading: null, addressMacro: null, isEndOfList: false, fields: [] };

  yield* visitItems(constants, (constant) => {
    const followsAddress = section.addressMacro !== null && section.addressMacro === constant.previous;
    const heading = findNewHeading(constant, section.heading) ?? findAddressHeading(constant, addressMacros);
    if (heading) {
      const keepsAddress = followsAddress && !addressMacros.has(heading.identifier ?? '');
      section = { ...section, heading, addressMacro: keepsAddress ? section.addressMacro : null, fields: [] };
    }
    headings.push(section.heading);

    const field = fieldsByConstant.get(constant);
    if (field) {
      if (section.fields.length === 0) sections.push(section);
      section.fields.push(field);
    } else if (canBeAddress(constant)) {
      indexAddressMacro(addressMacros, constant);
      // The list continues, so the fields between its two macros belong to the first one.
      if (!heading) section.isEndOfList = false;
      section = { ...section, addressMacro: constant, isEndOfList: followsAddress && !heading, fields: [] };
    }
  });
  return { sections, headings, addressMacros };
}
