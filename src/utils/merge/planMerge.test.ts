import { createBitRangeArbitrary, fc } from '../../../test/support/arbitraries';
import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { diagnoseLayout } from '../layout/diagnostics/diagnoseLayout';
import { formatFieldLabel } from '../layout/formatFieldLabel';
import { findConflicts, planMerge } from './planMerge';

const TARGET = buildLayout(16, ['MODE[6:4]', 'EN[0]']);

function buildSelection(notation, newName = null) {
  return { field: buildField(notation, { id: notation }), newName };
}

function listAddedFields(selections) {
  return planMerge(TARGET, selections).addedFields.map(formatFieldLabel);
}

test('adds a field that has no conflict', () => {
  expect(listAddedFields([buildSelection('DIV[11:8]')])).toEqual(['DIV [11:8]']);
});

test.each([
  ['READY[7:6]', ['Overlaps MODE [6:4] on bit 6.'], false],
  ['LOW[4:0]', ['Overlaps MODE [6:4] and EN [0] on bits 0 and 4.'], false],
  ['COUNT[23:12]', ['Doesn’t fit in 16 bits.'], false],
  ['MODE[5:4]', ['Overlaps MODE [6:4] on bits 4–5.', 'Same name as MODE [6:4].'], false],
  ['MODE[9:8]', ['Same name as MODE [6:4].'], true],
])('skips %s because of %j', (notation, expectedMessages, isRenamable) => {
  const item = planMerge(TARGET, [buildSelection(notation)]).items.get(notation);
  expect(item.conflicts.map((conflict) => conflict.message)).toEqual(expectedMessages);
  expect(item).toMatchObject({ isRenamable, mergedField: null });
});

test('more than three overlapped fields are counted', () => {
  const layout = buildLayout(8, ['A[0]', 'B[1]', 'C[2]', 'D[3]']);
  expect(findConflicts(buildField('DATA[7:0]'), layout)).toEqual([
    { kind: 'overlap', message: 'Overlaps 4 fields.' },
  ]);
});

test('a rename resolves a naming conflict', () => {
  expect(listAddedFields([buildSelection('MODE[9:8]', 'tx_mode')])).toEqual(['TX_MODE [9:8]']);
});

test.each(['MODE[5:4]', 'MODE[23:20]'])('a rename does not resolve the conflict of %s', (notation) => {
  expect(listAddedFields([buildSelection(notation, 'TX_MODE')])).toEqual([]);
});

test('selected fields are checked against each other', () => {
  const { items } = planMerge(TARGET, [buildSelection('A[11:8]'), buildSelection('B[12:11]')]);
  expect(items.get('B[12:11]').conflicts).toEqual([
    { kind: 'overlap', message: 'Overlaps A [11:8] on bit 11.' },
  ]);
});

test('a rename cannot take the name of a later selected field', () => {
  const { items } = planMerge(TARGET, [buildSelection('MODE[15:14]', 'DIV'), buildSelection('DIV[11:8]')]);
  expect(items.get('MODE[15:14]').nameError).toBe('DIV [11:8] already has this name.');
});

test.each([
  ['keeps its color', 'DIV[11:8]', '#225ED0'],
  ['is recolored when an adjacent field has its color', 'DIV[9:7]', '#0A7568'],
])('a merged field %s', (_title, notation, expectedColor) => {
  expect(planMerge(TARGET, [buildSelection(notation)]).addedFields[0].color).toBe(expectedColor);
});

test('a merge never adds an overlap, an invalid range or a naming collision', () => {
  const nameArbitrary = fc.constantFrom('MODE', 'EN', 'A', 'B', 'C');
  const selectionArbitrary = fc
    .tuple(fc.uuid(), nameArbitrary, createBitRangeArbitrary(20), fc.option(nameArbitrary))
    .map(([id, name, { lsb, msb }, newName]) => ({
      field: buildField(`${name}[${msb}:${lsb}]`, { id }),
      newName,
    }));
  fc.assert(
    fc.property(fc.array(selectionArbitrary), (selections) => {
      const fields = [...TARGET.fields, ...planMerge(TARGET, selections).addedFields];
      expect(diagnoseLayout({ width: 16, fields }).filter(({ severity }) => severity === 'error')).toEqual(
        [],
      );
    }),
  );
});
