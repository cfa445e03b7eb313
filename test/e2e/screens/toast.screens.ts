import { test } from '../support/fixtures';

test('toasts', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Actions for DMA control');
  await app.tap('Duplicate');
  await captureScreen('toast-floating-button');
  await app.tap('DMA control');
  await app.tap(/^Edit hex value/);
  await app.tap('Copy hex value');
  await captureScreen('toast-keypad');
  await app.tap('Done');
  await app.tap('Edit MODE');
  await app.tap('Delete field');
  await captureScreen('toast-action');
  await app.tap('Restore');
  await app.tap('Inspector');
  await app.tap('Write', 'tab');
  await app.tap('Copy value');
  await captureScreen('toast-tall-footer');
});
