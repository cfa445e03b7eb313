import {
  buildClusterXml,
  buildDeviceXml,
  buildFieldXml,
  buildPeripheralXml,
  buildRegisterXml,
  parseDeviceXml,
  parseRegistersXml,
} from '../../../../test/support/svdFactories';

describe('names', () => {
  test('a register is named, grouped and addressed by its peripheral', () => {
    const { registers } = parseRegistersXml(buildRegisterXml({ name: 'CTRL', addressOffset: '0xc' }));
    expect(registers).toMatchObject([
      { name: 'P_CTRL', symbolPrefix: 'P_CTRL', groupName: 'P', address: '0x100C' },
    ]);
  });

  test.each([
    [{}, 'P_CR', 'P_CR'],
    [{ prependToName: 'P_' }, 'CR', 'P_CR'],
    [{ prependToName: 'NV_', appendToName: '_A' }, 'CR', 'P_NV_CR_A'],
  ])('with %j, %s is named %s', (properties, name, expectedName) => {
    const xml = buildDeviceXml({}, buildPeripheralXml(properties, buildRegisterXml({ name })));
    expect(parseDeviceXml(xml).registers[0].name).toBe(expectedName);
  });

  test('alternateGroup distinguishes two registers with one name', () => {
    const { addresses } = parseRegistersXml(
      buildRegisterXml(),
      buildRegisterXml({ alternateGroup: 'INPUT' }),
    );
    expect(addresses).toEqual({ P_R: '0x1000', P_R_INPUT: '0x1000' });
  });
});

describe('addresses', () => {
  test.each([
    ['010', '0x100A'],
    ['0X1f', '0x101F'],
    ['#110', '0x1006'],
    ['0b110', '0x1006'],
    ['+4k', '0x2000'],
    ['0x20000000000001', '0x20000000001001'],
  ])('offset %s gives %s', (addressOffset, expectedAddress) => {
    expect(parseRegistersXml(buildRegisterXml({ addressOffset })).addresses).toEqual({
      P_R: expectedAddress,
    });
  });

  test('an offset that is not a number gives no address', () => {
    expect(parseRegistersXml(buildRegisterXml({ addressOffset: '1C' }))).toMatchObject({
      addresses: { P_R: null },
      messages: ['Address skipped: a baseAddress or addressOffset isn’t a number.'],
    });
  });
});

describe('arrays', () => {
  test.each([
    ['R[%s]', undefined, 'P_R[0]', 'P_R[1]'],
    ['R%s', '9-10', 'P_R9', 'P_R10'],
    ['R%s_CFG', 'C-D', 'P_RC_CFG', 'P_RD_CFG'],
    ['%s_DATA', 'RX, TX', 'P_RX_DATA', 'P_TX_DATA'],
    ['R', undefined, 'P_R[0]', 'P_R[1]'],
  ])('%s with dimIndex %s gives %s and %s', (name, dimIndex, firstName, secondName) => {
    const { addresses } = parseRegistersXml(buildRegisterXml({ name, dim: 2, dimIncrement: 8, dimIndex }));
    expect(addresses).toEqual({ [firstName]: '0x1000', [secondName]: '0x1008' });
  });

  test('a dimIndex that is too short is replaced, with an adjustment for each member', () => {
    expect(
      parseRegistersXml(buildRegisterXml({ name: 'R%s', dim: 2, dimIncrement: 4, dimIndex: 'A' })),
    ).toMatchObject({
      addresses: { P_R0: '0x1000', P_R1: '0x1004' },
      messages: Array(2).fill('“R%s” is numbered from 0: its dimIndex doesn’t match its dim.'),
    });
  });

  test('an array of 16,777,216 registers is one row', () => {
    expect(
      parseRegistersXml(buildRegisterXml({ name: 'RAM[%s]', dim: 16777216, dimIncrement: 4 })),
    ).toMatchObject({
      registers: [{ name: 'P_RAM[0]' }],
      messages: ['Only the first of “RAM[%s]” is listed: it’s an array of 16,777,216.'],
    });
  });

  test('nested arrays share the expansion limit', () => {
    const array = { dim: 100, dimIncrement: 4 };
    const { registers } = parseRegistersXml(
      buildClusterXml({ name: 'C%s', ...array }, buildRegisterXml({ name: 'R%s', ...array })),
    );
    expect(registers).toHaveLength(100);
  });
});

describe('clusters', () => {
  test('nested clusters add their names and offsets', () => {
    const innerXml = buildClusterXml(
      { name: 'DMA', addressOffset: '0x20' },
      buildRegisterXml({ addressOffset: 4 }),
    );
    const outerXml = buildClusterXml(
      { name: 'CH[%s]', addressOffset: '0x400', dim: 2, dimIncrement: '0x100' },
      innerXml,
    );
    expect(parseRegistersXml(outerXml).addresses).toEqual({
      'P_CH[0]_DMA_R': '0x1424',
      'P_CH[1]_DMA_R': '0x1524',
    });
  });

  test('the size and reset value of the device reach a register in a cluster', () => {
    const clusterXml = buildClusterXml(
      { name: 'C' },
      buildRegisterXml({}, buildFieldXml({ bitRange: '[7:4]' })),
    );
    const xml = buildDeviceXml({ size: 16, resetValue: '0x00F0' }, buildPeripheralXml({}, clusterXml));
    expect(parseDeviceXml(xml).registers).toMatchObject([{ width: 16, fields: [{ resetValue: '0xF' }] }]);
  });

  test('the size and access of a cluster override those of the device', () => {
    const clusterXml = buildClusterXml(
      { name: 'C', size: 8, access: 'write-only' },
      buildRegisterXml({}, buildFieldXml({ bitRange: '[0:0]' })),
    );
    expect(parseRegistersXml(clusterXml).registers).toMatchObject([{ width: 8, fields: [{ access: 'WO' }] }]);
  });

  test('a cluster that contains itself is refused', () => {
    const clusterXml = buildClusterXml(
      { name: 'OUTER' },
      buildClusterXml({ name: 'INNER', derivedFrom: 'OUTER' }),
    );
    expect(() => parseRegistersXml(clusterXml)).toThrow('clusterDepth 33');
  });

  test('a peripheral that expands to more than 100,000 registers is refused', () => {
    const arrays = Array.from({ length: 26 }, (_, index) =>
      buildClusterXml({ name: `C${index}[%s]`, dim: 4000, dimIncrement: 4 }),
    );
    expect(() => parseRegistersXml(...arrays)).toThrow('instanceCount 104000');
  });
});
