import { delMany, getMany, keys, setMany, type UseStore } from 'idb-keyval';

import type { StorageService } from '../../src/api/storage';
import {
  formatRecordKey,
  SCHEMA_VERSION_KEY,
  STORAGE_SCHEMA_VERSION,
} from '../../src/redux/persistence/storageFormat';
import { simulateReadFaults, simulateWriteFaults, type Faults } from '../faults';

/** Only sample records are damaged, so that recovery can never discard a record that was entered in the preview. */
const DAMAGED_KEYS = [
  formatRecordKey('projects', 'power-control'),
  formatRecordKey('versions', 'dma-control-version-0'),
];
const DAMAGED_VALUE_LENGTH = 100;

function applyWorkspaceFault(key: string, value: string | null, faults: Faults): string | null {
  if (faults.workspace === 'unreadable') throw new Error(`Simulated read failure for key ${key}`);
  if (faults.workspace === 'newer' && key === SCHEMA_VERSION_KEY) return String(STORAGE_SCHEMA_VERSION + 1);
  const isDamaged = faults.workspace === 'damaged' && DAMAGED_KEYS.includes(key);
  return value && isDamaged ? value.slice(0, DAMAGED_VALUE_LENGTH) : value;
}

async function simulateStorageWriteFaults(faults: Faults): Promise<void> {
  await simulateWriteFaults(faults);
  if (faults.failWritesAfter === 0) throw new Error('Simulated write failure: failWritesAfter is 0');
  if (faults.failWritesAfter !== null) faults.failWritesAfter--;
}

export function createPreviewStorage(store: UseStore, faults: Faults): StorageService {
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(entryKeys) {
      await simulateReadFaults(faults);
      const values = await getMany<string | undefined>(entryKeys, store);
      return Object.fromEntries(
        entryKeys.map((key, index) => [key, applyWorkspaceFault(key, values[index] ?? null, faults)]),
      );
    },
    async setMany(entries) {
      await simulateStorageWriteFaults(faults);
      await setMany(Object.entries(entries), store);
      // The first write after a failed load is the repair, and the repaired records must load.
      if (faults.workspace === 'damaged') faults.workspace = null;
    },
    async removeMany(entryKeys) {
      await simulateStorageWriteFaults(faults);
      await delMany(entryKeys, store);
    },
  };
}
