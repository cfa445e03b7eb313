import { buildField, buildRegister } from '../../../../test/support/layoutFactories';
import { generatePythonModule } from './generatePythonModule';
import { generateRustModule } from './generateRustModule';

// test/conformance compiles and runs these modules.

describe.each([
  ['Rust', generateRustModule, '(reg & !0x10) | 0x20'],
  ['Python', generatePythonModule, '(reg & ~0x10) | 0x20'],
])('%s', (_language, generateModule, safeWriteExpression) => {
  const listFunctionNames = (fields) =>
    generateModule(buildRegister(16, fields)).match(/(?<=(?:fn|def) )\w+/g);

  test('the fields TYPE, IN and GEN get names that are not keywords', () => {
    expect(listFunctionNames(['TYPE[2]', 'IN[1]', 'GEN[0]'])).toEqual([
      'get_type',
      'set_type',
      'get_in',
      'set_in',
      'get_gen',
      'set_gen',
    ]);
  });

  test('a signed field gets a sign-extending getter', () => {
    const numberFormat = { encoding: 'signed', scale: '1', valueOffset: '0', unit: '' };

    expect(listFunctionNames([buildField('TEMP[11:0]', { numberFormat })])).toContain('extract_signed_temp');
  });

  test('safe_write clears W1C bits and sets W0C bits', () => {
    const fields = [buildField('DONE[4]', { access: 'W1C' }), buildField('ERR[5]', { access: 'W0C' })];

    expect(generateModule(buildRegister(8, fields))).toContain(safeWriteExpression);
  });
});

test('a description cannot close a Python docstring', () => {
  const register = buildRegister(8, [], { description: '""" C:\\new' });

  expect(generatePythonModule(register)).toContain('\\"\\"" C:\\\\new');
});

test('a description cannot open a code block in Rust documentation', () => {
  expect(generateRustModule(buildRegister(8, [], { description: '```' }))).toContain('//! \\`\\`\\`');
});
