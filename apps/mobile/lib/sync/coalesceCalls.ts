import pLimit from 'p-limit';

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one further run, so each
 * call resolves after a run that started later than the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusively = pLimit(1);
  let nextRun: Promise<void> | null = null;

  return () => {
    nextRun ??= runExclusively(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
