import { Buffer } from 'node:buffer';

/** Android's CursorWindow holds one row of at most 2 MB. */
const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;
/** SQLite before 3.32 binds at most 999 variables, and AsyncStorage binds one per key. */
const MAX_KEY_COUNT = 999;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) throw new Error(`too many SQL variables: ${keys.length}`);
}

function assertValueSize(key, value) {
  if (Buffer.byteLength(value) > MAX_VALUE_SIZE_BYTES)
    throw new Error(`row too big for CursorWindow: ${key}`);
}

/**
 * AsyncStorage with Android's limits. Each call is one transaction.
 * Pass the `entries` of an earlier instance to simulate a restart.
 */
export function createFakeStorage(initialEntries = []) {
  const storage = {
    entries: new Map(initialEntries),
    /** Every call so far, failed ones included: `{ method, keys }`. */
    operations: [],
    isReadFailing: false,
    isWriteFailing: false,
    /** Awaited before each call takes effect. It throws to fail the call, or stays pending to delay it. */
    beforeOperation: null,

    async getAllKeys() {
      await beginOperation('getAllKeys', [], 'isReadFailing');
      return [...storage.entries.keys()];
    },
    async getMany(keys) {
      await beginOperation('getMany', keys, 'isReadFailing');
      for (const key of keys) assertValueSize(key, storage.entries.get(key) ?? '');
      return Object.fromEntries(keys.map((key) => [key, storage.entries.get(key) ?? null]));
    },
    async setMany(entries) {
      await beginOperation('setMany', Object.keys(entries), 'isWriteFailing');
      for (const [key, value] of Object.entries(entries)) assertValueSize(key, value);
      for (const [key, value] of Object.entries(entries)) storage.entries.set(key, value);
    },
    async removeMany(keys) {
      await beginOperation('removeMany', keys, 'isWriteFailing');
      for (const key of keys) storage.entries.delete(key);
    },

    getWriteOperations() {
      return storage.operations.filter(({ method }) => method === 'setMany' || method === 'removeMany');
    },
  };

  async function beginOperation(method, keys, failureFlag) {
    const operation = { method, keys };
    storage.operations.push(operation);
    await storage.beforeOperation?.(operation);
    if (storage[failureFlag]) throw new Error(`${method} failed: ${failureFlag} is set`);
    assertKeyCount(keys);
  }

  return storage;
}
