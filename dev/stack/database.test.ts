import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from 'vitest';
import { prepareDatabase } from './database';

test('names the address and the fix in one line when PostgreSQL does not answer', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `127.0.0.1:${server.address().port}`;

  await expect(prepareDatabase(`postgres://user:secret@${address}/pitsplit`)).rejects.toThrow(
    new RegExp(`^Cannot connect to PostgreSQL at ${address} .* set DATABASE_URL=.*$`),
  );
  server.close();
});
