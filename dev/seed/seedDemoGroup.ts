import { BADGE_KEYS } from '@pitsplit/shared';
import * as api from '@/lib/api/generated';
import type { User } from '../resilience/users';
import { createGroup } from './group';
import { recordSettlements } from './settlements';
import { logRegularTrips, logSpecialTrips } from './trips';

/** Marks the badges as celebrated, so that the first screen after a login is the ledger. */
async function createLogin({ client, userId, ...user }: User) {
  await api.markBadgesCelebrated({ client, body: { badgeKeys: [...BADGE_KEYS] } });
  const { data } = await api.createRecoveryCode({ client });
  return { id: userId, ...user, recoveryCode: data.recoveryCode };
}

/** Creates a new group through the API at `apiUrl`. Existing accounts are never changed. */
export async function seedDemoGroup(apiUrl: string) {
  const group = await createGroup(apiUrl);
  const regularTripCount = await logRegularTrips(group);
  const specialTrips = await logSpecialTrips(group);
  await recordSettlements(group);

  const { ace, bea, cal, max, zoe } = group.users;
  return {
    logins: {
      ace: await createLogin(ace),
      bea: await createLogin(bea),
      cal: await createLogin(cal),
      max: await createLogin(max),
      zoe: await createLogin(zoe),
    },
    guest: group.guest,
    specialTrips,
    tripCount: regularTripCount + Object.keys(specialTrips).length,
    hasPolylines: Object.values(group.carpools).every(({ route }) => route.polyline !== null),
  };
}
