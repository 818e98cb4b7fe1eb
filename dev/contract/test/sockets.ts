import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** Opens `/events` and sends `firstMessage`. `eventTypes` grows as events arrive. */
export async function openSocket(apiUrl, firstMessage) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/events`);
  onTestFinished(() => socket.terminate());
  const eventTypes = [];
  socket.on('message', (data) => eventTypes.push(JSON.parse(data).type));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify(firstMessage));
  return { socket, eventTypes, closeCode };
}

/** Resolves once the server has answered the authentication. */
export async function subscribeUser(apiUrl, { token }) {
  const subscription = await openSocket(apiUrl, { type: 'authenticate', token });
  await once(subscription.socket, 'message');
  return subscription;
}
