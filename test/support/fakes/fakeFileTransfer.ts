import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

/** Returns what the other app receives. iOS takes the name from the path and ignores `name`. */
async function receiveFile(fileSystem, { location, mimeType }) {
  return { name: posix.basename(location.path), mimeType, text: await fileSystem.readText(location) };
}

async function transferFile(fileSystem, file, outcome, receivedFiles) {
  if (outcome === 'failed') throw new Error('file transfer failed: outcome is "failed"');
  const receivedFile = await receiveFile(fileSystem, file);
  if (outcome === 'completed') receivedFiles.push(receivedFile);
  return outcome;
}

export function createFakeFilePicker(fileSystem) {
  const queuedFiles = [];
  const textByUri = new Map();

  const filePicker = {
    /** The result of `saveFile`: `completed`, `cancelled` or `failed`. */
    saveOutcome: 'completed',
    /** `{ name, mimeType, text }` of each completed `saveFile`. */
    savedFiles: [],
    isPickFailing: false,
    isReadFailing: false,

    /** Sets the file that the user picks next. With an empty queue, the user cancels. */
    queueFile(name, text, sizeBytes = Buffer.byteLength(text)) {
      const file = { uri: `content://documents/${textByUri.size}`, name, sizeBytes };
      textByUri.set(file.uri, text);
      queuedFiles.push(file);
      return file;
    },

    async pickFile() {
      if (filePicker.isPickFailing) throw new Error('pickFile failed: isPickFailing is set');
      return queuedFiles.shift() ?? null;
    },
    async readText({ uri }) {
      if (filePicker.isReadFailing || !textByUri.has(uri)) throw new Error(`readText failed: ${uri}`);
      return textByUri.get(uri);
    },
    saveFile: (file) => transferFile(fileSystem, file, filePicker.saveOutcome, filePicker.savedFiles),
  };
  return filePicker;
}

export function createFakeShare(fileSystem) {
  const share = {
    /** The result of `shareFile`: `completed`, `cancelled` or `failed`. */
    outcome: 'completed',
    /** `{ name, mimeType, text }` of each completed `shareFile`. */
    sharedFiles: [],
    shareFile: (file) => transferFile(fileSystem, file, share.outcome, share.sharedFiles),
  };
  return share;
}
