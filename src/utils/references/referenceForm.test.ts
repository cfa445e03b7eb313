import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { createReference } from './createReference';
import {
  convertReferenceToForm,
  createReferenceForm,
  findTypedValues,
  parseReferenceForm,
  setFormRawValue,
} from './referenceForm';

const LAYOUT = buildLayout(16, ['EN[0]', 'MODE[6:4]', buildField('RSVD[15:8]', { access: 'RSVD' })]);
const FORM = { name: 'Capture', rawValue: '0x0031', expected: { MODE: '7', EN: '1' } };

test('a new form is pre-filled from the decode, without reserved fields that are 0', () => {
  expect(createReferenceForm('Boot', LAYOUT, 0x30n)).toEqual({
    name: 'Boot',
    rawValue: '0x0030',
    expected: { MODE: '3', EN: '0' },
  });
});

test('a reserved field is pre-filled when the raw value sets one of its bits', () => {
  expect(createReferenceForm('Boot', LAYOUT, 0x8030n).expected).toEqual({ RSVD: '128', MODE: '3', EN: '0' });
});

test('a different raw value pre-fills the expected values that were not typed', () => {
  expect(setFormRawValue(FORM, '50', LAYOUT, { MODE: '7' }).expected).toEqual({ MODE: '7', EN: '0' });
});

test.each(['0xZZ', '0x10000', ''])('the invalid raw value %j keeps the expected values', (text) => {
  expect(setFormRawValue(FORM, text, LAYOUT, {})).toEqual({ ...FORM, rawValue: text });
});

test.each([
  [{ MODE: '7', EN: '1' }, { MODE: '7' }],
  [{ MODE: '3' }, { EN: '' }],
])('the typed values of %j for the raw value 0x31 are %j', (expected, typedValues) => {
  expect(findTypedValues({ ...FORM, expected }, LAYOUT)).toEqual(typedValues);
});

test('the form of a saved reference keeps the expected value of a renamed field', () => {
  const reference = createReference('project-1', parseReferenceForm(FORM, LAYOUT).values, LAYOUT);
  const layout = buildLayout(16, [buildField('MODE[6:4]', { name: 'SPEED' })]);
  expect(convertReferenceToForm(reference, layout).expected).toEqual({ SPEED: '7' });
});

test('parsing stores canonical hex and omits blank expected values', () => {
  const form = { name: ' Capture ', rawValue: '00_31h', expected: { MODE: '0x3', EN: ' ' } };
  expect(parseReferenceForm(form, LAYOUT).values).toEqual({
    name: 'Capture',
    rawValue: '0x31',
    expected: { MODE: '0x3' },
  });
});

test.each([
  [{ name: '' }, { nameError: 'Enter a name.' }],
  [
    { rawValue: '0x10000' },
    { rawValue: { message: '0x10000 doesn’t fit in 16 bits. The largest value is 0xFFFF.' } },
  ],
  [{ expected: { MODE: '8' } }, { expectedError: 'Correct the expected value of MODE.' }],
  [{ expected: {} }, { expectedError: 'Enter an expected value for at least one field.' }],
])('parsing %j reports %j', (overrides, expectedErrors) => {
  expect(parseReferenceForm({ ...FORM, ...overrides }, LAYOUT)).toMatchObject({
    values: null,
    ...expectedErrors,
  });
});
