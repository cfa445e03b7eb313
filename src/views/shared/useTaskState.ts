import { useEffect, useState } from 'react';

import type { TaskOptions, TaskOutcome } from '../../utils/tasks/runTask';

export type TaskState<Result> =
  | { status: 'running'; progress: number }
  | { status: 'completed'; result: Result }
  | { status: 'failed'; error: unknown };

type StartTask<Result> = (options: TaskOptions) => Promise<TaskOutcome<Result>>;

const INITIAL_STATE = { status: 'running', progress: 0 } as const;

/** Runs `startTask`, which must be memoized. Unmounting, or a new `startTask`, cancels the run. */
export function useTaskState<Result>(startTask: StartTask<Result>): TaskState<Result> {
  const [run, setRun] = useState<{ startTask: StartTask<Result>; state: TaskState<Result> } | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const setState = (state: TaskState<Result>): void => {
      if (!signal.aborted) setRun({ startTask, state });
    };
    startTask({ signal, onProgress: (progress) => setState({ status: 'running', progress }) }).then(
      (outcome) => outcome.status === 'completed' && setState(outcome),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => abortController.abort();
  }, [startTask]);

  return run?.startTask === startTask ? run.state : INITIAL_STATE;
}
