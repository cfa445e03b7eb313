import {
  getChoices,
  getField,
  getLayouts,
  getMessages,
  getThrownUserMessage,
} from '../../../../test/support/importSummaries';
import { createCHeaderTask, isCHeader, parseCHeader } from './parseCHeader';

function parseDefinitions(...definitions) {
  return parseCHeader(definitions.map((line) => (/^[A-Z]/.test(line) ? `#define ${line}` : line)).join('\n'));
}

describe('field bits', () => {
  test.each([
    ['a shifted mask', ['CTRL_MODE_SHIFT 4', 'CTRL_MODE_MASK 0x70']],
    ['an unshifted mask', ['CTRL_MODE_SHIFT 4', 'CTRL_MODE_MASK 0x7']],
    ['a position in hex', ['CTRL_MODE_LSB (0x4)', 'CTRL_MODE_MASK 0x7']],
    ['a computed position', ['CTRL_MODE_SHIFT (0x2 + 2)', 'CTRL_MODE_MASK 0x7']],
    ['a two-word position suffix', ['CTRL_MODE_BIT_POS 4', 'CTRL_MODE_MASK 0x7']],
    ['a Pico SDK mask alone', ['CTRL_MODE_BITS _u(0x00000070)']],
    ['a cast to a typedef', ['CTRL_MODE_MASK ((reg_t)7 << 4)']],
    ['a mask alone', ['CTRL_MODE_MASK 0x70']],
    ['an octal mask', ['CTRL_MODE_MASK 0160']],
    ['an unshifted mask named as the field', ['CTRL_MODE_SHIFT 4', 'CTRL_MODE 7']],
    ['a shift expression', ['CTRL_MODE (7 << 4)']],
    ['an offset and a width', ['CTRL_MODE_OFFSET 4', 'CTRL_MODE_WIDTH 3']],
    ['a position and a length', ['CTRL_MODE_POS 4', 'CTRL_MODE_LEN 3']],
    ['its two ends', ['CTRL_MODE_MSB 6', 'CTRL_MODE_LSB 4']],
    ['double underscores', ['CTRL__MODE__SHIFT 0x4', 'CTRL__MODE_MASK 0x00000070L']],
    ['a helper macro', ['FIELD(w, s) (((1u << (w)) - 1) << (s))', 'CTRL_MODE FIELD(3, 4)']],
  ])('come from %s', (_, definitions) => {
    expect(getLayouts(parseDefinitions(...definitions))).toEqual({ CTRL: 'MODE[6:4]' });
  });

  test.each([
    [
      ['CTRL_BAD_S OTHER', 'CTRL_BAD_M 0x3'],
      'Skipped: CTRL_BAD_S needs OTHER, which this text doesn’t define.',
    ],
    [
      ['CTRL_BAD_MASK 0x50', 'CTRL_BAD_0 (1 << 4)', 'CTRL_BAD_1 (1 << 6)'],
      'Skipped: its mask 0x50 is not contiguous.',
    ],
    [['CTRL_BAD GENMASK(2, 5)'], 'Skipped: its mask is 0.'],
    [['CTRL_BAD BIT(OTHER)'], 'Skipped: CTRL_BAD needs OTHER, which this text doesn’t define.'],
    [['CTRL_BAD_MASK (1 << 4000000)'], 'Skipped: CTRL_BAD_MASK shifts a 32-bit value by 4000000.'],
    [['CTRL_BAD_MASK CTRL_BAD_MASK'], 'Skipped: CTRL_BAD_MASK is circular or too long to evaluate.'],
    [['CTRL_BAD_MASK(n) (3 << (n))'], 'Skipped: CTRL_BAD_MASK takes parameters.'],
    [['CTRL_BAD_Pos 70'], 'Skipped: CTRL_BAD_Pos is 70, beyond the widest register.'],
  ])('%j is reported and the other field is kept', (definitions, expectedMessage) => {
    const result = parseDefinitions('CTRL_EN BIT(0)', ...definitions);
    expect(getLayouts(result)).toEqual({ CTRL: 'EN[0]' });
    expect(getMessages(result, 'BAD')).toEqual([expectedMessage]);
  });

  test.each([
    [['CTRL_X_MASK 0x3', 'CTRL_X_OFF 2'], 'X[1:0]', 'CTRL_X_OFF isn’t read as its bit position.'],
    [['CTRL_X_SHIFT 4'], 'X[4]', 'Imported as one bit: no mask or width is given.'],
    [
      ['CTRL_X_SHIFT 2', 'CTRL_X_MASK 0x30'],
      'X[5:4]',
      'The position or width disagrees with CTRL_X_MASK. The mask is used.',
    ],
    [
      ['CTRL_X_SHIFT 28', 'CTRL_X_MASK (~(0xFu << 28))'],
      'X[31:28]',
      'CTRL_X_MASK is inverted. The bits that it clears are used.',
    ],
    [
      ['CTRL_X_SHIFT 0', 'CTRL_X_MASK (~0xF)'],
      'X[3:0]',
      'CTRL_X_MASK is inverted. The bits that it clears are used.',
    ],
    [
      ['CTRL_X_SHIFT 4', 'CTRL_X_MASK 0xFFFFFFCF'],
      'X[5:4]',
      'CTRL_X_MASK is inverted. The bits that it clears are used.',
    ],
    [
      ['CTRL_X_Pos 0', 'CTRL_X_Msk 0x3', 'CTRL_X1_Pos 1', 'CTRL_X1_Msk 0x2'],
      'X[1:0]',
      'Read as its bits, not as fields: X1.',
    ],
    [['CTRL_X_MASK (~0UL << 4)'], 'X[31:4]', 'CTRL_X_MASK is evaluated with a 32-bit long.'],
    [
      ['CTRL_X_A (0 << 4)', 'CTRL_X_B (2 << 4)'],
      'X[5:4]',
      'No mask is given. The bits are the fewest that hold its choices.',
    ],
    [
      ['CTRL_X_MASK 0xE', 'CTRL_X_A 0x2'],
      'X[3:1]',
      'Its choices fit both shifted and unshifted. They are read as shifted.',
    ],
  ])('the assumption in %j is listed', (definitions, expectedLayout, expectedMessage) => {
    const result = parseDefinitions(...definitions);
    expect(getLayouts(result)).toEqual({ CTRL: expectedLayout });
    expect(getMessages(result, 'X')).toEqual([expectedMessage]);
  });

  test('choices whose names end like role suffixes stay choices', () => {
    const result = parseDefinitions(
      'CTRL_X_SHIFT 4',
      'CTRL_X_MASK 0x30',
      'CTRL_X_LSB 0',
      'CTRL_X_MSB 1',
      'CTRL_X_16_BIT 2',
    );
    expect(getChoices(result, 'X')).toBe('0x0=LSB 0x1=MSB 0x2=16_BIT');
  });

  test('a mask suffix is part of the name if the name without it is another bit', () => {
    const result = parseDefinitions('CTRL_RX_MSK BIT(5)', 'CTRL_TX BIT(0)', 'CTRL_RX BIT(4)');
    expect(getLayouts(result)).toEqual({ CTRL: 'RX_MSK[5] TX[0] RX[4]' });
  });

  test('a mask named as its peripheral does not take later flags as its choices', () => {
    const result = parseDefinitions('FAN_MASK 0x1F', 'FAN_SHIFT 0', '/* Status */', '', 'FAN_SR_HOT BIT(4)');
    expect(getLayouts(result)).toMatchObject({ FAN_SR: 'HOT[4]' });
  });

  test('a mask stays a field although it covers a distant field that starts with its name', () => {
    const result = parseDefinitions('FAN_RX_MASK 0x3', 'FAN_REG_LEVEL 0x20', 'FAN_RX_LOW_MASK 0x1');
    expect(getField(result, 'RX')).toMatchObject({ msb: 1, lsb: 0 });
  });

  test('values below a mask are its choices although their names differ', () => {
    const result = parseDefinitions('CTRL_PARITY (3 << 4)', 'CTRL_NONE (0 << 4)', 'CTRL_ODD (2 << 4)');
    expect(getChoices(result, 'PARITY')).toBe('0x0=NONE 0x2=ODD');
  });
});

