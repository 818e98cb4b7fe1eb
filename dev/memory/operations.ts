import { ApiError } from '@pitsplit/shared/server';
import type * as sdk from '@/lib/api/generated/sdk.gen';
import type { Context } from './context';
import * as accounts from './handlers/accounts';
import * as friends from './handlers/friends';
import * as geo from './handlers/geo';
import * as ledger from './handlers/ledger';
import * as savedRoutes from './handlers/savedRoutes';
import * as statistics from './handlers/statistics';
import * as settlements from './handlers/settlements';
import * as tripReads from './handlers/tripReads';
import * as tripWrites from './handlers/tripWrites';
import * as vehicles from './handlers/vehicles';
import type { Store } from './store';

/** A 4xx, so that the app's write queue shows the refusal and does not retry. */
function createRefusingHandler(featureName: string) {
  return (): never => {
    const message = `The in-memory server has no ${featureName}. Use the real API: npm run dev`;
    console.warn(message);
    throw new ApiError('not_found', message);
  };
}

export const PUBLIC_HANDLERS = {
  getHealth: () => ({ status: 'ok' }),
  createAnonymousAccount: accounts.createAnonymousAccount,
  recoverAccount: createRefusingHandler('account recovery'),
} satisfies Partial<Record<keyof typeof sdk, (store: Store) => unknown>>;

type AuthenticatedOperationId = Exclude<keyof typeof sdk, keyof typeof PUBLIC_HANDLERS>;

/** An operation that is added to the OpenAPI file fails the type check until it is listed here. */
export const AUTHENTICATED_HANDLERS: Record<
  AuthenticatedOperationId,
  (context: Context) => unknown
> = {
  ...friends,
  ...geo,
  ...ledger,
  ...savedRoutes,
  ...statistics,
  ...settlements,
  ...tripWrites,
  ...vehicles,
  getProfile: accounts.getProfile,
  updateProfile: accounts.updateProfile,
  replaceInviteCode: accounts.replaceInviteCode,
  deleteAccount: accounts.deleteAccount,
  getTrip: tripReads.getTrip,
  listTrips: tripReads.listTrips,
  listTripChanges: tripReads.listTripChanges,
  listTripRevisions: tripReads.listTripRevisions,
  // Without recovery, an account has exactly one session.
  deleteOtherSessions: () => undefined,
  createRecoveryCode: createRefusingHandler('account recovery'),
  createGuest: createRefusingHandler('guests'),
  renameGuest: createRefusingHandler('guests'),
  deleteGuest: createRefusingHandler('guests'),
  exportLedger: createRefusingHandler('export'),
};
