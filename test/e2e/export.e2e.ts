import { openExport, selectFormat } from './support/exportSteps';
import { expect, test } from './support/fixtures';

test('a saved header survives a reload and is shared under its new name', async ({ app, page }) => {
  await openExport(app, 'sample', 'DMA control');
  await app.tap('Copy');
  const text = await app.getClipboardText();
  await app.tap('Save to Saved Files');
  await expect(page.getByText('Saved dma_ctrl.h')).toBeVisible();

  await app.open('sample');
  await app.tap('Saved Files');
  await app.tap('Actions for dma_ctrl.h');
  await app.tap('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('dma rev B');
  await page.keyboard.press('Enter');
  await app.tap(/^dma rev B\.h/);

  await expect(page.getByText('#ifndef DMA_CTRL_H')).toBeVisible();
  expect(await app.receiveFile(() => app.tap('Share'))).toEqual({ name: 'dma rev B.h', text });
});

test('the code preview renders only the lines near the viewport and scrolls to the last', async ({
  app,
  page,
}) => {
  await openExport(app, 'sample=large', '64 flags');
  await page.getByText(/^#ifndef /).hover();
  expect(await page.getByText('#define', { exact: true }).count()).toBeLessThan(100);

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText('#endif', { exact: true })).toBeInViewport({ timeout: 1_000 });
  }).toPass();
});

test('the diagram preview fits the screen and zooms to its actual size', async ({ app, page }) => {
  await openExport(app, 'sample', 'DMA control');
  await selectFormat(app, 'SVG diagram');
  const diagram = page.getByRole('img', { name: 'Diagram of the register layout' });
  await expect(diagram).toHaveCSS('width', '356px');

  await app.tap('Actual size');

  await expect(diagram).toHaveCSS('width', '508px');
});
