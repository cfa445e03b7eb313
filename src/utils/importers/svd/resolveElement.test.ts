import {
  buildClusterXml,
  buildDeviceXml,
  buildFieldXml,
  buildPeripheralXml,
  buildRegisterXml,
  buildValueListXml,
  buildValueXml,
  parseDeviceXml,
  parseFieldsXml,
  parseRegistersXml,
} from '../../../../test/support/svdFactories';
import { runTaskSync } from '../../tasks/runTask';
import { indexSvdDevice } from './indexSvdDevice';
import { listSvdRegisters } from './listSvdRegisters';

const VALUE_LIST_XML = buildValueListXml({ name: 'Speed' }, buildValueXml({ name: 'FAST', value: 1 }));
const MODE_XML = buildFieldXml({ name: 'MODE', lsb: 4, msb: 6, access: 'read-only' }, VALUE_LIST_XML);
const R0_XML = buildRegisterXml({ name: 'R0' }, MODE_XML);
const BASE_XML = buildPeripheralXml({ name: 'BASE', baseAddress: '0x8000' }, R0_XML);
const ENABLE_XML = buildFieldXml({ name: 'EN', bitRange: '[0:0]' });

/** Parses peripheral P, which precedes BASE in the file. */
function parseWithBase(properties, ...registers) {
  return parseDeviceXml(buildDeviceXml({}, buildPeripheralXml(properties, ...registers), BASE_XML));
}

describe('a derived peripheral', () => {
  test('has the registers of its base at its own address', () => {
    expect(parseWithBase({ derivedFrom: 'BASE' }).addresses).toEqual({ P_R0: '0x1000' });
  });

  test.each([`derivedFrom = 'BASE'`, 'note="a/b"\nderivedFrom="&#66;ASE" '])(
    'is read from %j',
    (attributes) => {
      const peripheralXml = buildPeripheralXml().replace('>', ` ${attributes}>`);
      expect(parseDeviceXml(buildDeviceXml({}, peripheralXml, BASE_XML)).addresses).toEqual({
        P_R0: '0x1000',
      });
    },
  );

  test('adds its own registers', () => {
    const { layouts } = parseWithBase({ derivedFrom: 'BASE' }, buildRegisterXml({ name: 'R1' }, ENABLE_XML));
    expect(layouts).toEqual({ P_R0: 'MODE[6:4]', P_R1: 'EN[0:0]' });
  });

  test('overrides a register by name', () => {
    const { layouts } = parseWithBase({ derivedFrom: 'BASE' }, buildRegisterXml({ name: 'R0' }, ENABLE_XML));
    expect(layouts).toEqual({ P_R0: 'EN[0:0]' });
  });

  test('is listed correctly while a suspended task holds the same elements', () => {
    const peripheralXml = buildPeripheralXml({ derivedFrom: 'BASE' }, buildRegisterXml({ name: 'R1' }));
    for (let stepCount = 1; stepCount <= 5; stepCount++) {
      const deviceIndex = indexSvdDevice(buildDeviceXml({}, peripheralXml, BASE_XML));
      const tasks = [0, 1].map(() => listSvdRegisters(deviceIndex, deviceIndex.peripherals[0]));
      for (let step = 0; step < stepCount; step++) tasks[1].next();
      const names = tasks.map((task) =>
        runTaskSync(task)
          .entries.map((entry) => entry.metadata.name)
          .join(),
      );
      expect(names).toEqual(['P_R0,P_R1', 'P_R0,P_R1']);
    }
  });
});

test('a derived cluster applies its own offset and defaults to the inherited registers', () => {
  const { registers } = parseRegistersXml(
    buildClusterXml({ name: 'RX', resetValue: '0x10' }, R0_XML),
    buildClusterXml({ name: 'TX', derivedFrom: 'RX', addressOffset: '0x40', resetValue: '0x20' }),
  );
  expect(registers).toMatchObject([
    { name: 'P_RX_R0', address: '0x1000', fields: [{ resetValue: '0x1' }] },
    { name: 'P_TX_R0', address: '0x1040', fields: [{ resetValue: '0x2' }] },
  ]);
});

