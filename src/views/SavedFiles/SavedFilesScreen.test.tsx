import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../../../test/support/backupFactories';
import { createFakeServices } from '../../../test/support/fakeServices';
import { buildProjectBundle, buildSavedFile, buildWorkspace } from '../../../test/support/recordFactories';
import { enterText, pressButton, renderApp } from '../../../test/support/renderApp';

const HEADER = { id: 'header', name: 'ctrl.h', sizeBytes: 2_400, text: '#define EN 1\n' };
const TABLE = { id: 'table', name: 'status.csv', kind: 'csv', text: 'Name\r\nEN\r\n' };

/** A file without `text` has a record but is not on disk. */
function renderSavedFiles(files) {
  const services = createFakeServices();
  const savedFiles = files.map(({ text, ...properties }) => {
    if (text !== undefined) services.fileSystem.files.set(`documents/${properties.id}`, text);
    return buildSavedFile({ projectId: null, ...properties });
  });
  return renderApp({ services, workspace: buildWorkspace({ savedFiles }), routes: [{ name: 'SavedFiles' }] });
}

test('the empty state points to Export', async () => {
  await renderSavedFiles([]);

  expect(screen.getByText(/Open a project and tap Export/)).toBeOnTheScreen();
});

test('a row shows the type and size', async () => {
  await renderSavedFiles([HEADER]);

  expect(screen.getByText(/^C header · 2\.4 KB · /)).toBeOnTheScreen();
});

test.each(['CTRL', 'header'])('searching for %s lists only the header', async (query) => {
  await renderSavedFiles([HEADER, TABLE]);

  await enterText('Search files', query);

  expect(screen.getByRole('button', { name: 'ctrl.h' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'status.csv' })).toBeNull();
});

test('a row opens the preview', async () => {
  await renderSavedFiles([HEADER]);

  await pressButton('ctrl.h');

  expect(screen.getByText('#define EN 1')).toBeOnTheScreen();
});

test('a renamed file is shared under its new name, with its extension', async () => {
  const { services } = await renderSavedFiles([HEADER]);

  await pressButton('Actions for ctrl.h');
  await pressButton('Rename');
  await enterText('Name', 'ctrl_rev_b');
  await pressButton('Rename');
  await pressButton('Actions for ctrl_rev_b.h');
  await pressButton('Share');

  expect(services.share.sharedFiles).toMatchObject([{ name: 'ctrl_rev_b.h', text: '#define EN 1\n' }]);
});

test('cancelling the deletion keeps the file', async () => {
  const { services } = await renderSavedFiles([HEADER]);

  await pressButton('Actions for ctrl.h');
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(services.fileSystem.files.size).toBe(1);
});

test('deleting from the preview removes the file and returns to the list', async () => {
  const { services } = await renderSavedFiles([HEADER]);

  await pressButton('ctrl.h');
  await pressButton('File actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(services.fileSystem.files.size).toBe(0);
  expect(screen.getByRole('heading', { name: 'No saved files yet' })).toBeOnTheScreen();
});

test('a missing file is marked in the list', async () => {
  await renderSavedFiles([{ ...HEADER, text: undefined }, TABLE]);

  expect(screen.getAllByText('Missing')).toHaveLength(1);
});

test('a missing file can be removed from its preview', async () => {
  await renderSavedFiles([{ ...HEADER, text: undefined }]);

  await pressButton('ctrl.h');
  await pressButton('Remove from list');

  expect(screen.getByRole('heading', { name: 'No saved files yet' })).toBeOnTheScreen();
});

test('Retry opens a file that could not be read at first', async () => {
  const { services } = await renderSavedFiles([HEADER]);
  services.fileSystem.failingMethods.add('readText');
  await pressButton('ctrl.h');

  services.fileSystem.failingMethods.clear();
  await pressButton('Retry');

  expect(screen.getByText('#define EN 1')).toBeOnTheScreen();
});

test('a saved backup can be imported', async () => {
  const text = buildBackupText(buildWorkspace({ bundles: [buildProjectBundle()] }));
  await renderSavedFiles([{ id: 'backup', name: 'board.json', kind: 'backup', text }]);

  await pressButton('board.json');
  await pressButton('Import');

  expect(screen.getByRole('heading', { name: 'Import backup' })).toBeOnTheScreen();
});
