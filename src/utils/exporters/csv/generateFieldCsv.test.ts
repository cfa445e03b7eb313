import Papa from 'papaparse';

import { fc } from '../../../../test/support/arbitraries';
import { buildField, buildRegister } from '../../../../test/support/layoutFactories';
import { enumerateChoices } from '../../recipes/defineRecipe';
import { formatCsvRows, removeFormulaGuard } from './csvText';
import { formatChoicesCell, parseChoicesCell } from './fieldCsvFormat';
import { generateFieldCsv } from './generateFieldCsv';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'\'"=+-@;,\\ \t\r\n1a', '0x1='), minLength: 1 });

test('writes every field property, after a byte order mark when the text is not ASCII', () => {
  const field = buildField('TEMP[11:4]', {
    access: 'RO',
    resetValue: '0x0',
    description: 'Die temperature',
    choices: enumerateChoices('OFF', 'a;b'),
    numberFormat: { encoding: 'signed', scale: '0.5', valueOffset: '-40', unit: '°C' },
  });

  expect(generateFieldCsv(buildRegister(16, [field]))).toBe(
    '\uFEFFName,MSB,LSB,Mask,Access,Reset,Description,Choices,Encoding,Scale,Value offset,Unit,Color,Diagnostics\r\n' +
      'TEMP,11,4,0x0FF0,RO,0x0,Die temperature,0x0=OFF; 0x1=a\\;b,signed,0.5,-40,°C,#225ED0,' +
      'Unassigned bits in the register: 0-3 and 12-15\r\n',
  );
});

test.each([
  ['slow, "safe"', '"slow, ""safe"""'],
  ['=1+1', `"'=1+1"`],
  ['-1+1', `"'-1+1"`],
  [' @SUM(A1)', `"' @SUM(A1)"`],
])('the description %j is written as the cell %s', (description, cell) => {
  expect(generateFieldCsv(buildRegister(8, [buildField('EN[0]', { description })]))).toContain(
    `,RW,,${cell},`,
  );
});

test('a field with an invalid range has a diagnostic and no mask', () => {
  expect(generateFieldCsv(buildRegister(8, ['BAD[9:4]']))).toContain(
    'BAD,9,4,,RW,,,,,,,,#225ED0,Invalid range',
  );
});

test('unassigned bits are listed once, in the first row, and add no row', () => {
  const { data } = Papa.parse(generateFieldCsv(buildRegister(8, ['A[1:0]', 'B[6:4]'])), {
    header: true,
    skipEmptyLines: true,
  });

  expect(data).toMatchObject([
    { Name: 'B', Diagnostics: 'Unassigned bits in the register: 2-3 and 7' },
    { Name: 'A', Diagnostics: '' },
  ]);
});

test('removeFormulaGuard restores any cell', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const [[cell]] = Papa.parse(formatCsvRows([[text]]), { delimiter: ',', newline: '\r\n' }).data;
      expect(removeFormulaGuard(cell)).toBe(text);
    }),
  );
});

test('parseChoicesCell restores any labels', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary), (labels) => {
      const choices = enumerateChoices(...labels);
      expect(parseChoicesCell(formatChoicesCell(choices))).toEqual(choices);
    }),
  );
});

test('parseChoicesCell returns null for another notation', () => {
  expect(parseChoicesCell('0: off, 1: on')).toBeNull();
});
