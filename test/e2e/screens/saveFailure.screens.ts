import { test } from '../support/fixtures';

test('failing saves', async ({ app, page, captureScreen }) => {
  await app.open('sample&diskFull');
  await app.tap('DMA control');
  await app.tap(/^Bit 0,/, 'switch');
  await page.getByRole('button', { name: 'Changes not saved – Retry' }).waitFor();
  await captureScreen('save-failure-banner');
  await app.tap('Back');
  await app.tap('Changes not saved – Retry');
  await captureScreen('save-failure-retry');
});
