import { networkInterfaces } from 'node:os';
import { prepareDatabase } from '../stack/database';
import { MOBILE_DIRECTORY } from '../stack/paths';
import { createBackendCommands, runUntilFirstExit } from '../stack/processes';
import { runScript } from '../stack/runScript';
import { readDevSettings } from '../stack/settings';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

runScript(async () => {
  const settings = readDevSettings();
  await prepareDatabase(settings.databaseUrl);

  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${findLanAddress() ?? '127.0.0.1'}:${settings.apiPort}`;
  console.log(`The app reaches the API at ${apiUrl}. Set EXPO_PUBLIC_API_URL to change that.`);

  await runUntilFirstExit([
    ...createBackendCommands({ ...settings, apiHost: '0.0.0.0' }),
    {
      name: 'expo',
      command: `expo start --port ${settings.metroPort}`,
      cwd: MOBILE_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
      // Expo shows its QR code and reads keys only when it has the terminal.
      raw: true,
    },
  ]);
});