describe('a mask that groups flags', () => {
  const FLAGS = ['FAN_STAT_HOT BIT(0)', 'FAN_STAT_SLOW BIT(1)', 'FAN_STAT_STALL BIT(2)'];

  test('is skipped and listed, and the flags are kept', () => {
    const result = parseDefinitions('FAN_STAT_FAULTS_MASK GENMASK(2, 0)', ...FLAGS);
    expect(getLayouts(result)).toEqual({ FAN_STAT: 'HOT[0] SLOW[1] STALL[2]' });
    expect(getMessages(result, 'FAULTS')).toEqual(['Skipped: it combines HOT, SLOW and STALL.']);
  });

  test('does not take them as its choices if it is named as their register', () => {
    const result = parseDefinitions('FAN_STAT_MASK 0x87', ...FLAGS, 'FAN_STAT_ON BIT(7)');
    expect(getLayouts(result)).toEqual({ FAN_STAT: 'HOT[0] SLOW[1] STALL[2] ON[7]' });
  });

  test('does not separate them from the address above them', () => {
    const result = parseDefinitions(
      'FAN_REG_CTRL 0x20',
      'FAN_X_EN BIT(0)',
      'FAN_Y_EN BIT(1)',
      'FAN_XY_MASK BIT_MASK(2)',
    );
    expect(getLayouts(result)).toEqual({ FAN_CTRL: 'X_EN[0] Y_EN[1]' });
  });
});

