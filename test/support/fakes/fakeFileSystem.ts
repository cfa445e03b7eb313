import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

const DEFAULT_FREE_SPACE_BYTES = 8_000_000_000;
/** APFS, ext4 and F2FS all limit one path component to 255 bytes. */
const MAX_FILE_NAME_SIZE_BYTES = 255;

function getAbsolutePath({ baseDirectory, path }) {
  return posix.join(baseDirectory, path);
}

export function createFakeFileSystem() {
  const directories = new Set(['documents', 'cache']);

  const fileSystem = {
    /** The text of each file, keyed by `documents/<path>` or `cache/<path>`. */
    files: new Map(),
    /** A write that needs more than this rejects and leaves a partial file, as on Android. */
    freeSpaceBytes: DEFAULT_FREE_SPACE_BYTES,
    /** Names of the methods that reject. */
    failingMethods: new Set(),

    async createDirectory(location) {
      assertMethodWorks('createDirectory');
      for (let path = getAbsolutePath(location); path !== '.'; path = posix.dirname(path)) {
        directories.add(path);
      }
    },
    async writeText(location, text) {
      assertMethodWorks('writeText');
      writeFile(location, text);
    },
    async readText(location) {
      assertMethodWorks('readText');
      return readFile(location);
    },
    async copyFile(source, destination) {
      assertMethodWorks('copyFile');
      // iOS rejects an existing destination; Android overwrites it.
      const destinationPath = getAbsolutePath(destination);
      if (fileSystem.files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
      writeFile(destination, readFile(source));
    },
    async hasEntry(location) {
      assertMethodWorks('hasEntry');
      const path = getAbsolutePath(location);
      return fileSystem.files.has(path) || directories.has(path);
    },
    async removeEntry(location) {
      assertMethodWorks('removeEntry');
      const rootPath = getAbsolutePath(location);
      const paths = [...fileSystem.files.keys(), ...directories].filter(
        (path) => path === rootPath || path.startsWith(`${rootPath}/`),
      );
      if (paths.length === 0) throw new Error(`ENOENT: ${rootPath}`);
      for (const path of paths) {
        deleteFile(path);
        directories.delete(path);
      }
    },
    async getSizeBytes(location) {
      assertMethodWorks('getSizeBytes');
      return Buffer.byteLength(readFile(location));
    },
    async getFreeSpaceBytes() {
      assertMethodWorks('getFreeSpaceBytes');
      return fileSystem.freeSpaceBytes;
    },
  };

  function assertMethodWorks(method) {
    if (fileSystem.failingMethods.has(method)) throw new Error(`${method} failed: it is in failingMethods`);
  }

  function readFile(location) {
    const path = getAbsolutePath(location);
    if (!fileSystem.files.has(path)) throw new Error(`ENOENT: ${path}`);
    return fileSystem.files.get(path);
  }

  function deleteFile(path) {
    fileSystem.freeSpaceBytes += Buffer.byteLength(fileSystem.files.get(path) ?? '');
    fileSystem.files.delete(path);
  }

  function writeFile(location, text) {
    const path = getAbsolutePath(location);
    if (!directories.has(posix.dirname(path))) throw new Error(`ENOENT: ${posix.dirname(path)}`);
    if (Buffer.byteLength(posix.basename(path)) > MAX_FILE_NAME_SIZE_BYTES) {
      throw new Error(`ENAMETOOLONG: ${path}`);
    }
    deleteFile(path);
    const bytes = Buffer.from(text);
    const writtenBytes = bytes.subarray(0, fileSystem.freeSpaceBytes);
    fileSystem.files.set(path, writtenBytes.toString());
    fileSystem.freeSpaceBytes -= writtenBytes.length;
    // iOS reports a full disk with the same code as every other write failure.
    if (writtenBytes.length < bytes.length) throw new Error(`ENOENT: ${path}`);
  }

  return fileSystem;
}
