import { buildGateway } from '../gateway/buildGateway';
import { prepareDatabase } from '../stack/database';
import {
  createBackendCommands,
  createBrowserMetroCommand,
  runUntilFirstExit,
} from '../stack/processes';
import { runScript } from '../stack/runScript';
import { getLoopbackUrl, readDevSettings } from '../stack/settings';

runScript(async () => {
  const settings = readDevSettings();
  await prepareDatabase(settings.databaseUrl);

  const gateway = await buildGateway(getLoopbackUrl(settings.apiPort), {
    metroUrl: `http://localhost:${settings.metroPort}`,
  });
  const appUrl = await gateway.listen({ host: '127.0.0.1', port: settings.gatewayPort });
  console.log(`Open ${appUrl} in a browser once Metro has started.`);

  await runUntilFirstExit([
    ...createBackendCommands(settings),
    createBrowserMetroCommand(settings.metroPort),
  ]);
});
