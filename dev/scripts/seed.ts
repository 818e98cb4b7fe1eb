import { describeSeedFailure } from '../seed/describeSeedFailure';
import { seedDemoData } from '../seed/seedDemoData';
import { runScript } from '../stack/runScript';
import { getLoopbackUrl, readDevSettings } from '../stack/settings';

runScript(async () => {
  const apiUrl = getLoopbackUrl(readDevSettings().apiPort);
  const { logins, tripCount, hasPolylines } = await seedDemoData(apiUrl).catch((error: unknown) => {
    throw new Error(describeSeedFailure(apiUrl, error), { cause: error });
  });

  console.log(`Created demo users with a road trip, a carpool and ${tripCount} other trips.`);
  if (!hasPolylines) console.log('The geo server found no roads, so distances are manual.');
  console.table(Object.values(logins), ['displayName', 'recoveryCode', 'inviteCode']);
  console.log('To sign in, choose "Continue with a recovery code" on the first screen.');
});
