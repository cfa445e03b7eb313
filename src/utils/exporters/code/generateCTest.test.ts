import { buildExportSource } from '../../../../test/support/exportFactories';
import { buildField, buildRegister } from '../../../../test/support/layoutFactories';
import { buildReference } from '../../../../test/support/recordFactories';
import { C_WARNING_FLAGS, runToolchain } from '../../../../test/support/toolchain';
import { generateExportFile } from '../exportFormats';

const REGISTER = buildRegister(8, ['MODE[6:4]', buildField('SPARE[7]', { access: 'RSVD' })]);

function runGeneratedTest(references, headerRegister = REGISTER) {
  const files = [
    generateExportFile('c_header', buildExportSource(headerRegister)),
    generateExportFile('c_test', buildExportSource(REGISTER, { references: references.map(buildReference) })),
  ];
  return runToolchain(files, ['cc', '-std=c99', ...C_WARNING_FLAGS, '-o', 'test', 'ctrl_test.c'], ['./test']);
}

test('passes silently when every reference decodes as expected', () => {
  expect(runGeneratedTest([{ rawValue: '0xB0', expected: { MODE: '0x3', SPARE: '0x1' } }])).toEqual([]);
});

test('passes without references', () => {
  expect(runGeneratedTest([])).toEqual([]);
});

test('fails against a later header in which the field has moved', () => {
  const references = [{ rawValue: '0x30', expected: { MODE: '0x3' } }];

  expect(() => runGeneratedTest(references, buildRegister(8, ['MODE[7:5]']))).toThrow(
    /status 1:\nctrl_test\.c:\d+: failed: CTRL_MODE_GET\(0x30U\) == 0x3U/,
  );
});

test.each([
  [{ rawValue: '0x1', expected: { EN: '0x1' } }, 'failed: EN: field removed'],
  [{ rawValue: '0x130', expected: { MODE: '0x3' } }, 'failed: 0x130 no longer fits in 8 bits.'],
])('the reference %j prints "%s"', (reference, message) => {
  expect(() => runGeneratedTest([reference])).toThrow(message);
});
