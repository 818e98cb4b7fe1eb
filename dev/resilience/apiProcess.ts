import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import apiPackage from '../../apps/api/package.json';
import { API_DIRECTORY } from '../stack/paths';
import { getLoopbackUrl } from '../stack/settings';
import { findFreePort } from './findFreePort';

const HEALTH_POLL_INTERVAL_MS = 100;

/** The heap limit that `npm start` and the container image use. */
function getHeapLimitOption(): string {
  const [option] = /--max-old-space-size=\d+/.exec(apiPackage.scripts.start) ?? [];
  if (!option) throw new Error('The start script of apps/api has no --max-old-space-size');
  return option;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function buildApi(outputDirectory: string): Promise<void> {
  const buildArguments = ['run', 'build', '--', `--outdir=${outputDirectory}`];
  await promisify(execFile)('npm', buildArguments, { cwd: API_DIRECTORY });
}

/** The production build as a child process on a free loopback port, which it keeps across restarts. */
export async function createApiProcess(databaseUrl: string) {
  const port = await findFreePort();
  const url = getLoopbackUrl(port);
  let child: ChildProcess | undefined;

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );

  async function spawnServer(scriptPath: string) {
    child = spawn(process.execPath, [getHeapLimitOption(), scriptPath], {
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

  /** Builds into a directory of its own, so that test files can run in parallel. */
  async function start() {
    const outputDirectory = path.join(API_DIRECTORY, 'dist', `port-${port}`);
    try {
      await buildApi(outputDirectory);
      await spawnServer(path.join(outputDirectory, 'server.js'));
    } finally {
      await rm(outputDirectory, { recursive: true, force: true });
    }
  }

  /** Resolves to the exit code, which is null when `signal` itself ended the process. */
  async function kill(signal: 'SIGKILL' | 'SIGTERM' = 'SIGKILL') {
    if (child && isRunning(child)) {
      child.kill(signal);
      await once(child, 'exit');
    }
    return child?.exitCode;
  }

  return { url, port, start, kill, isHealthy };
}
