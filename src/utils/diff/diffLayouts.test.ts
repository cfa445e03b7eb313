import { buildField, buildRegister } from '../../../test/support/layoutFactories';
import { countChanges } from './change';
import { diffLayouts } from './diffLayouts';

const IDLE = { value: '0x0', label: 'IDLE' };
const FAST = { value: '0x3', label: 'FAST' };
const CELSIUS = { encoding: 'unsigned', scale: '0.5', valueOffset: '0', unit: '°C' };
const MODE = buildField('MODE[6:4]', { resetValue: '0x0', choices: [IDLE, FAST] });

function formatChange({ impact, label, detail }) {
  return `${impact}: ${label} ${detail}`;
}

function describeFieldChanges(beforeFields, afterFields) {
  const { fieldChanges } = diffLayouts(buildRegister(32, beforeFields), buildRegister(32, afterFields));
  return fieldChanges.flatMap(({ changes }) => changes.map(formatChange));
}

describe('a changed field', () => {
  test.each([
    [{ lsb: 5, msb: 7 }, 'breaking: Moved [6:4] → [7:5]'],
    [{ msb: 7 }, 'breaking: Resized [6:4] → [7:4]'],
    [{ name: 'SPEED' }, 'breaking: Renamed MODE → SPEED'],
    [{ access: 'RO' }, 'breaking: Access RW → RO'],
    [{ access: 'RSVD' }, 'breaking: Access RW → RSVD'],
    [{ resetValue: '0x3' }, 'breaking: Reset 0x0 → 0x3'],
    [{ resetValue: null }, 'breaking: Reset 0x0 → not set'],
    [{ choices: [IDLE, { ...FAST, value: '0x2' }] }, 'breaking: Choice changed 0x3 FAST → 0x2 FAST'],
    [{ choices: [IDLE, { ...FAST, label: 'TURBO' }] }, 'breaking: Choice changed 0x3 FAST → 0x3 TURBO'],
    [{ choices: [] }, 'breaking: Choices removed 0x0 IDLE, 0x3 FAST'],
    [{ choices: [IDLE, FAST, { value: '0x1', label: 'SLOW' }] }, 'additive: Choice added 0x1 SLOW'],
    [{ description: 'Pacing' }, 'documentation: Description not set → “Pacing”'],
    [{ color: '#0A7568' }, 'documentation: Color #225ED0 → #0A7568'],
  ])('%j is reported as "%s"', (overrides, expected) => {
    expect(describeFieldChanges([MODE], [{ ...MODE, ...overrides }])).toEqual([expected]);
  });

  test('a reset value that was unknown is breaking', () => {
    expect(describeFieldChanges([{ ...MODE, resetValue: null }], [MODE])).toEqual([
      'breaking: Reset not set → 0x0',
    ]);
  });

  test.each([
    [null, { ...CELSIUS, unit: '' }, 'breaking: Scale 1 → 0.5'],
    [CELSIUS, { ...CELSIUS, encoding: 'signed' }, 'breaking: Encoding unsigned → signed'],
    [CELSIUS, { ...CELSIUS, scale: '0.25' }, 'breaking: Scale 0.5 → 0.25'],
    [CELSIUS, { ...CELSIUS, valueOffset: '-40' }, 'breaking: Offset 0 → -40'],
    [CELSIUS, { ...CELSIUS, unit: 'degC' }, 'documentation: Unit “°C” → “degC”'],
  ])('numberFormat %j to %j is reported as "%s"', (before, after, expected) => {
    expect(
      describeFieldChanges([{ ...MODE, numberFormat: before }], [{ ...MODE, numberFormat: after }]),
    ).toEqual([expected]);
  });

  test('reordered choices are not a change', () => {
    expect(describeFieldChanges([MODE], [{ ...MODE, choices: [FAST, IDLE] }])).toEqual([]);
  });
});

