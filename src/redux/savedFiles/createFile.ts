import noop from 'lodash/noop';

import type { FileLocation, FileSystemService } from '../../api/fileSystem';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { BYTES_PER_MB } from '../../utils/model/limits';
import { getUtf8SizeBytes } from '../../utils/text/byteSize';

/** A file system refuses writes while it still reports some free blocks. */
const FREE_SPACE_MARGIN_BYTES = BYTES_PER_MB;

export type FileContent = { text: string } | { source: FileLocation; sizeBytes: number };

/** For cleanup, where `location` may not exist and a failure must not replace the operation's result. */
export function discardEntry(fileSystem: FileSystemService, location: FileLocation): Promise<void> {
  return fileSystem.removeEntry(location).catch(noop);
}

/** No error code identifies a full disk: iOS reports `ENOENT` for every failed write. */
export async function isDiskFull(
  fileSystem: FileSystemService,
  content: FileContent = { text: '' },
): Promise<boolean> {
  const sizeBytes = 'text' in content ? getUtf8SizeBytes(content.text) : content.sizeBytes;
  const freeSpaceBytes = await fileSystem.getFreeSpaceBytes().catch(() => Infinity);
  return freeSpaceBytes < sizeBytes + FREE_SPACE_MARGIN_BYTES;
}

/**
 * Creates a file and its parent directory, and resolves to its size on disk. On failure it removes the
 * partial file and rejects with a `UserFacingError`, so `location` must not name an existing file.
 */
export async function createFile(
  fileSystem: FileSystemService,
  location: FileLocation,
  content: FileContent,
): Promise<number> {
  try {
    await fileSystem.createDirectory({ ...location, path: location.path.replace(/\/[^/]*$/, '') });
    if ('text' in content) await fileSystem.writeText(location, content.text);
    else await fileSystem.copyFile(content.source, location);
    return await fileSystem.getSizeBytes(location);
  } catch (error) {
    await discardEntry(fileSystem, location);
    const userMessage = (await isDiskFull(fileSystem, content))
      ? 'This phone is out of storage. Free some space and try again.'
      : 'The file couldn’t be written. Try again.';
    throw new UserFacingError(`Failed to write ${location.baseDirectory}/${location.path}`, userMessage, {
      cause: error,
    });
  }
}
