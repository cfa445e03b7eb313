import { test } from '../support/fixtures';

test('inspector tabs', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await app.tap('Inspector');
  await app.tap('XOR', 'radio');
  await page.getByRole('textbox', { name: 'Operand' }).fill('0x8050');
  await captureScreen('inspector-operations');
  await app.tap('Bytes', 'tab');
  await page.getByRole('textbox', { name: 'Bytes to decode' }).fill('33 03 02 40');
  await captureScreen('inspector-bytes');
  await app.tap('Write', 'tab');
  await app.tap('Clear ERR', 'checkbox');
  await captureScreen('inspector-write');
  await app.tap('Change EN', 'checkbox');
  await page.getByText('In C, safe').scrollIntoViewIfNeeded();
  await captureScreen('inspector-write-statement');
});

test('inspector with 64 bits', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Page table entry');
  await app.tap('Inspector');
  await app.tap('Reset', 'radio');
  await captureScreen('inspector-reset');
  await app.tap('Shift left', 'radio');
  await page.getByRole('textbox', { name: 'Shift' }).fill('65');
  await captureScreen('inspector-shift-error');
  await app.tap('Bytes', 'tab');
  await page.getByRole('textbox', { name: 'Bytes to decode' }).fill('78 56 34');
  await captureScreen('inspector-bytes-error');
});

test('write preview of a read-only register', async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Thermal status');
  await app.tap('Inspector');
  await app.tap('Write', 'tab');
  await captureScreen('inspector-write-empty');
});
