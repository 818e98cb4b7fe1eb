import type { Context } from './context';
import * as accounts from './handlers/accounts';
import * as friends from './handlers/friends';
import * as geo from './handlers/geo';
import * as ledger from './handlers/ledger';
import * as savedRoutes from './handlers/savedRoutes';
import * as settlements from './handlers/settlements';
import * as statistics from './handlers/statistics';
import * as trips from './handlers/trips';
import * as vehicles from './handlers/vehicles';
import type { Store } from './store';

// Keyed by the operationId of the OpenAPI file. Any other operation answers `unsupported_route`.
type Handlers<Argument> = Record<string, (argument: Argument) => unknown>;

export const PUBLIC_HANDLERS: Handlers<Store> = {
  getHealth: () => ({ status: 'ok' }),
  createAnonymousAccount: accounts.createAnonymousAccount,
};

export const AUTHENTICATED_HANDLERS: Handlers<Context> = {
  getProfile: accounts.getProfile,
  updateProfile: accounts.updateProfile,
  deleteAccount: accounts.deleteAccount,
  ...friends,
  ...geo,
  ...ledger,
  ...savedRoutes,
  ...settlements,
  ...statistics,
  ...trips,
  ...vehicles,
};
