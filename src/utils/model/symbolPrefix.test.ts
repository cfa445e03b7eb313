import { deriveSymbolPrefix } from './symbolPrefix';

test.each([
  ['DMA control', 'DMA_CONTROL'],
  ['Température (°C)', 'TEMPERATURE_C'],
  ['8b/10b', 'REG_8B_10B'],
  ['__status__', 'STATUS'],
  ['寄存器', 'REG'],
])('deriveSymbolPrefix turns %s into %s', (name, expectedPrefix) => {
  expect(deriveSymbolPrefix(name)).toBe(expectedPrefix);
});
