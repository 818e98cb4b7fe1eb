import { execFile } from 'node:child_process';
import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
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
  const databaseUrl = `postgres://postgres@127.0.0.1:${port}/pitsplit`;
  let isRunning = false;
  const frozenProcessIds: number[] = [];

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

  function freezeProcess(processId: number) {
    process.kill(processId, 'SIGSTOP');
    frozenProcessIds.push(processId);
  }

  /** Sends SIGSTOP to the postmaster first, so that it starts no process while the others stop. */
  async function freeze() {
    const client = new Client(databaseUrl);
    await client.connect();
    freezeProcess(parseInt(await readFile(path.join(directory, 'data/postmaster.pid'), 'utf8')));
    const { rows } = await client.query<{ pid: number }>(
      'select pid from pg_stat_activity where pid <> pg_backend_pid()',
    );
    await client.end();
    // A process that has exited since remains a zombie of the stopped postmaster.
    for (const { pid } of rows) freezeProcess(pid);
  }

  /** Continues the postmaster last, so that it reaps no process that is still to be signalled. */
  function unfreeze() {
    for (const processId of frozenProcessIds.splice(0).reverse())
      process.kill(processId, 'SIGCONT');
  }

  async function destroy() {
    unfreeze();
    if (isRunning) await stop('immediate');
    await rm(directory, { recursive: true });
  }

  await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  return { databaseUrl, port, start, stop, freeze, unfreeze, destroy };
}
