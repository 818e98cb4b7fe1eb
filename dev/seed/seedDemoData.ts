import { BADGE_KEYS } from '@pitsplit/shared';
import * as api from '@/lib/api/generated';
import type { User } from '../resilience/users';
import { seedCarpool, seedRoadTrip } from './groups';
import { recordSettlements } from './settlements';
import { logRegularTrips, logSpecialTrips } from './trips';
import { createDemoUsers } from './users';

/** Marks the badges as celebrated, so that the first screen after a login is the ledger. */
async function createLogin({ client, userId, ...user }: User) {
  await api.markBadgesCelebrated({ client, body: { badgeKeys: [...BADGE_KEYS] } });
  const { data } = await api.createRecoveryCode({ client });
  return { id: userId, ...user, recoveryCode: data.recoveryCode };
}

/** Creates new users and their history through the API at `apiUrl`. Existing accounts are never changed. */
export async function seedDemoData(apiUrl: string) {
  const demoUsers = await createDemoUsers(apiUrl);
  const regularTripCount = await logRegularTrips(demoUsers);
  const specialTrips = await logSpecialTrips(demoUsers);
  await recordSettlements(demoUsers);
  await seedRoadTrip(demoUsers);
  await seedCarpool(demoUsers);

  const { ace, bea, cal, max, zoe } = demoUsers.users;
  return {
    logins: {
      ace: await createLogin(ace),
      bea: await createLogin(bea),
      cal: await createLogin(cal),
      max: await createLogin(max),
      zoe: await createLogin(zoe),
    },
    guest: demoUsers.guest,
    specialTrips,
    tripCount: regularTripCount + Object.keys(specialTrips).length,
    hasPolylines: Object.values(demoUsers.setups).every(({ route }) => route.polyline !== null),
  };
}
