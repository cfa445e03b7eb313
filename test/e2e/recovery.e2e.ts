import { expect, test } from './support/fixtures';

test('a damaged workspace is exported raw, then opens with its project rebuilt', async ({ app, page }) => {
  await app.open('workspace=damaged');
  await expect(page.getByText('Settings of “Power control”')).toBeVisible();

  await app.tap('Export raw data');
  const { text } = await app.receiveFile(() => app.tap('Save to a folder'));
  expect(JSON.parse(text).entries['projects:power-control']).toHaveLength(100);

  await app.tap('Continue without 2 damaged items');
  await app.tap('Continue');
  await expect(page.getByText('2 damaged items set aside')).toBeVisible();

  await app.open('sample');
  await expect(page.getByRole('button', { name: /^Power control/ })).toBeAttached();
});
