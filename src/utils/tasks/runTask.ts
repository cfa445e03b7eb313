/** Long work as a generator. It yields its progress, from 0 to 1, at least every few milliseconds. */
export type Task<Result> = Generator<number, Result, void>;

export type TaskOptions = {
  onProgress?: (progress: number) => void;
  signal?: Pick<AbortSignal, 'aborted'>;
};

export type TaskOutcome<Result> = { status: 'completed'; result: Result } | { status: 'cancelled' };

/** Leaves time in a 16 ms frame to answer a touch. */
const TIME_SLICE_MS = 12;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in time slices. Between slices it reports progress and checks `signal`. */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<TaskOutcome<Result>> {
  while (!signal?.aborted) {
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) return { status: 'completed', result: step.value };

    onProgress?.(step.value);
    await yieldToEventLoop();
  }
  return { status: 'cancelled' };
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
