import omit from 'lodash/omit';
import pick from 'lodash/pick';
import * as v from 'valibot';

import { registerArbitrary } from '../../../test/conformance/registerArbitrary';
import { fc } from '../../../test/support/arbitraries';
import { buildExportSource, RECIPE_REGISTERS } from '../../../test/support/exportFactories';
import { getField, getLayouts } from '../../../test/support/importSummaries';
import { buildField, buildRegister } from '../../../test/support/layoutFactories';
import { generateCHeader } from '../exporters/code/generateCHeader';
import { generateFieldCsv } from '../exporters/csv/generateFieldCsv';
import { generateAnnotationList } from '../exporters/documents/generateAnnotationList';
import { generateMarkdownSpecification } from '../exporters/documents/generateMarkdownSpecification';
import { sortFields } from '../layout/sortFields';
import { FieldSchema, isReserved } from '../model/field';
import { parseCHeader } from './cHeader/parseCHeader';
import { parseFieldTable } from './table/parseFieldTable';

const SYMBOL_PREFIXES = [
  'CTRL',
  'DMA1_CCR',
  'REG',
  'REG_8B',
  'A_REG',
  'X_ADDR',
  'A__B_',
  'IRQ_MASK',
  'UART_BASE',
];

const prefixedRegisterArbitrary = fc
  .tuple(registerArbitrary, fc.constantFrom(...SYMBOL_PREFIXES))
  .map(([register, symbolPrefix]) => ({
    ...register,
    symbolPrefix,
    fields: register.fields.filter((field) => v.is(FieldSchema, field)),
  }))
  .filter(({ fields }) => !fields.every(isReserved));

function getAllProperties({ fields }) {
  return sortFields(fields).map((field) => omit(field, 'id'));
}

function pickFieldProperties({ fields }, propertyNames) {
  return sortFields(fields).map((field) => pick(field, propertyNames));
}

function getCodeProperties({ fields }) {
  return sortFields(fields)
    .filter((field) => !isReserved(field))
    .map((field) => ({
      ...pick(field, 'name', 'lsb', 'msb', 'access', 'resetValue'),
      choiceValues: field.choices.map(({ value }) => value),
    }));
}

test('the field CSV restores the width and every field property', () => {
  fc.assert(
    fc.property(prefixedRegisterArbitrary, (register) => {
      const { registers, adjustments, questions } = parseFieldTable(generateFieldCsv(register));
      expect(registers.map(getAllProperties)).toEqual([getAllProperties(register)]);
      expect(registers[0].width).toBe(register.width);
      expect([...adjustments, ...questions]).toEqual([]);
    }),
  );
});

test('the C header restores the register and the bits, access, resets and choice values of its fields', () => {
  fc.assert(
    fc.property(prefixedRegisterArbitrary, (register) => {
      const { registers } = parseCHeader(generateCHeader(register));
      expect(registers.map(getCodeProperties)).toEqual([getCodeProperties(register)]);
      expect(registers[0]).toMatchObject(pick(register, 'width', 'address', 'symbolPrefix'));
    }),
  );
});

describe.each(RECIPE_REGISTERS)('the $name recipe', (register) => {
  test('keeps its name and description through the C header', () => {
    expect(parseCHeader(generateCHeader(register)).registers).toMatchObject([
      pick(register, 'name', 'description'),
    ]);
  });

  test('keeps its bits, resets and choice values through a C header without comments', () => {
    const { registers } = parseCHeader(generateCHeader(register).replace(/\/\*[^]*?\*\//g, ''));
    expect(getCodeProperties(registers[0])).toMatchObject(
      getCodeProperties(register).map((field) => omit(field, 'access')),
    );
  });

  test('keeps its bits, access, resets and choices through the Markdown specification', () => {
    const { registers } = parseFieldTable(generateMarkdownSpecification(buildExportSource(register)));
    const fields = pickFieldProperties(register, ['name', 'lsb', 'msb', 'access', 'resetValue', 'choices']);
    expect(registers).toMatchObject([{ width: register.width, fields }]);
  });

  test('keeps its bits, access and resets through the annotation list', () => {
    const { registers } = parseFieldTable(generateAnnotationList(register));
    const fields = pickFieldProperties(register, ['name', 'lsb', 'msb', 'access', 'resetValue']);
    expect(registers).toMatchObject([{ width: register.width, fields }]);
  });
});

test('a writable field named RESERVED stays writable', () => {
  const register = buildRegister(8, ['RESERVED[3:0]']);
  expect(getField(parseFieldTable(generateFieldCsv(register)), 'RESERVED').access).toBe('RW');
  expect(getField(parseCHeader(generateCHeader(register)), 'RESERVED').access).toBe('RW');
});

test('the C header restores reserved bits that reset to 1', () => {
  const register = buildRegister(8, [
    'EN[0]',
    buildField('SPARE[7:4]', { access: 'RSVD', resetValue: '0xA' }),
  ]);
  expect(getField(parseCHeader(generateCHeader(register)), 'RSVD_7_4').resetValue).toBe('0xA');
});

test('a field that was added to the C header by hand joins its register', () => {
  const register = buildRegister(8, ['EN[0]'], { symbolPrefix: 'CTRL' });
  const text = `${generateCHeader(register)}#define CTRL_LOCK BIT(7)`;
  expect(getLayouts(parseCHeader(text))).toEqual({ Control: 'EN[0] LOCK[7]' });
});

test('two concatenated C headers give two registers', () => {
  const status = buildRegister(8, ['BUSY[0]'], { name: 'Status', symbolPrefix: 'STATUS' });
  const text = generateCHeader(buildRegister(8, ['EN[0]'])) + generateCHeader(status);
  expect(getLayouts(parseCHeader(text))).toEqual({ Control: 'EN[0]', Status: 'BUSY[0]' });
});
