import { copyFile, exists, getFSInfo, mkdir, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';

import type { FileSystemService } from '../fileSystem';
import { getAbsolutePath, getFileUri } from './fileLocations';
import { readUriText } from './readUriText';

/** Hermes implements `btoa`, but React Native's type declarations omit it. */
declare function btoa(byteString: string): string;

/** With the `u` flag, a surrogate pair is one code point and does not match. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/**
 * Encodes `text` as UTF-8, then Base64, with the engine's built-ins. The library's `utf8` option does
 * the same byte by byte in JavaScript, which freezes the app for seconds on a large backup.
 */
function encodeBase64(text: string): string {
  return btoa(unescape(encodeURI(text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'))));
}

export const nativeFileSystem: FileSystemService = {
  createDirectory: (location) => mkdir(getAbsolutePath(location)),
  writeText: (location, text) => writeFile(getAbsolutePath(location), encodeBase64(text), 'base64'),
  readText: (location) => readUriText(getFileUri(location)),
  copyFile: (source, destination) => copyFile(getAbsolutePath(source), getAbsolutePath(destination)),
  hasEntry: (location) => exists(getAbsolutePath(location)),
  removeEntry: (location) => unlink(getAbsolutePath(location)),
  getSizeBytes: async (location) => (await stat(getAbsolutePath(location))).size,
  getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,
};
