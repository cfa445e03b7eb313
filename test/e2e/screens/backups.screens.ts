import { expect, test } from '../support/fixtures';

const LONG_DELAY_MS = 600_000;

async function exportSampleBackup(app) {
  await app.open('sample');
  await app.tap('Backups');
  await app.tap('Export backup');
  return app.receiveFile(() => app.tap('Save to a folder'));
}

test('backups', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Backups');
  await app.tap('Thermal status', 'checkbox');
  await captureScreen('backups');
  await app.tap('Export backup');
  await app.tap('Increase Number of files');
  await captureScreen('backups-export-sheet');
  await app.receiveFile(() => app.tap('Share'));
  await captureScreen('backups-share-next');
  await app.tap('Cancel');
  await captureScreen('backups-stopped');
});

test('backups: results of an export', async ({ app, captureScreen }) => {
  await exportSampleBackup(app);
  await captureScreen('backups-saved');
  await app.tap('Export backup');
  await app.tap('Save to Saved Files');
  await captureScreen('backups-saved-files');

  await app.setFaults({ diskFull: true });
  await app.tap('Export backup');
  await app.tap('Share');
  await captureScreen('backups-disk-full');

  await app.setFaults({ diskFull: false, writeDelayMs: LONG_DELAY_MS });
  await app.tap('Export backup');
  await app.tap('Save to Saved Files');
  await captureScreen('backups-writing');
});

test('backups: search', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  const searchBox = page.getByRole('searchbox', { name: 'Search by name' });
  await app.open('sample');
  await app.tap('Backups');
  await searchBox.fill('control');
  await captureScreen('backups-search');
  await searchBox.fill('uart');
  await captureScreen('backups-no-results');
});

test('backups: empty and large workspaces', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.tap('Backups');
  await captureScreen('backups-empty');

  await app.open('sample=large&reset');
  await app.tap('Backups');
  await expect(page.getByText(/selected · .* MB$/)).toBeVisible({ timeout: 60_000 });
  await captureScreen('backups-large');
});

test('backups: after a recovery', async ({ app, captureScreen }) => {
  await app.open('workspace=damaged');
  await app.tap('Continue without 2 damaged items');
  await app.tap('Continue');
  await app.tap('Backups');
  await captureScreen('backups-damaged-items');
});

test('import backup', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.pickFile(await exportSampleBackup(app), () => app.tap('Import backup'));
  await captureScreen('import-backup-preview');
  await app.setFaults({ failWritesAfter: 2 });
  await app.tap('Import 6 items');
  await captureScreen('import-backup-failed');
  await app.setFaults({ failWritesAfter: null, writeDelayMs: LONG_DELAY_MS });
  await app.tap('Retry import');
  await captureScreen('import-backup-saving');
});

test('import backup: bad file, stop, success and reading', async ({ app, page, captureScreen }) => {
  const backupFile = await exportSampleBackup(app);
  const invalidFile = { ...backupFile, text: backupFile.text.replace('"lsb":4', '"lsb":-4') };
  await app.pickFile(invalidFile, () => app.tap('Import backup'));
  await captureScreen('import-backup-invalid');

  await app.pickFile({ name: 'dma.h', text: '#define EN 1' }, () => app.tap('Choose another file'));
  await captureScreen('import-backup-other-file');

  await app.pickFile(backupFile, () => app.tap('Choose another file'));
  await app.setFaults({ writeDelayMs: 3_000 });
  await app.tap('Import 6 items');
  await app.tap('Stop');
  await expect(page.getByText(/^Import stopped/)).toBeVisible();
  await captureScreen('import-backup-stopped');

  await app.setFaults({ writeDelayMs: 0 });
  await app.tap('Cancel');
  await app.pickFile(backupFile, () => app.tap('Import backup'));
  await captureScreen('import-backup-resumable');
  await app.tap('Resume import');
  await expect(page.getByText('Imported 6 items')).toBeVisible();
  await captureScreen('import-backup-saved');

  await app.tap('Done');
  await app.tap('Backups');
  await app.setFaults({ readDelayMs: LONG_DELAY_MS });
  await app.pickFile(backupFile, () => app.tap('Import backup'));
  await captureScreen('import-backup-reading');
});
