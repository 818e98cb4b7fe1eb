import { z } from 'zod';
import type { KeyValueStorage } from '@/lib/sync/keyValueStorage';

/** Outside every account's key prefix, because the notice outlives the account that it describes. */
const SIGN_OUT_NOTICE_KEY = 'pitsplit.signOutNotice';

const signOutNoticeSchema = z.object({
  /** True when the server confirmed the account's deletion, so its queue was erased. */
  isDeleted: z.boolean(),
  unsentWriteCount: z.int().nonnegative(),
});

export type SignOutNotice = z.output<typeof signOutNoticeSchema>;

/** An invalid stored value is logged and ignored, so that it cannot prevent the app's start. */
export async function loadSignOutNotice(storage: KeyValueStorage): Promise<SignOutNotice | null> {
  const json = await storage.getItem(SIGN_OUT_NOTICE_KEY);
  if (json === null) return null;
  try {
    return signOutNoticeSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Ignoring the invalid value of ${SIGN_OUT_NOTICE_KEY}`, error);
    return null;
  }
}

export function saveSignOutNotice(
  storage: KeyValueStorage,
  notice: SignOutNotice | null,
): Promise<void> {
  return notice
    ? storage.setItem(SIGN_OUT_NOTICE_KEY, JSON.stringify(notice))
    : storage.multiRemove([SIGN_OUT_NOTICE_KEY]);
}
