import { test } from '../support/fixtures';

/** Runs in the page. Auditing and capturing two themes can take longer than a toast lasts. */
function suppressLongTimeouts() {
  const MIN_SUPPRESSED_DELAY_MS = 2_000;
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs >= MIN_SUPPRESSED_DELAY_MS ? 0 : setTimeout(callback, delayMs, ...args);
}

test('toasts', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await page.addInitScript(suppressLongTimeouts);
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
