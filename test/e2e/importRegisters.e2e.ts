import { EXAMPLE_SVD_FILE } from '../support/exampleSvdFile';
import { expect, test } from './support/fixtures';

test('a register is found in an SVD file, reviewed, imported and decoded', async ({ app, page }) => {
  await app.open();
  await app.tap('Import registers');
  await app.pickFile(EXAMPLE_SVD_FILE, () => app.tap('Choose file'));
  await page.getByRole('searchbox', { name: 'Search this device' }).fill('dma2 ctrl');
  await app.tap('DMA2_CTRL', 'checkbox');
  await app.tap('Review');
  await expect(page.getByText('No adjustments')).toBeVisible();

  await app.tap('Import 1 register');
  await app.tap('Open project');
  await expect(page.getByRole('heading', { name: 'DMA2_CTRL' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Bit 5, MODE' })).toBeChecked();

  await page.reload();
  await expect(page.getByRole('button', { name: 'DMA2_CTRL', exact: true })).toBeVisible();
});
