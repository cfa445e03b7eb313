import { useState } from 'react';

import type { TaskState } from '../shared/useTaskState';

/** Keeps the result of the last completed run on screen while the next run is in progress. */
export function useLatestResult<Result>(taskState: TaskState<Result>): Result | null {
  const [latestResult, setLatestResult] = useState<Result | null>(null);
  if (taskState.status === 'completed' && taskState.result !== latestResult)
    setLatestResult(taskState.result);
  return latestResult;
}
