import { buildLongLog, readTrace } from '../../../../test/support/traceFactories';

const VALUES = ['0x1D84', '0xFF09'];

test.each([
  ['0x11D84', 'too_wide'],
  ['0x1G84', 'invalid_number'],
  ['0x1D\uFFFD84', 'invalid_number'],
  ['0x1D\x0084', 'invalid_number'],
  ['0x1Dÿÿ', 'invalid_number'],
  ['0x1D⸮⸮', 'invalid_number'],
  ['\uFFFD84', 'invalid_number'],
  ["16'h1D84", 'invalid_number'],
  ['0x', 'invalid_number'],
  ['-0x5', 'invalid_number'],
  ['12.5', 'invalid_number'],
  ['1984', 'no_prefix'],
  ['bad', 'no_prefix'],
  ['timeout', 'no_value'],
])('SR=%s is skipped as %s', (token, reason) => {
  expect(readTrace(`SR=0x1D84\nSR=${token}\nSR=0xFF09`, { radix: 'prefixed' })).toEqual({
    values: VALUES,
    skipped: { [reason]: [2] },
  });
});

test.each([
  ['SR=0x1', 'SR=0x2 SR=0x3'],
  ['[1.5] 0x1', '[1.6] 0x2[1.7] 0x3'],
])('among lines of %j, the second value of %j is reported', (usualLine, line) => {
  expect(readTrace(buildLongLog(usualLine, line)).skipped).toEqual({ extra_numbers: [2_751] });
});

test('a list in which a value is garbled into a word is reported', () => {
  const { skipped } = readTrace('0x1 0x2\n0x3 ?x4 0x5\n0x6 0x7', { column: 'Every number' });
  expect(skipped).toEqual({ extra_numbers: [2] });
});

describe('among bare values', () => {
  test.each([
    ['ADC ready', 'no_value'],
    ['Bad', 'no_value'],
    ['3 sensors found', 'invalid_number'],
    ['0 errors in 10', 'invalid_number'],
  ])('the message %j is skipped as %s', (line, reason) => {
    expect(readTrace(`1D84\n${line}\nFF09`, { radix: 16 })).toEqual({
      values: VALUES,
      skipped: { [reason]: [2] },
    });
  });

  test.each(['0x5 glitch', '5 // glitch', '5 <- glitch'])('the annotated value %j is a sample', (line) => {
    expect(readTrace(`1D84\nFF09\n${line}`, { radix: 16 }).values).toEqual([...VALUES, '0x5']);
  });
});

test('a message that starts like the usual lines is reported', () => {
  expect(readTrace('status 7556\nstatus 3 retries left\nstatus 65289', { radix: 10 })).toEqual({
    values: VALUES,
    skipped: { invalid_number: [2] },
  });
});

test.each(['SR: ', 'SR = '])('a value after %j is a sample although a word follows it', (label) => {
  const text = `${label}1D84\n${label}FF09\n${label}8004 overflow`;
  expect(readTrace(text, { radix: 16 }).values).toEqual([...VALUES, '0x8004']);
});

test('a value that equals a number earlier on its line is a sample', () => {
  expect(readTrace('pump 1 state 2\npump 1 state 1', { column: 'state', radix: 10 }).values).toEqual([
    '0x2',
    '0x1',
  ]);
});

test('values that are all followed by a word are samples', () => {
  expect(readTrace('7556 ok\n65289 ok', { radix: 10 }).values).toEqual(VALUES);
});

test('a value that lost digits in a zero-padded log is skipped', () => {
  expect(readTrace(buildLongLog('SR=0x0084', 'SR=0x1D')).skipped).toEqual({ missing_digits: [2_751] });
});

test.each([
  ['a log without zero padding', buildLongLog('SR=0x1D84', 'SR=0x1D')],
  ['a short list', '0x0001\n0x0002\n0x3'],
])('a short value in %s is a sample', (_title, text) => {
  expect(readTrace(text).skipped).toEqual({});
});
