import { buildField } from '../../../test/support/layoutFactories';
import { FIELD_COLORS, pickFieldColor } from './fieldColors';

test('pickFieldColor prefers an unused color', () => {
  expect(pickFieldColor([buildField('A[0]', { color: '#225ED0' })], { lsb: 31, msb: 31 })).toBe('#0A7568');
});

test('pickFieldColor takes the farthest color once all are in use', () => {
  const fields = FIELD_COLORS.map((color, index) => buildField(`F${index}[${index + 1}]`, { color }));
  expect(pickFieldColor(fields, { lsb: 0, msb: 0 })).toBe('#856400');
});
