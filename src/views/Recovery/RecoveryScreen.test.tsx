import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/support/fakeServices';
import { buildProjectBundle, buildVersion, buildWorkspace } from '../../../test/support/recordFactories';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { restartTestStore, seedStorage } from '../../../test/support/testStore';

const DAMAGED_VERSION = '{"id":"version-1","projectId":"project-1","name":"Rev A","crea';
const CONTINUE_LABEL = 'Continue without 1 damaged item';

const FAULTS = {
  unreadable: (storage) => (storage.isReadFailing = true),
  newer: (storage) => storage.entries.set('schemaVersion', '2'),
  damaged: (storage) => storage.entries.set('versions:version-1', DAMAGED_VERSION),
};

async function renderRecovery(fault) {
  const services = createFakeServices();
  const bundle = buildProjectBundle({ name: 'DMA control', versions: [buildVersion()] });
  seedStorage(services.storage, buildWorkspace({ bundles: [bundle] }));
  FAULTS[fault](services.storage);
  await renderApp({ services });
  return services;
}

const queryRecoveryHeading = () => screen.queryByRole('heading', { name: 'Recovery' });

test.each([
  ['unreadable', 'Your workspace can’t be read'],
  ['newer', 'Update Maskwork'],
])('a workspace that is %s is explained, with no offer to continue', async (fault, expectedTitle) => {
  const { launchScreen } = await renderRecovery(fault);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Continue/ })).toBeNull();
  expect(launchScreen.isVisible).toBe(false);
});

describe('Retry', () => {
  test('says so when the workspace is still unreadable', async () => {
    await renderRecovery('unreadable');
    await pressButton('Retry');

    expect(screen.getByText('The workspace still can’t be opened.')).toBeOnTheScreen();
  });

  test('opens the app once storage can be read', async () => {
    const { storage } = await renderRecovery('unreadable');
    storage.isReadFailing = false;
    await pressButton('Retry');

    expect(queryRecoveryHeading()).toBeNull();
    expect(screen.getByRole('button', { name: 'DMA control' })).toBeOnTheScreen();
  });
});

describe('Export raw data', () => {
  test('sends every stored value', async () => {
    const { storage, share } = await renderRecovery('damaged');
    await pressButton('Export raw data');
    await pressButton('Share');

    expect(JSON.parse(share.sharedFiles[0].text).entries).toEqual(Object.fromEntries(storage.entries));
    expect(screen.getByText('Raw data exported')).toBeOnTheScreen();
  });

  test('says how many values it could not read', async () => {
    const { storage } = await renderRecovery('unreadable');
    storage.beforeOperation = ({ keys }) => (storage.isReadFailing = keys.includes('fields:project-1'));
    await pressButton('Export raw data');
    await pressButton('Save to a folder');

    expect(screen.getByText('Raw data exported without 1 unreadable item')).toBeOnTheScreen();
  });
});

describe('Import backup', () => {
  test.each(Object.keys(FAULTS))('pauses and writes nothing when the workspace is %s', async (fault) => {
    const { storage, filePicker } = await renderRecovery(fault);
    filePicker.queueFile('bench-board.json', '{}');
    await pressButton('Import backup');
    expect(screen.getByText('Import paused')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(queryRecoveryHeading()).toBeOnTheScreen();
    expect(storage.getWriteOperations()).toEqual([]);
  });

  test('offers the raw data while it is paused', async () => {
    const { filePicker } = await renderRecovery('damaged');
    filePicker.queueFile('bench-board.json', '{}');
    await pressButton('Import backup');
    await pressButton('Export raw data');
    await pressButton('Save to a folder');

    expect(filePicker.savedFiles[0].name).toMatch(/^maskwork-raw-data-\d{4}-\d\d-\d\d\.json$/);
  });

  test('reports a picker that fails to open', async () => {
    const { filePicker } = await renderRecovery('damaged');
    filePicker.isPickFailing = true;
    await pressButton('Import backup');

    expect(screen.getByText('The file picker couldn’t be opened. Try again.')).toBeOnTheScreen();
  });

  test('does nothing when the picker is cancelled', async () => {
    await renderRecovery('damaged');
    await pressButton('Import backup');

    expect(screen.queryByText('Import paused')).toBeNull();
  });
});

describe('a damaged workspace', () => {
  test('names each damaged item and what happens to it', async () => {
    await renderRecovery('damaged');

    expect(screen.getByText('Version “Rev A” of “DMA control”')).toBeOnTheScreen();
    expect(screen.getByText('Continuing removes it from Versions.')).toBeOnTheScreen();
  });

  test('is not written to when the confirmation is cancelled', async () => {
    const { storage } = await renderRecovery('damaged');
    await pressButton(CONTINUE_LABEL);
    await pressButton('Cancel');

    expect(storage.getWriteOperations()).toEqual([]);
  });

  test('opens without the damaged item, at the next launch too', async () => {
    const services = await renderRecovery('damaged');
    await pressButton(CONTINUE_LABEL);
    await pressButton('Continue');
    const { workspace } = (await restartTestStore(services)).store.getState();

    expect(queryRecoveryHeading()).toBeNull();
    expect(workspace).toEqual(buildWorkspace({ bundles: [buildProjectBundle({ name: 'DMA control' })] }));
    expect([...services.storage.entries.values()]).toContain(DAMAGED_VERSION);
  });

  test('stays unchanged when setting the item aside fails', async () => {
    const { storage } = await renderRecovery('damaged');
    storage.isWriteFailing = true;
    await pressButton(CONTINUE_LABEL);
    await pressButton('Continue');

    expect(screen.getByText(/couldn’t be set aside/)).toBeOnTheScreen();
    expect(storage.entries.get('versions:version-1')).toBe(DAMAGED_VERSION);
  });
});
