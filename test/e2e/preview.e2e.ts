import { expect, test } from './support/fixtures';

test.use({ isMobile: false, hasTouch: false });

test('a mouse drag selects bits without toggling the first one', async ({ app, page }) => {
  await app.open('sample');
  await page.getByRole('button', { name: 'DMA control', exact: true }).click();

  const getBit = (bitIndex) => page.getByRole('switch', { name: `Bit ${bitIndex},` });
  await getBit(13).dragTo(getBit(12), { steps: 5 });

  await expect(page.getByText('Bits 13:12')).toBeVisible();
  await expect(getBit(13)).not.toBeChecked();
});
