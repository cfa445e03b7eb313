import { Buffer, isUtf8 } from 'node:buffer';

import { NativeModules } from 'react-native';

// Only the native halves of the libraries are replaced, so the adapter tests run their JavaScript halves.
// Import this module before an adapter: the libraries look their native modules up when they load.

export const nativeModules = {
  ReactNativeFs: {
    getConstants: () => ({ DocumentDirectoryPath: '/app/Documents', CachesDirectoryPath: '/app/Caches' }),
    mkdir: jest.fn(),
    writeFile: jest.fn(),
    copyFile: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
    stat: jest.fn(),
    getFSInfo: jest.fn(),
  },
  RNDocumentPicker: { pick: jest.fn(), saveDocument: jest.fn(), writeDocuments: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNAsyncStorage: { getValues: jest.fn(), setValues: jest.fn() },
  RNCClipboard: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getString: jest.fn(),
    setString: jest.fn(),
  },
  RNBootSplash: { hide: jest.fn() },
};

Object.assign(NativeModules, nativeModules);

beforeEach(() => {
  const methods = Object.values(nativeModules).flatMap(Object.values);
  for (const method of methods.filter(jest.isMockFunction)) method.mockReset();
});

/** Decodes as iOS does, except that it keeps a byte order mark, as Android does. */
class FakeFileReader {
  readAsText(bytes, encoding) {
    if (encoding === 'iso-8859-1') this.result = bytes.toString('latin1');
    else this.result = isUtf8(bytes) ? bytes.toString() : undefined;
    this.onload();
  }
}

/** Makes `fetch` resolve with `content`, a string or an array of bytes. Returns the spy. */
export function mockFetchedContent(content) {
  globalThis.FileReader = FakeFileReader;
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue({ blob: async () => Buffer.from(content) });
}