describe('register names', () => {
  test.each([
    [
      'overlapping bits',
      ['FAN_SPEED_LOW BIT(0)', 'FAN_FAULT_STALL BIT(0)'],
      { FAN_SPEED: 'LOW[0]', FAN_FAULT: 'STALL[0]' },
    ],
    [
      'a word such as CTRL',
      ['FAN_CTRL_TX_EN BIT(0)', 'FAN_CTRL_TX_IE BIT(1)', 'FAN_STAT_BUSY BIT(2)'],
      { FAN_CTRL: 'TX_EN[0] TX_IE[1]', FAN_STAT: 'BUSY[2]' },
    ],
    [
      'an address macro',
      ['REG_FAN 0x10', 'FAN_TX_EN BIT(0)', 'FAN_TX_IE BIT(1)'],
      { FAN: 'TX_EN[0] TX_IE[1]' },
    ],
    [
      'the end of an address macro',
      ['FAN_GAIN 0x0', 'FAN_TRIM 0x4', 'GAIN_HIGH BIT(0)'],
      { FAN_GAIN: 'HIGH[0]' },
    ],
    [
      'the address above the fields',
      ['FAN_GAIN 0x0', 'FAN_HIGH BIT(0)', 'FAN_TRIM 0x14', 'FAN_UP BIT(0)'],
      { FAN_GAIN: 'HIGH[0]', FAN_TRIM: 'UP[0]' },
    ],
    [
      'the address above fields of which only some name it',
      ['FAN_REG_CTRL4 0x23', 'FAN_CTRL4_TEST BIT(0)', 'FAN_SCALE GENMASK(5, 4)'],
      { FAN_CTRL4: 'TEST[0] SCALE[5:4]' },
    ],
    [
      'a comment that names an address',
      ['FAN_GAIN 0x8', 'FAN_TRIM 0x9', '/* FAN_GAIN = 0x8 */', 'FAN_HIGH BIT(0)'],
      { FAN_GAIN: 'HIGH[0]' },
    ],
    [
      'bits that repeat after a comment',
      ['FAN_ON BIT(0)', '/* Faults */', 'FAN_STALL BIT(0)'],
      { FAN: 'ON[0]', 'FAN 2': 'STALL[0]' },
    ],
    ['no prefix', ['MODE_SHIFT 4', 'MODE_MASK 0x70', 'TX_EN BIT(0)'], { Register: 'MODE[6:4] TX_EN[0]' }],
  ])('follow from %s', (_, definitions, expectedLayouts) => {
    expect(getLayouts(parseDefinitions(...definitions))).toEqual(expectedLayouts);
  });

  test('a name that could end at another word is listed', () => {
    expect(getMessages(parseDefinitions('FAN_CTRL_TX_EN BIT(0)'))).toContain(
      'Named by the prefix that its macros share: the header doesn’t name it.',
    );
  });
});

