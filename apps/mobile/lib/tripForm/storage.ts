import { z } from 'zod';
import type { Account } from '@/lib/session/account';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';
import { endpointSchema, tripFormSchema, type Endpoint, type TripFormValues } from './values';

/** Raise it when a change to `tripFormSchema` or `endpointSchema` alters what is stored. */
const DRAFT_FORMAT_VERSION = 1;
const MAX_RECENT_LOCATIONS = 8;
const DRAFT_KEY = 'tripDraft';
const RECENT_LOCATIONS_KEY = 'recentLocations';

type AccountStorage = Pick<Account, 'storage' | 'userId'>;

/** Resolves to null when nothing is stored, or when it is stored in another format. */
async function readItem<Data>(account: AccountStorage, key: string, schema: z.ZodType<Data>) {
  const json = await account.storage.getItem(getAccountKeyPrefix(account.userId) + key);
  if (json === null) return null;
  const itemSchema = z.object({ version: z.literal(DRAFT_FORMAT_VERSION), data: schema });
  return itemSchema.safeParse(JSON.parse(json)).data?.data ?? null;
}

function writeItem({ storage, userId }: AccountStorage, key: string, data: unknown) {
  const json = JSON.stringify({ version: DRAFT_FORMAT_VERSION, data });
  return storage.setItem(getAccountKeyPrefix(userId) + key, json);
}

export function loadDraft(account: AccountStorage): Promise<TripFormValues | null> {
  return readItem(account, DRAFT_KEY, tripFormSchema);
}

export function saveDraft(account: AccountStorage, values: TripFormValues): Promise<void> {
  return writeItem(account, DRAFT_KEY, values);
}

/** Most recent first. */
export async function loadRecentLocations(account: AccountStorage): Promise<Endpoint[]> {
  return (await readItem(account, RECENT_LOCATIONS_KEY, z.array(endpointSchema))) ?? [];
}

export async function addRecentLocation(
  account: AccountStorage,
  location: Endpoint,
): Promise<void> {
  const others = (await loadRecentLocations(account)).filter(
    ({ label }) => label !== location.label,
  );
  await writeItem(
    account,
    RECENT_LOCATIONS_KEY,
    [location, ...others].slice(0, MAX_RECENT_LOCATIONS),
  );
}
