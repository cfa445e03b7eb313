import { createFakeServices } from '../../../test/support/fakeServices';
import { openTestStore, restartTestStore } from '../../../test/support/testStore';
import { clearOutgoingFiles, sendFile } from './outgoingFiles';
import { selectSavedFiles } from './savedFileSelectors';
import {
  deleteSavedFile,
  MissingFileError,
  readSavedFile,
  saveGeneratedFile,
  sendSavedFile,
} from './savedFileThunks';

const FILE = { name: 'ctrl.h', kind: 'c_header', text: '/* 25 °C */' };

beforeEach(() => jest.useFakeTimers());

describe('saveGeneratedFile', () => {
  test('stores a record with the size in bytes before it resolves', async () => {
    const { store, services } = await openTestStore();

    await store.dispatch(saveGeneratedFile(FILE, null));

    const { store: restartedStore } = await restartTestStore(services);
    expect(selectSavedFiles(restartedStore.getState())).toMatchObject([{ name: 'ctrl.h', sizeBytes: 12 }]);
  });

  test('keeps both of two files with one name', async () => {
    const { store } = await openTestStore();

    const first = await store.dispatch(saveGeneratedFile({ ...FILE, text: 'first' }, null));
    const second = await store.dispatch(saveGeneratedFile({ ...FILE, text: 'second' }, null));

    expect(await store.dispatch(readSavedFile(first))).toBe('first');
    expect(await store.dispatch(readSavedFile(second))).toBe('second');
  });

  test.each([
    ['a full disk', ({ fileSystem }) => (fileSystem.freeSpaceBytes = 5), 'out of storage'],
    [
      'another write failure',
      ({ fileSystem }) => fileSystem.failingMethods.add('writeText'),
      'couldn’t be written',
    ],
    ['a failure to store the record', ({ storage }) => (storage.isWriteFailing = true), 'couldn’t be added'],
  ])('%s rejects and leaves neither a record nor a file', async (_fault, injectFault, message) => {
    const { store, services } = await openTestStore();
    injectFault(services);

    await expect(store.dispatch(saveGeneratedFile(FILE, null))).rejects.toMatchObject({
      userMessage: expect.stringContaining(message),
    });
    expect(selectSavedFiles(store.getState())).toEqual([]);
    expect(services.fileSystem.files.size).toBe(0);
  });
});

test('deleteSavedFile keeps the record when the file cannot be removed', async () => {
  const { store, services } = await openTestStore();
  const savedFile = await store.dispatch(saveGeneratedFile(FILE, null));
  services.fileSystem.failingMethods.add('removeEntry');

  await expect(store.dispatch(deleteSavedFile(savedFile))).rejects.toThrow('removeEntry');
  expect(selectSavedFiles(store.getState())).toEqual([savedFile]);
});

test('sendSavedFile rejects with MissingFileError when the file is gone', async () => {
  const { store, services } = await openTestStore();
  const savedFile = await store.dispatch(saveGeneratedFile(FILE, null));
  services.fileSystem.files.clear();

  await expect(store.dispatch(sendSavedFile(savedFile, 'share'))).rejects.toBeInstanceOf(MissingFileError);
});

describe('sendFile', () => {
  test('shares under a name without path separators', async () => {
    const services = createFakeServices();

    await sendFile(services, { ...FILE, name: '8b/10b.h' }, 'share');

    expect(services.share.sharedFiles).toEqual([
      { name: '8b_10b.h', mimeType: 'application/octet-stream', text: '/* 25 °C */' },
    ]);
  });

  test('keeps a shared copy in the cache until clearOutgoingFiles runs', async () => {
    const services = createFakeServices();

    await sendFile(services, FILE, 'share');
    expect([...services.fileSystem.files.keys()]).toEqual([expect.stringMatching(/^cache\/.*\/ctrl\.h$/)]);

    await clearOutgoingFiles(services);
    expect(services.fileSystem.files.size).toBe(0);
  });

  test('a cancelled picker leaves no file', async () => {
    const services = createFakeServices();
    services.filePicker.saveOutcome = 'cancelled';

    expect(await sendFile(services, FILE, 'picker')).toBe('cancelled');
    expect(services.fileSystem.files.size).toBe(0);
  });

  test('a failed share rejects with a message for the user', async () => {
    const services = createFakeServices();
    services.share.outcome = 'failed';

    await expect(sendFile(services, FILE, 'share')).rejects.toMatchObject({
      userMessage: 'The file couldn’t be shared. Try again.',
    });
  });
});
