import { readFileSync } from 'node:fs';

import { formatHex } from '../../src/utils/bits/formatValue';
import { generateCHeader } from '../../src/utils/exporters/code/generateCHeader';
import { createField } from '../../src/utils/layout/createField';
import { decodeFieldValue, getValueLabel } from '../../src/utils/layout/decodeField';
import { buildRegister } from '../support/layoutFactories';
import { evaluateCExpressions } from '../support/toolchain';

const testVectorsPath = process.env.TEST_VECTORS_FILE;
if (!testVectorsPath)
  throw new Error('TEST_VECTORS_FILE must name a JSON file of layouts and their captures');

const captures = JSON.parse(readFileSync(testVectorsPath, 'utf8')).flatMap((layout) => {
  const register = buildRegister(layout.width, layout.fields.map(createField), { name: layout.name });
  return layout.captures.map(({ value, expected }) => ({ name: layout.name, register, value, expected }));
});

function indexByFieldName({ fields }, fieldValues) {
  return Object.fromEntries(fields.map(({ name }, index) => [name, formatHex(fieldValues[index])]));
}

describe.each(captures)('$name, $value', ({ register, value, expected }) => {
  test('the app decodes the published field values', () => {
    const fieldValues = register.fields.map((field) =>
      decodeFieldValue(BigInt(value), field, register.width),
    );
    expect(indexByFieldName(register, fieldValues)).toEqual(expected);
  });

  test('the compiled header decodes the published field values', () => {
    const expressions = register.fields.map(
      ({ name }) => `CTRL_${name}_GET((uint${register.width}_t)${value})`,
    );
    const fieldValues = evaluateCExpressions(generateCHeader(register), expressions);
    expect(indexByFieldName(register, fieldValues)).toEqual(expected);
  });
});

describe('the DS18B20 capture, with TEMPERATURE signed in steps of 1/16 °C', () => {
  const { register, value } = captures.find(({ name }) => name.startsWith('DS18B20'));
  const field = {
    ...register.fields.find(({ name }) => name === 'TEMPERATURE'),
    numberFormat: { encoding: 'signed', scale: '0.0625', valueOffset: '0', unit: '°C' },
  };

  test('reads −0.3125 °C in the app', () => {
    expect(getValueLabel(field, decodeFieldValue(BigInt(value), field, 64))).toBe('−0.3125 °C');
  });

  test('reads -5 steps through the compiled header', () => {
    const header = generateCHeader({ ...register, fields: [field] });
    expect(evaluateCExpressions(header, [`CTRL_TEMPERATURE_GET_SIGNED(${value}ULL)`])).toEqual([-5n]);
  });
});
