import { buildDeviceXml, buildPeripheralXml } from '../../../test/support/svdFactories';
import { createSvdCatalog } from './registerCatalog';
import { indexSvdDevice } from './svd/indexSvdDevice';

test('peripherals are sorted by name, with numbers in numeric order', () => {
  const xml = buildDeviceXml({}, ...['TIM10', 'TIM2', 'adc'].map((name) => buildPeripheralXml({ name })));
  expect(createSvdCatalog(indexSvdDevice(xml)).groups.map(({ name }) => name)).toEqual([
    'adc',
    'TIM2',
    'TIM10',
  ]);
});
