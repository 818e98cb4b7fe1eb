import pLimit from 'p-limit';

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one further run, so each
 * call resolves after a run that started later than the call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const runExclusively = pLimit(1);
  let nextRun: Promise<Result> | null = null;

  return () => {
    nextRun ??= runExclusively(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
