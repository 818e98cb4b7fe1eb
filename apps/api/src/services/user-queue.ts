import { isDatabaseUnavailable } from '../db/errors';

/**
 * Runs one task at a time for each user, within this process. A write that would block on a row
 * lock waits here, without a connection, so one locked user occupies one connection of the pool.
 * Correctness rests on the row locks alone, which also hold across instances.
 */
export class UserQueue {
  private readonly runningTasks = new Map<string, Promise<unknown>>();

  async runExclusively<Result>(userIds: string[], task: () => Promise<Result>): Promise<Result> {
    for (let blocker = this.findTask(userIds); blocker; blocker = this.findTask(userIds)) {
      // A waiting task shares the blocker's timeout. Otherwise the timeouts would add up.
      await blocker.catch((error: unknown) => {
        if (isDatabaseUnavailable(error)) throw error;
      });
    }
    const result = task().finally(() => userIds.forEach((id) => this.runningTasks.delete(id)));
    for (const id of userIds) this.runningTasks.set(id, result);
    return result;
  }

  private findTask(userIds: string[]): Promise<unknown> | undefined {
    return userIds.map((id) => this.runningTasks.get(id)).find((task) => task !== undefined);
  }
}
