import { fc } from '../../../../test/support/arbitraries';
import { answerFormat, buildLongLog, readTrace } from '../../../../test/support/traceFactories';
import { runTaskSync } from '../../tasks/runTask';
import { isUnambiguous, resolveFormat } from './formatOptions';
import { createLogRowReader } from './logRows';
import { omitCounters } from './origins';
import { previewTrace } from './previewTrace';
import { iterateLines } from './sourceLines';
import { surveyTrace } from './surveyTrace';

const SALEAE_I2C = [
  'name,type,start_time,duration,"ack","address","read","data"',
  '"I2C","start",0.10,2e-09,,,,',
  '"I2C","address",0.11,8e-05,true,0x48,false,',
  '"I2C","data",0.12,8e-05,true,,,0x00',
  '"I2C","start",0.13,2e-09,,,,',
  '"I2C","address",0.14,8e-05,true,0x48,true,',
  '"I2C","data",0.15,8e-05,true,,,0x1D',
  '"I2C","data",0.16,8e-05,false,,,0x84',
  '"I2C","stop",0.17,2e-09,,,,',
].join('\n');

const GDB_SESSION = '(gdb) p/x u->SR\n$1 = 0x1\n(gdb) p/x u->CR\n$2 = 0x2\n(gdb) p/x u->SR\n$3 = 0x3';

describe('a line that the survey misses', () => {
  test.each([
    ['[{n}.0] UART1 SR=0x1', '[{n}.0] UART2 SR=0x2'],
    ['SR=0x1', 'UART2 SR=0x2'],
    ['UART1 SR=0x1', 'SR=0x2'],
    ['ADC SR=0x1', 'DAC SR=0x2'],
    ['{n} pump 1 SR=0x1', '{n} pump 2 SR=0x2'],
    ['t={n} pump=1 SR=0x1', 't={n} pump=2 SR=0x2'],
    ['src=imu SR=0x1', 'src=baro SR=0x2'],
    ['00> SR=0x1', '01> SR=0x2'],
    ['read SR=0x1', 'write SR=0x2'],
    ['I ({n}) imu: SR=0x1', 'I ({n}) baro: SR=0x2'],
    ['SR=0x1 (UART1)', 'SR=0x2 (UART2)'],
    ['rd addr=0x40 SR=0x1', 'rd addr=0x44 SR=0x2'],
    ['SR 0x1 from 0x40', 'SR 0x2 from 0x44'],
    ['[{n}.0] tmp102 1-0048: SR 0x1', '[{n}.0] tmp102 1-0049: SR 0x2'],
    ['[{n}.0] igb 0000:01:00.0: SR 0x1', '[{n}.0] igb 0000:01:00.1: SR 0x2'],
    ['{"SR":"0x1","dev":"imu"}', '{"SR":"0x2","dev":"baro"}'],
  ])('among lines of %j, %j is skipped', (usualLine, line) => {
    expect(readTrace(buildLongLog(usualLine, line), { column: 'SR' }).skipped).toEqual({
      other_origin: [2_751],
    });
  });

  test.each([
    ['[{n}.0] INFO SR=0x1', '[ {n}.0] ERROR SR=0x2'],
    ['I ({n}) app: SR=0x1', 'E ({n}) app: SR=0x2'],
    ['[00:00:01.234,567] <inf> app: SR 0x1', '[00:00:02.000,001] <wrn> app: SR 0x2'],
    ['May 31 23:59:59 kernel: SR=0x1', 'Jun  1 00:00:00 kernel: SR=0x2'],
    ['<6>[{n}.0] spi0: SR=0x1', '<3>[{n}.0] spi0: SR=0x2'],
    ['poll {n} SR=0x1', 'poll {n} SR=0x2'],
    ['n={n} err=0 SR=0x1', 'n={n} err=1 SR=0x2'],
    ['tick 7 SR=0x1', 'tick 8 SR=0x2'],
    ['+10ms SR=0x1', '+11ms SR=0x2'],
    ['CTRL=0x1 SR=0x1', 'CTRL=0x3 SR=0x2'],
    ['state=IDLE SR=0x1', 'state=FAULT SR=0x2'],
    ['SR=0x1', 'SR=0x2 overflow!'],
  ])('among lines of %j, %j is a sample', (usualLine, line) => {
    expect(readTrace(buildLongLog(usualLine, line), { column: 'SR' }).values[2_750]).toBe('0x2');
  });

  test.each([
    ['a dump of another address', '0x40011000: 0001', '0x40011004: 0002', { packing: 'As printed' }],
    ['a row with another name', '{n},UART1,0x1', '{n},UART2,0x2', { column: 'Column 3' }],
  ])('is skipped if it is %s', (_title, usualLine, line, answers) => {
    expect(readTrace(buildLongLog(usualLine, line), answers).skipped).toEqual({ other_origin: [2_751] });
  });

  test('is a sample if any origin is read', () => {
    expect(readTrace(buildLongLog('UART1 SR=0x1', 'UART2 SR=0x2'), { originName: null }).skipped).toEqual({});
  });
});

