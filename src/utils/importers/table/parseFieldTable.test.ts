import {
  getChoices,
  getField,
  getLayouts,
  getMessages,
  getThrownUserMessage,
} from '../../../../test/support/importSummaries';
import { createFieldTableTask, parseFieldTable } from './parseFieldTable';

/** Parses a table whose only field is MODE. */
function parseCells(cells) {
  const allCells = { Name: 'MODE', Bits: '7:4', ...cells };
  return parseFieldTable(`${Object.keys(allCells).join('\t')}\n${Object.values(allCells).join('\t')}`);
}

describe('file forms', () => {
  const CLEAN_TEXT = 'Name,Bits,Access,Reset,Description\nMODE,7:4,RO,0x3,Operating mode\nEN,0,RW,1,Enable\n';

  test.each([
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['spaces', CLEAN_TEXT.replaceAll(',', '   ')],
    ['padded cells', CLEAN_TEXT.replaceAll(',', ' ,\u00A0')],
    ['quoted cells', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
    ['quoted cells after spaces', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
    ['CRLF and a byte order mark', `\uFEFF${CLEAN_TEXT.replaceAll('\n', '\r\n')}`],
    ['a code fence', `\`\`\`csv\n${CLEAN_TEXT}\`\`\``],
    ['full-width characters', CLEAN_TEXT.replace('7:4,RO', '７：４,ＲＯ')],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['a title', `sep=,\nPump controller; revision B,,,,\n\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,,\n')],
    ['empty columns', CLEAN_TEXT.replace(/.+/g, ',$&,')],
    ['a repeated header', CLEAN_TEXT.replace('EN,', 'Name,Bits,Access,Reset,Description\nEN,')],
    [
      'other titles in another order',
      'FUNCTION,default value,R/W,Bit(s),Field_Name\nOperating mode,0x3,RO,7:4,MODE\nEnable,1,RW,0,EN',
    ],
    [
      'Markdown',
      '| Bits | Field | Type | Reset | Description |\n|:-|-|-|-|-|\n| `7:4` | **MODE** | RO | 0x3 | Operating mode |\n| 0 | EN | RW | 1 | [Enable](#en) |\n\nNotes follow.',
    ],
  ])('%s give the same result as a clean file', (_, text) => {
    expect(parseFieldTable(text)).toEqual(parseFieldTable(CLEAN_TEXT));
  });

  test('a cell that only starts with a quote does not swallow the next row', () => {
    const result = parseFieldTable('Name\tBits\tDescription\nA\t1\t"Safe" mode\nB\t0\tThe "B"');
    expect(result.registers[0].fields.map(({ description }) => description)).toEqual([
      '"Safe" mode',
      'The "B"',
    ]);
  });

  test('unquoted commas stay in a last description', () => {
    expect(getField(parseFieldTable('Name,Bits,Description\nA,1,slow, safe'), 'A').description).toBe(
      'slow, safe',
    );
  });

  test('a quoted cell can be longer than a chunk', () => {
    const text = `Name,Description,Bits\nA,"${'line\n'.repeat(5000)}",1\nB,,0`;
    expect(getLayouts(parseFieldTable(text))).toEqual({ Register: 'A[1] B[0]' });
  });
});

describe('bits', () => {
  test.each([
    '7:4',
    '[7:4]',
    '7-4',
    '7..4',
    '7\u00A0–\u00A04',
    '<7:4>',
    'Bits 7 to 4',
    'D7~D4',
    '07:04',
    '7, 6, 5, 4',
    "'7:4",
    '="7:4"',
  ])('%s is bits 7 to 4', (text) => {
    const result = parseCells({ Bits: text });
    expect(getLayouts(result)).toEqual({ Register: 'MODE[7:4]' });
    expect(getMessages(result, 'MODE')).toEqual([]);
  });

  test.each([
    'MSB,LSB\nMODE,7,4',
    'Start bit,End bit\nMODE,4,7',
    'Offset,Width\nMODE,4,4',
    'Mask\nMODE,0xF0',
    'Shift,Mask\nMODE,4,0xF',
  ])('the columns %j give bits 7 to 4', (text) => {
    expect(getLayouts(parseFieldTable(`Name,${text}`))).toEqual({ Register: 'MODE[7:4]' });
  });

  test.each([
    ['31:16:00', '[31:16]', 'time'],
    ['3:08:00 PM', '[15:8]', 'time'],
    ['0.294444444', '[7:4]', 'time'],
    ['4-Jul', '[7:4]', 'date'],
    ['Jul-00', '[7:0]', 'date'],
    ['07/04/2027', '[7:4]', 'date'],
    ['2027-04-07', '[7:4]', 'date'],
  ])('%s from a spreadsheet is restored to %s and listed', (text, expectedRange, conversion) => {
    const result = parseCells({ Bits: text });
    expect(getLayouts(result)).toEqual({ Register: `MODE${expectedRange}` });
    expect(getMessages(result, 'MODE')).toEqual([
      `“${text}” read as ${expectedRange}: a spreadsheet turned it into a ${conversion}.`,
    ]);
  });

  test.each([
    ['high', 'Row 2 skipped: “high” isn’t a bit or a range of bits.'],
    ['7, 5', 'Row 2 skipped: “7, 5” isn’t a bit or a range of bits.'],
    ['', 'Row 2 skipped: it has no bits.'],
    ['70:64', 'Skipped: [70:64] isn’t a range within bits 63 to 0.'],
  ])('a row with bits %j is listed and the other field is kept', (text, expectedMessage) => {
    const result = parseFieldTable(`Name;Bits;Access\nBAD;${text};RW\nEN;0;RW`);
    expect(getLayouts(result)).toEqual({ Register: 'EN[0]' });
    expect(getMessages(result, 'BAD')).toEqual([expectedMessage]);
  });
});

describe('other cells', () => {
  test.each([
    ['R/W', 'RW'],
    ['r', 'RO'],
    ['Write-only', 'WO'],
    ['rc_w1', 'W1C'],
    ['R/W1C', 'W1C'],
    ['rc_w0', 'W0C'],
    ['rc_r', 'RC'],
  ])('access %s is %s', (text, expected) => {
    const result = parseCells({ Access: text });
    expect(getField(result, 'MODE').access).toBe(expected);
    expect(getMessages(result, 'MODE')).toEqual([]);
  });

  test.each(['0x3', '3h', '0b11', "2'b11", '4’d3', '11b', '$03', '3', '0x3 (fast)'])(
    'reset %s is 3',
    (text) => {
      expect(getField(parseCells({ Reset: text }), 'MODE').resetValue).toBe('0x3');
    },
  );

  test.each(['', '–', 'X', '0xXX', 'n/a', 'Undefined'])('reset %j is unknown', (text) => {
    const result = parseCells({ Reset: text });
    expect(getField(result, 'MODE').resetValue).toBeNull();
    expect(getMessages(result, 'MODE')).toEqual([]);
  });

  test.each([
    [{ Access: 'R/W/HS' }, 'Access “R/W/HS” approximated as RW.'],
    [{ Access: 'secure' }, 'Access “secure” isn’t recognized. Imported as RW.'],
    [{ Reset: '0x1F' }, 'Reset value skipped: “0x1F” doesn’t fit in 4 bits.'],
    [{ Reset: 'from fuses' }, 'Reset value skipped: “from fuses” isn’t a number.'],
    [
      { Values: 'see below' },
      'Choices skipped: “see below” isn’t a list of values that fit and their labels.',
    ],
    [{ Name: 'MODE[3:0]' }, 'Renamed from “MODE[3:0]”.'],
    [{ Scale: '1,250' }, 'Number format skipped: its scale, offset or unit isn’t valid.'],
  ])('%j is listed', (cells, expectedMessage) => {
    expect(getMessages(parseCells(cells), 'MODE')).toEqual([expectedMessage]);
  });

  test('an unknown column and the default access are listed', () => {
    expect(getMessages(parseCells({ Owner: 'Ana' }))).toEqual(
      expect.arrayContaining([
        'Column “Owner” isn’t imported.',
        'No access is given for 1 field. RW is used.',
      ]),
    );
  });

  test.each(['Name,Bits\nLOST\nEN,0', 'Name,Bits\nEN,0\nLOST'])('the stray row of %j is listed', (text) => {
    expect(getMessages(parseFieldTable(text))).toContainEqual(
      expect.stringContaining('skipped: “LOST” isn’t a field.'),
    );
  });

  test('an access cell can hold the reset value', () => {
    expect(getField(parseCells({ Type: 'R-Ah' }), 'MODE')).toMatchObject({ access: 'RO', resetValue: '0xA' });
  });

  test.each([
    ['0,0625', '0.0625'],
    ['1.250,5', '1250.5'],
  ])('the scale %s is %s', (text, expected) => {
    expect(getField(parseCells({ Scale: text }), 'MODE').numberFormat.scale).toBe(expected);
  });

  test('a decimal reset value can have commas', () => {
    expect(getField(parseCells({ Bits: '15:0', Reset: '1,250' }), 'MODE').resetValue).toBe('0x4E2');
  });

  test('an Offset column after a scale is the offset of the value', () => {
    const { registers } = parseFieldTable('Name,Bits,Factor,Offset\nTEMP,7:0,0.5,-40\nLEVEL,15:8,1,0');
    expect(registers).toMatchObject([
      { address: null, fields: [{ numberFormat: { scale: '0.5', valueOffset: '-40' } }, { name: 'LEVEL' }] },
    ]);
  });

  test.each([
    ['Register,Field,Bits,Factor,Offset\nRegister,TEMP,7:0,0.5,-40\nRegister,LEVEL,15:8,1,0'],
    ['Field,Offset,Bits,Scale\nTEMP,0,8,0.5\nLEVEL,8,8,1'],
  ])('the Offset column of %j neither splits the register nor moves a field', (text) => {
    expect(getLayouts(parseFieldTable(text))).toEqual({ Register: 'TEMP[7:0] LEVEL[15:8]' });
  });

  test('an Offset column before a scale is an address', () => {
    const { registers } = parseFieldTable('Offset,Field,Bits,Scale\n0x0,TEMP,7:0,0.5\n0x4,LEVEL,7:0,1');
    expect(registers.map(({ address }) => address)).toEqual(['0x0', '0x4']);
  });

  test('a row of totals is not a field', () => {
    expect(getLayouts(parseFieldTable('Name,LSB,Width\nMODE,4,4\nTotal,4,4'))).toEqual({
      Register: 'MODE[7:4]',
    });
  });

  test('rows with only a value and a description are choices', () => {
    const result = parseFieldTable('Bit,Symbol,Value,Description\n1:0,MODE,,Mode\n,,0x0,Off\n,,0x2,Fast');
    expect(getChoices(result, 'MODE')).toBe('0x0=Off 0x2=Fast');
  });

  test('choices that a web page wrapped onto their own rows stay with their field', () => {
    const result = parseFieldTable('Bit\tField\tDescription\n1:0\tMODE\tMode\n0h = Off\n2h = Fast');
    expect(getChoices(result, 'MODE')).toBe('0x0=Off 0x2=Fast');
  });

  test('without a name column, the description gives the name', () => {
    const text = 'Bit,Description\n7:2,Reserved\n1,Pump Enable (PE): starts it\n0,DRY: no water';
    expect(getLayouts(parseFieldTable(text))).toEqual({ Register: 'RSVD_7_2[7:2] PE[1] DRY[0]' });
  });
});

test.each([
  ['no text', '', 'A table needs column titles such as Name and Bits'],
  ['prose', 'Use a\n10 MHz clock for\n3 seconds.', 'A table needs column titles such as Name and Bits'],
  ['only a bad row', 'Name,Bits\nEN,high', '“high” isn’t a bit or a range of bits'],
  ['an unclosed quote', 'Name,Bits,Description\nEN,0,"Enab', 'a quoted cell in row 2 never ends'],
  ['more than 25 MB', 'é'.repeat(12_500_001), 'larger than the 25 MB limit'],
])('a table with %s is refused with the cause', (_, text, expectedCause) => {
  expect(getThrownUserMessage(() => parseFieldTable(text))).toContain(expectedCause);
});

test('the task reports progress that never decreases', () => {
  const rows = Array.from({ length: 2000 }, (_, index) => `R${index},EN,0`);
  const percentages = [...createFieldTableTask(`Register,Name,Bits\n${rows.join('\n')}`)].map((progress) =>
    Math.round(progress * 100),
  );
  expect(new Set(percentages).size).toBeGreaterThan(50);
  expect(percentages).toEqual([...percentages].sort((first, second) => first - second));
});
