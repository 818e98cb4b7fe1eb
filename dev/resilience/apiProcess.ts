import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { API_DIRECTORY } from '../stack/paths';
import { getLoopbackUrl } from '../stack/settings';
import { findFreePort } from './findFreePort';

const HEALTH_POLL_INTERVAL_MS = 100;

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** The real API as one child process on a free loopback port, which it keeps across restarts. */
export async function createApiProcess(databaseUrl: string) {
  const port = await findFreePort();
  const url = getLoopbackUrl(port);
  let child: ChildProcess | undefined;

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );

  async function start() {
    child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
      cwd: API_DIRECTORY,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        DATABASE_URL: databaseUrl,
        PORT: String(port),
        RATE_LIMIT_MULTIPLIER: '1000',
        LOG_LEVEL: 'fatal',
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    });
    while (!(await isHealthy())) {
      if (!isRunning(child)) throw new Error(`The API exited with code ${child.exitCode}`);
      await setTimeout(HEALTH_POLL_INTERVAL_MS);
    }
  }

  async function kill() {
    if (!child || !isRunning(child)) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  return { url, start, kill };
}
