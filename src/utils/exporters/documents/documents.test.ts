import { buildExportSource } from '../../../../test/support/exportFactories';
import { buildField, buildRegister } from '../../../../test/support/layoutFactories';
import { parseMarkdown } from '../../../../test/support/parseMarkdown';
import { buildReference, buildReview, buildVersion } from '../../../../test/support/recordFactories';
import { enumerateChoices } from '../../recipes/defineRecipe';
import { generateExportFile } from '../exportFormats';
import { generateAnnotationList } from './generateAnnotationList';

const FAIL = '{strong_open}Fail{strong_close}';
const REFERENCE = buildReference({ rawValue: '0x30', expected: { MODE: '0x3' }, lastStatus: 'pass' });

function parseDocument(kind, fields, overrides = {}) {
  return parseMarkdown(generateExportFile(kind, buildExportSource(buildRegister(8, fields), overrides)).text);
}

describe('annotation list', () => {
  test('has one aligned line per field', () => {
    const fields = [
      buildField('EN[0]', { resetValue: '0x0', description: 'Starts\nthe channel.' }),
      buildField('MODE[7:1]', { access: 'W1C', choices: enumerateChoices('OFF', 'ON') }),
    ];

    expect(generateAnnotationList(buildRegister(8, fields)).split('\n')).toEqual([
      'Control: 8-bit register. Reset value: 0x00 (known bits: 0x01).',
      '',
      '[7:1]  MODE  0xFE  W1C  reset unknown  (0x0 = OFF, 0x1 = ON)',
      '[0]    EN    0x01  RW   reset 0x0      Starts the channel.',
      '',
    ]);
  });

  test('cannot close or continue the comment that it is pasted into', () => {
    const fields = [buildField('DATA[7:0]', { description: 'gain */ C:\\' })];

    expect(generateAnnotationList(buildRegister(8, fields))).toContain('gain * / C:\\.\n');
  });
});

describe('Markdown specification', () => {
  test('keeps a name and a description literal, and lists unassigned ranges', () => {
    const { tables } = parseDocument('markdown', [
      buildField('_EN_[0]', { description: 'a | b\n<b>*c*</b>' }),
    ]);

    expect(tables[0]).toEqual([
      ['Bits', 'Field', 'Mask', 'Access', 'Reset', 'Description'],
      ['[7:1]', '{em_open}Unassigned{em_close}', '0xFE', '', '', ''],
      ['[0]', '_EN_', '0x01', 'RW', 'Unknown', 'a | b\n<b>*c*</b>'],
    ]);
  });

  test('shows a reset of 0 and a choice of 0', () => {
    const fields = [buildField('MODE[7:0]', { resetValue: '0x0', choices: enumerateChoices('OFF') })];
    const { paragraphs, tables } = parseDocument('markdown', fields);

    expect(paragraphs[0]).toBe('8-bit register. Reset value: 0x00 (all bits known).');
    expect(tables[1][1]).toEqual(['0x0', 'OFF']);
  });

  test('names the exported version', () => {
    expect(parseDocument('markdown', [], { versionName: 'Rev B' }).paragraphs[0]).toContain(
      'version “Rev B”',
    );
  });
});

describe('reference report', () => {
  test('rechecks against the exported layout, whatever the stored status', () => {
    const { tables } = parseDocument('reference_report', ['MODE[7:5]'], { references: [REFERENCE] });

    expect(tables.map((rows) => rows[1])).toEqual([
      ['Boot capture', '0x30', FAIL],
      ['MODE', '[7:5]', '0x3', '0x1', '', FAIL],
    ]);
  });

  test('reports a removed field', () => {
    const { tables } = parseDocument('reference_report', [], { references: [REFERENCE] });

    expect(tables[1][1]).toEqual(['MODE', '', '0x3', 'field removed', '', FAIL]);
  });

  test('reports a raw value that is wider than the register', () => {
    const references = [buildReference({ rawValue: '0x130' })];

    expect(parseDocument('reference_report', [], { references }).paragraphs).toContain(
      '0x130 no longer fits in 8 bits.',
    );
  });
});

describe('design handoff', () => {
  const buildEarlierVersion = (name, fields) => buildVersion({ name, snapshot: { width: 8, fields } });

  test('lists breaking changes before additive ones', () => {
    const earlierVersions = [buildEarlierVersion('v1', ['MODE[2:0]'])];
    const { headings, tables } = parseDocument('handoff', ['EN[7]', 'MODE[3:1]'], { earlierVersions });

    expect(headings.slice(1, 4)).toEqual(['Changes', 'Breaking', 'Additive']);
    expect(tables[0][1]).toEqual(['MODE', 'Moved', '[2:0] → [3:1]']);
  });

  test('compares with the newest version that differs', () => {
    const earlierVersions = [buildEarlierVersion('v2', ['EN[0]']), buildEarlierVersion('v1', [])];

    expect(parseDocument('handoff', ['EN[0]'], { earlierVersions }).paragraphs.slice(1, 3)).toEqual([
      'No changes since version “v2”.',
      'Changes since version “v1”:',
    ]);
  });

  test('includes the decisions and checklist of a review', () => {
    const checklist = [
      { text: 'Matches the RTL', done: true },
      { text: 'Bench test', done: false },
    ];
    const reviews = [buildReview({ decisions: '# Keep MODE', checklist })];
    const { paragraphs, listItems } = parseDocument('handoff', ['MODE[7:0]'], { reviews });

    expect(paragraphs).toContain('# Keep MODE');
    expect(listItems).toEqual(['[x] Matches the RTL', '[ ] Bench test']);
  });

  test('includes only linked references as evidence', () => {
    const references = [REFERENCE, buildReference({ id: 'unlinked', name: 'Unlinked' })];
    const reviews = [buildReview({ referenceIds: [REFERENCE.id] })];

    expect(parseDocument('handoff', ['MODE[6:4]'], { references, reviews }).headings.slice(-2)).toEqual([
      'Evidence',
      'Boot capture',
    ]);
  });
});
