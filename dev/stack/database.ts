import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { Client, escapeIdentifier } from 'pg';
import { API_DIRECTORY } from './paths';
import { replaceDatabaseName } from './settings';

const CONNECTION_TIMEOUT_MS = 5000;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withMaintenanceClient(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<unknown>,
) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:port/pitsplit.',
    );
  });
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseUrl: string) {
  const databaseName = escapeIdentifier(getDatabaseName(databaseUrl));
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  );
}

/** Creates the database at `databaseUrl` unless it exists, then applies the API's migrations. */
export async function prepareDatabase(databaseUrl: string) {
  if (!existsSync(path.join(API_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix apps/api");
  }

  const databaseName = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });

  execSync('npm run --silent db:migrate', {
    cwd: API_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: 'inherit',
  });
}
