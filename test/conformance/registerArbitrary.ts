import uniqBy from 'lodash/uniqBy';

import { getFieldWidth } from '../../src/utils/bits/bitRange';
import { formatHex } from '../../src/utils/bits/formatValue';
import { createField } from '../../src/utils/layout/createField';
import { FIELD_COLORS } from '../../src/utils/layout/fieldColors';
import { ACCESS_KINDS } from '../../src/utils/model/access';
import { MAX_CHOICE_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../src/utils/model/limits';
import { truncateText } from '../../src/utils/text/truncateText';
import {
  createBitRangeArbitrary,
  createDisjointRangesArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../support/arbitraries';

/** Syntax of each target language, and characters that compilers and XML parsers reject. */
const TEXT_FRAGMENTS = [
  ...['*/', '/*', '//', '*', '/', '\\', '??/', '??=', '"', '"""', "'", '%s', '\\u12', 'coding: rot13'],
  ...['|', '<b>', '&amp;', '`', '```', '_', '__x__', '# ', '- ', '1. ', '> ', '---', '===', '~~', '$x$'],
  ...[
    '[a](b)',
    '[6:4]',
    '(b)',
    ': b',
    '![a]',
    'www.a_b.com',
    'http://a.com/_b_',
    'a@b.com',
    ']]>',
    '<!--',
    '-->',
    '<?',
  ],
  ...['=1+1', '+', '-', '@SUM(A1)', ',', ';', '\n', '\n\n    ', '\r\n', '\r', '\t', ' ', '  '],
  ...[
    '\0',
    '\x1B',
    '\x7F',
    '\u0085',
    '\u2028',
    '\u202E',
    '\u2066',
    '\uFEFF',
    '\uFFFF',
    'é',
    'µ°',
    '使能',
    '😀',
  ],
  ...['gain', 'RX_FIFO', 'a sentence that is long enough to wrap'],
];

/** Keywords, standard macros, and names that collide when joined with `CHOICE_LABELS`. */
const FIELD_NAMES = [
  ...['TYPE', 'IN', 'GEN', 'IF', 'SELF', 'CRATE', 'NONE', 'SIZE', 'EOF', '_', '__', '_EN_', '__X', 'A__B'],
  ...['A', 'A_B', 'A_MASK', 'A_GET', 'RESET', 'SAFE', 'ADDRESS', 'H', 'RX_FIFO_OVERRUN', 'X'.repeat(100)],
];

const CHOICE_LABELS = [
  ...[
    'MASK',
    'SHIFT',
    'WIDTH',
    'RESET',
    'GET',
    'SET',
    'SIGNED',
    'VALUE',
    'BITS',
    'WRITE',
    'MAX',
    'MASK_CHOICE',
  ],
  ...['C', 'B_C', 'B_MASK', 'open-drain', 'open drain', '1.8 V', '-5 V', '+5 V', 'Reserved', '0x1'],
];

const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), { maxLength: 8 })
  .map((parts) => parts.join(''));
const nameArbitrary = fc
  .tuple(textArbitrary, textArbitrary)
  .map((parts) => truncateText(parts.join('x'), MAX_NAME_LENGTH));
const fieldNameArbitrary = fc.oneof(
  fc.constantFrom(...FIELD_NAMES),
  fc.stringMatching(/^[A-Z_][A-Z0-9_]{0,11}$/),
);
const labelArbitrary = fc.oneof(
  fc.constantFrom(...CHOICE_LABELS),
  textArbitrary.filter(Boolean).map((text) => truncateText(text, MAX_CHOICE_LABEL_LENGTH)),
);

function createHexArbitrary(bitCount) {
  return createValueArbitrary(bitCount).map((value) => formatHex(value));
}

const numberFormatArbitrary = fc.record({
  encoding: fc.constantFrom('signed', 'unsigned'),
  scale: fc.constantFrom('1', '0.0625', '-2.5'),
  valueOffset: fc.constantFrom('0', '-40'),
  unit: fc.constantFrom('', '°C', ...TEXT_FRAGMENTS.filter(({ length }) => length <= MAX_UNIT_LENGTH)),
});

function createFieldArbitrary(bitRange) {
  const valueArbitrary = createHexArbitrary(getFieldWidth(bitRange));
  const choiceArbitrary = fc.record({ value: valueArbitrary, label: labelArbitrary });
  return fc
    .record({
      name: fieldNameArbitrary,
      description: textArbitrary,
      color: fc.constantFrom(...FIELD_COLORS),
      access: fc.constantFrom(...ACCESS_KINDS),
      resetValue: fc.option(valueArbitrary),
      choices: fc.uniqueArray(choiceArbitrary, { selector: ({ value }) => value, maxLength: 6 }),
      numberFormat: fc.option(numberFormatArbitrary, { freq: 2 }),
    })
    .map((properties) =>
      createField({
        id: truncateText(`field-${properties.name}`, MAX_NAME_LENGTH),
        ...bitRange,
        ...properties,
      }),
    );
}

function createFieldsArbitrary(width) {
  const disjointFields = createDisjointRangesArbitrary(width).chain((bitRanges) =>
    fc.tuple(...bitRanges.map(createFieldArbitrary)),
  );
  const overlappingField = createBitRangeArbitrary(width)
    .chain(createFieldArbitrary)
    .map((field) => ({ ...field, resetValue: null }));
  return fc
    .tuple(disjointFields, fc.array(overlappingField, { maxLength: 1 }))
    .map((fieldLists) => uniqBy(fieldLists.flat(), 'name'));
}

/** Generates registers whose only errors are overlaps, so that every format exports them. */
export const registerArbitrary = widthArbitrary.chain((width) =>
  fc.record({
    width: fc.constant(width),
    fields: createFieldsArbitrary(width),
    name: nameArbitrary,
    description: textArbitrary,
    groupName: fc.option(nameArbitrary),
    address: fc.option(fc.constantFrom(8, 32, 64).chain(createHexArbitrary)),
  }),
);
