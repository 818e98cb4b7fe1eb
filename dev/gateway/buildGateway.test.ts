import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { buildGateway } from './buildGateway';

const LOOPBACK = { host: '127.0.0.1', port: 0 };

let api, gateway, gatewayUrl, exportDirectory;

beforeAll(async () => {
  api = Fastify();
  await api.register(websocket);
  api.post('/echo', async (request) => request.body);
  api.get('/events', { websocket: true }, (socket) => {
    socket.on('message', (message) => socket.send(`received ${message}`));
  });

  exportDirectory = await mkdtemp(path.join(tmpdir(), 'gateway-'));
  await writeFile(path.join(exportDirectory, 'index.html'), 'app page');

  gateway = await buildGateway(await api.listen(LOOPBACK), { exportDirectory });
  gatewayUrl = await gateway.listen(LOOPBACK);
});

afterAll(async () => {
  await gateway.close();
  await api.close();
  await rm(exportDirectory, { recursive: true });
});

test('forwards a request under /api to the API, without the prefix', async () => {
  const response = await gateway.inject({ method: 'POST', url: '/api/echo', body: { id: 1 } });
  expect(response.json()).toEqual({ id: 1 });
});

test("keeps the API's 404", async () => {
  expect((await gateway.inject('/api/unknown')).statusCode).toBe(404);
});

test('forwards WebSocket messages in both directions', async () => {
  const socket = new WebSocket(`${gatewayUrl}/api/events`);
  await once(socket, 'open');
  socket.send('ping');
  const [message] = await once(socket, 'message');
  socket.close();
  expect(String(message)).toBe('received ping');
});

test("serves the app's page for a client-side route", async () => {
  const response = await gateway.inject('/trips/123');
  expect([response.statusCode, response.body]).toEqual([200, 'app page']);
});
