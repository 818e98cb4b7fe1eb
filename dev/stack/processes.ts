import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { API_DIRECTORY, DEV_DIRECTORY } from './paths';
import { getLoopbackUrl } from './settings';

interface BackendOptions {
  databaseUrl: string;
  apiPort: number;
  geoPort: number;
  apiHost?: string;
  apiCommand?: string;
  apiEnvironment?: Record<string, string>;
}

/** The API and the geo server that it uses for routing and search. */
export function createBackendCommands({
  databaseUrl,
  apiPort,
  geoPort,
  apiHost = '127.0.0.1',
  apiCommand = 'npm run --silent dev',
  apiEnvironment,
}: BackendOptions): ConcurrentlyCommandInput[] {
  return [
    { name: 'geo', command: 'tsx geo/server.ts', cwd: DEV_DIRECTORY, env: { GEO_PORT: geoPort } },
    {
      name: 'api',
      command: apiCommand,
      cwd: API_DIRECTORY,
      env: {
        DATABASE_URL: databaseUrl,
        HOST: apiHost,
        PORT: apiPort,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        VALHALLA_URL: getLoopbackUrl(geoPort),
        PHOTON_URL: getLoopbackUrl(geoPort),
        OPERATOR_NAME: 'PitSplit Dev',
        SUPPORT_CONTACT: 'support@pitsplit.example',
        ...apiEnvironment,
      },
    },
  ];
}

/** Metro for the browser entry point. */
export function createBrowserMetroCommand(metroPort: number): ConcurrentlyCommandInput {
  return {
    name: 'metro',
    command: `expo start --localhost --port ${metroPort}`,
    cwd: DEV_DIRECTORY,
  };
}

/** Runs the commands until the first one exits, then stops the others and exits this process. */
export async function runUntilFirstExit(commands: ConcurrentlyCommandInput[]): Promise<never> {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  process.exit(exitCode);
}
