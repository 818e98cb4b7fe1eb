import { execSync } from 'node:child_process';
import path from 'node:path';
import { buildGateway, type AppSource } from '../gateway/buildGateway';
import { dropDatabase, prepareDatabase } from '../stack/database';
import { DEV_DIRECTORY } from '../stack/paths';
import { createBackendCommands, runUntilFirstExit } from '../stack/processes';
import { runScript } from '../stack/runScript';
import { getLoopbackUrl, readTestSettings } from '../stack/settings';

function exportApp(outputDirectory: string): AppSource {
  execSync(`expo export --platform web --output-dir ${outputDirectory}`, {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
  });
  return { exportDirectory: path.join(DEV_DIRECTORY, outputDirectory) };
}

runScript(async () => {
  const { metroUrl, ...settings } = readTestSettings();
  await dropDatabase(settings.databaseUrl);
  await prepareDatabase(settings.databaseUrl);

  const appSource = metroUrl ? { metroUrl } : exportApp(`dist/${settings.gatewayPort}`);
  const gateway = await buildGateway(getLoopbackUrl(settings.apiPort), appSource);
  const appUrl = await gateway.listen({ host: '127.0.0.1', port: settings.gatewayPort });
  console.log(`Serving the app at ${appUrl}`);

  await runUntilFirstExit(
    createBackendCommands({
      ...settings,
      // No watch mode: a restart on a source change would fail the running test.
      apiCommand: 'tsx src/server.ts',
      // Every test user connects from the same address.
      apiEnvironment: { RATE_LIMIT_MULTIPLIER: '1000' },
    }),
  );
});
