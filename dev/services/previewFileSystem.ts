import { delMany, get, keys, set, type UseStore } from 'idb-keyval';

import type { FileLocation, FileSystemService } from '../../src/api/fileSystem';
import { getUtf8SizeBytes } from '../../src/utils/text/byteSize';
import { simulateReadFaults, simulateWriteFaults, type Faults } from '../faults';

const FREE_SPACE_BYTES = 8_000_000_000;

function getEntryKey({ baseDirectory, path }: FileLocation): string {
  return `${baseDirectory}/${path}`;
}

/** Keeps one IndexedDB entry per path: the text of a file, or `null` for a directory. */
export function createPreviewFileSystem(store: UseStore, faults: Faults): FileSystemService {
  async function findSubtreeKeys(location: FileLocation): Promise<string[]> {
    const keyPrefix = `${getEntryKey(location)}/`;
    return (await keys<string>(store)).filter((key) => `${key}/`.startsWith(keyPrefix));
  }

  async function readText(location: FileLocation): Promise<string> {
    await simulateReadFaults(faults);
    const text = await get<string | null>(getEntryKey(location), store);
    if (typeof text !== 'string') throw new Error(`ENOENT: no file at ${getEntryKey(location)}`);
    return text;
  }

  async function writeText(location: FileLocation, text: string): Promise<void> {
    await simulateWriteFaults(faults);
    await set(getEntryKey(location), text, store);
  }

  return {
    readText,
    writeText,
    createDirectory: (location) => set(getEntryKey(location), null, store),
    copyFile: async (source, destination) => writeText(destination, await readText(source)),
    hasEntry: async (location) => (await findSubtreeKeys(location)).length > 0,
    getSizeBytes: async (location) => getUtf8SizeBytes(await readText(location)),
    getFreeSpaceBytes: async () => (faults.diskFull ? 0 : FREE_SPACE_BYTES),
    async removeEntry(location) {
      const subtreeKeys = await findSubtreeKeys(location);
      if (subtreeKeys.length === 0) throw new Error(`ENOENT: no entry at ${getEntryKey(location)}`);
      await delMany(subtreeKeys, store);
    },
  };
}