describe('plain numbers', () => {
  test('disjoint ones are masks, and that is listed', () => {
    const result = parseDefinitions('FAN_LCR 3', 'FAN_LCR_BREAK 0x40', 'FAN_LCR_SIZE 0x03');
    expect(getLayouts(result)).toEqual({ FAN_LCR: 'BREAK[6] SIZE[1:0]' });
    expect(getMessages(result)).toContain(
      'Plain numbers are read as masks: they share its prefix and don’t overlap.',
    );
  });

  test('one that is not a mask is listed under its register', () => {
    const { adjustments } = parseDefinitions('CTRL_EN 0x01', 'CTRL_IE 0x02', 'CTRL_KEY 0x50');
    expect(adjustments).toContainEqual({
      registerName: 'CTRL',
      fieldName: null,
      message: '1 macro not recognized as part of a field: CTRL_KEY.',
    });
  });

  test('one in a list of register addresses is not a mask', () => {
    const result = parseDefinitions('FAN_MODE GENMASK(5, 4)', 'FAN_REG_ID 0x0F');
    expect(getLayouts(result)).toEqual({ FAN: 'MODE[5:4]' });
  });

  test('numbered bits without a common mask are fields', () => {
    const result = parseDefinitions(
      '/* Bit definition for PORT_OUT register */',
      'PORT_OUT_PIN_0 0x01',
      'PORT_OUT_PIN_1 0x02',
    );
    expect(getLayouts(result)).toEqual({ PORT_OUT: 'PIN_0[0] PIN_1[1]' });
  });

  test('evenly spaced ones are offsets, and are listed as not imported', () => {
    const result = parseDefinitions(
      'FAN_A 0x04',
      'FAN_B 0x08',
      'FAN_IRQ_MASK 0x0C',
      'FAN_C 0x10',
      'CTRL_EN BIT(0)',
    );
    expect(getLayouts(result)).toEqual({ CTRL: 'EN[0]' });
    expect(getMessages(result)).toContain(
      '4 macros not recognized as part of a field: FAN_A, FAN_B, FAN_IRQ_MASK and FAN_C.',
    );
  });
});

test('only an adjustment that drops or guesses bits is a warning', () => {
  const { adjustments } = parseDefinitions(
    'VERSION 3',
    'CTRL_OFFSET 0x4',
    'CTRL_EN_SHIFT 4',
    'CTRL_ON (1UL << 0)',
  );
  expect(adjustments.filter(({ isNote }) => !isNote).map(({ message }) => message)).toEqual([
    'Imported as one bit: no mask or width is given.',
  ]);
});

test.each([
  [
    'every field inside an unclosed comment',
    '/* Mode\n#define CTRL_EN BIT(0)',
    'the comment on line 1 never ends',
  ],
  ['no field macros', '#define VERSION 3', 'No fields were found in this header. It needs macros such as'],
  ['only a bad field', '#define CTRL_X_MASK 0x5', 'its mask 0x5 is not contiguous'],
  ['more than 25 MB', ' '.repeat(25_000_001), 'larger than the 25 MB limit'],
])('a header with %s is refused with the cause', (_, text, expectedCause) => {
  expect(getThrownUserMessage(() => parseCHeader(text))).toContain(expectedCause);
});

test.each([
  ['/* Pump */\r\n  # define CTRL_EN BIT(0)', true],
  ['enum flags {\n  CTRL_EN = BIT(0),\n};', true],
  ['Name,Bits,Description\nEN,0,See #define EN', false],
])('isCHeader(%j) is %s', (text, expected) => {
  expect(isCHeader(text)).toBe(expected);
});

test('the task reports progress that never decreases', () => {
  const text = Array.from({ length: 500 }, (_, index) => `#define R${index}_CTRL_EN BIT(0)`).join('\n');
  const percentages = [...createCHeaderTask(text)].map((progress) => Math.round(progress * 100));
  expect(new Set(percentages).size).toBeGreaterThan(50);
  expect(percentages).toEqual([...percentages].sort((first, second) => first - second));
});
