import httpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

/** Where the app's pages come from: a running Metro server or the output of `expo export`. */
export type AppSource = { metroUrl: string } | { exportDirectory: string };

/** Serves the app and, under `/api`, the API from one origin, because the API allows no CORS. */
export async function buildGateway(apiUrl: string, appSource: AppSource) {
  const gateway = Fastify({ forceCloseConnections: true });

  await gateway.register(httpProxy, { upstream: apiUrl, prefix: '/api', websocket: true });

  if ('metroUrl' in appSource) {
    await gateway.register(httpProxy, { upstream: appSource.metroUrl, websocket: true });
  } else {
    await gateway.register(fastifyStatic, { root: appSource.exportDirectory });
    gateway.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  }

  return gateway;
}
