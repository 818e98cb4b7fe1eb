import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { User } from './users';

/** A GET, or a POST of `body`. Unlike the app's client, it has no timeout of its own. */
export function sendRequest(url: string, { token }: User, body?: object): Promise<Response> {
  return fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Opens and authenticates a socket that, unlike the app's, does not reconnect. */
export async function openSocket(apiUrl: string, { token }: User) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/events`);
  const eventTypes: string[] = [];
  socket.on('message', (data: Buffer) => {
    eventTypes.push((JSON.parse(data.toString()) as { type: string }).type);
  });
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { socket, eventTypes, closeCode };
}
