import { once } from 'node:events';
import { get } from 'node:http';
import { beforeEach, expect, test, vi } from 'vitest';
import { encodeRows } from '../src/services/export/csv';
import { runExport } from '../src/services/export/run';
import { useTestApp } from './support/app';
import { queryRows } from './support/database';
import { createUser } from './support/users';

vi.mock('../src/services/export/csv', { spy: true });
vi.mock('../src/services/export/run', { spy: true });

const errorLines = [];
const app = await useTestApp({ LOG_LEVEL: 'error' }, { write: (line) => errorLines.push(line) });
await app.listen({ host: '127.0.0.1', port: 0 });

beforeEach(() => void vi.clearAllMocks());

/** Resolves, once the server has the request, to a function that disconnects its client. */
async function requestExport({ token }) {
  const callIndex = runExport.mock.calls.length;
  const headers = { authorization: `Bearer ${token}` };
  const request = get(`${app.listeningOrigin}/export`, { headers, agent: false });
  await expect.poll(() => runExport.mock.calls.length).toBe(callIndex + 1);
  const [, { signal }] = runExport.mock.calls[callIndex];
  return () => Promise.all([once(signal, 'abort'), once(request.destroy(), 'error')]);
}

/** Runs `task` while every export blocks on its first table, then waits for the exports to end. */
async function runWithExportsBlocked(task) {
  const blocker = await app.db.$client.connect();
  await blocker.query('begin; lock table settlements');
  await task();
  await blocker.query('rollback');
  blocker.release();
  await Promise.allSettled(runExport.mock.results.map(({ value }) => value));
}

async function countBlockedStatements() {
  const rows = await queryRows(
    app,
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length;
}

async function abandonRunningExport() {
  const user = await createUser(app);
  await runWithExportsBlocked(async () => {
    const disconnect = await requestExport(user);
    await expect.poll(countBlockedStatements).toBe(1);
    await disconnect();
  });
}

test('a running export reads no further batch after its client disconnects', async () => {
  await abandonRunningExport();
  expect(encodeRows).not.toHaveBeenCalled();
});

test('a cancelled export is not logged as an error', async () => {
  await abandonRunningExport();
  expect(errorLines).toEqual([]);
});

test('a queued export takes no connection after its client disconnects', async () => {
  const user = await createUser(app);
  const onAcquire = vi.fn();
  await runWithExportsBlocked(async () => {
    await requestExport(user);
    await expect.poll(countBlockedStatements).toBe(1);
    const disconnect = await requestExport(user);
    await disconnect();
    app.db.$client.once('acquire', onAcquire);
  });
  expect(onAcquire).not.toHaveBeenCalled();
});
