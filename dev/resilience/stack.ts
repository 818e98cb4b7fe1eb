import { prepareDatabase } from '../stack/database';
import { createApiProcess } from './apiProcess';
import { startDatabaseProxy } from './databaseProxy';
import { createPostgresCluster } from './postgresCluster';

/** The API, connected through a proxy to a private cluster. The caller destroys it. */
export async function startStack() {
  const cluster = await createPostgresCluster();
  const proxy = await startDatabaseProxy(cluster.port);
  const proxyUrl = new URL(cluster.databaseUrl);
  proxyUrl.port = String(proxy.port);
  const api = await createApiProcess(proxyUrl.href);

  async function destroy() {
    await api.kill();
    proxy.close();
    await cluster.destroy();
  }

  try {
    await cluster.start();
    await prepareDatabase(cluster.databaseUrl);
    await api.start();
  } catch (error) {
    await destroy();
    throw error;
  }
  return { api, cluster, proxy, destroy };
}
