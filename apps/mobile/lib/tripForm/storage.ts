import { PRICE_UNITS } from '@pitsplit/shared';
import { z } from 'zod';
import type { Account } from '@/lib/session/account';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';
import { endpointSchema, tripFormSchema, type Endpoint, type TripFormValues } from './values';

/** Raise it, and add a migration, when a change to `tripFormSchema` alters what is stored. */
const DRAFT_FORMAT_VERSION = 2;
const LOCATIONS_FORMAT_VERSION = 1;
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
    const enteredPrices = hasPrice ? [{ vehicleId, currency, priceUnit, text, typedAt: null }] : [];
    return { ...draft, enteredPrices, removedUserIds: [], shouldSetUsualTrip: false };
  });

const storedDraftSchema = z.discriminatedUnion('version', [
  z.object({ version: z.literal(1), data: version1DraftSchema }),
  z.object({ version: z.literal(DRAFT_FORMAT_VERSION), data: tripFormSchema }),
]);

const storedLocationsSchema = z.object({
  version: z.literal(LOCATIONS_FORMAT_VERSION),
  data: z.array(endpointSchema),
});

/** Resolves to null when nothing is stored, or when it is stored in an unknown format. */
async function readItem<Data>(
  account: AccountStorage,
  key: string,
  schema: z.ZodType<{ data: Data }>,
) {
  const json = await account.storage.getItem(getAccountKeyPrefix(account.userId) + key);
  return json === null ? null : (schema.safeParse(JSON.parse(json)).data?.data ?? null);
}

function writeItem(account: AccountStorage, key: string, item: { version: number; data: unknown }) {
  return account.storage.setItem(getAccountKeyPrefix(account.userId) + key, JSON.stringify(item));
}

export function loadDraft(account: AccountStorage): Promise<TripFormValues | null> {
  return readItem(account, DRAFT_KEY, storedDraftSchema);
}

export function saveDraft(account: AccountStorage, values: TripFormValues): Promise<void> {
  return writeItem(account, DRAFT_KEY, { version: DRAFT_FORMAT_VERSION, data: values });
}

/** Most recent first. */
export async function loadRecentLocations(account: AccountStorage): Promise<Endpoint[]> {
  return (await readItem(account, RECENT_LOCATIONS_KEY, storedLocationsSchema)) ?? [];
}

export async function addRecentLocation(
  account: AccountStorage,
  location: Endpoint,
): Promise<void> {
  const others = (await loadRecentLocations(account)).filter(
    ({ label }) => label !== location.label,
  );
  const data = [location, ...others].slice(0, MAX_RECENT_LOCATIONS);
  await writeItem(account, RECENT_LOCATIONS_KEY, { version: LOCATIONS_FORMAT_VERSION, data });
}
