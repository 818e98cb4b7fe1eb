import { isDatabaseUnavailable } from '../db/errors';

/** A waiting task shares its predecessor's timeout. Otherwise the timeouts would add up. */
function rethrowIfUnavailable(error: unknown): void {
  if (isDatabaseUnavailable(error)) throw error;
}

/**
 * Runs one task at a time for each user, within this process. A write that would block on a row
 * lock waits here, without a connection, so one locked user occupies one connection of the pool.
 * Correctness rests on the row locks alone, which also hold across instances.
 */
export class UserQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  /** Queues for the users one at a time in id order, as the row locks do, so no task starves. */
  runExclusively<Result>(userIds: string[], task: () => Promise<Result>): Promise<Result> {
    const [firstId, ...otherIds] = [...new Set(userIds)].sort();
    if (firstId === undefined) return task();
    return this.enqueueTask(firstId, () => this.runExclusively(otherIds, task));
  }

  private enqueueTask<Result>(userId: string, task: () => Promise<Result>): Promise<Result> {
    const result = Promise.resolve(this.lastTasks.get(userId))
      .catch(rethrowIfUnavailable)
      .then(task)
      .finally(() => {
        if (this.lastTasks.get(userId) === result) this.lastTasks.delete(userId);
      });
    this.lastTasks.set(userId, result);
    return result;
  }
}
