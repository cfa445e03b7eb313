import { answerFormat, readTrace } from '../../../../test/support/traceFactories';

const VALUES = ['0x12345678', '0x9ABCDEF0'];

test.each([
  ['GDB words', '0x20000000 <buf>:\t0x12345678\n0x20000004 <buf+4>:\t0x9abcdef0', 'As printed'],
  [
    'GDB with tabs pasted as spaces',
    '0x20000000 <Ring<int>::buf>:    0x12345678      0x9abcdef0',
    'As printed',
  ],
  ['GDB bytes', '0x2000:\t0x78\t0x56\t0x34\t0x12\t0xf0\t0xde\t0xbc\t0x9a', 'Little-endian'],
  ['a GDB giant word', '0x2000:\t0x9abcdef012345678', 'Little-endian words'],
  ['OpenOCD', '0x20000000: 12345678 9abcdef0 ', 'As printed'],
  ['OpenOCD polling one address', '0x40026000: 12345678\n0x40026000: 9abcdef0', 'As printed'],
  ['J-Link words', '20000000 = 12345678 9ABCDEF0', 'As printed'],
  ['J-Link bytes', '20000000 = 78 56 34 12 F0 DE BC 9A                           xV4.....', 'Little-endian'],
  ['U-Boot halfwords', '80000000: 5678 1234 def0 9abc    xV4.....', 'Little-endian words'],
  ['U-Boot on a big-endian target', '80000000: 1234 5678 9abc def0    .4Vx....', 'Big-endian'],
  ['hexdump', '0000000 5678 1234 def0 9abc\n0000008', 'Little-endian words'],
  ['hexdump of big-endian data', '0000000 3412 7856 bc9a f0de\n0000008', 'Big-endian in swapped words'],
  ['hexdump -C', '00000000  12 34 56 78 9a bc de f0                |.4Vx....|\n00000008', 'Big-endian'],
  ['Zephyr', '00000000: 78 56 34 12  f0 de bc 9a |xV4. ....|', 'Little-endian'],
  ['xxd', '00000000: 7856 3412 f0de bc9a                      xV4.....', 'Little-endian bytes'],
  ['xxd -g4', '00000000: 78563412 f0debc9a                    xV4.....', 'Bytes swapped'],
  [
    'xxd with a sample on two lines',
    '00000000: 7856 3412 f0de  xV4...\n00000006: bc9a    ..',
    'Little-endian bytes',
  ],
])('reads %s', (_title, text, packing) => {
  expect(readTrace(text, { width: 32, packing })).toEqual({ values: VALUES, skipped: {} });
});

test.each([
  ['00000000: 841d 09ff  ....', ['As printed', 'Bytes swapped']],
  ['00000000: 84 1d 09 ff  ....', ['Little-endian', 'Big-endian']],
])('the byte order of %j has no default', (text, labels) => {
  const { format, packingOptions } = answerFormat(text);
  expect(format).toBeNull();
  expect(packingOptions.map(({ label }) => label)).toEqual(labels);
});

test('bytes need no byte order for an 8-bit register', () => {
  expect(readTrace('00000000: 84 1d  ..', { width: 8 }).values).toEqual(['0x84', '0x1D']);
});

test('an ASCII column that looks like hex is not data', () => {
  expect(readTrace('00000000: 3132 3334  1234', { packing: 'As printed' }).values).toEqual([
    '0x3132',
    '0x3334',
  ]);
});

test('bytes after the gap in the middle of a line are data', () => {
  const { values } = readTrace('20000000 = 00 01 00 02 00 03 00 04  00 05', { packing: 'Big-endian' });
  expect(values).toEqual(['0x1', '0x2', '0x3', '0x4', '0x5']);
});

test('the lines that hexdump replaces with * are samples', () => {
  const text = '0000000 0001 0002\n*\n000000c 0003\n000000e';
  expect(readTrace(text, { packing: 'As printed' })).toEqual({
    values: ['0x1', '0x2', '0x1', '0x2', '0x1', '0x2', '0x3'],
    skipped: {},
  });
});

test('the octal addresses of od give the number of lines behind a *', () => {
  const text = '0000000 0001 0001 0001 0001\n*\n0000020 0002 0002 0002 0002\n0000030';
  expect(readTrace(text, { packing: 'As printed' }).values).toHaveLength(12);
});

test('a * without a following address is reported', () => {
  expect(readTrace('0000000 0001 0002\n*', { packing: 'As printed' }).skipped).toEqual({ no_value: [2] });
});

test('the zero byte that pads the last word of hexdump is not a sample', () => {
  const { values } = readTrace('0000000 0201 0003\n0000003', { width: 8, packing: 'Little-endian words' });
  expect(values).toEqual(['0x1', '0x2', '0x3']);
});

test('bytes that do not fill a sample are reported', () => {
  expect(readTrace('00000000: 1d84 ff    ...', { packing: 'As printed' })).toEqual({
    values: ['0x1D84'],
    skipped: { incomplete_value: [1] },
  });
});

test('bytes are not joined across a gap in the addresses', () => {
  expect(readTrace('0x2000: 01 02 03\n0x3000: 04 05', { packing: 'Big-endian' })).toEqual({
    values: ['0x102', '0x405'],
    skipped: { incomplete_value: [1] },
  });
});

test('commands and cut-off lines are skipped whole', () => {
  const text = '> mdh 0x2000 4\n0x2000: 0001 0002\n0x2004: 0003 00';
  expect(readTrace(text, { packing: 'As printed' })).toEqual({
    values: ['0x1', '0x2'],
    skipped: { no_value: [1, 3] },
  });
});

test('a garbled byte after the gap in the middle of a line is reported', () => {
  const text = '0000  00 01  |..|\n0002  00 02  ?0 03  |....|';
  expect(readTrace(text, { packing: 'Big-endian', column: 'Hex memory dump' })).toEqual({
    values: ['0x1'],
    skipped: { no_value: [2] },
  });
});

test.each(['0x2000:\t7556\t7561', '0x2000:     7556    7561'])(
  'the decimal GDB dump %j is not read as hex',
  (text) => {
    expect(answerFormat(text).radix).toBeNull();
  },
);
