import { parseStringPromise } from 'xml2js';

import { buildField, buildRegister } from '../../../../test/support/layoutFactories';
import { generateSvd } from './generateSvd';

async function parsePeripheral(fields, overrides = {}) {
  const svd = generateSvd(buildRegister(16, fields, overrides));
  return (await parseStringPromise(svd, { explicitArray: false })).device.peripherals.peripheral;
}

async function parseField(overrides) {
  return (await parsePeripheral([buildField('MODE[6:4]', overrides)])).registers.register.fields.field;
}

test('the group becomes the peripheral, and its name is not repeated in the register', async () => {
  expect(
    await parsePeripheral([], { groupName: 'DMA 1', symbolPrefix: 'DMA_1_CTRL', address: '0x4000' }),
  ).toMatchObject({
    name: 'DMA_1',
    baseAddress: '0x4000',
    registers: { register: { name: 'CTRL', addressOffset: '0x0', size: '16' } },
  });
});

test('resetMask holds only the bits whose reset is known', async () => {
  const { registers } = await parsePeripheral([buildField('LO[3:0]', { resetValue: '0x5' }), 'HI[7:4]']);

  expect(registers.register).toMatchObject({ resetValue: '0x0005', resetMask: '0x000F' });
});

test('a register without fields has no empty fields element', async () => {
  expect((await parsePeripheral([])).registers.register).not.toHaveProperty('fields');
});

test.each([
  ['RSVD', { access: 'read-only', description: 'Reserved.' }],
  ['WO', { access: 'write-only' }],
  ['RC', { access: 'read-only', readAction: 'clear' }],
  ['W0C', { access: 'read-write', modifiedWriteValues: 'zeroToClear' }],
])('access %s is written as %j', async (access, expected) => {
  expect(await parseField({ access })).toEqual({ name: 'MODE', bitOffset: '4', bitWidth: '3', ...expected });
});

test('a choice keeps its label as the description', async () => {
  const { enumeratedValues } = await parseField({ choices: [{ value: '0x3', label: '<1.8 V & "low"' }] });

  expect(enumeratedValues.enumeratedValue).toEqual({
    name: 'LT_1_8_V_LOW',
    description: '<1.8 V & "low"',
    value: '0x3',
  });
});
