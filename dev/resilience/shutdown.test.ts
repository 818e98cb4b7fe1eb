import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openSocket } from './requests';
import { startStack } from './stack';
import { createUser } from './users';

// The server exits with 1 if it has not closed 10 s after SIGTERM.

const BODY = JSON.stringify({ displayName: 'Renamed' });

let stack;
let user;

beforeAll(async () => {
  stack = await startStack();
  user = await createUser(stack.api.url, 'Ace');
});

beforeEach(async () => {
  if (!(await stack.api.isHealthy())) await stack.api.start();
});

afterAll(() => stack?.destroy());

async function openConnection() {
  const connection = connect(stack.api.port, '127.0.0.1');
  onTestFinished(() => void connection.destroy());
  await once(connection, 'connect');
  return connection.setEncoding('utf8');
}

/** Resolves once the server is waiting for BODY. */
async function sendRequestHeaders() {
  const connection = await openConnection();
  const lines = [
    'PATCH /me HTTP/1.1',
    'host: localhost',
    `authorization: Bearer ${user.token}`,
    'content-type: application/json',
    `content-length: ${BODY.length}`,
    'expect: 100-continue',
  ];
  connection.write(`${lines.join('\r\n')}\r\n\r\n`);
  await once(connection, 'data');
  return connection;
}

test('SIGTERM exits with 0 although a socket does not answer', async () => {
  const { socket } = await openSocket(stack.api.url, user);
  onTestFinished(() => socket.terminate());
  socket.pause();

  expect(await stack.api.kill('SIGTERM')).toBe(0);
});

test('SIGTERM exits with 0 although HTTP connections have stalled', async () => {
  await openConnection();
  await sendRequestHeaders();

  expect(await stack.api.kill('SIGTERM')).toBe(0);
});

test('SIGTERM lets a request in progress complete', async () => {
  const connection = await sendRequestHeaders();
  const exitCode = stack.api.kill('SIGTERM');
  await vi.waitUntil(async () => !(await stack.api.isHealthy()), { timeout: 10_000 });
  connection.write(BODY);

  expect(await once(connection, 'data')).toEqual([expect.stringContaining('200 OK')]);
  expect(await exitCode).toBe(0);
});
