import { answerFormat, parseTraceText, readTrace } from '../../../../test/support/traceFactories';
import { runTaskSync } from '../../tasks/runTask';
import { isUnambiguous } from './formatOptions';
import { surveyTrace } from './surveyTrace';

const VALUES = ['0x1D84', '0xFF09'];

function surveyText(text) {
  return runTaskSync(surveyTrace(text));
}

describe('a log that has one reading', () => {
  test.each([
    ['one value a line', '0x1D84\n0xff09\n'],
    ['a byte order mark and CRLF', '\uFEFF0x1D84\r\n0xFF09\r\n'],
    ['CR alone', '0x1D84\r0xFF09'],
    ['LF then CR', '0x1D84\n\r0xFF09\n\r'],
    ['blank lines and indentation', '\n\n  0X1D84\n\t\n\t0xFF09  '],
    ['C literals', '0x1D84UL,\n0xFF_09u,'],
    ['a timestamp in seconds', '[12.345] STATUS=0x1D84\n[  12.355] STATUS = 0xFF09'],
    ['an Arduino timestamp', '14:02:11.503 -> 0x1D84\n14:02:11.603 -> 0xFF09'],
    ['a date', '[2027-01-09 14:02:11.503] SR: 0x1D84\n[2027-01-09 14:02:12.503] SR: 0xFF09'],
    [
      'Zephyr with colors',
      '\x1B[0m[00:00:01.234,567] <inf> app: sr \x1B[1;32m0x1D84\x1B[0m\n[00:00:01.334,567] <inf> app: sr 0xFF09',
    ],
    ['GDB print', '(gdb) p/x sr\n$1 = 0x1d84\n(gdb) p/x sr\n$2 = 0xff09'],
    ['JSON lines', '{"status": "0x1D84"}\n{"status":"0xFF09"}'],
    ['a label of hex letters', 'ADC 0x1D84\nADC 0xFF09'],
    ['a Chinese label', '状态=0x1D84\n状态=0xFF09'],
    ['NULs between the lines', '0x1D84\0\r\n\0\0\x000xFF09\r\n\0'],
    ['a sentence', 'Status is 0x1D84.\nStatus is 0xFF09.'],
  ])('%s is read without a question', (_title, text) => {
    expect(isUnambiguous(surveyText(text))).toBe(true);
    expect(readTrace(text).values).toEqual(VALUES);
  });

  test('a zero that printf wrote without 0x is a sample', () => {
    expect(readTrace('0x1d84\n0\n0xff09').values).toEqual(['0x1D84', '0x0', '0xFF09']);
  });
});

