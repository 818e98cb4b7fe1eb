import { describeSeedFailure } from '../seed/describeSeedFailure';
import { seedDemoGroup } from '../seed/seedDemoGroup';
import { runScript } from '../stack/runScript';
import { getLoopbackUrl, readDevSettings } from '../stack/settings';

runScript(async () => {
  const apiUrl = getLoopbackUrl(readDevSettings().apiPort);
  const { logins, tripCount, hasPolylines } = await seedDemoGroup(apiUrl).catch(
    (error: unknown) => {
      throw new Error(describeSeedFailure(apiUrl, error), { cause: error });
    },
  );

  console.log(`Created a demo group with ${tripCount} trips.`);
  if (!hasPolylines) console.log('The geo server found no roads, so distances are manual.');
  console.table(Object.values(logins), ['displayName', 'recoveryCode', 'inviteCode']);
  console.log('To sign in, choose "Continue with a recovery code" on the first screen.');
});
