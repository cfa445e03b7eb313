import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

import type { FileLocation } from '../fileSystem';

export function getAbsolutePath({ baseDirectory, path }: FileLocation): string {
  return `${baseDirectory === 'documents' ? DocumentDirectoryPath : CachesDirectoryPath}/${path}`;
}

/** `encodeURI` would leave `#` and `?` in a file name unescaped, and they would end the path. */
export function getFileUri(location: FileLocation): string {
  return `file://${getAbsolutePath(location).split('/').map(encodeURIComponent).join('/')}`;
}
