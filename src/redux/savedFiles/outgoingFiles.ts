import type { FileLocation, TransferStatus } from '../../api/fileSystem';
import type { Services } from '../../api/services';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { sanitizeFileName } from '../../utils/files/fileName';
import { FILE_TYPES } from '../../utils/files/generatedFile';
import { createId } from '../../utils/model/createId';
import type { SavedFileKind } from '../../utils/model/savedFile';
import { createFile, discardEntry, type FileContent } from './createFile';

// These functions use neither the store nor `services.storage`, so they work when the workspace is unreadable.

/** `share` opens the share sheet. `picker` saves to a directory that the user picks. */
export type FileDestination = 'share' | 'picker';

/** Android's share provider can read only the cache directory. */
const OUTGOING_DIRECTORY: FileLocation = { baseDirectory: 'cache', path: 'outgoing' };

const FAILURE_MESSAGES: Record<FileDestination, string> = {
  share: 'The file couldn’t be shared. Try again.',
  picker: 'The file couldn’t be saved there. Check that there is enough space, or choose another location.',
};

/** Hands a copy of `file` to another app. Rejects with a `UserFacingError`. */
export async function sendFile(
  { fileSystem, filePicker, share }: Services,
  file: { name: string; kind: SavedFileKind } & FileContent,
  destination: FileDestination,
): Promise<TransferStatus> {
  const name = sanitizeFileName(file.name);
  // One directory per copy: an app may still be reading an earlier file of the same name.
  const directory = { ...OUTGOING_DIRECTORY, path: `${OUTGOING_DIRECTORY.path}/${createId()}` };
  const location = { ...directory, path: `${directory.path}/${name}` };
  await createFile(fileSystem, location, file);

  const outgoingFile = { location, name, mimeType: FILE_TYPES[file.kind].mimeType };
  try {
    return await (destination === 'share'
      ? share.shareFile(outgoingFile)
      : filePicker.saveFile(outgoingFile));
  } catch (error) {
    const message = `Failed to send ${name} to destination "${destination}"`;
    throw new UserFacingError(message, FAILURE_MESSAGES[destination], { cause: error });
  } finally {
    // The share sheet can resolve before the recipient has read the file, so that copy stays.
    if (destination === 'picker') await discardEntry(fileSystem, directory);
  }
}

/** Removes the copies that earlier launches shared. Call it once at launch. It never rejects. */
export function clearOutgoingFiles({ fileSystem }: Services): Promise<void> {
  return discardEntry(fileSystem, OUTGOING_DIRECTORY);
}
