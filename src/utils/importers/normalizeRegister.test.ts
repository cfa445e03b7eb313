import * as v from 'valibot';

import { fc } from '../../../test/support/arbitraries';
import { diagnoseLayout } from '../layout/diagnostics/diagnoseLayout';
import { ProjectBundleSchema } from '../model/projectBundle';
import { createProjectBundle } from '../workspace/createProjectBundle';
import { isWithinRecordLimit } from '../workspace/recordSize';
import { normalizeRegister } from './normalizeRegister';

function normalizeRawFields(fields, overrides = {}) {
  const rawFields = fields.map((field, index) => ({ name: `F${index}`, lsb: index, msb: index, ...field }));
  const { register, adjustments } = normalizeRegister({
    name: 'CTRL',
    width: 8,
    fields: rawFields,
    ...overrides,
  });
  const messages = adjustments.map(({ fieldName, message }) =>
    fieldName ? `${fieldName}: ${message}` : message,
  );
  return { ...register, fieldNames: register.fields.map((field) => field.name), messages };
}

function buildChoices(count, label) {
  return Array.from({ length: count }, (_, value) => ({ value: BigInt(value), label }));
}

describe('field names', () => {
  test.each([
    ['clk_en', 'CLK_EN'],
    ['32KOSC_EN', '_32KOSC_EN'],
    ['Tx ready', 'TX_READY'],
    ['CH[2]', 'CH_2'],
    ['Durée', 'DUREE'],
    ['使能', 'FIELD_0'],
  ])('%s is renamed to %s', (name, expectedName) => {
    expect(normalizeRawFields([{ name }]).messages).toEqual([`${expectedName}: Renamed from “${name}”.`]);
  });

  test('a duplicate gets a suffix that no other field uses', () => {
    const { fieldNames } = normalizeRawFields([{ name: 'EN' }, { name: 'EN' }, { name: 'EN_2' }]);
    expect(fieldNames).toEqual(['EN', 'EN_3', 'EN_2']);
  });

  test.each(['Reserved', 'RSVD_3_1', 'reserved2', '__RESERVED', '(reserved)', 'Res.', '-'])(
    '%s is reserved',
    (name) => {
      expect(normalizeRawFields([{ name, access: 'RO' }]).fields[0].access).toBe('RSVD');
    },
  );

  test.each(['RES', 'RES0', 'RESERVED_ERROR'])('%s is not reserved', (name) => {
    expect(normalizeRawFields([{ name, access: 'RO' }]).fields[0].access).toBe('RO');
  });
});

describe('width', () => {
  test.each([
    [24, 0, 32, 'Widened from 24 to 32 bits.'],
    [8, 12, 16, 'Widened from 8 to 16 bits to hold bit 12.'],
    [128, 0, 64, 'Narrowed from 128 to 64 bits, the widest layout.'],
    [null, 8, 16, 'No width is given. 16 bits is the narrowest that holds the fields.'],
  ])('width %s with a field up to bit %i becomes %i', (width, msb, expectedWidth, expectedMessage) => {
    expect(normalizeRawFields([{ msb }], { width })).toMatchObject({
      width: expectedWidth,
      messages: [expectedMessage],
    });
  });
});

describe('skipped input', () => {
  test('a field beyond bit 63 is skipped and the others are kept', () => {
    expect(normalizeRawFields([{ lsb: 60, msb: 64 }, {}])).toMatchObject({
      fieldNames: ['F1'],
      messages: ['F0: Skipped: [64:60] isn’t a range within bits 63 to 0.'],
    });
  });

  test('the 129th field is skipped', () => {
    const { messages } = normalizeRawFields(Array(129).fill({ lsb: 0, msb: 0 }));
    expect(messages).toEqual(['F128: Skipped: a layout holds at most 128 fields.']);
  });

  test('a choice that is too wide or repeats a value is skipped', () => {
    const choices = [
      { value: 0n, label: 'OFF' },
      { value: 0n, label: 'IDLE' },
      { value: 2n, label: 'FAST' },
    ];
    const { fields, messages } = normalizeRawFields([{ choices }]);
    expect(fields[0].choices).toEqual([{ value: '0x0', label: 'OFF' }]);
    expect(messages).toEqual([
      'F0: Choice “IDLE” skipped: 0x0 is already “OFF”.',
      'F0: Choice “FAST” skipped: 2 doesn’t fit in 1 bit.',
    ]);
  });

  test('choices after the 256th are skipped', () => {
    const { messages } = normalizeRawFields([{ msb: 15, choices: buildChoices(300, 'LEVEL') }], {
      width: 16,
    });
    expect(messages).toEqual(['F0: 44 choices skipped: a field holds at most 256.']);
  });

  test('a reset value that is too wide becomes unknown', () => {
    expect(normalizeRawFields([{ msb: 1, resetValue: 5n }])).toMatchObject({
      fields: [{ resetValue: null }],
      messages: ['F0: Reset value skipped: 5 doesn’t fit in 2 bits.'],
    });
  });

  test('choice lists are skipped until the layout fits in one record', () => {
    const { fields, messages } = normalizeRawFields(
      Array(32).fill({ lsb: 0, msb: 7, choices: buildChoices(256, 'L'.repeat(100)) }),
    );
    expect(isWithinRecordLimit(fields)).toBe(true);
    expect(messages[0]).toBe('F0: 256 choices skipped: a layout holds at most 1 MB.');
  });
});

