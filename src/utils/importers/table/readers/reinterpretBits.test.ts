import { getLayouts, getMessages } from '../../../../../test/support/importSummaries';
import { parseFieldTable } from '../parseFieldTable';

test.each([
  ['Name,Bits\nEN,1.0\nMODE,1.3:1', '“1.0” is read as a register number, then its bits.'],
  ['Name,Offset,Bits\nEN,0,1\nMODE,1,3', '0 is read as its lowest bit, and 1 as its width.'],
])('the reading of %j is listed', (text, expectedMessage) => {
  const result = parseFieldTable(text);
  expect(getLayouts(result)).toEqual({ Register: 'EN[0] MODE[3:1]' });
  expect(getMessages(result, 'EN')).toEqual([expectedMessage]);
});

test('bits that a spreadsheet saved with decimals keep their value', () => {
  expect(getLayouts(parseFieldTable('Name,Bits\nEN,1.0\nIE,7.0'))).toEqual({ Register: 'EN[1] IE[7]' });
});

test('an offset that repeats is an address', () => {
  expect(parseFieldTable('Name,Offset,Bits\nEN,4,1\nIE,4,2').registers).toMatchObject([
    { address: '0x4', fields: [{ lsb: 1 }, { lsb: 2 }] },
  ]);
});
