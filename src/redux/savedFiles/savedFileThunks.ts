import type { FileLocation, FileSystemService, TransferStatus } from '../../api/fileSystem';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { sanitizeFileName } from '../../utils/files/fileName';
import { FILE_TYPES, type GeneratedFile } from '../../utils/files/generatedFile';
import { createId } from '../../utils/model/createId';
import { createTimestamp } from '../../utils/model/primitives';
import type { SavedFile } from '../../utils/model/savedFile';
import { retrySave } from '../persistence/saveThunks';
import type { AppThunk } from '../types';
import { createFile, discardEntry } from './createFile';
import { sendFile, type FileDestination } from './outgoingFiles';
import { selectSavedFiles } from './savedFileSelectors';
import { savedFileAdded, savedFileDeleted } from './savedFilesSlice';

const SAVED_FILES_DIRECTORY = 'saved-files';

/** The record exists, but its file does not. */
export class MissingFileError extends UserFacingError {
  constructor({ name, path }: SavedFile) {
    super(`Saved file ${path} does not exist`, `${name} is no longer on this phone.`);
  }
}

function getLocation(path: string): FileLocation {
  return { baseDirectory: 'documents', path };
}

async function locateSavedFile(fileSystem: FileSystemService, savedFile: SavedFile): Promise<FileLocation> {
  const location = getLocation(savedFile.path);
  if (!(await fileSystem.hasEntry(location))) throw new MissingFileError(savedFile);
  return location;
}

/** Adds `file` to Saved Files. On failure it rejects, and leaves neither a record nor a file. */
export function saveGeneratedFile(
  file: GeneratedFile,
  projectId: string | null,
): AppThunk<Promise<SavedFile>> {
  return async (dispatch, _getState, { fileSystem }) => {
    const id = createId();
    // The path holds the id, not the name, so equal names never overwrite and a rename moves nothing.
    const path = `${SAVED_FILES_DIRECTORY}/${id}${FILE_TYPES[file.kind].extension}`;
    const sizeBytes = await createFile(fileSystem, getLocation(path), file);
    const name = sanitizeFileName(file.name);
    const savedFile = { id, name, kind: file.kind, projectId, path, sizeBytes, createdAt: createTimestamp() };
    dispatch(savedFileAdded({ savedFile }));
    if (await dispatch(retrySave())) return savedFile;

    // Without a stored record, the next launch could neither list nor delete the file.
    dispatch(savedFileDeleted({ savedFileId: id }));
    await discardEntry(fileSystem, getLocation(path));
    throw new UserFacingError(
      `Failed to store the record of ${path}`,
      'The file couldn’t be added to Saved Files. Free some space and try again, or share it instead.',
    );
  };
}

export function sendGeneratedFile(
  file: GeneratedFile,
  destination: FileDestination,
): AppThunk<Promise<TransferStatus>> {
  return (_dispatch, _getState, services) => sendFile(services, file, destination);
}

export function sendSavedFile(
  savedFile: SavedFile,
  destination: FileDestination,
): AppThunk<Promise<TransferStatus>> {
  return async (_dispatch, _getState, services) => {
    const source = await locateSavedFile(services.fileSystem, savedFile);
    return sendFile(services, { ...savedFile, source }, destination);
  };
}

export function readSavedFile(savedFile: SavedFile): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { fileSystem }) =>
    fileSystem.readText(await locateSavedFile(fileSystem, savedFile));
}

/** Removes the file first: an interruption then leaves a record that can be removed, not an unlisted file. */
export function deleteSavedFile(savedFile: SavedFile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSystem }) => {
    const location = getLocation(savedFile.path);
    if (await fileSystem.hasEntry(location)) await fileSystem.removeEntry(location);
    dispatch(savedFileDeleted({ savedFileId: savedFile.id }));
  };
}

/** Resolves to the ids of the records whose file does not exist. A file that cannot be checked is not missing. */
export function findMissingFileIds(): AppThunk<Promise<Set<string>>> {
  return async (_dispatch, getState, { fileSystem }) => {
    const missingFileIds = new Set<string>();
    for (const { id, path } of selectSavedFiles(getState())) {
      if (!(await fileSystem.hasEntry(getLocation(path)).catch(() => true))) missingFileIds.add(id);
    }
    return missingFileIds;
  };
}
