function decodeBlob(blob: Blob, encoding: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () =>
      reject(new Error(`readAsText failed for encoding ${encoding}`, { cause: reader.error }));
    reader.readAsText(blob, encoding);
  });
}

/**
 * Reads a `file://` or `content://` URI as UTF-8, with U+FFFD for invalid bytes. `fetch` and `FileReader` decode
 * it natively, whereas react-native-fs passes the whole file through Base64 on the JavaScript thread.
 */
export async function readUriText(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  const text = await decodeBlob(blob, 'utf-8');
  // Android keeps a byte order mark.
  if (typeof text === 'string') return text.replace(/^\uFEFF/, '');

  // After one invalid byte, iOS returns no string (RCTFileReaderModule.mm). Every byte is valid in ISO-8859-1.
  const byteString = (await decodeBlob(blob, 'iso-8859-1')) as string;
  return byteString.replace(/^\xEF\xBB\xBF/, '').replace(/[\x80-\xFF]/g, '\uFFFD');
}
