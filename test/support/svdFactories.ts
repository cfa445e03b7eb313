import { indexSvdDevice } from '../../src/utils/importers/svd/indexSvdDevice';
import { parseSvdPeripheral } from '../../src/utils/importers/svd/parseSvdPeripheral';

/** Returns a function that builds an element from its properties and the XML of its children. */
function defineElement(tagName, listTagName, defaultProperties = {}) {
  return ({ derivedFrom, ...properties } = {}, ...children) => {
    const attributes = derivedFrom ? ` derivedFrom="${derivedFrom}"` : '';
    const propertyXml = Object.entries({ ...defaultProperties, ...properties })
      .filter(([, text]) => text !== undefined)
      .map(([name, text]) => `<${name}>${text}</${name}>`);
    const childXml =
      listTagName && children.length > 0 ? [`<${listTagName}>`, ...children, `</${listTagName}>`] : children;
    return [`<${tagName}${attributes}>${propertyXml.join('')}`, ...childXml, `</${tagName}>`].join('\n');
  };
}

export const buildDeviceXml = defineElement('device', 'peripherals', { name: 'CHIP', size: 32 });
export const buildPeripheralXml = defineElement('peripheral', 'registers', {
  name: 'P',
  baseAddress: '0x1000',
});
export const buildClusterXml = defineElement('cluster', null, { addressOffset: 0 });
export const buildRegisterXml = defineElement('register', 'fields', { name: 'R', addressOffset: 0 });
export const buildFieldXml = defineElement('field', null, { name: 'F' });
export const buildValueListXml = defineElement('enumeratedValues', null);
export const buildValueXml = defineElement('enumeratedValue', null);

/** Parses one peripheral, and summarizes it: `layouts` maps register names to fields in `NAME[msb:lsb]` notation. */
export function parseDeviceXml(xml, peripheralName = 'P') {
  const { registers, adjustments } = parseSvdPeripheral(indexSvdDevice(xml), peripheralName);
  const mapRegisters = (getValue) =>
    Object.fromEntries(registers.map((register) => [register.name, getValue(register)]));
  return {
    registers,
    fields: registers.flatMap((register) => register.fields),
    addresses: mapRegisters((register) => register.address),
    layouts: mapRegisters(({ fields }) =>
      fields.map(({ name, msb, lsb }) => `${name}[${msb}:${lsb}]`).join(' '),
    ),
    messages: adjustments.map((adjustment) => adjustment.message),
  };
}

export function parseRegistersXml(...registers) {
  return parseDeviceXml(buildDeviceXml({}, buildPeripheralXml({}, ...registers)));
}

export function parseFieldsXml(...fields) {
  return parseRegistersXml(buildRegisterXml({}, ...fields));
}
