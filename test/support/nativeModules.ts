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

/** Makes `fetch` resolve with a body of `text`. Returns the spy. */
export function mockFetchedText(text) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue({ text: async () => text });
}
