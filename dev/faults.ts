/** Failures that the stand-in services simulate. They read the object on every call, so it can change live. */
export type Faults = {
  /** Count of storage writes that still succeed. At 0, every write rejects. */
  failWritesAfter: number | null;
  /** Added to each storage write and file write. */
  writeDelayMs: number;
  /** Added to each storage read and file read. */
  readDelayMs: number;
  /** How the stored workspace appears when it is read. The stored data does not change. */
  workspace: 'unreadable' | 'damaged' | 'newer' | null;
  /** Storage writes and file writes reject, and the free space is 0. */
  diskFull: boolean;
};

declare global {
  interface Window {
    previewFaults: Faults;
  }
}

const WORKSPACE_FAULTS = ['unreadable', 'damaged', 'newer'] as const;

export function parseFaults(parameters: URLSearchParams): Faults {
  return {
    failWritesAfter: parameters.has('failWritesAfter') ? Number(parameters.get('failWritesAfter')) : null,
    writeDelayMs: Number(parameters.get('writeDelayMs')),
    readDelayMs: Number(parameters.get('readDelayMs')),
    workspace: WORKSPACE_FAULTS.find((fault) => fault === parameters.get('workspace')) ?? null,
    diskFull: parameters.has('diskFull'),
  };
}

async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function simulateReadFaults(faults: Faults): Promise<void> {
  return waitForDelay(faults.readDelayMs);
}

export async function simulateWriteFaults(faults: Faults): Promise<void> {
  await waitForDelay(faults.writeDelayMs);
  if (faults.diskFull) throw new Error('Simulated write failure: diskFull is true');
}