test('a long description ends in an ellipsis at 500 characters', () => {
  expect(normalizeRawFields([], { description: 'x'.repeat(1200) })).toMatchObject({
    description: `${'x'.repeat(499)}…`,
    messages: ['Description shortened from 1,200 to 500 characters.'],
  });
});

test('a long register name is shortened in the middle', () => {
  const { name } = normalizeRawFields([], { name: `USB_${'X'.repeat(60)}_CTRL` });
  expect(name).toBe(`USB_${'X'.repeat(15)}…${'X'.repeat(35)}_CTRL`);
});

test('adjacent fields get different colors whatever their source order', () => {
  const { fields } = normalizeRawFields([
    { lsb: 7, msb: 7 },
    { lsb: 0, msb: 0 },
    { lsb: 6, msb: 6 },
  ]);
  expect(fields.map((field) => field.color)).toEqual(['#225ED0', '#A25100', '#0A7568']);
});

test('a register whose name is in use gets a distinct name and symbol prefix', () => {
  const { register } = normalizeRegister({ name: 'TIM_CCMR', width: 32, fields: [] }, new Set(['TIM_CCMR']));
  expect(register).toMatchObject({ name: 'TIM_CCMR (alt)', symbolPrefix: 'TIM_CCMR_ALT' });
});

describe('any raw register', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ maxLength: 700, size: 'max' }),
    fc.constantFrom('EN', 'en', 'Reserved', '__proto__'),
  );
  const number = fc.oneof(fc.bigInt({ min: -2n, max: 8n }), fc.bigInt({ min: 0n, max: 2n ** 70n }));
  const bitIndex = fc.oneof(fc.integer({ min: -1, max: 70 }), fc.nat(7), fc.constantFrom(NaN, 1.5));
  const rawField = fc.record(
    {
      name: text,
      lsb: bitIndex,
      msb: bitIndex,
      description: text,
      color: text,
      resetValue: number,
      choices: fc.array(fc.record({ value: number, label: text }), { maxLength: 4 }),
      numberFormat: fc.record({
        encoding: fc.constant('signed'),
        scale: text,
        valueOffset: text,
        unit: text,
      }),
    },
    { requiredKeys: ['name', 'lsb', 'msb'] },
  );
  const rawRegister = fc.record(
    {
      name: text,
      width: fc.option(fc.nat(130)),
      fields: fc.array(rawField, { maxLength: 6 }),
      description: text,
      groupName: text,
      address: number,
      symbolPrefix: text,
      reset: fc.record({ value: fc.bigInt({ min: 0n }), knownMask: fc.bigInt({ min: 0n }) }),
    },
    { requiredKeys: ['name', 'width', 'fields'] },
  );

  test('becomes a valid project without an invalid range or a naming collision', () => {
    fc.assert(
      fc.property(rawRegister, (input) => {
        const { register } = normalizeRegister(input);
        expect(v.safeParse(ProjectBundleSchema, createProjectBundle(register)).issues).toBeUndefined();
        const diagnosticKinds = diagnoseLayout(register).map((diagnostic) => diagnostic.kind);
        expect(diagnosticKinds).not.toContain('invalid_range');
        expect(diagnosticKinds).not.toContain('naming_collision');
      }),
    );
  });
});
