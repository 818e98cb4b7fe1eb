import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './findFreePort';

const runFile = promisify(execFile);

async function readOutput(file: string, ...args: string[]): Promise<string> {
  return (await runFile(file, args)).stdout.trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the postgres user. */
async function findClusterOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(await readOutput('id', '-u', 'postgres')),
    gid: Number(await readOutput('id', '-g', 'postgres')),
  };
}

/** A private PostgreSQL cluster in a temporary directory, which a test may crash. */
export async function createPostgresCluster() {
  const binaryDirectory = await readOutput('pg_config', '--bindir');
  const directory = await mkdtemp(path.join(tmpdir(), 'pitsplit-cluster-'));
  const port = await findFreePort();
  const owner = await findClusterOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  let isRunning = false;

  const runTool = (name: string, ...args: string[]) =>
    runFile(path.join(binaryDirectory, name), ['--pgdata=data', ...args], {
      ...owner,
      cwd: directory,
      env: { ...process.env, LC_ALL: 'C' },
    });

  async function start() {
    const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
    await runTool('pg_ctl', 'start', '--wait', '--log=server.log', `--options=${options}`);
    isRunning = true;
  }

  /** `immediate` skips the shutdown checkpoint, so the next start runs crash recovery. */
  async function stop(mode: 'fast' | 'immediate') {
    await runTool('pg_ctl', 'stop', '--wait', `--mode=${mode}`);
    isRunning = false;
  }

  async function destroy() {
    if (isRunning) await stop('immediate');
    await rm(directory, { recursive: true });
  }

  await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  return { databaseUrl: `postgres://postgres@127.0.0.1:${port}/pitsplit`, start, stop, destroy };
}
