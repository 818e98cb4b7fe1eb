import { prepareBrowserApp } from '../stack/browserApp';
import { prepareDatabase } from '../stack/database';
import { createBackendCommands, runUntilFirstExit } from '../stack/processes';
import { runScript } from '../stack/runScript';
import { readDevSettings } from '../stack/settings';

runScript(async () => {
  const settings = readDevSettings();
  await prepareDatabase(settings.databaseUrl);
  await runUntilFirstExit([...createBackendCommands(settings), await prepareBrowserApp(settings)]);
});
