import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import type { TestProject } from 'vitest/node';
import { findFreePort } from '../resilience/findFreePort';
import { dropDatabase, prepareDatabase } from '../stack/database';
import { createBackendCommands } from '../stack/processes';
import { getLoopbackUrl, readDevSettings, replaceDatabaseName } from '../stack/settings';

const POLL_INTERVAL_MS = 200;

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Global setup of the `api` project: the API on a new database, and the geo server. */
export default async function startRealApi(project: TestProject) {
  const [apiPort, geoPort] = await Promise.all([findFreePort(), findFreePort()]);
  const apiUrl = getLoopbackUrl(apiPort);
  const databaseName = `pitsplit_contract_${apiPort}`;
  const databaseUrl = replaceDatabaseName(readDevSettings().databaseUrl, databaseName);
  await prepareDatabase(databaseUrl);

  const { commands, result } = concurrently(
    createBackendCommands({
      databaseUrl,
      apiPort,
      geoPort,
      apiCommand: 'tsx src/server.ts',
      // Every test user connects from the same address.
      apiEnvironment: { RATE_LIMIT_MULTIPLIER: '1000' },
    }),
    { killOthersOn: ['success', 'failure'] },
  );
  const exit = Promise.allSettled([result]);

  async function stopServers() {
    for (const command of commands) command.kill();
    await exit;
    await dropDatabase(databaseUrl);
  }

  for (const url of [`${apiUrl}/health`, `${getLoopbackUrl(geoPort)}/status`]) {
    while (!(await isResponding(url))) {
      if (commands.some(({ exited }) => exited)) {
        await stopServers();
        throw new Error(`A server exited before ${url} answered`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
  project.provide('apiUrl', apiUrl);
  return stopServers;
}
