import { screen } from '@testing-library/react-native';

import {
  buildBackupText,
  buildBackupWorkspace,
  failStorageAfter,
  getStoredNames,
} from '../support/backupFactories';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

test('check 10: a retried import adds each item once, and shows success only after the save', async () => {
  const { services } = await renderApp();
  services.filePicker.queueFile('bench-board.json', buildBackupText(buildBackupWorkspace()));
  await pressButton('Backups');
  await pressButton('Import backup');

  failStorageAfter(services.storage, 3);
  await pressButton('Import 4 items');
  expect(screen.getByRole('alert', { name: 'Import stopped after 3 of 4' })).toBeOnTheScreen();

  let finishWrite;
  const lastWrite = new Promise((resolve) => (finishWrite = resolve));
  services.storage.beforeOperation = null;
  await advanceTime(2_000);
  services.storage.beforeOperation = () => lastWrite;
  await pressButton('Retry import');
  expect(screen.getByText('3 of 4 saved')).toBeOnTheScreen();
  expect(screen.queryByText('Imported 4 items')).toBeNull();

  finishWrite();
  await advanceTime(0);
  expect(screen.getByText('Imported 4 items')).toBeOnTheScreen();
  expect(await getStoredNames(services)).toEqual(['DMA control', 'DMA status', 'House GPIO', 'Radio header']);
});
