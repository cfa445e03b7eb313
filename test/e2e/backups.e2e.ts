import { expect, test } from './support/fixtures';

test('a backup restores the library on a fresh install, through a failed write', async ({ app, page }) => {
  await app.open('sample');
  await app.tap('Backups');
  await app.tap('Export backup');
  const backupFile = await app.receiveFile(() => app.tap('Save to a folder'));

  await app.open('reset');
  await app.tap('Backups');
  await app.pickFile(backupFile, () => app.tap('Import backup'));
  await app.setFaults({ failWritesAfter: 2 });
  await app.tap('Import 6 items');
  await expect(page.getByText('Import stopped after 2 of 6')).toBeVisible();

  await app.setFaults({ failWritesAfter: null });
  await app.tap('Retry import');
  await app.tap('Done');

  await app.open();
  await app.tap('Backups');
  await expect(page.getByText(/^6 of 6 selected/)).toBeVisible();
});
