import type { Task } from './runTask';

const ITEMS_PER_STEP = 16;

/** Runs `task` as one phase of a larger task, mapping its progress to the interval from `start` to `end`. */
export function* scaleProgress<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** `Array.prototype.forEach` as a task. */
export function* visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Task<void> {
  for (let index = 0; index < items.length; index++) {
    visitItem(items[index] as Item, index);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) yield index / items.length;
  }
}

/** Runs the tasks in order, with an equal share of the progress. Each is created after the previous one ends. */
export function* runPhases(...createTasks: (() => Task<void>)[]): Task<void> {
  for (const [index, createTask] of createTasks.entries()) {
    yield* scaleProgress(createTask(), index / createTasks.length, (index + 1) / createTasks.length);
  }
}

/** Keeps the result of the first run to finish, so that overlapping runs also return the same object. */
export function memoizeTask<Result extends object>(createTask: () => Task<Result>): () => Task<Result> {
  let cachedResult: Result | undefined;
  return function* () {
    const result = cachedResult ?? (yield* createTask());
    cachedResult ??= result;
    return cachedResult;
  };
}
