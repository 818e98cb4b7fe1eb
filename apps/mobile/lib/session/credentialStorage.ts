import { z } from 'zod';
import type { SecureStorage } from '@/lib/platform/adapters';
import type { Credentials } from './account';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

/** Rejects when storage is unreadable, as a locked keychain is. That does not mean signed out. */
export async function loadCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const json = await storage.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

/** Distinguishes a failure of secure storage from a failure of the request that preceded it. */
export class CredentialStorageError extends Error {}

/** Rejects with a `CredentialStorageError`. */
export async function saveCredentials(
  storage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  try {
    await storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  } catch (cause) {
    throw new CredentialStorageError('Secure storage did not accept the credentials', { cause });
  }
}

export function deleteCredentials(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(CREDENTIALS_KEY);
}
