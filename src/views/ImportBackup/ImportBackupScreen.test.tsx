import { screen } from '@testing-library/react-native';

import {
  buildBackupText,
  buildBackupWorkspace,
  failStorageAfter,
  getStoredNames,
} from '../../../test/support/backupFactories';
import { createFakeServices, restartServices } from '../../../test/support/fakeServices';
import { buildProjectBundle, buildSavedFile, buildWorkspace } from '../../../test/support/recordFactories';
import { advanceTime, pressButton, renderApp } from '../../../test/support/renderApp';

const backupText = buildBackupText(buildBackupWorkspace());
const ITEM_NAMES = ['DMA control', 'DMA status', 'House GPIO', 'Radio header'];
const WRITE_DELAY_MS = 5_000;

async function renderImport({
  text = backupText,
  sizeBytes,
  workspace,
  services = createFakeServices(),
} = {}) {
  const pickedFile = services.filePicker.queueFile('bench-board.json', text, sizeBytes);
  await services.filePicker.pickFile();
  await renderApp({ workspace, services, routes: [{ name: 'ImportBackup', params: { pickedFile } }] });
  return services;
}

async function startSlowImport() {
  const services = await renderImport();
  services.storage.beforeOperation = () => new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
  await pressButton('Import 4 items');
  return services;
}

describe('the preview', () => {
  test('shows the counts, the schema version and each item', async () => {
    await renderImport();
    for (const label of ['Projects: 3', 'Template: 1', 'Schema version: 1']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    for (const text of [...ITEM_NAMES, '32-bit · 1 field 1 version']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('writes nothing', async () => {
    const services = await renderImport();
    await pressButton('Cancel');
    await advanceTime(2_000);
    expect(services.storage.getWriteOperations()).toEqual([]);
  });

  test('shows the new name of an item whose name is in use', async () => {
    await renderImport({
      workspace: buildWorkspace({ bundles: [buildProjectBundle({ name: 'DMA control' })] }),
    });
    expect(screen.getByText('DMA control (imported)')).toBeOnTheScreen();
  });
});

describe('an import', () => {
  test('reads a backup from Saved Files', async () => {
    const savedFile = buildSavedFile({ name: 'bench-board.json', kind: 'backup', projectId: null });
    const services = createFakeServices();
    services.fileSystem.files.set(`documents/${savedFile.path}`, backupText);
    const routes = [{ name: 'ImportBackup', params: { savedFileId: savedFile.id } }];
    await renderApp({ workspace: buildWorkspace({ savedFiles: [savedFile] }), services, routes });
    await pressButton('Import 4 items');
    expect(await getStoredNames(services)).toEqual(ITEM_NAMES);
  });

  test('on a full disk names the cause', async () => {
    const services = await renderImport();
    services.fileSystem.freeSpaceBytes = 0;
    failStorageAfter(services.storage, 1);
    await pressButton('Import 4 items');
    expect(
      screen.getByText(
        'This phone is out of storage. Free some space and retry. Nothing will be imported twice.',
      ),
    ).toBeOnTheScreen();
  });

  test('that fails marks the saved items', async () => {
    const services = await renderImport();
    failStorageAfter(services.storage, 1);

    await pressButton('Import 4 items');

    expect(screen.getAllByText('Saved')).toHaveLength(1);
    expect(screen.getAllByText('Waiting')).toHaveLength(3);
  });

  test('can be stopped and resumed', async () => {
    const services = await startSlowImport();
    await pressButton('Stop');
    await advanceTime(WRITE_DELAY_MS);
    expect(screen.getByText('Import stopped after 1 of 4')).toBeOnTheScreen();

    services.storage.beforeOperation = null;
    await pressButton('Resume import');
    expect(await getStoredNames(services)).toEqual(ITEM_NAMES);
  });

  test('stops when its screen is closed', async () => {
    const services = await startSlowImport();
    await pressButton('Close');
    await advanceTime(4 * WRITE_DELAY_MS);
    expect(await getStoredNames(services)).toEqual(['House GPIO']);
  });

  test('resumes from the same file after the app was killed', async () => {
    const killedServices = await startSlowImport();
    await advanceTime(2 * WRITE_DELAY_MS);
    const services = restartServices(killedServices);
    screen.unmount();

    await renderImport({ services });
    expect(screen.getByText('2 of 4 already imported')).toBeOnTheScreen();
    await pressButton('Resume import');
    expect(await getStoredNames(services)).toEqual(ITEM_NAMES);
  });
});

describe('a bad file', () => {
  test('whose last item is invalid imports none of the others', async () => {
    const services = await renderImport({ text: backupText.replace('"width":64', '"width":48') });
    expect(screen.getByText(/^In project “Radio header”, “width” has an invalid value/)).toBeOnTheScreen();
    expect(services.storage.getWriteOperations()).toEqual([]);
  });

  test.each([
    ['over the size limit is refused without reading it', 50_000_001, /^This file is over the 50 MB limit/],
    ['that cannot be read says so', null, /^The file couldn’t be read/],
  ])('%s', async (_behavior, sizeBytes, expectedMessage) => {
    const services = createFakeServices();
    services.filePicker.isReadFailing = true;
    await renderImport({ services, sizeBytes });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can be replaced by another file', async () => {
    const services = await renderImport({ text: '' });
    services.filePicker.queueFile('other.json', backupText);
    await pressButton('Choose another file');
    expect(screen.getByRole('button', { name: 'Import 4 items' })).toBeOnTheScreen();
  });
});
