import { Platform } from 'react-native';

import { nativeModules } from '../../../test/support/nativeModules';
import { nativeShare } from './nativeShare';

const { RNShare } = nativeModules;
const FILE = {
  location: { baseDirectory: 'cache', path: 'µC #1.csv' },
  name: 'µC #1.csv',
  mimeType: 'text/csv',
};
const FILE_URI = 'file:///app/Caches/%C2%B5C%20%231.csv';

describe.each([
  ['ios', { urls: [FILE_URI] }],
  ['android', { url: FILE_URI }],
])('shareFile on %s', (platformName, expectedUriOptions) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platformName);
  });

  test('sends a percent-encoded URI with an explicit type', async () => {
    RNShare.open.mockResolvedValue({ success: true, message: '' });

    expect(await nativeShare.shareFile(FILE)).toBe('completed');
    expect(RNShare.open).toHaveBeenCalledWith({
      ...expectedUriOptions,
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    expect(await nativeShare.shareFile(FILE)).toBe('cancelled');
  });
});

test('shareFile rejects a file outside the cache directory', async () => {
  const location = { baseDirectory: 'documents', path: 'saved-files/1.csv' };

  await expect(nativeShare.shareFile({ ...FILE, location })).rejects.toThrow('must be "cache"');
});
