import { errorCodes, isErrorWithCode, pick, saveDocuments, types } from '@react-native-documents/picker';

import type { FilePickerService } from '../filePicker';
import { getFileUri } from './fileLocations';
import { readUriText } from './readUriText';

const FALLBACK_FILE_NAME = 'Untitled';

/** A double tap rejects the second call with `IN_PROGRESS`, while the first call's picker stays open. */
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code);
}

export const nativeFilePicker: FilePickerService = {
  async pickFile() {
    try {
      // Neither platform has a reliable type for .svd or .h files, so callers validate the content.
      const [{ uri, name, size }] = await pick({ type: types.allFiles });
      return { uri, name: name ?? FALLBACK_FILE_NAME, sizeBytes: size ?? null };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },

  readText: (file) => readUriText(file.uri),

  async saveFile({ location, name, mimeType }) {
    try {
      // Without `copy`, iOS moves the source file.
      const [result] = await saveDocuments({
        sourceUris: [getFileUri(location)],
        fileName: name,
        mimeType,
        copy: true,
      });
      if (result.error) throw new Error(`saveDocuments failed to write ${name}: ${result.error}`);
      return 'completed';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
