import { z } from 'zod';
import type { SecureStorage } from '@/lib/platform/adapters';
import type { Credentials } from './account';

export const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

/** Rejects when storage is unreadable, as a locked keychain is. That does not mean signed out. */
export async function loadCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const json = await storage.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export function saveCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(CREDENTIALS_KEY);
}
