import { test } from '../support/fixtures';

const BACKUP_FILE = { name: 'bench-board.json', text: '{}' };

test('damaged workspace', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('workspace=damaged&diskFull');
  await captureScreen('recovery-damaged');
  await app.tap('Continue without 2 damaged items');
  await captureScreen('recovery-confirm');
  await app.tap('Continue');
  await captureScreen('recovery-continue-failed');
});

test('unreadable workspace', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('workspace=unreadable');
  await captureScreen('recovery-unreadable');
  await app.pickFile(BACKUP_FILE, () => app.tap('Import backup'));
  await captureScreen('recovery-import-paused');
});

test('workspace from a newer version', async ({ app, captureScreen }) => {
  await app.open('workspace=newer');
  await captureScreen('recovery-newer');
  await app.tap('Export raw data');
  await captureScreen('recovery-export');
});
