import { getFieldWidth } from '../../bits/bitRange';
import { formatHex } from '../../bits/formatValue';
import { getRegisterReset } from '../../layout/resetValue';
import { sortFields } from '../../layout/sortFields';
import type { Access } from '../../model/access';
import { isReserved, type Field } from '../../model/field';
import type { Register } from '../../model/register';
import { deriveSymbolPrefix } from '../../model/symbolPrefix';
import { describeNumberFormat } from '../../numberFormat/describeNumberFormat';
import { joinBlocks } from '../text/plainText';
import { escapeXml, XML_DECLARATION } from '../text/xmlText';
import { validateCodeLayout } from './blockingErrors';
import { nameScopedChoices, type NamedChoice } from './choiceNames';
import { GENERATED_FILE_NOTICE } from './codeModel';

/** An element with no text and no children is omitted, because the SVD schema rejects it. */
type SvdElement = [tagName: string, content: string | SvdElement[]];

type SvdAccess = { access: string; modifiedWriteValues?: string; readAction?: string };

/** SVD has no reserved access. Read-only keeps tools from generating a writer for those bits. */
const SVD_ACCESS: Record<Access, SvdAccess> = {
  RW: { access: 'read-write' },
  RO: { access: 'read-only' },
  WO: { access: 'write-only' },
  RC: { access: 'read-only', readAction: 'clear' },
  W1C: { access: 'read-write', modifiedWriteValues: 'oneToClear' },
  W0C: { access: 'read-write', modifiedWriteValues: 'zeroToClear' },
  W1S: { access: 'read-write', modifiedWriteValues: 'oneToSet' },
  W1T: { access: 'read-write', modifiedWriteValues: 'oneToToggle' },
  RSVD: { access: 'read-only' },
};

/** Starts the description of a reserved field, which is otherwise indistinguishable from a read-only one. */
const RESERVED_MARKER = 'Reserved.';

const DEVICE_START_TAG =
  '<device schemaVersion="1.3" xmlns:xs="http://www.w3.org/2001/XMLSchema-instance" ' +
  'xs:noNamespaceSchemaLocation="CMSIS-SVD.xsd">';

function appendElements(lines: string[], elements: SvdElement[], indent: string): void {
  for (const [tagName, content] of elements) {
    if (typeof content === 'string') {
      const text = escapeXml(content);
      if (text !== '') lines.push(`${indent}<${tagName}>${text}</${tagName}>`);
    } else if (content.length > 0) {
      lines.push(`${indent}<${tagName}>`);
      appendElements(lines, content, `${indent}  `);
      lines.push(`${indent}</${tagName}>`);
    }
  }
}

function createChoiceElement({ identifier, label, value }: NamedChoice): SvdElement {
  return ['enumeratedValue', Object.entries({ name: identifier, description: label, value })];
}

function describeField(field: Field): string {
  const isMarkerMissing = isReserved(field) && !field.description.startsWith(RESERVED_MARKER);
  const description = isMarkerMissing ? `${RESERVED_MARKER} ${field.description}` : field.description;
  return field.numberFormat ? `${description} (${describeNumberFormat(field.numberFormat)})` : description;
}

// The schema fixes the order of child elements, which is the order of the properties below.

function createFieldElement(field: Field): SvdElement {
  const children = {
    name: field.name,
    description: describeField(field),
    bitOffset: String(field.lsb),
    bitWidth: String(getFieldWidth(field)),
    ...SVD_ACCESS[field.access],
    enumeratedValues: nameScopedChoices(field).map(createChoiceElement),
  };
  return ['field', Object.entries(children)];
}

function getRegisterAccess({ fields }: Register): string {
  const usedFields = fields.filter((field) => !isReserved(field));
  const [access, otherAccess] = new Set(usedFields.map((field) => SVD_ACCESS[field.access].access));
  return access !== undefined && otherAccess === undefined ? access : 'read-write';
}

function createRegisterElement(register: Register, peripheralName: string): SvdElement {
  const { value, knownMask } = getRegisterReset(register);
  const children = {
    // Tools join the two names, so `DMA_CTRL` in peripheral `DMA` is `CTRL`.
    name: register.symbolPrefix.replace(new RegExp(`^${peripheralName}_(?=[A-Z])`), ''),
    description: register.description || register.name,
    addressOffset: '0x0',
    size: String(register.width),
    access: getRegisterAccess(register),
    resetValue: formatHex(value, register.width),
    resetMask: formatHex(knownMask, register.width),
    fields: sortFields(register.fields).map(createFieldElement),
  };
  return ['register', Object.entries(children)];
}

function createPeripheralElement(register: Register): SvdElement {
  const name = register.groupName === null ? register.symbolPrefix : deriveSymbolPrefix(register.groupName);
  const children = {
    name,
    description: register.groupName ?? register.name,
    baseAddress: register.address ?? '0x0',
    addressBlock: Object.entries({ offset: '0x0', size: `0x${register.width / 8}`, usage: 'registers' }),
    registers: [createRegisterElement(register, name)],
  };
  return ['peripheral', Object.entries(children)];
}

/** Generates a device with one peripheral and one register. Throws if `register` has a blocking error. */
export function generateSvd(register: Register): string {
  const notices = [GENERATED_FILE_NOTICE, ...validateCodeLayout(register)];
  if (register.address === null) notices.push('The register has no address, so baseAddress is 0.');
  const children = {
    name: register.symbolPrefix,
    version: '1.0',
    description: `Register ${register.name}`,
    addressUnitBits: '8',
    width: String(register.width),
    peripherals: [createPeripheralElement(register)],
  };
  const lines = [XML_DECLARATION, ...notices.map((notice) => `<!-- ${notice} -->`), DEVICE_START_TAG];
  appendElements(lines, Object.entries(children), '  ');
  return joinBlocks([[...lines, '</device>']]);
}
