import { mockFetchedText, nativeModules } from '../../../test/support/nativeModules';
import { nativeFileSystem } from './nativeFileSystem';

const { ReactNativeFs } = nativeModules;
const SAVED_FILE = { baseDirectory: 'documents', path: 'saved-files/1.h' };

test('writeText resolves a relative path against the current documents directory', async () => {
  await nativeFileSystem.writeText(SAVED_FILE, 'EN');

  expect(ReactNativeFs.writeFile).toHaveBeenCalledWith('/app/Documents/saved-files/1.h', 'RU4=', {});
});

test.each([
  ['a two-byte character', '°C', 'c2b043'],
  ['a surrogate pair', '\u{1F600}', 'f09f9880'],
  ['a lone surrogate as U+FFFD', '\uD83DA', 'efbfbd41'],
  ['a byte order mark', '\uFEFFA', 'efbbbf41'],
  ['a percent sign followed by hex digits', '%41', '253431'],
  ['CRLF and NUL', '\r\n\0', '0d0a00'],
])('writeText encodes %s in UTF-8', async (_description, text, expectedHex) => {
  await nativeFileSystem.writeText(SAVED_FILE, text);

  expect(Buffer.from(ReactNativeFs.writeFile.mock.lastCall[1], 'base64').toString('hex')).toBe(expectedHex);
});

test('writeText rejects when the native write fails', async () => {
  ReactNativeFs.writeFile.mockRejectedValue({ code: 'ENOENT' });

  await expect(nativeFileSystem.writeText(SAVED_FILE, 'EN')).rejects.toEqual({ code: 'ENOENT' });
});

test('readText fetches the file URI', async () => {
  const fetch = mockFetchedText('#define EN 1');

  expect(await nativeFileSystem.readText(SAVED_FILE)).toBe('#define EN 1');
  expect(fetch).toHaveBeenLastCalledWith('file:///app/Documents/saved-files/1.h');
});

test('copyFile passes paths that are not percent-encoded', async () => {
  await nativeFileSystem.copyFile(SAVED_FILE, { baseDirectory: 'cache', path: 'rev #2.h' });

  expect(ReactNativeFs.copyFile).toHaveBeenCalledWith(
    '/app/Documents/saved-files/1.h',
    '/app/Caches/rev #2.h',
    {},
  );
});

test.each([
  ['createDirectory', 'mkdir'],
  ['hasEntry', 'exists'],
  ['removeEntry', 'unlink'],
])('%s calls %s with the absolute path', async (methodName, nativeMethodName) => {
  await nativeFileSystem[methodName]({ baseDirectory: 'cache', path: 'outgoing' });

  expect(ReactNativeFs[nativeMethodName].mock.lastCall[0]).toBe('/app/Caches/outgoing');
});

test('getSizeBytes returns the size that stat reports', async () => {
  ReactNativeFs.stat.mockResolvedValue({ size: 612 });

  expect(await nativeFileSystem.getSizeBytes(SAVED_FILE)).toBe(612);
});

test('getFreeSpaceBytes returns the free space of internal storage', async () => {
  ReactNativeFs.getFSInfo.mockResolvedValue({ totalSpace: 64_000, freeSpace: 100, freeSpaceEx: 9_000 });

  expect(await nativeFileSystem.getFreeSpaceBytes()).toBe(100);
});
