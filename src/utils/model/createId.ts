import { v7 as createUuid } from 'uuid';

const UUID_SIZE_BYTES = 16;

/** React Native has no `crypto.getRandomValues`. Record ids are not secrets, so `Math.random` is enough. */
function generateRandomBytes(): Uint8Array {
  return new Uint8Array(UUID_SIZE_BYTES).map(() => Math.random() * 256);
}

export function createId(): string {
  return createUuid({ rng: generateRandomBytes });
}
