import { getField, getLayouts, getMessages } from '../../../../test/support/importSummaries';
import { parseFieldTable } from './parseFieldTable';

describe('radix', () => {
  const AMBIGUOUS_TEXT = 'Name,Bits,Reset\nHI,15:8,10\nLO,7:0,25';

  test('one question covers the column, and offers only the radixes that fit all of it', () => {
    expect(parseFieldTable(AMBIGUOUS_TEXT).questions).toMatchObject([
      {
        id: 'resetValueRadix',
        message: 'Row 2 has “10”, and the table doesn’t give the radix.',
        options: [{ label: 'Hex' }, { label: 'Decimal' }],
      },
    ]);
  });

  test('without an answer, the value is skipped and listed', () => {
    const result = parseFieldTable(AMBIGUOUS_TEXT);
    expect(getField(result, 'HI').resetValue).toBeNull();
    expect(getMessages(result, 'HI')).toEqual(['Reset value skipped: “10” doesn’t show its radix.']);
  });

  test.each([
    ['16', ['0x10', '0x25']],
    ['10', ['0xA', '0x19']],
  ])('the answer %s applies to every cell', (resetValueRadix, expectedValues) => {
    const { registers, questions } = parseFieldTable(AMBIGUOUS_TEXT, { answers: { resetValueRadix } });
    expect(registers[0].fields.map(({ resetValue }) => resetValue)).toEqual(expectedValues);
    expect(questions).toEqual([]);
  });

  test('a radix in the title needs no question', () => {
    const result = parseFieldTable(AMBIGUOUS_TEXT.replace('Reset', 'Reset (hex)'));
    expect(getField(result, 'HI').resetValue).toBe('0x10');
    expect(result.questions).toEqual([]);
  });

  test('a radix that follows from another cell is listed', () => {
    const result = parseFieldTable(AMBIGUOUS_TEXT.replace('25', 'FF'));
    expect(getField(result, 'HI').resetValue).toBe('0x10');
    expect(getMessages(result, 'HI')).toEqual([
      'Reset value “10” read as hex, the only radix that fits its column.',
    ]);
  });

  test('single digits need no question', () => {
    expect(parseFieldTable('Name,Bits,Reset\nHI,15:8,9\nLO,7:0,00').questions).toEqual([]);
  });

  test.each([
    ['Register,Address,Name,Bits\nCTRL,20,EN,0', 'addressRadix'],
    ['Name,Mask\nMODE,30', 'maskRadix'],
  ])('%j asks for %s', (text, id) => {
    expect(parseFieldTable(text).questions).toMatchObject([{ id }]);
  });
});

describe('bit order', () => {
  const ASCENDING_TEXT = 'Name,Bits\nOPCODE,0:3\nFLAG,4\nDATA,16:31';

  test('ascending ranges ask which end is bit 0', () => {
    expect(parseFieldTable(ASCENDING_TEXT).questions).toMatchObject([
      {
        id: 'bitOrder',
        options: [
          { value: 'lsb0', detail: '0:3 becomes [3:0]' },
          { value: 'msb0:32', detail: '0:3 becomes [31:28]' },
          { value: 'msb0:64' },
        ],
      },
    ]);
  });

  test('an MSB column below the LSB column asks too', () => {
    expect(parseFieldTable('Name,MSB,LSB\nOPCODE,0,3').questions).toMatchObject([{ id: 'bitOrder' }]);
  });

  test('without an answer, the reading is listed', () => {
    expect(getMessages(parseFieldTable(ASCENDING_TEXT), 'OPCODE')).toEqual([
      'Bits 0:3 read as [3:0], with bit 0 as the least significant bit.',
    ]);
  });

  test.each([
    ['lsb0', 'OPCODE[3:0] FLAG[4] DATA[31:16]'],
    ['msb0:32', 'OPCODE[31:28] FLAG[27] DATA[15:0]'],
  ])('the answer %s gives %s', (bitOrder, expectedLayout) => {
    const result = parseFieldTable(ASCENDING_TEXT, { answers: { bitOrder } });
    expect(getLayouts(result)).toEqual({ Register: expectedLayout });
    expect(result.questions).toEqual([]);
  });

  test('one ascending range among descending ones is listed without a question', () => {
    const result = parseFieldTable('Name,Bits\nA,15:8\nB,7:4\nC,0:3');
    expect(result.questions).toEqual([]);
    expect(getMessages(result, 'C')).toHaveLength(1);
  });
});
