import { fc } from '../../../../test/support/arbitraries';
import { buildField, buildRegister } from '../../../../test/support/layoutFactories';
import { enumerateChoices } from '../../recipes/defineRecipe';
import { nameGlobalChoices, nameScopedChoices } from './choiceNames';
import { buildCodeModel } from './codeModel';

function buildFields(labelsByFieldName) {
  return Object.entries(labelsByFieldName).map(([name, labels], index) =>
    buildField(`${name}[${8 * index + 15}:${8 * index + 8}]`, {
      resetValue: '0xFF',
      choices: enumerateChoices(...labels),
    }),
  );
}

function getIdentifiers(labelsByFieldName) {
  return nameGlobalChoices(buildFields(labelsByFieldName))
    .flat()
    .map(({ identifier }) => identifier);
}

test.each([
  ['open-drain', 'OPEN_DRAIN'],
  ['1.8 V', '1_8_V'],
  ['-5 V', 'MINUS_5_V'],
  ['+5 V', 'PLUS_5_V'],
  ['10 µs', '10_US'],
  ['/8', 'DIV_8'],
  ['>= 50%', 'GE_50_PERCENT'],
  ['RX -> TX', 'RX_TX'],
  ['Arrêt', 'ARRET'],
  ['使能', '0x0'],
  ['Mask', 'MASK_CHOICE'],
  ['Soft reset', 'SOFT_RESET_CHOICE'],
])('the label %j is named %s', (label, identifier) => {
  expect(getIdentifiers({ MODE: [label] })).toEqual([identifier]);
});

test('equal labels in one field are all qualified by their value', () => {
  expect(getIdentifiers({ MODE: ['OFF', 'Reserved', 'reserved'] })).toEqual([
    'OFF',
    '0x1_RESERVED',
    '0x2_RESERVED',
  ]);
});

test('choices of two fields that would share a name are both qualified', () => {
  expect(getIdentifiers({ TX: ['DMA_ON'], TX_DMA: ['ON'] })).toEqual(['0x0_DMA_ON', '0x0_ON']);
});

test('a choice cannot take the name of the register reset value', () => {
  expect(getIdentifiers({ RESET: ['VALUE'] })).toEqual(['VALUE_CHOICE']);
});

test('nameScopedChoices reserves no ending', () => {
  const [field] = buildFields({ MODE: ['RESET'] });

  expect(nameScopedChoices(field)).toEqual([{ value: '0x0', label: 'RESET', identifier: 'RESET' }]);
});

describe('with field names and labels made of the same words', () => {
  const nameArbitrary = fc
    .array(fc.constantFrom('A', 'B', 'MASK', 'RESET', 'VALUE', 'CHOICE'), { minLength: 1, maxLength: 2 })
    .map((words) => words.join('_'));
  const fieldsArbitrary = fc
    .dictionary(nameArbitrary, fc.array(nameArbitrary, { maxLength: 7 }), { minKeys: 2, maxKeys: 7 })
    .map(buildFields);

  function listConstants(fields) {
    return buildCodeModel(buildRegister(64, fields)).fields.flatMap(({ field, constants }) =>
      constants.map(({ name, literal }) => [name, `${field.name}: ${literal}`]),
    );
  }

  test('no constant is defined twice', () => {
    fc.assert(
      fc.property(fieldsArbitrary, (fields) => {
        const names = ['RESET_VALUE', ...listConstants(fields).map(([name]) => name)];
        expect([...new Set(names)]).toEqual(names);
      }),
    );
  });

  test('adding fields and choices never changes the meaning of a name', () => {
    fc.assert(
      fc.property(fieldsArbitrary, (fields) => {
        const earlierFields = fields.slice(1).map((field) => ({ ...field, choices: field.choices.slice(1) }));
        const meaningsByName = new Map(listConstants(fields));
        const keptConstants = listConstants(earlierFields).filter(([name]) => meaningsByName.has(name));
        expect(keptConstants.map(([name]) => [name, meaningsByName.get(name)])).toEqual(keptConstants);
      }),
    );
  });
});
