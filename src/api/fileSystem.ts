/** `path` is relative to `baseDirectory`. The system may delete files in the cache directory. */
export type FileLocation = { baseDirectory: 'documents' | 'cache'; path: string };

export type FileSystemService = {
  /** Creates missing parent directories too. */
  createDirectory(location: FileLocation): Promise<void>;
  /** Writes UTF-8. A failed write can leave a partial file. */
  writeText(location: FileLocation, text: string): Promise<void>;
  readText(location: FileLocation): Promise<string>;
  copyFile(source: FileLocation, destination: FileLocation): Promise<void>;
  hasEntry(location: FileLocation): Promise<boolean>;
  /** Removes a file, or a directory with its contents. Rejects if `location` does not exist. */
  removeEntry(location: FileLocation): Promise<void>;
  getSizeBytes(location: FileLocation): Promise<number>;
  getFreeSpaceBytes(): Promise<number>;
};

/** A file to hand to another app. iOS shows the last component of `location.path`, so it equals `name`. */
export type OutgoingFile = { location: FileLocation; name: string; mimeType: string };

export type TransferStatus = 'completed' | 'cancelled';
