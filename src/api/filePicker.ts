import type { OutgoingFile, TransferStatus } from './fileSystem';

/** `sizeBytes` is `null` when the document provider does not report a size. */
export type PickedFile = { uri: string; name: string; sizeBytes: number | null };

export type FilePickerService = {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readText(file: PickedFile): Promise<string>;
  /** Copies `file` to a destination that the user picks. */
  saveFile(file: OutgoingFile): Promise<TransferStatus>;
};
