import {
  buildDeviceXml,
  buildFieldXml,
  buildPeripheralXml,
  buildRegisterXml,
  parseDeviceXml,
  parseFieldsXml,
  parseRegistersXml,
} from '../../../../test/support/svdFactories';
import { getRegisterReset } from '../../layout/resetValue';

const NIBBLE_FIELDS = [
  buildFieldXml({ name: 'LO', bitRange: '[3:0]' }),
  buildFieldXml({ name: 'HI', bitRange: '[7:4]' }),
];

describe('bit ranges', () => {
  test.each([
    [{ bitOffset: 4, bitWidth: 3 }, 'F[6:4]', []],
    [{ lsb: 4, msb: '0x6' }, 'F[6:4]', []],
    [{ bitRange: '[6:4]' }, 'F[6:4]', []],
    [{ bitRange: '6:4' }, 'F[6:4]', []],
    [{ bitOffset: 4, bitRange: '[6:4]' }, 'F[6:4]', []],
    [
      { bitOffset: 4, bitWidth: 3, lsb: 4, msb: 7 },
      'F[6:4]',
      ['[6:4] is used, but the file also gives [7:4].'],
    ],
    [{ lsb: 6, msb: 4 }, 'F[6:4]', ['[4:6] is read as [6:4].']],
    [{ bitOffset: 4 }, 'F[4:4]', ['No bitWidth is given, so it’s read as 1 bit.']],
    [{ bitOffset: 4, bitWidth: 0 }, '', ['Skipped: it has no valid bit range.']],
    [{ bitRange: 'high' }, '', ['Skipped: it has no valid bit range.']],
  ])('%j gives "%s"', (properties, expectedLayout, messages) => {
    expect(parseFieldsXml(buildFieldXml(properties))).toMatchObject({
      layouts: { P_R: expectedLayout },
      messages,
    });
  });

  test('a field array steps by its increment in bits', () => {
    const fieldXml = buildFieldXml({
      name: 'CH%s',
      dim: 3,
      dimIndex: '0-2',
      dimIncrement: 2,
      bitOffset: 0,
      bitWidth: 2,
    });
    expect(parseFieldsXml(fieldXml).layouts).toEqual({ P_R: 'CH0[1:0] CH1[3:2] CH2[5:4]' });
  });

  test('two fields named RESERVED are both reserved and do not collide', () => {
    const { fields } = parseFieldsXml(
      ...['[3:1]', '[7:5]'].map((bitRange) => buildFieldXml({ name: 'RESERVED', bitRange })),
    );
    expect(fields).toMatchObject([
      { name: 'RSVD_3_1', access: 'RSVD' },
      { name: 'RSVD_7_5', access: 'RSVD' },
    ]);
  });
});

test('a register with no size at any level is as wide as the bus', () => {
  const xml = buildDeviceXml({ size: undefined, width: 16 }, buildPeripheralXml({}, buildRegisterXml()));
  expect(parseDeviceXml(xml)).toMatchObject({
    registers: [{ width: 16 }],
    messages: ['No valid size is given, so it’s read as 16 bits.'],
  });
});

