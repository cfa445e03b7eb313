import { Platform } from 'react-native';

import { mockFetchedText, nativeModules } from '../../../test/support/nativeModules';
import { nativeFilePicker } from './nativeFilePicker';

const { RNDocumentPicker } = nativeModules;

describe('pickFile', () => {
  test('returns the picked file', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://files/7', name: 'board.svd', size: 2048 }]);

    expect(await nativeFilePicker.pickFile()).toEqual({
      uri: 'content://files/7',
      name: 'board.svd',
      sizeBytes: 2048,
    });
  });

  test('offers one file of any type', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://files/7' }]);

    await nativeFilePicker.pickFile();

    expect(RNDocumentPicker.pick.mock.lastCall[0]).toMatchObject({
      type: ['public.item'],
      allowMultiSelection: false,
    });
  });

  test('accepts a provider that reports neither a name nor a size', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://files/7', name: null, size: null }]);

    expect(await nativeFilePicker.pickFile()).toMatchObject({ name: 'Untitled', sizeBytes: null });
  });

  // On iOS, a native rejection is a plain object instead of an Error.
  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null for %s', async (code) => {
    RNDocumentPicker.pick.mockRejectedValue({ code });

    expect(await nativeFilePicker.pickFile()).toBeNull();
  });

  test('rejects for any other error', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(nativeFilePicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('readText', () => {
  const PICKED_FILE = { uri: 'content://files/7', name: 'backup.json', sizeBytes: 5 };

  test.each(['content://files/primary%3Arev%202.json', 'file:///tmp/Inbox/rev%20%232.json'])(
    'fetches %s unchanged',
    async (uri) => {
      const fetch = mockFetchedText('{}');

      await nativeFilePicker.readText({ ...PICKED_FILE, uri });

      expect(fetch).toHaveBeenLastCalledWith(uri);
    },
  );

  test('removes a byte order mark', async () => {
    mockFetchedText('\uFEFF{}');

    expect(await nativeFilePicker.readText(PICKED_FILE)).toBe('{}');
  });

  test('returns an empty string for an empty file', async () => {
    mockFetchedText('');

    expect(await nativeFilePicker.readText(PICKED_FILE)).toBe('');
  });

  test('names the encoding when iOS cannot decode the file', async () => {
    mockFetchedText(undefined);

    await expect(nativeFilePicker.readText(PICKED_FILE)).rejects.toMatchObject({
      userMessage: 'This file isn’t UTF-8 text. Save it as UTF-8 and try again.',
    });
  });
});

describe.each([
  ['ios', RNDocumentPicker.writeDocuments],
  ['android', RNDocumentPicker.saveDocument],
])('saveFile on %s', (platformName, openSaveDialog) => {
  const FILE = {
    location: { baseDirectory: 'cache', path: '50% #2?.json' },
    name: '50% #2?.json',
    mimeType: 'application/json',
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platformName);
    RNDocumentPicker.writeDocuments.mockResolvedValue([{ uri: 'content://files/8', error: null }]);
  });

  test('requests a copy of the percent-encoded source', async () => {
    expect(await nativeFilePicker.saveFile(FILE)).toBe('completed');
    expect(openSaveDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///app/Caches/50%25%20%232%3F.json'],
      fileName: '50% #2?.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('reports a cancellation', async () => {
    openSaveDialog.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeFilePicker.saveFile(FILE)).toBe('cancelled');
  });

  test('rejects when the resolved result contains an error', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([
      { uri: 'content://files/8', error: 'No output stream' },
    ]);

    await expect(nativeFilePicker.saveFile(FILE)).rejects.toThrow('No output stream');
  });
});
