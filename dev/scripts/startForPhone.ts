import { prepareDatabase } from '../stack/database';
import { preparePhoneApp } from '../stack/phoneApp';
import { createBackendCommands, runUntilFirstExit } from '../stack/processes';
import { runScript } from '../stack/runScript';
import { readDevSettings } from '../stack/settings';

runScript(async () => {
  const settings = readDevSettings();
  await prepareDatabase(settings.databaseUrl);
  await runUntilFirstExit([
    ...createBackendCommands({ ...settings, apiHost: '0.0.0.0' }),
    preparePhoneApp(settings),
  ]);
});