describe('reset values', () => {
  test.each([
    [{}, null, null, []],
    [{ resetValue: 0 }, '0x0', '0x0', []],
    [{ resetValue: '0xA5', resetMask: '0x0F' }, '0x5', null, []],
    [
      { resetValue: '0xA5', resetMask: '0x3F' },
      '0x5',
      null,
      ['Reset value skipped: only some of its bits are defined.'],
    ],
    [{ resetValue: '0xX5' }, null, null, ['Reset value skipped: “0xX5” isn’t a number.']],
    [{ resetValue: '0x1A5', size: 8 }, '0x5', '0xA', ['Reset value 0x1A5 is truncated to 8 bits.']],
  ])(
    '%j resets the low nibble to %s and the high nibble to %s',
    (properties, lowReset, highReset, messages) => {
      expect(parseRegistersXml(buildRegisterXml(properties, ...NIBBLE_FIELDS))).toMatchObject({
        fields: [{ resetValue: lowReset }, { resetValue: highReset }],
        messages,
      });
    },
  );

  test('unassigned bits that reset to 1 become a reserved field', () => {
    const { registers, fields } = parseRegistersXml(
      buildRegisterXml({ size: 8, resetValue: '0xFF' }, buildFieldXml({ name: 'EN', bitRange: '[0:0]' })),
    );
    expect(fields[1]).toMatchObject({ lsb: 1, msb: 7, access: 'RSVD' });
    expect(getRegisterReset(registers[0])).toEqual({ value: 0xffn, knownMask: 0xffn });
  });

  test('the bits added to a 24-bit register do not inherit a reset value', () => {
    const registerXml = buildRegisterXml({ size: 24 }, buildFieldXml({ bitRange: '[23:0]' }));
    expect(
      parseDeviceXml(buildDeviceXml({ resetValue: '0xFFFFFFFF' }, buildPeripheralXml({}, registerXml))),
    ).toMatchObject({
      fields: [{ resetValue: '0xFFFFFF' }],
      messages: ['Widened from 24 to 32 bits.'],
    });
  });

  test('a 64-bit reset value is exact', () => {
    const registerXml = buildRegisterXml(
      { size: 64, resetValue: '18446744073709551615' },
      buildFieldXml({ bitRange: '[63:0]' }),
    );
    expect(parseRegistersXml(registerXml).fields[0].resetValue).toBe('0xFFFFFFFFFFFFFFFF');
  });
});

describe('access', () => {
  const parseAccess = (registerProperties, fieldProperties) =>
    parseRegistersXml(
      buildRegisterXml(registerProperties, buildFieldXml({ bitRange: '[0:0]', ...fieldProperties })),
    );

  describe.each([
    [{}, 'RW'],
    [{ access: 'read-only' }, 'RO'],
    [{ access: 'write-only' }, 'WO'],
    [{ modifiedWriteValues: 'modify' }, 'RW'],
    [{ modifiedWriteValues: 'oneToClear' }, 'W1C'],
    [{ modifiedWriteValues: 'oneToSet' }, 'W1S'],
    [{ modifiedWriteValues: 'oneToToggle' }, 'W1T'],
    [{ modifiedWriteValues: 'zeroToClear' }, 'W0C'],
    [{ access: 'read-only', readAction: 'clear' }, 'RC'],
  ])('%j', (properties, access) => {
    test(`on a field is ${access}`, () => {
      expect(parseAccess({ access: 'read-write' }, properties)).toMatchObject({
        fields: [{ access }],
        messages: [],
      });
    });

    test(`on a register makes its field ${access}`, () => {
      expect(parseAccess(properties, {})).toMatchObject({ fields: [{ access }], messages: [] });
    });
  });

  test.each([
    [{ modifiedWriteValues: 'oneToClear' }, 'read-only', 'RO'],
    [{ readAction: 'clear' }, 'write-only', 'WO'],
  ])('%j on a register leaves a %s field %s', (properties, access, expectedAccess) => {
    expect(parseAccess(properties, { access }).fields[0].access).toBe(expectedAccess);
  });

  test('a read-only field that is described as reserved is RSVD', () => {
    expect(parseAccess({}, { access: 'read-only', description: 'Reserved. Reads as 0.' })).toMatchObject({
      fields: [{ name: 'F', access: 'RSVD' }],
      messages: ['Marked as reserved, as its description says.'],
    });
  });

  test.each([
    [{ access: 'read-writeonce' }, 'read-writeonce', 'RW'],
    [{ access: 'writeOnce' }, 'writeOnce', 'WO'],
    [{ access: 'secure' }, 'secure', 'RW'],
    [{ access: 'write-only', modifiedWriteValues: 'oneToClear' }, 'write-only, oneToClear on write', 'W1C'],
    ...['zeroToSet', 'zeroToToggle', 'clear', 'set'].map((effect) => [
      { modifiedWriteValues: effect },
      `read-write, ${effect} on write`,
      'RW',
    ]),
    ...['set', 'modify', 'modifyExternal'].map((effect) => [
      { access: 'read-only', readAction: effect },
      `read-only, ${effect} on read`,
      'RO',
    ]),
    [{ readAction: 'clear' }, 'read-write, clear on read', 'RC'],
  ])('%j is approximated', (properties, sourceText, access) => {
    expect(parseAccess({}, properties)).toMatchObject({
      fields: [{ access }],
      messages: [`Access “${sourceText}” is approximated as ${access}.`],
    });
  });
});