describe('a log that has several readings', () => {
  test.each([
    ['two numbers a line', '1200 0x1D84\n1300 0xFF09'],
    ['two registers', 'STATUS=0x1D84\nCTRL=0x0001'],
    ['one register name in two peripherals', 'UART1 SR=0x1D84\nUART2 SR=0x0001'],
    ['indexed registers', 'REG[0]=0x1D84\nREG[1]=0x0001'],
    ['no radix prefix', '1984\n1009'],
    ['a prefix on only some numbers', '0x1984\n1009'],
  ])('%s needs an answer', (_title, text) => {
    expect(isUnambiguous(surveyText(text))).toBe(false);
  });

  test('each register of a serial log is a column, wherever it is on the line', () => {
    const text =
      'boot ok\nI (120) app: STATUS=0x1D84 CTRL=0x01\nW (130) app: retry 2 CTRL=0x02 STATUS=0xFF09';
    const originName = null;
    expect(readTrace(text, { column: 'STATUS', originName })).toEqual({
      values: VALUES,
      skipped: { no_value: [1] },
    });
    expect(readTrace(text, { column: 'CTRL', originName }).values).toEqual(['0x1', '0x2']);
  });

  test('a label does not match the end of a longer label', () => {
    expect(readTrace('SR=0x1D84\nISR=0x1\nSR=0xFF09', { column: 'SR' }).values).toEqual(VALUES);
  });

  test('a hex column is suggested before a counter', () => {
    expect(readTrace('1200 0x1D84\n1300 0xFF09').values).toEqual(VALUES);
  });

  test.each([
    ['the address of a repeated command', '# devmem 0x4000\n0x1D84\n# devmem 0x4000\n0xFF09'],
    ['one item of a list', '[0x1D84, 0xFF09]'],
    ['the first number of the only line', '0x1D84 0xFF09'],
  ])('numbers that vary are suggested before %s', (_title, text) => {
    expect(readTrace(text).values).toEqual(VALUES);
  });

  test.each(['rd addr=0x4{n} val={value}', 'reg 0x4{n}: {value}', '[0x4{n}] = {value}'])(
    'the value of %j is suggested before the address',
    (line) => {
      const text = VALUES.map((value, index) => line.replace('{n}', index).replace('{value}', value)).join(
        '\n',
      );
      expect(answerFormat(text).candidate.exampleTokens).toEqual(VALUES);
    },
  );

  test('a column named like the register is suggested first', () => {
    const [candidate] = runTaskSync(surveyTrace('CTRL=0x1\nCTRL=0x2 STATUS=0x3', '', 'Thermal status'));
    expect(candidate.title).toBe('STATUS');
  });

  test('the line filter separates registers that differ only by address', () => {
    const text = 'rd addr=0x40 val=0x1D84\nrd addr=0x44 val=0x1\nrd addr=0x40 val=0xFF09';
    expect(readTrace(text, { column: 'val', lineFilter: 'addr=0x40' })).toEqual({
      values: VALUES,
      skipped: { filtered: [2] },
    });
  });

  test('the last number of each line covers labels that vary', () => {
    expect(readTrace('INFO 0x1D84\nWARN 0xFF09', { column: 'Last number of each line' }).values).toEqual(
      VALUES,
    );
  });

  test('every number of a line can be a sample', () => {
    expect(readTrace('0x1D84, 0xFF09,\n0x1', { column: 'Every number' }).values).toEqual([...VALUES, '0x1']);
  });

  test('a labelled frame with a byte too many does not shift the next frame', () => {
    const answers = { column: 'RX, every number', radix: 16, packing: 'Big-endian' };
    expect(readTrace('RX: 1D 84 55\nRX: FF 09', answers)).toEqual({
      values: VALUES,
      skipped: { incomplete_value: [1] },
    });
  });

  test('a register is found after a long banner', () => {
    const text = 'starting driver\n'.repeat(3_000) + 'STATUS=0x1D84\n'.repeat(3_000);
    expect(parseTraceText(text).lineNumbers[0]).toBe(3_001);
  });

  test('the line filter finds a register that occurs once', () => {
    const text = `${'CTRL=0x1\n'.repeat(2_750)}FAULT=0x1D84\n${'CTRL=0x1\n'.repeat(2_250)}`;
    expect(readTrace(text, { lineFilter: 'FAULT' }).values).toEqual(['0x1D84']);
  });
});

describe('radix', () => {
  test.each([
    [16, ['0x1010', '0x11']],
    [10, ['0x3F2', '0xB']],
    [2, ['0xA', '0x3']],
  ])('digits without a prefix are read in radix %i', (radix, values) => {
    expect(readTrace('1010\n0011', { radix }).values).toEqual(values);
  });

  test.each([
    ['1984\n1009', null],
    ['ADC\n1984\n1009', null],
    ['1D84\n1009', 16],
    ['1D84h\nFF09h', 16],
    ['0b1010\n0b0011', 2],
    ['1010b\n0011b', 2],
  ])('%j suggests radix %s', (text, radix) => {
    expect(answerFormat(text).radix).toBe(radix);
  });

  test('0b11 among hex numbers is hex', () => {
    expect(readTrace('1d84\n0b11', { radix: 16 }).values).toEqual(['0x1D84', '0xB11']);
  });

  test('a 64-bit decimal value is exact', () => {
    expect(
      readTrace('18446744073709551615\n9007199254740993\n18446744073709551616', { width: 64, radix: 10 }),
    ).toEqual({
      values: ['0xFFFFFFFFFFFFFFFF', '0x20000000000001'],
      skipped: { too_wide: [3] },
    });
  });
});
