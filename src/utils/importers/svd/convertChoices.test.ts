import {
  buildFieldXml,
  buildValueListXml,
  buildValueXml,
  parseFieldsXml,
} from '../../../../test/support/svdFactories';

function parseValueLists(fieldProperties, ...valueLists) {
  const { fields, messages } = parseFieldsXml(
    buildFieldXml({ bitRange: '[2:0]', ...fieldProperties }, ...valueLists),
  );
  return { choices: fields[0].choices.map(({ value, label }) => `${Number(value)}=${label}`), messages };
}

function parseValues(values, fieldProperties = {}) {
  return parseValueLists(
    fieldProperties,
    buildValueListXml({}, ...values.map((value) => buildValueXml(value))),
  );
}

test('a value with "do not care" bits names every value that it matches', () => {
  const values = [
    { name: 'A', value: '#011' },
    { name: 'B', value: '#1x0' },
    { name: 'C', value: '0b00X' },
  ];
  expect(parseValues(values)).toEqual({ choices: ['3=A', '4=B', '6=B', '0=C', '1=C'], messages: [] });
});

test('an exact value takes precedence over an earlier pattern', () => {
  expect(
    parseValues([
      { name: 'ANY', value: '#1x' },
      { name: 'MAX', value: 3 },
    ]).choices,
  ).toEqual(['3=MAX', '2=ANY']);
});

test('a pattern that matches more than 256 values is skipped', () => {
  expect(parseValues([{ name: 'ANY', value: '#1xxxxxxxxx' }], { bitRange: '[9:0]' })).toEqual({
    choices: [],
    messages: ['Choice “ANY” skipped: its value “#1xxxxxxxxx” matches more than 256 values.'],
  });
});

test('a value that is not a number is skipped', () => {
  expect(
    parseValues([
      { name: 'BAD', value: '1F' },
      { name: 'OFF', value: 0 },
    ]),
  ).toEqual({
    choices: ['0=OFF'],
    messages: ['Choice “BAD” skipped: its value “1F” isn’t a number.'],
  });
});

describe('isDefault', () => {
  const values = [
    { name: 'OTHER', isDefault: true },
    { name: 'ON', value: 1 },
  ];

  test('names the unlisted values', () => {
    expect(parseValues(values, { bitRange: '[1:0]' })).toEqual({
      choices: ['1=ON', '0=OTHER', '2=OTHER', '3=OTHER'],
      messages: ['Default choice “OTHER” is applied to 3 unlisted values.'],
    });
  });

  test('is skipped in a wide field', () => {
    expect(parseValues(values, { bitRange: '[31:0]' })).toEqual({
      choices: ['1=ON'],
      messages: ['Default choice “OTHER” skipped: it covers more than 32 values.'],
    });
  });
});

test.each([
  ['read-write', '1=PENDING', 'Choice “CLEAR” skipped: 0x1 is already “PENDING”.'],
  ['write-only', '1=CLEAR', 'Choice “PENDING” skipped: 0x1 is already “CLEAR”.'],
])('a %s field with read and write values decodes as %s', (access, expectedChoice, expectedMessage) => {
  const result = parseValueLists(
    { access },
    buildValueListXml({ usage: 'write' }, buildValueXml({ name: 'CLEAR', value: 1 })),
    buildValueListXml({ usage: 'read' }, buildValueXml({ name: 'PENDING', value: 1 })),
  );
  expect(result).toEqual({ choices: [expectedChoice], messages: [expectedMessage] });
});

test('the description is the label only if the name is missing or repeats the value', () => {
  const values = [
    { name: '00', description: 'Bus clock', value: '#00' },
    { description: 'Crystal', value: 1 },
    { name: '128', description: 'Divide by 128', value: '#10' },
    { name: 'B_0x3', description: 'PLL', value: '0x3' },
    { name: 'F_4', description: 'RTC', value: '0x4' },
    { name: '5', description: 'Pin', value: '#101' },
  ];
  expect(parseValues(values).choices).toEqual([
    '0=Bus clock',
    '1=Crystal',
    '2=128',
    '3=PLL',
    '4=RTC',
    '5=Pin',
  ]);
});

test('a placeholder description is never the label', () => {
  expect(parseValues([{ name: 'F_1', description: 'no description available', value: 1 }]).choices).toEqual([
    '1=F_1',
  ]);
});

describe('values with only the digits 0 and 1', () => {
  const values = [
    { name: 'A', value: '0010' },
    { name: 'B', value: '0100' },
  ];

  test('are binary if they do not fit as decimal', () => {
    expect(parseValues(values, { bitRange: '[3:0]' })).toEqual({
      choices: ['2=A', '4=B'],
      messages: ['Choice values are read as binary: they have only 0s and 1s, and don’t fit as decimal.'],
    });
  });

  test('are decimal if they fit', () => {
    expect(parseValues(values, { bitRange: '[7:0]' })).toEqual({ choices: ['10=A', '100=B'], messages: [] });
  });
});
