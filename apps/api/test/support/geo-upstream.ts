import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { afterAll, beforeEach, vi } from 'vitest';

/** Starts a loopback server that takes the role of Valhalla or Photon for one test file. */
export async function startStubUpstream() {
  const handler = vi.fn<(request: FastifyRequest, reply: FastifyReply) => unknown>();
  const server = Fastify({ forceCloseConnections: true });
  server.all('*', (request, reply) => handler(request, reply));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  beforeEach(() => void handler.mockReset());
  afterAll(() => server.close());

  return {
    url,
    handler,
    setResponse(status: number, body: unknown) {
      handler.mockImplementation((_request, reply) => reply.code(status).send(body));
    },
    getRequests: () => handler.mock.calls.map(([request]) => request),
  };
}
