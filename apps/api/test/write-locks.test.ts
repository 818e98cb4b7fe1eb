import { setTimeout } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import { UserQueue } from '../src/services/user-queue';
import { runWrite } from '../src/services/writes';
import { useTestApp } from './support/app';
import { buildTrip, createTrip } from './support/fixtures';
import { lockUserRow } from './support/locks';
import { addFriend, createFriends, createUser, expectSuccess } from './support/users';

const app = await useTestApp();

/** More than the pool's connections. */
const WRITE_COUNT = 12;

describe("writes that wait for one user's lock", () => {
  test.each([1, WRITE_COUNT])(
    'leave the pool to other users, from %i writers',
    async (writerCount) => {
      const lockedUser = await createUser(app);
      const writers = [];
      for (let index = 0; index < writerCount; index++) {
        writers.push(await createUser(app));
        await addFriend(writers[index], lockedUser);
      }
      const [a, b] = await createFriends(app, 2);

      const lock = await lockUserRow(app, lockedUser.id);
      const waitingWrites = Array.from({ length: WRITE_COUNT }, (_, index) => {
        const writer = writers[index % writerCount];
        return writer.post('/trips', buildTrip(writer, [lockedUser]));
      });
      await lock.waitForWaiters(1);
      await createTrip(a, [b]);
      expect(await lock.countWaiters()).toBe(1);

      await lock.release();
      (await Promise.all(waitingWrites)).forEach(expectSuccess);
    },
  );
});

describe('UserQueue', () => {
  test('runs a waiting task after its blocker throws', async () => {
    const queue = new UserQueue();
    const results = await Promise.allSettled([
      queue.runExclusively(['a', 'b'], () => Promise.reject(new Error('Refused'))),
      queue.runExclusively(['b'], async () => 'done'),
    ]);
    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
  });

  test('runs a task with two users while each of them has a steady stream of tasks', async () => {
    const queue = new UserQueue();
    let remainingCount = 100;
    async function runTasks(userId, durationMs) {
      while (remainingCount-- > 0)
        await queue.runExclusively([userId], () => setTimeout(durationMs));
    }
    const streams = [runTasks('a', 2), runTasks('a', 2), runTasks('b', 3), runTasks('b', 3)];

    const remainingCountAtRun = await queue.runExclusively(['a', 'b'], async () => remainingCount);
    await Promise.all(streams);

    expect(remainingCountAtRun).toBeGreaterThan(50);
  });

  test('fails a waiting task when its blocker finds the database unavailable', async () => {
    const queue = new UserQueue();
    const reason = new Error('Connection terminated unexpectedly');
    const results = await Promise.allSettled([
      queue.runExclusively(['a'], () => Promise.reject(reason)),
      queue.runExclusively(['a'], async () => 'done'),
    ]);
    expect(results).toMatchObject([{ reason }, { reason }]);
  });
});

describe('runWrite', () => {
  test('also locks a user who is added between the first read and the locks', async () => {
    const [a, b] = await createFriends(app, 2);
    const listOtherIds = vi.fn().mockResolvedValueOnce([]).mockResolvedValue([b.id]);
    const lockedIds = await runWrite(app.db, { userId: a.id }, listOtherIds, async (write) => [
      ...write.lockedUsers.keys(),
    ]);
    expect(lockedIds).toEqual([a.id, b.id]);
  });

  test('gives a write one change sequence', async () => {
    const { id: userId } = await createUser(app);
    const [first, second] = await runWrite(app.db, { userId }, [], async (write) => [
      await write.getChangeSequence(),
      await write.getChangeSequence(),
    ]);
    expect(second).toBe(first);
  });
});