describe('an addition that renames a generated constant is breaking', () => {
  test('for a choice that repeats a label', () => {
    const choices = [IDLE, FAST, { value: '0x4', label: 'Fast' }];

    expect(describeFieldChanges([MODE], [{ ...MODE, choices }])).toEqual([
      'additive: Choice added 0x4 Fast',
      'breaking: Constant renamed MODE_FAST → MODE_0x3_FAST',
    ]);
  });

  test('for a field whose constant has the name of another field’s', () => {
    const txField = buildField('TX[1]', { choices: [{ value: '0x1', label: 'DMA on' }] });
    const dmaField = buildField('TX_DMA[0]', { choices: [{ value: '0x0', label: 'On' }] });

    expect(describeFieldChanges([txField], [txField, dmaField])).toEqual([
      'breaking: Constant renamed TX_DMA_ON → TX_0x1_DMA_ON',
      'additive: Added [0]',
    ]);
  });
});

describe('field identity', () => {
  test('an added field is additive and a removed field is breaking, most significant first', () => {
    expect(describeFieldChanges(['ERR[14]'], ['EN[0]', 'DONE[15]'])).toEqual([
      'additive: Added [15]',
      'breaking: Removed [14]',
      'additive: Added [0]',
    ]);
  });

  test('a field that was deleted and added again is matched by name', () => {
    expect(describeFieldChanges([MODE], [{ ...MODE, id: 'field-new' }])).toEqual([]);
  });

  test('two fields that swap names are two renames', () => {
    const swappedFields = [buildField('A[1]', { name: 'B' }), buildField('B[0]', { name: 'A' })];
    expect(describeFieldChanges(['A[1]', 'B[0]'], swappedFields)).toEqual([
      'breaking: Renamed A → B',
      'breaking: Renamed B → A',
    ]);
  });
});

describe('a reserved field', () => {
  const RESERVED = buildField('RSVD[7:4]', { access: 'RSVD', resetValue: '0x0' });

  test('can shrink to make room for a new field without a breaking change', () => {
    expect(describeFieldChanges([RESERVED], [{ ...RESERVED, lsb: 5 }, 'IRQ[4]'])).toEqual([
      'documentation: Resized [7:4] → [7:5]',
      'additive: Added [4]',
    ]);
  });

  test('is breaking to give another access, because a read-modify-write now has an effect', () => {
    expect(describeFieldChanges([RESERVED], [{ ...RESERVED, name: 'ERR', access: 'W1C' }])).toEqual([
      'documentation: Renamed RSVD → ERR',
      'breaking: Access RSVD → W1C',
    ]);
  });

  test('is breaking to remove if it sets bits of the reset value', () => {
    expect(describeFieldChanges([{ ...RESERVED, resetValue: '0xF' }], [])).toEqual([
      'breaking: Removed [7:4]',
    ]);
  });
});

describe('a changed register property', () => {
  test.each([
    [{}, { width: 16 }, 'breaking: Width 32 bits → 16 bits'],
    [{}, { symbolPrefix: 'DMA' }, 'breaking: Symbol prefix CTRL → DMA'],
    [{ address: '0x40' }, { address: '0x44' }, 'breaking: Address 0x40 → 0x44'],
    [{}, { address: '0x0' }, 'breaking: Address not set → 0x0'],
    [{}, { groupName: 'DMA1' }, 'documentation: Group not set → “DMA1”'],
    [{ description: 'Old' }, {}, 'documentation: Description “Old” → not set'],
  ])('%j to %j is reported as "%s"', (before, after, expected) => {
    const { registerChanges } = diffLayouts(buildRegister(32, [], before), buildRegister(32, [], after));
    expect(registerChanges.map(formatChange)).toEqual([expected]);
  });
});

test('countChanges counts a field once, under its most severe impact', () => {
  const diff = diffLayouts(
    buildRegister(32, [MODE]),
    buildRegister(32, [{ ...MODE, msb: 7, description: 'Pacing' }, 'EN[0]'], { groupName: 'DMA1' }),
  );
  expect(countChanges(diff)).toEqual({ breaking: 1, additive: 1, documentation: 1 });
});
