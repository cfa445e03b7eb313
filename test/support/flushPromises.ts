import { setImmediate } from 'node:timers';

/** Runs pending promise callbacks but no fake timer, as Android does in the background. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
