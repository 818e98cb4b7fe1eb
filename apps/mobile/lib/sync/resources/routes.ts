import type { SavedRoute } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { pickRoutePath, type RoutePath } from '../requestBodies';
import { submitWrite } from '../submitWrite';

export async function createRoute(
  account: Account,
  draft: RoutePath & Pick<SavedRoute, 'name' | 'distanceKm'>,
): Promise<SavedRoute> {
  const entity: SavedRoute = {
    ...pickRoutePath(draft),
    id: account.createUuid(),
    name: draft.name,
    distanceKm: draft.distanceKm,
    lastUsedAt: null,
    lastTrip: null,
  };
  await submitWrite(account, { kind: 'route.create', payload: { entity } });
  return entity;
}

export function renameRoute(account: Account, route: SavedRoute, name: string): Promise<void> {
  return submitWrite(account, { kind: 'route.rename', payload: { entity: { ...route, name } } });
}

export function deleteRoute(account: Account, route: SavedRoute): Promise<void> {
  return submitWrite(account, { kind: 'route.delete', payload: { entity: route } });
}
