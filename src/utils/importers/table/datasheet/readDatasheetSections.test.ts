import { getChoices, getField, getLayouts, getMessages } from '../../../../../test/support/importSummaries';
import { parseFieldTable } from '../parseFieldTable';

describe('a table copied across a page break', () => {
  const result = parseFieldTable(`Table 4-1. FLOW Register Field Descriptions
Bit Field Type Reset Description
15–12 RATE[3:0] R/W Ah Flow rate. It settles
3 seconds after a change.
Table 4-1. FLOW Register Field Descriptions (continued)
Bit Field Type Reset Description
11-1 RESERVED R 0h
0 DRY R/W1C 0h Dry run
0h = Water present
1h = No water
Table 4-2. LEVEL Register Field Descriptions
Bit Field Type Reset Description
7:0 DEPTH R 0000 1010b Depth`);

  test('continues its register until a caption names another', () => {
    expect(getLayouts(result)).toEqual({ FLOW: 'RATE[15:12] RESERVED[11:1] DRY[0]', LEVEL: 'DEPTH[7:0]' });
  });

  test('keeps a wrapped line that starts with a number in the description', () => {
    expect(getField(result, 'RATE')).toMatchObject({
      resetValue: '0xA',
      description: 'Flow rate. It settles\n3 seconds after a change.',
    });
  });

  test('takes choices from the description', () => {
    expect(getChoices(result, 'DRY')).toBe('0x0=Water present 0x1=No water');
  });

  test('reads a reset value in groups of digits', () => {
    expect(getField(result, 'DEPTH').resetValue).toBe('0xA');
  });
});

test('paragraphs take the name, address and reset value from the text above them', () => {
  const result = parseFieldTable(`9.4.1 Pump control register (PUMP_CR)
Address offset: 0x0C
Reset value: 0x0000 0080
7 6 5 4 3 2 1 0
rw rw rw
Bits 31:8 Reserved, keep at the reset value.
Bits 7:6 SPEED[1:0]: Motor speed
00: Stopped
10: 1.5 times nominal
Bit 5 M: Manual mode
0: DMA drives the pump
1: Software drives it`);
  expect(getLayouts(result)).toEqual({ PUMP_CR: 'RESERVED[31:8] SPEED[7:6] M[5]' });
  expect(result.registers[0].address).toBe('0xC');
  expect(getField(result, 'SPEED').resetValue).toBe('0x2');
  expect(getChoices(result, 'SPEED')).toBe('0x0=Stopped 0x2=1.5 times nominal');
});

test.each([
  ['rows without titles', '7:1 GAIN RO 0x3 Gain\n0 EN R/W 1 Enable'],
  ['Markdown rows without titles', '| 7:1 | **GAIN** | RO | 0x3 | Gain |\n| 0 | EN | R/W | 1 | Enable |'],
  ['rows joined into one line', 'Bit Field Type Reset Description 7-1 GAIN R 3h Gain 0 EN R/W 1h Enable'],
  ['names inside the description', 'Bits Description Type Reset\n7:1 GAIN: Gain RO 0x3\n0 EN: Enable RW 0x1'],
  ['one cell per line', 'Bit\nField\n7:1\nGAIN\nR\n3\nGain\n0\nEN\nR/W\n1\nEnable'],
  ['the name first', 'Name Bits Reset Access Description\nGAIN 7:1 0x3 R Gain\nEN 0 0x1 RW Enable'],
  [
    'cells after the description',
    'Bits Name Description Type Reset\n7:1 GAIN Gain RO 0x3\n0 EN Enable\nRW 0x1',
  ],
])('reads %s', (_, text) => {
  expect(parseFieldTable(text).registers[0].fields).toMatchObject([
    { name: 'GAIN', msb: 7, lsb: 1, access: 'RO', resetValue: '0x3', description: 'Gain' },
    { name: 'EN', msb: 0, lsb: 0, access: 'RW', resetValue: '0x1', description: 'Enable' },
  ]);
});

test('reads Microchip paragraphs', () => {
  const result = parseFieldTable(
    'bit 7 Unimplemented: Read as ‘0’\nbit 6-4 GAIN<2:0>: Gain\n• Bit 3 – EN: Enable',
  );
  expect(getLayouts(result)).toEqual({ Register: 'UNIMPLEMENTED[7] GAIN[6:4] EN[3]' });
  expect(getField(result, 'UNIMPLEMENTED').access).toBe('RSVD');
});

test('a list of choices without punctuation is not a list of rows', () => {
  const result = parseFieldTable(
    'Bit Name Description\n2 SRC Source\n0 DMA off\n1 DMA on\n1 IE Interrupt\n0 EN Enable',
  );
  expect(getLayouts(result)).toEqual({ Register: 'SRC[2] IE[1] EN[0]' });
  expect(getChoices(result, 'SRC')).toBe('0x0=DMA off 0x1=DMA on');
});

test('a line that may be a field is listed if it is read as a description', () => {
  const result = parseFieldTable('Bit Name Type Description\n7 EN R/W Enable\n3 DONE Finished');
  expect(getMessages(result, 'EN')).toEqual([
    'Row 3 starts like a field, but is read as part of this description.',
  ]);
});

test('a name can have spaces before an access cell', () => {
  const result = parseFieldTable('Bits Name Access Reset\n7:4 MODE SEL R/W 0x3');
  expect(getField(result, 'MODE_SEL').resetValue).toBe('0x3');
});

test.each([
  ['paragraphs joined into one line', 'Bits 7:5 GAIN[2:0]: Gain. Bit 0 EN: Enable'],
  ['bits written as a list', 'Bit 7, 6, 5 GAIN[2:0] Gain\nBit 0 EN Enable'],
  ['rows without access cells that leave a gap', '7-5 GAIN Gain\n0 EN Enable'],
])('finds each field of %s', (_, text) => {
  expect(getLayouts(parseFieldTable(text))).toEqual({ Register: 'GAIN[7:5] EN[0]' });
});

test('a field whose bits are not contiguous is listed', () => {
  const result = parseFieldTable('Bit 3 EN: Enable\nBits 16, 2:0 MODE: Mode');
  expect(getMessages(result, 'MODE')).toEqual([
    'Row 2 skipped: “Bits 16, 2:0” isn’t a bit or a range of bits.',
  ]);
});

test('a line that may be a field is listed if it is read as a caption', () => {
  const result = parseFieldTable('7 EN Enable\nthe pump\n3:0 MODE R/W Mode');
  expect(getMessages(result)).toContain('Row 1 skipped: “7 EN Enable” isn’t a field.');
});
