import type { ConcurrentlyCommandInput } from 'concurrently';
import type { onRequestAsyncHookHandler } from 'fastify';
import { buildGateway } from '../gateway/buildGateway';
import { createBrowserMetroCommand } from './processes';
import { getLoopbackUrl } from './settings';

/** Starts the gateway, and returns the command that runs Metro behind it. */
export async function prepareBrowserApp(
  ports: { apiPort: number; gatewayPort: number; metroPort: number },
  onRequest?: onRequestAsyncHookHandler,
): Promise<ConcurrentlyCommandInput> {
  const gateway = await buildGateway(getLoopbackUrl(ports.apiPort), {
    metroUrl: `http://localhost:${ports.metroPort}`,
  });
  if (onRequest) gateway.addHook('onRequest', onRequest);
  const appUrl = await gateway.listen({ host: '127.0.0.1', port: ports.gatewayPort });
  console.log(`Open ${appUrl} in a browser once Metro has started.`);
  return createBrowserMetroCommand(ports.metroPort);
}
