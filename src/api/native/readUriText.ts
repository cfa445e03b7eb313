import { UserFacingError } from '../../utils/errors/UserFacingError';

/**
 * Reads a `file://` or `content://` URI as UTF-8. `fetch` decodes it natively, whereas react-native-fs
 * passes the whole file through Base64 on the JavaScript thread.
 */
export async function readUriText(uri: string): Promise<string> {
  const response = await fetch(uri);
  const text: unknown = await response.text();
  // For invalid UTF-8, iOS resolves without a string (RCTFileReaderModule.mm). Android substitutes U+FFFD.
  if (typeof text !== 'string') {
    throw new UserFacingError(
      `${uri} is not valid UTF-8`,
      'This file isn’t UTF-8 text. Save it as UTF-8 and try again.',
    );
  }
  // Android keeps a byte order mark.
  return text.replace(/^\uFEFF/, '');
}
