import { buildField } from '../../../test/support/layoutFactories';
import { diffMappings } from './diffMappings';

function describeMappingChanges(baselines, fields) {
  return diffMappings(baselines, fields).flatMap(({ field, changes }) =>
    changes.map(({ label, detail }) => `${field.name}: ${label} ${detail}`),
  );
}

const MODE_MAPPING = { id: 'field-MODE', name: 'MODE', lsb: 4, msb: 6 };

test('lists a renamed and moved field', () => {
  expect(describeMappingChanges([[MODE_MAPPING]], [buildField('MODE[7:5]', { name: 'SPEED' })])).toEqual([
    'SPEED: Renamed MODE → SPEED',
    'SPEED: Moved [6:4] → [7:5]',
  ]);
});

test('lists a removed field', () => {
  expect(describeMappingChanges([[MODE_MAPPING]], [])).toEqual(['MODE: Removed [6:4]']);
});

test('ignores added fields and properties other than the name and the range', () => {
  const fields = [buildField('MODE[6:4]', { access: 'RO', description: 'Pacing' }), buildField('EN[0]')];
  expect(describeMappingChanges([[MODE_MAPPING]], fields)).toEqual([]);
});

test('lists each distinct change once across baselines', () => {
  const enableMapping = { id: 'field-EN', name: 'EN', lsb: 0, msb: 0 };
  const baselines = [[MODE_MAPPING], [MODE_MAPPING, enableMapping], [{ ...MODE_MAPPING, lsb: 1, msb: 3 }]];
  expect(describeMappingChanges(baselines, [buildField('MODE[7:5]'), buildField('EN[0]')])).toEqual([
    'MODE: Moved [6:4] → [7:5]',
    'MODE: Moved [3:1] → [7:5]',
  ]);
});