describe('a derived register', () => {
  test('has the fields of its base at its own address', () => {
    const result = parseRegistersXml(
      R0_XML,
      buildRegisterXml({ name: 'R1', derivedFrom: 'R0', addressOffset: 4 }),
    );
    expect(result).toMatchObject({ layouts: { P_R1: 'MODE[6:4]' }, addresses: { P_R1: '0x1004' } });
  });

  test('follows a chain into another peripheral', () => {
    const { layouts } = parseWithBase(
      {},
      buildRegisterXml({ name: 'A', derivedFrom: 'B' }),
      buildRegisterXml({ name: 'B', derivedFrom: 'BASE.R0' }),
    );
    expect(layouts).toEqual({ P_A: 'MODE[6:4]', P_B: 'MODE[6:4]' });
  });

  test.each(['CH[%s]', 'CH', 'CH[1]'])('references an array as %s without becoming one', (derivedFrom) => {
    const arrayXml = buildRegisterXml({ name: 'CH[%s]', dim: 2, dimIncrement: 4 }, ENABLE_XML);
    const { layouts } = parseRegistersXml(arrayXml, buildRegisterXml({ derivedFrom }));
    expect(layouts).toEqual({ 'P_CH[0]': 'EN[0:0]', 'P_CH[1]': 'EN[0:0]', P_R: 'EN[0:0]' });
  });

  test('adds its own fields to the inherited ones', () => {
    expect(parseRegistersXml(R0_XML, buildRegisterXml({ derivedFrom: 'R0' }, ENABLE_XML))).toMatchObject({
      layouts: { P_R: 'MODE[6:4] EN[0:0]' },
      messages: ['Inherits 1 field from “R0”, beside its own.'],
    });
  });

  test('overrides a field by name', () => {
    const fieldXml = buildFieldXml({ name: 'MODE', bitRange: '[7:4]' });
    expect(parseRegistersXml(R0_XML, buildRegisterXml({ derivedFrom: 'R0' }, fieldXml))).toMatchObject({
      layouts: { P_R: 'MODE[7:4]' },
      messages: [],
    });
  });

  test('replaces the inherited fields if its own overlap them', () => {
    const fieldXml = buildFieldXml({ bitRange: '[4:0]' });
    expect(parseRegistersXml(R0_XML, buildRegisterXml({ derivedFrom: 'R0' }, fieldXml))).toMatchObject({
      layouts: { P_R: 'F[4:0]' },
      messages: ['Its own fields replace those of “R0”, which they overlap.'],
    });
  });
});

describe('a derived field', () => {
  test.each([
    [{}, 'F[6:4]'],
    [{ bitOffset: 8 }, 'F[10:8]'],
    [{ bitWidth: 1 }, 'F[4:4]'],
    [{ msb: 7 }, 'F[7:4]'],
    [{ bitRange: '[1:0]' }, 'F[1:0]'],
    [{ bitRange: '[1:0]', bitWidth: 2 }, 'F[1:0]'],
  ])('with %j is at %s', (properties, expectedLayout) => {
    const fieldXml = buildFieldXml({ derivedFrom: 'BASE.R0.MODE', ...properties });
    expect(parseWithBase({}, buildRegisterXml({}, fieldXml))).toMatchObject({
      layouts: { P_R: expectedLayout },
      fields: [{ access: 'RO', choices: [{ value: '0x1', label: 'FAST' }] }],
    });
  });

  test.each([
    [undefined, ['STOP']],
    ['write', ['FAST', 'STOP']],
  ])('with its own values of usage %s has the choices %j', (usage, expectedLabels) => {
    const valueListXml = buildValueListXml({ usage }, buildValueXml({ name: 'STOP', value: 0 }));
    const fieldXml = buildFieldXml({ derivedFrom: 'BASE.R0.MODE' }, valueListXml);
    const { fields } = parseWithBase({}, buildRegisterXml({}, fieldXml));
    expect(fields[0].choices.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test('overrides an inherited bitOffset with lsb and msb', () => {
    const { layouts } = parseFieldsXml(
      buildFieldXml({ name: 'A', bitOffset: 0, bitWidth: 2 }),
      buildFieldXml({ name: 'B', derivedFrom: 'A', lsb: 4, msb: 7 }),
    );
    expect(layouts).toEqual({ P_R: 'A[1:0] B[7:4]' });
  });
});

test.each(['Speed', 'MODE.Speed', 'R0.MODE.Speed', 'BASE.R0.MODE.Speed'])(
  'enumerated values derive from %s',
  (derivedFrom) => {
    const fieldXml = buildFieldXml({ bitRange: '[1:0]' }, buildValueListXml({ derivedFrom }));
    expect(parseWithBase({}, buildRegisterXml({}, fieldXml)).fields[0].choices).toEqual([
      { value: '0x1', label: 'FAST' },
    ]);
  },
);

test('enumerated values derive from the nearest list of that name', () => {
  const { fields } = parseRegistersXml(
    R0_XML,
    buildRegisterXml(
      {},
      buildFieldXml(
        { name: 'A', bitRange: '[0:0]' },
        buildValueListXml({ name: 'Speed' }, buildValueXml({ name: 'SLOW', value: 1 })),
      ),
      buildFieldXml({ name: 'B', bitRange: '[1:1]' }, '<enumeratedValues derivedFrom="Speed"/>'),
    ),
  );
  expect(fields[2].choices).toEqual([{ value: '0x1', label: 'SLOW' }]);
});

describe('an invalid reference', () => {
  test('to a missing peripheral is listed although no register results', () => {
    expect(parseWithBase({ derivedFrom: 'UART9' })).toMatchObject({
      registers: [],
      messages: ['Nothing is inherited from “UART9”: the file doesn’t define it.'],
    });
  });

  test('in a cycle is listed for each register', () => {
    const { messages } = parseRegistersXml(
      buildRegisterXml({ name: 'A', derivedFrom: 'B' }),
      buildRegisterXml({ name: 'B', derivedFrom: 'A' }),
    );
    expect(messages).toEqual(
      Array(2).fill(
        'Nothing is inherited from “A”: the derivedFrom references form a cycle or are too deep.',
      ),
    );
  });
});
