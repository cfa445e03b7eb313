import { getField, getLayouts, getMessages } from '../../../../../test/support/importSummaries';
import { parseFieldTable } from '../parseFieldTable';

test.each([
  ['Name,Bits\nEN,1.0\nMODE,1.3:1', '“1.0” is read as a register number, then its bits.'],
  ['Name,Offset,Bits\nEN,0,1\nMODE,1,3', '0 is read as its lowest bit, and 1 as its width.'],
])('the reading of %j is listed', (text, expectedMessage) => {
  const result = parseFieldTable(text);
  expect(getLayouts(result)).toEqual({ Register: 'EN[0] MODE[3:1]' });
  expect(getMessages(result, 'EN')).toEqual([expectedMessage]);
});

test('an offset that differs between the fields of a register is a bit offset', () => {
  const result = parseFieldTable('Register,Field,Offset,Bits\nCTRL,EN,0,1\n,MODE,1,3\nSTAT,BUSY,0,1');
  expect(getLayouts(result)).toEqual({ CTRL: 'EN[0] MODE[3:1]', STAT: 'BUSY[0]' });
});

test('bits that a spreadsheet saved with decimals keep their value', () => {
  expect(getLayouts(parseFieldTable('Name,Bits\nEN,1.0\nIE,7.0'))).toEqual({ Register: 'EN[1] IE[7]' });
});

test('an offset that repeats is an address', () => {
  expect(parseFieldTable('Name,Offset,Bits\nEN,4,1\nIE,4,2').registers).toMatchObject([
    { address: '0x4', fields: [{ lsb: 1 }, { lsb: 2 }] },
  ]);
});

test('a Bits column of widths is laid out from the most significant bit, and listed', () => {
  const result = parseFieldTable('Field,Bits\nVERSION,4\nIHL,4\nDSCP,6\nECN,2');
  expect(getField(result, 'IHL')).toMatchObject({ msb: 11, lsb: 8 });
  expect(getMessages(result, 'IHL')).toEqual([
    '4 is read as its width, with the first row in the most significant bits.',
  ]);
});

test('a Bits column of widths beside an LSB column keeps those positions', () => {
  const result = parseFieldTable('Field,LSB,Bits\nLO,0,4\nHI,4,4');
  expect(getField(result, 'LO')).toMatchObject({ msb: 3, lsb: 0 });
});

test('ordered single bits that add up to 8 stay positions', () => {
  const result = parseFieldTable('Field,Bits\nA,4\nB,3\nC,1');
  expect(getField(result, 'A')).toMatchObject({ msb: 4, lsb: 4 });
});
