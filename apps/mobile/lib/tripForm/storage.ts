import { PRICE_UNITS } from '@pitsplit/shared';
import { z } from 'zod';
import type { Account } from '@/lib/session/account';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';
import { parseStoredValue, serializeStoredValue, type StoredFormat } from '@/lib/sync/storedFormat';
import { endpointSchema, tripFormSchema, type Endpoint, type TripFormValues } from './values';

const MAX_RECENT_LOCATIONS = 8;
const DRAFT_KEY = 'tripDraft';
const RECENT_LOCATIONS_KEY = 'recentLocations';

type AccountStorage = Pick<Account, 'storage' | 'userId'>;

/** Version 1 did not record whether the price was typed, so it is kept but not remembered. */
const version1DraftSchema = tripFormSchema
  .omit({ enteredPrices: true, removedUserIds: true, shouldSetUsualTrip: true })
  .extend({ priceUnit: z.enum(PRICE_UNITS).nullable() })
  .transform(({ priceUnit, ...draft }): TripFormValues => {
    const { vehicleId, currency, priceText: text } = draft;
    const hasPrice = currency !== null && priceUnit !== null && text !== '';
    const enteredPrices = hasPrice
      ? [{ vehicleId, snapshotKey: null, currency, priceUnit, text, typedAt: null }]
      : [];
    return { ...draft, enteredPrices, removedUserIds: [], shouldSetUsualTrip: false };
  });

const DRAFT_FORMAT: StoredFormat<{ data: TripFormValues }> = {
  schema: z.object({ data: tripFormSchema }),
  migrations: [(stored) => z.object({ data: version1DraftSchema }).parse(stored)],
};

const LOCATIONS_FORMAT: StoredFormat<{ data: Endpoint[] }> = {
  schema: z.object({ data: z.array(endpointSchema) }),
  migrations: [],
};

/** Resolves to null when nothing is stored, or when it is damaged or in an unknown format. */
async function readItem<Data>(
  account: AccountStorage,
  key: string,
  format: StoredFormat<{ data: Data }>,
) {
  const json = await account.storage.getItem(getAccountKeyPrefix(account.userId) + key);
  return json === null ? null : (parseStoredValue(format, json)?.data ?? null);
}

function writeItem<Data>(
  account: AccountStorage,
  key: string,
  format: StoredFormat<{ data: Data }>,
  data: Data,
) {
  const json = serializeStoredValue(format, { data });
  return account.storage.setItem(getAccountKeyPrefix(account.userId) + key, json);
}

export function loadDraft(account: AccountStorage): Promise<TripFormValues | null> {
  return readItem(account, DRAFT_KEY, DRAFT_FORMAT);
}

export function saveDraft(account: AccountStorage, values: TripFormValues): Promise<void> {
  return writeItem(account, DRAFT_KEY, DRAFT_FORMAT, values);
}

/** Most recent first. */
export async function loadRecentLocations(account: AccountStorage): Promise<Endpoint[]> {
  return (await readItem(account, RECENT_LOCATIONS_KEY, LOCATIONS_FORMAT)) ?? [];
}

export async function addRecentLocation(
  account: AccountStorage,
  location: Endpoint,
): Promise<void> {
  const others = (await loadRecentLocations(account)).filter(
    ({ label }) => label !== location.label,
  );
  const data = [location, ...others].slice(0, MAX_RECENT_LOCATIONS);
  await writeItem(account, RECENT_LOCATIONS_KEY, LOCATIONS_FORMAT, data);
}
