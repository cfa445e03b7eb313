import { getLayouts } from '../../../../test/support/importSummaries';
import { parseFieldTable } from './parseFieldTable';

test('a register column groups rows, and empty cells repeat the one above', () => {
  const result = parseFieldTable(
    'Block,Register,Address,Field,Bits\nFAN,CTRL,0x10,EN,0\n,,,MODE,2:1\n,STAT,0x14,BUSY,0',
  );
  expect(getLayouts(result)).toEqual({ FAN_CTRL: 'EN[0] MODE[2:1]', FAN_STAT: 'BUSY[0]' });
  expect(result).toMatchObject({
    hasUnnamedRegister: false,
    registers: [{ address: '0x10' }, { address: '0x14', groupName: 'FAN' }],
  });
});

test('the case of a register name can differ between rows', () => {
  const result = parseFieldTable('Register,Field,Bits\nCTRL,EN,0\nCtrl,MODE,2:1');
  expect(getLayouts(result)).toEqual({ CTRL: 'EN[0] MODE[2:1]' });
});

test('one name at two addresses is two registers', () => {
  const { registers } = parseFieldTable('Register,Address,Field,Bits\nGAIN,0x0,LOW,7:0\nGAIN,0x1,HIGH,7:0');
  expect(registers).toMatchObject([
    { address: '0x0', fields: [{ name: 'LOW' }] },
    { address: '0x1', fields: [{ name: 'HIGH' }] },
  ]);
});

test.each(['0x4', '-'])('the address %j continues the register at 0x04', (address) => {
  const result = parseFieldTable(`Register,Address,Field,Bits\nCTRL,0x04,EN,0\nCTRL,${address},MODE,2:1`);
  expect(getLayouts(result)).toEqual({ CTRL: 'EN[0] MODE[2:1]' });
});

test('the rows of two registers with one name can alternate', () => {
  const result = parseFieldTable(
    'Register,Address,Field,Bits\nR,0x0,A,0\nR,0x4,B,0\nR,0x0,C,1\nR,0x4,D,1\nR,,E,2',
  );
  expect(getLayouts(result)).toEqual({ R: 'A[0] C[1]', 'R (alt 2)': 'B[0] D[1] E[2]' });
});

test('a row without bits describes its register', () => {
  const { registers } = parseFieldTable(
    'Register,Field,Bits,Reset,Description\nCTRL,,,0x30,Control\n,MODE,7:4,,',
  );
  expect(registers).toMatchObject([{ description: 'Control', fields: [{ resetValue: '0x3' }] }]);
});

test('Markdown headings name the tables of one document', () => {
  const text = '## CTRL\nBits | Name\n-|-\n0 | EN\n\n## STAT\nBits | Name\n-|-\n1 | BUSY';
  expect(getLayouts(parseFieldTable(text))).toEqual({ CTRL: 'EN[0]', STAT: 'BUSY[1]' });
});

test('an unnamed register takes the default name', () => {
  expect(parseFieldTable('Name,Bits\nEN,0', { defaultRegisterName: 'pump' })).toMatchObject({
    hasUnnamedRegister: true,
    registers: [{ name: 'pump' }],
  });
});
