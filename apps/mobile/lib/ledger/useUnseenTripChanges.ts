import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Trip } from '@/lib/api/generated';
import { useTripChanges } from '@/lib/api/trips';
import type { Account } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';
import { getTripChangeKey } from './tripChanges';

/** Well above the number of changes that the server lists. */
const MAX_DISMISSED_KEYS = 50;
const KEY_SEPARATOR = ',';

function getStorageKey({ userId }: Account): string {
  return `${getAccountKeyPrefix(userId)}dismissedTripChanges`;
}

function getDismissedKeysQuery(account: Account) {
  return queryOptions({
    queryKey: [getStorageKey(account)],
    queryFn: async () =>
      (await account.storage.getItem(getStorageKey(account)))?.split(KEY_SEPARATOR) ?? [],
  });
}

/** The trips that someone else changed, less those whose notice was dismissed on this phone. */
export function useUnseenTripChanges() {
  const account = useAccount();
  const { data: changedTrips = [] } = useTripChanges();
  const query = getDismissedKeysQuery(account);
  const { data: dismissedKeys = [], isPending } = useQuery(query);

  /** Hides the notice at once. Rejects if the dismissal cannot be stored. */
  async function dismissChange(trip: Trip) {
    const keys = account.queryClient.setQueryData(query.queryKey, (previousKeys = []) =>
      [...previousKeys, getTripChangeKey(trip)].slice(-MAX_DISMISSED_KEYS),
    );
    await account.storage.setItem(getStorageKey(account), (keys ?? []).join(KEY_SEPARATOR));
  }

  const trips = changedTrips.filter((trip) => !dismissedKeys.includes(getTripChangeKey(trip)));
  return { trips: isPending ? [] : trips, dismissChange };
}
