import { useCallback, useRef } from 'react';

import { useRunAction } from '../shell/use-run-action';

type Task = () => Promise<void>;

/**
 * Returns a function that runs tasks one at a time. Of those submitted during a run, only the last
 * one runs, so that a gesture never builds a backlog.
 */
export function useLatestTask(): (task: Task) => void {
  const runAction = useRunAction();
  const nextTaskRef = useRef<Task | null>(null);
  const isRunningRef = useRef(false);
  return useCallback(
    (task) => {
      nextTaskRef.current = task;
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      runAction(async () => {
        try {
          while (nextTaskRef.current) {
            const currentTask = nextTaskRef.current;
            nextTaskRef.current = null;
            await currentTask();
          }
        } finally {
          isRunningRef.current = false;
        }
      });
    },
    [runAction],
  );
}
