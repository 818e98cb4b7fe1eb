import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** Opens a socket to a listening app, and records its event types and close code. */
export async function openSocket(app) {
  const socket = new WebSocket(`${app.listeningOrigin.replace('http', 'ws')}/events`);
  const eventTypes = [];
  socket.on('message', (data) => eventTypes.push(JSON.parse(String(data)).type));
  const closeCode = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return {
    socket,
    eventTypes,
    closeCode,
    authenticate: (token) => socket.send(JSON.stringify({ type: 'authenticate', token })),
    waitForEvent: (type) => expect.poll(() => eventTypes).toContain(type),
  };
}

export async function subscribeToEvents(app, token: string) {
  const connection = await openSocket(app);
  connection.authenticate(token);
  await connection.waitForEvent('ready');
  return connection;
}
