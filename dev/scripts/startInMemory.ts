import { parseArgs } from 'node:util';
import { buildMemoryServer } from '../memory/buildMemoryServer';
import { dropConnection, SWITCHES_PATH } from '../memory/switches';
import { createUser } from '../resilience/users';
import { prepareBrowserApp } from '../stack/browserApp';
import { preparePhoneApp } from '../stack/phoneApp';
import { runUntilFirstExit } from '../stack/processes';
import { runScript } from '../stack/runScript';
import { getLoopbackUrl, readDevSettings } from '../stack/settings';

// A trip needs a second participant, and this server has no guests.
const SAMPLE_FRIEND_NAMES = ['Bea', 'Cal'];

runScript(async () => {
  const { values } = parseArgs({ options: { browser: { type: 'boolean' } } });
  const settings = readDevSettings();
  const apiUrl = getLoopbackUrl(settings.apiPort);
  const { app, switches } = await buildMemoryServer();
  await app.listen({ host: values.browser ? '127.0.0.1' : '0.0.0.0', port: settings.apiPort });

  for (const name of SAMPLE_FRIEND_NAMES) {
    const { inviteCode } = await createUser(apiUrl, name);
    console.log(`Add ${name} as a friend with the code ${inviteCode}.`);
  }
  console.log(`Switches: ${JSON.stringify(switches)}. To change one:`);
  console.log(`  curl -X PATCH --json '{"isOffline":true}' ${apiUrl}${SWITCHES_PATH}`);

  const appCommand = values.browser
    ? await prepareBrowserApp(settings, async (request, reply) => {
        // The gateway would otherwise answer a dropped connection with a 500 of its own.
        if (switches.isOffline && request.url.startsWith('/api/')) dropConnection(reply);
      })
    : preparePhoneApp(settings);
  await runUntilFirstExit([appCommand]);
});
