import type { UserSummary } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { submitWrite } from '../submitWrite';

export async function createGuest(account: Account, displayName: string): Promise<UserSummary> {
  const entity = { id: account.createUuid(), displayName };
  await submitWrite(account, { kind: 'guest.create', payload: { entity } });
  return entity;
}

export function renameGuest(account: Account, id: string, displayName: string): Promise<void> {
  return submitWrite(account, { kind: 'guest.rename', payload: { entity: { id, displayName } } });
}
