import { screen } from '@testing-library/react-native';

import { buildBackupWorkspace, parseBackupText } from '../../../test/support/backupFactories';
import { createFakeServices } from '../../../test/support/fakeServices';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';
import { restartTestStore } from '../../../test/support/testStore';

const SEARCH_LABEL = 'Search by name';
const ITEM_NAMES = ['House GPIO', 'DMA control', 'DMA status', 'Radio header'];

async function renderBackups(services = createFakeServices()) {
  await renderApp({ workspace: buildBackupWorkspace(), services, routes: [{ name: 'Backups' }] });
  return services;
}

async function exportBackup(destinationLabel, fileCountText) {
  await pressButton('Export backup');
  if (fileCountText) await enterText('Number of files', fileCountText);
  await pressButton(destinationLabel);
}

/** Parses each file on its own, and returns the names of its items. */
function getItemNames(files) {
  return files.map(({ text }) => parseBackupText(text).source.items.map(({ name }) => name));
}

describe('the selection', () => {
  test('starts with every item, and shows its size', async () => {
    await renderBackups();
    expect(screen.getByText('4 of 4 selected · 1.7 KB')).toBeOnTheScreen();
  });

  test('disables the export when it is empty', async () => {
    await renderBackups();
    await pressControl('checkbox', 'Select all');
    expect(screen.getByRole('button', { name: 'Export backup' })).toBeDisabled();
  });

  test('combines ticked items with the matches of a search', async () => {
    const services = await renderBackups();
    await pressControl('checkbox', 'Select all');
    await pressControl('checkbox', 'House GPIO, template');
    await enterText(SEARCH_LABEL, 'dma');
    await pressControl('checkbox', 'Select all matches');
    await exportBackup('Share');
    expect(getItemNames(services.share.sharedFiles)).toEqual([['House GPIO', 'DMA control', 'DMA status']]);
  });

  test('is narrowed to the matches of a search with one tap', async () => {
    const services = await renderBackups();
    await enterText(SEARCH_LABEL, 'dma');

    await pressButton('Deselect 2 other items');
    await exportBackup('Share');

    expect(getItemNames(services.share.sharedFiles)).toEqual([['DMA control', 'DMA status']]);
  });

  test('has a no-results state', async () => {
    await renderBackups();
    await enterText(SEARCH_LABEL, 'uart');
    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
  });
});

describe('an export', () => {
  test('updates the time of the last backup', async () => {
    await renderBackups();
    await exportBackup('Save to a folder');
    expect(screen.getByText('Last backup: Just now')).toBeOnTheScreen();
  });

  test('does nothing when the picker is cancelled', async () => {
    const services = await renderBackups();
    services.filePicker.saveOutcome = 'cancelled';
    await exportBackup('Save to a folder');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByText(/^Backup s|No backup was made/)).toBeNull();
  });

  test('works while storage writes fail', async () => {
    const services = await renderBackups();
    services.storage.isWriteFailing = true;
    await exportBackup('Save to a folder');
    expect(getItemNames(services.filePicker.savedFiles)).toEqual([ITEM_NAMES]);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('to Saved Files is stored', async () => {
    const services = await renderBackups();
    await exportBackup('Save to Saved Files');
    const { savedFiles } = (await restartTestStore(services)).store.getState().workspace;
    expect(Object.values(savedFiles)).toMatchObject([{ kind: 'backup', projectId: null }]);
  });

  test('to Saved Files says that it is still only on this phone', async () => {
    await renderBackups();

    await exportBackup('Save to Saved Files');

    expect(screen.getByText(/^It’s still only on this phone/)).toBeOnTheScreen();
  });

  test('to Saved Files fails, and leaves no file, if its record cannot be stored', async () => {
    const services = await renderBackups();
    services.storage.isWriteFailing = true;
    await exportBackup('Save to Saved Files');
    expect(screen.getByRole('alert', { name: 'No backup was made' })).toBeOnTheScreen();
    expect(services.fileSystem.files.size).toBe(0);
  });

  test('on a full disk names the cause', async () => {
    const services = await renderBackups();
    services.fileSystem.freeSpaceBytes = 0;
    await exportBackup('Share');
    expect(
      screen.getByText('This phone is out of storage. Free some space and try again.'),
    ).toBeOnTheScreen();
  });
});

describe('a split export', () => {
  const SPLIT_NAMES = [['DMA control'], ['House GPIO', 'DMA status', 'Radio header']];

  test('writes files that each import alone', async () => {
    const services = await renderBackups();
    await exportBackup('Save to a folder', '2');
    expect(getItemNames(services.filePicker.savedFiles)).toEqual(SPLIT_NAMES);
  });

  async function cancelSecondFile() {
    const services = await renderBackups();
    const { saveFile } = services.filePicker;
    jest
      .spyOn(services.filePicker, 'saveFile')
      .mockImplementationOnce(saveFile)
      .mockResolvedValueOnce('cancelled');
    await exportBackup('Save to a folder', '2');
    return services;
  }

  test('that was cancelled after one file does not count as a backup', async () => {
    await cancelSecondFile();

    expect(screen.getByText('Backup stopped after 1 of 2 files')).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('that was cancelled after one file continues with the next', async () => {
    const services = await cancelSecondFile();

    await pressButton('Export the rest');

    expect(getItemNames(services.filePicker.savedFiles)).toEqual(SPLIT_NAMES);
  });

  test('opens each later share sheet only on request', async () => {
    const services = await renderBackups();
    await exportBackup('Share', '2');
    expect(services.share.sharedFiles).toHaveLength(1);

    await pressButton('Share next file');

    expect(getItemNames(services.share.sharedFiles)).toEqual(SPLIT_NAMES);
  });

  test('can be cancelled between two share sheets', async () => {
    await renderBackups();
    await exportBackup('Share', '2');

    await pressButton('Cancel');

    expect(screen.getByText('Backup stopped after 1 of 2 files')).toBeOnTheScreen();
  });

  test('refuses more files than items', async () => {
    await renderBackups();
    await pressButton('Export backup');
    await enterText('Number of files', '5');
    expect(screen.getByRole('alert', { name: 'Enter a number from 1 to 4.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});

test('cancelling the picker of an import stays on Backups', async () => {
  await renderBackups();
  await pressButton('Import backup');
  expect(screen.getByRole('heading', { name: 'Backups' })).toBeOnTheScreen();
});

test('records that a recovery set aside can be exported', async () => {
  const services = createFakeServices();
  services.storage.entries.set('corrupt:1:projects:lost', '{"id":');
  await renderBackups(services);
  await pressButton('Export raw data');
  expect(JSON.parse(services.filePicker.savedFiles[0].text).entries).toEqual({
    'corrupt:1:projects:lost': '{"id":',
  });
});
