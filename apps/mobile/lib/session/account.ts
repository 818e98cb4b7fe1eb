import { createApiClient } from '@/lib/api/createApiClient';
import { createApiRoutingService } from '@/lib/routing/apiRoutingService';
import type { RoutingService } from '@/lib/routing/RoutingService';
import { openSync, type Sync, type SyncDependencies } from '@/lib/sync/openSync';

export interface Credentials {
  userId: string;
  token: string;
}

export interface AccountDependencies extends SyncDependencies {
  apiUrl: string;
  /** The device's languages, in which the geocoder names locations. */
  languageTags?: readonly string[];
}

/** Everything that belongs to one signed-in account. Nothing in it is shared with another account. */
export interface Account extends Credentials, AccountDependencies, Sync {
  routing: RoutingService;
}

/** Loads an account's queue and cached data from storage. It makes no request. */
export async function openAccount(
  credentials: Credentials,
  dependencies: AccountDependencies,
  onUnauthorized: () => void,
): Promise<Account> {
  const { userId, token } = credentials;
  const client = createApiClient({ apiUrl: dependencies.apiUrl, token, onUnauthorized });
  const sync = await openSync(userId, client, dependencies);
  const routing = createApiRoutingService(client, dependencies.languageTags);
  return { ...credentials, ...dependencies, ...sync, routing };
}
