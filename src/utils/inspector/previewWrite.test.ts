import {
  createDisjointRangesArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../../../test/support/arbitraries';
import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { extractFieldValue } from '../bits/fieldMath';
import { ACCESS_KINDS } from '../model/access';
import { formatWriteStatement, listWriteNotes } from './describeWrite';
import { isWritable, previewWrite, simulateReadThenWrite } from './previewWrite';

const CONTROL_LAYOUT = buildLayout(8, ['EN[0]', buildField('DONE[4]', { access: 'W1C' })]);

function getNotes(layout, readValue, requests = {}) {
  return listWriteNotes(previewWrite(layout, readValue, requests), layout);
}

test('setting EN while DONE is pending writes 0x01 and gives 0x11', () => {
  expect(previewWrite(CONTROL_LAYOUT, 0x10n, { 'field-EN': 1n }).plan).toMatchObject({
    writeValue: 0x01n,
    stateAfter: 0x11n,
  });
});

test('writing 0x11 while DONE is pending would give 0x01', () => {
  expect(simulateReadThenWrite(CONTROL_LAYOUT.fields, 0x10n, 0x11n)).toBe(0x01n);
});

test('writing 0x5 to four set W1C flags leaves 0xA', () => {
  const layout = buildLayout(8, [buildField('FLAGS[3:0]', { access: 'W1C' })]);
  expect(previewWrite(layout, 0xfn, { 'field-FLAGS': 0x5n }).plan).toMatchObject({
    writeValue: 0x5n,
    stateAfter: 0xan,
  });
});

test('clearing one W0C flag writes 1 to the others', () => {
  const layout = buildLayout(8, [buildField('FLAGS[3:0]', { access: 'W0C' })]);
  expect(previewWrite(layout, 0x3n, { 'field-FLAGS': 0x1n }).plan).toMatchObject({
    writeValue: 0xen,
    stateAfter: 0x2n,
  });
});

test('reserved and unassigned bits are written as they were read', () => {
  const layout = buildLayout(8, ['EN[0]', buildField('RSVD[7:4]', { access: 'RSVD', resetValue: '0x0' })]);
  expect(previewWrite(layout, 0xa8n, { 'field-EN': 1n }).plan.writeValue).toBe(0xa9n);
});

test('a write-only field is written with its reset value, not the value read', () => {
  const layout = buildLayout(8, [buildField('KEY[7:0]', { access: 'WO', resetValue: '0x12' })]);
  expect(previewWrite(layout, 0xffn, {}).plan.writeValue).toBe(0x12n);
});

test('a write-only field without a reset value blocks the write until it has a value', () => {
  const layout = buildLayout(8, [buildField('KEY[7:0]', { access: 'WO' })]);
  expect(previewWrite(layout, 0xffn, {})).toMatchObject({ plan: null, unspecifiedFields: [{ name: 'KEY' }] });
});

test('the notes name each field that a plain read-modify-write would trigger', () => {
  const fields = ['W1C', 'W0C', 'W1S', 'W1T'].map((access, bitIndex) =>
    buildField(`F${bitIndex}[${bitIndex}]`, { access }),
  );
  expect(getNotes(buildLayout(8, fields), 0b1101n)).toMatchObject([
    {
      message:
        'It would also toggle F3 (W1T), and set F2 (W1S), and clear F1 (W0C) and F0 (W1C). This write doesn’t.',
    },
  ]);
});

test('a flag that is cleared on request is not a hazard', () => {
  expect(getNotes(CONTROL_LAYOUT, 0x10n, { 'field-DONE': 1n })).toEqual([]);
});

test('the notes name a field that the read clears', () => {
  const layout = buildLayout(8, ['EN[0]', buildField('OVF[1]', { access: 'RC' })]);
  expect(getNotes(layout, 0x2n)).toMatchObject([{ title: 'The read clears OVF' }]);
});

test.each([
  [8, '*reg = (*reg & ~0x10U) | 0x1U;'],
  [64, '*reg = (*reg & ~0x10ULL) | 0x1ULL;'],
])('the C statement for %d bits has constants of that width', (width, expectedStatement) => {
  const { plan } = previewWrite({ ...CONTROL_LAYOUT, width }, 0x10n, { 'field-EN': 1n });
  expect(formatWriteStatement(plan, width)).toBe(expectedStatement);
});

test('the C statement does not read a register whose every bit is given', () => {
  const { plan } = previewWrite(buildLayout(8, [buildField('KEY[7:0]', { access: 'WO' })]), 0n, {
    'field-KEY': 0xa5n,
  });
  expect(formatWriteStatement(plan, 8)).toBe('*reg = 0xA5U;');
});

describe('for any mix of access kinds', () => {
  const createFieldCaseArbitrary = ({ lsb, msb }) =>
    fc.record({
      field: fc
        .constantFrom(...ACCESS_KINDS)
        .map((access) => buildField(`F${lsb}[${msb}:${lsb}]`, { access, resetValue: '0x1' })),
      request: fc.option(createValueArbitrary(msb - lsb + 1), { nil: undefined, freq: 2 }),
    });

  const writeArbitrary = widthArbitrary
    .chain((width) =>
      fc.record({
        width: fc.constant(width),
        readValue: createValueArbitrary(width),
        fieldCases: createDisjointRangesArbitrary(width).chain((bitRanges) =>
          fc.tuple(...bitRanges.map(createFieldCaseArbitrary)),
        ),
      }),
    )
    .map(({ width, readValue, fieldCases }) => {
      const requestedCases = fieldCases.filter(
        ({ field, request }) => isWritable(field) && request !== undefined,
      );
      const requests = Object.fromEntries(requestedCases.map(({ field, request }) => [field.id, request]));
      return { layout: { width, fields: fieldCases.map(({ field }) => field) }, readValue, requests };
    });

  const INTENDED_RESULTS = {
    RW: (_before, request) => request,
    WO: (_before, request) => request,
    W1C: (before, request) => before & ~request,
    W0C: (before, request) => before & ~request,
    W1S: (before, request) => before | request,
    W1T: (before, request) => before ^ request,
  };

  test('each field is set as intended, left unchanged or named in the preview', () => {
    fc.assert(
      fc.property(writeArbitrary, ({ layout, readValue, requests }) => {
        const { plan, defaultedFields, readClearedFields } = previewWrite(layout, readValue, requests);
        for (const field of layout.fields) {
          const before = extractFieldValue(readValue, field);
          const after = extractFieldValue(plan.stateAfter, field);
          if (field.id in requests)
            expect(after).toBe(INTENDED_RESULTS[field.access](before, requests[field.id]));
          else if (field.access === 'WO') expect(defaultedFields).toContain(field);
          else if (field.access === 'RC') expect(readClearedFields).toContain(field);
          else expect(after).toBe(before);
        }
      }),
      { numRuns: 500 },
    );
  });

  test('the masks of the C statement give the value to write', () => {
    fc.assert(
      fc.property(writeArbitrary, ({ layout, readValue, requests }) => {
        const { clearMask, setMask, writeValue } = previewWrite(layout, readValue, requests).plan;
        expect((readValue & ~clearMask) | setMask).toBe(writeValue);
      }),
    );
  });
});
