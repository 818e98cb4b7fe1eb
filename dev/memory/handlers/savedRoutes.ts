import { LIMITS } from '@pitsplit/shared';
import type { SavedRoute, SavedRouteList } from '@/lib/api/generated';
import type { Context } from '../context';
import { findLastUsedAt } from '../history';
import { changeOwnedRow, createOwnedRow, deleteOwnedRow, listOwnedValues } from '../ownedRows';
import { routeInputSchema, routeNameInputSchema } from '../schemas';
import type { StoredRoute } from '../store';

function presentRoute({ store }: Context, route: StoredRoute): SavedRoute {
  return { ...route, lastUsedAt: findLastUsedAt(store, 'routeId', route.id) };
}

/** Most recently used first, then the unused routes, newest first. */
export function listRoutes(context: Context): SavedRouteList {
  const routes = listOwnedValues(context.store.routes, context.user.id)
    .reverse()
    .map((route) => presentRoute(context, route))
    .sort((a, b) => (b.lastUsedAt ?? '').localeCompare(a.lastUsedAt ?? ''));
  return { routes };
}

export function createRoute(context: Context): SavedRoute {
  const input = routeInputSchema.parse(context.body);
  const creation = { input, value: { ...input, lastTrip: null }, limit: LIMITS.savedRoutes };
  return presentRoute(context, createOwnedRow(context, context.store.routes, creation));
}

export function renameRoute(context: Context): SavedRoute {
  const { name } = routeNameInputSchema.parse(context.body);
  const route = changeOwnedRow(context, context.store.routes, (row) => {
    row.value.name = name;
  });
  return presentRoute(context, route);
}

export function deleteRoute(context: Context): void {
  deleteOwnedRow(context, context.store.routes);
}
