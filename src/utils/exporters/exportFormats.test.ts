import { buildExportSource } from '../../../test/support/exportFactories';
import { buildField, buildRegister } from '../../../test/support/layoutFactories';
import { EXPORT_KINDS, generateExportFile } from './exportFormats';
import { prepareExport } from './prepareExport';

function buildSource(fields, overrides) {
  return buildExportSource(buildRegister(16, fields, overrides));
}

afterEach(() => jest.useRealTimers());

test('file names come from the symbol prefix and differ between formats', () => {
  expect(EXPORT_KINDS.map((kind) => generateExportFile(kind, buildSource([])).name)).toEqual([
    'ctrl.h',
    'ctrl_test.c',
    'ctrl.rs',
    'ctrl.py',
    'ctrl.svd',
    'ctrl.txt',
    'ctrl.md',
    'ctrl.csv',
    'ctrl.svg',
    'ctrl_references.md',
    'ctrl_handoff.md',
  ]);
});

test.each([
  ['IF', 'python', 'if_reg.py'],
  ['TYPE', 'rust', 'type_reg.rs'],
  ['SERIAL', 'python', 'serial_reg.py'],
  ['CON', 'c_header', 'con_reg.h'],
  ['TIME', 'c_header', 'time_reg.h'],
])('the prefix %s gives the %s file the usable name %s', (symbolPrefix, kind, name) => {
  expect(generateExportFile(kind, buildSource([], { symbolPrefix })).name).toBe(name);
});

test.each(EXPORT_KINDS)(
  '%s depends on neither the time nor the order in which fields were created',
  (kind) => {
    const { text } = generateExportFile(kind, buildSource(['EN[0]', 'MODE[6:4]', 'READY[6]']));
    jest.useFakeTimers({ now: new Date('2031-05-06') });

    expect(generateExportFile(kind, buildSource(['MODE[6:4]', 'READY[6]', 'EN[0]'])).text).toBe(text);
  },
);

test('an invalid range refuses exactly the code formats', () => {
  const source = buildSource(['BAD[20:4]']);

  expect(EXPORT_KINDS.filter((kind) => prepareExport(kind, source).status === 'refused')).toEqual([
    'c_header',
    'c_test',
    'rust',
    'python',
    'svd',
  ]);
});

test.each(['annotations', 'markdown', 'csv', 'svg', 'reference_report', 'handoff'])(
  '%s lists an error',
  (kind) => {
    expect(generateExportFile(kind, buildSource(['BAD[20:4]'])).text).toContain('Invalid range');
  },
);

test.each(['c_header', 'rust', 'python', 'svd', 'annotations', 'markdown', 'svg', 'handoff'])(
  '%s carries the number format',
  (kind) => {
    const numberFormat = { encoding: 'signed', scale: '0.0625', valueOffset: '-40', unit: '°C' };
    const { text } = generateExportFile(kind, buildSource([buildField('TEMP[11:0]', { numberFormat })]));

    expect(text).toMatch(/Two.s complement, scale 0\.0625, offset -40, unit °C/);
  },
);

test.each(['c_header', 'c_test', 'rust', 'python', 'annotations'])('%s is ASCII if the layout is', (kind) => {
  const numberFormat = { encoding: 'signed', scale: '1', valueOffset: '0', unit: '' };
  const source = buildSource([buildField('TEMP[11:0]', { numberFormat }), 'FRACTION[3:0]']);

  expect(generateExportFile(kind, source).text).toMatch(/^[\n -~]*$/);
});
