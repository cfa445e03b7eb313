import { buildDeviceXml, buildPeripheralXml, buildRegisterXml } from '../../../test/support/svdFactories';
import { runTaskSync } from '../tasks/runTask';
import { createSvdCatalog } from './registerCatalog';
import { searchCatalog } from './searchCatalog';
import { indexSvdDevice } from './svd/indexSvdDevice';

const DEVICE_XML = buildDeviceXml(
  {},
  buildPeripheralXml(
    { name: 'UART0', description: 'Serial port' },
    buildRegisterXml({ name: 'CTRL', description: 'Enables the divider' }),
    buildRegisterXml({ name: 'DIV', description: 'Baud rate', addressOffset: '0xC' }),
  ),
  buildPeripheralXml({ name: 'BROKEN' }, buildRegisterXml({ description: 'a <b> c' })),
  buildPeripheralXml({ name: 'UART1', derivedFrom: 'UART0', baseAddress: '0x2000' }),
);

function searchDevice(query) {
  return runTaskSync(searchCatalog(createSvdCatalog(indexSvdDevice(DEVICE_XML)).groups, query));
}

test.each([
  ['uart1', ['UART1', 'UART1_CTRL', 'UART1_DIV']],
  ['div', ['UART0_DIV', 'UART1_DIV']],
  [' ctrl 1 ', ['UART1_CTRL']],
  ['UART0->CTRL', ['UART0_CTRL']],
  ['uart0.ctrl', ['UART0_CTRL']],
  ['0x0000200c', ['UART1_DIV']],
  ['uart0 baud', ['UART0_DIV']],
  ['serial', ['UART0', 'UART1']],
  ['spi', []],
])('the query "%s" matches %j', (query, expectedNames) => {
  const { groups, sections } = searchDevice(query);
  const registers = sections.flatMap(({ entries }) => entries.map((entry) => entry.metadata));
  expect([...groups, ...registers].map(({ name }) => name)).toEqual(expectedNames);
});

test('a malformed peripheral is reported as unreadable', () => {
  expect(searchDevice('ctrl').unreadableGroups).toMatchObject([{ name: 'BROKEN' }]);
});