test.each([
  ['UART 1 SR=0x1\nUART 2 SR=0x2\nUART 2 SR=0x3', ['UART 2 SR', 'UART 1 SR']],
  ['[1] SR=0x1\n[1] SR=0x2\n[2] SR=0x3', ['SR']],
  ['Int stat: 0x1\nACmd stat: 0x2', ['Int stat', 'ACmd stat']],
  [GDB_SESSION, ['u->SR', 'u->CR']],
  ['# devmem 0x4000\n0x1\n# devmem 0x4004\n0x2', ['0x4000', '0x4004']],
  [
    'Time [s],Address,Data,ACK/NAK\n0.1,0x48,0x1,ACK\n0.2,0x48,0x2,NAK\n0.3,0x50,0x3,NAK',
    ['Address 0x48', 'Address 0x50'],
  ],
])('the origins of %j are %j', (text, names) => {
  expect(answerFormat(text).origins.map(({ name }) => name)).toEqual(names);
});

test('a GDB session that prints two registers needs an answer', () => {
  expect(isUnambiguous(runTaskSync(surveyTrace(GDB_SESSION)))).toBe(false);
});

test('an origin named like the register is suggested before a more frequent one', () => {
  const candidates = runTaskSync(surveyTrace('UART1 SR=0x1\nUART1 SR=0x2\nUART2 SR=0x3', '', 'UART2_SR'));
  expect(resolveFormat(candidates, { lineFilter: '' }, 16).origin.name).toBe('UART2 SR');
});

test('the bytes written to an I²C device are not joined with those read from it', () => {
  expect(readTrace(SALEAE_I2C, { packing: 'Big-endian' }).values).toEqual(['0x1D84']);
});

test('the preview takes the origin from the command above its first line', () => {
  const [{ values }] = previewTrace(GDB_SESSION, answerFormat(GDB_SESSION, { originName: 'u->CR' }), 16);
  expect(values).toEqual([2n]);
});

test('a line pattern reads the same value and origin as the tokenizer', () => {
  const numberArbitrary = fc.constantFrom(
    '0',
    '7',
    '12',
    '1D84',
    'FF',
    '0x1',
    '0x1D84',
    '0x',
    '1.5',
    '-3',
    '5 ms',
  );
  const wordArbitrary = fc.constantFrom(
    '',
    'SR=',
    'SR ',
    'ISR=',
    'ADC ',
    'ch ',
    'pump ',
    'CTRL=',
    'E ',
    '$1 = ',
  );
  const logArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 4 }).chain((words) => {
    const lineArbitrary = fc.tuple(...words.map((word) => numberArbitrary.map((number) => word + number)));
    return fc.array(
      lineArbitrary.map((parts) => parts.join(' ')),
      { minLength: 20, maxLength: 20 },
    );
  });
  fc.assert(
    fc.property(logArbitrary, (lineTexts) => {
      const text = ['0x1', ...lineTexts].join('\n');
      for (const { column, listOrigins } of runTaskSync(surveyTrace(text))) {
        if (column.kind !== 'log') continue;
        const counterSlots = runTaskSync(listOrigins())[0]?.counterSlots ?? [];
        const readRows = (readRow) =>
          [...iterateLines(text)]
            .map(readRow)
            .map(({ tokens, originTerms = [] }) => [tokens, omitCounters(originTerms, counterSlots)]);
        expect(readRows(createLogRowReader(column, counterSlots))).toEqual(
          readRows(createLogRowReader(column, null)),
        );
      }
    }),
  );
});
