import { LIMITS, toLastTrip } from '@pitsplit/shared';
import type { SavedRoute, SavedRouteList } from '@/lib/api/generated';
import { zUsualTripInput } from '@/lib/api/generated/zod.gen';
import type { Context } from '../context';
import {
  changeOwnedRow,
  createOwnedRow,
  deleteOwnedRow,
  findLastUsedAt,
  listOwnedValues,
} from '../ownedRows';
import { routeInputSchema, routeNameInputSchema } from '../schemas';
import type { StoredRoute } from '../store';

function presentRoute({ store }: Context, route: StoredRoute): SavedRoute {
  const lastUsedAt = findLastUsedAt(store, 'routeId', route.id);
  return { ...route, lastUsedAt, lastTrip: toLastTrip(route.usualTrip) };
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
  const creation = {
    input,
    value: { ...input, usualTrip: input.usualTrip ?? null },
    limit: LIMITS.savedRoutes,
  };
  return presentRoute(context, createOwnedRow(context, context.store.routes, creation));
}

export function renameRoute(context: Context): SavedRoute {
  const { name } = routeNameInputSchema.parse(context.body);
  const route = changeOwnedRow(context, context.store.routes, (row) => {
    row.value.name = name;
  });
  return presentRoute(context, route);
}

export function setUsualTrip(context: Context): SavedRoute {
  const usualTrip = zUsualTripInput.parse(context.body);
  const route = changeOwnedRow(context, context.store.routes, (row) => {
    row.value.usualTrip = usualTrip;
  });
  return presentRoute(context, route);
}

export function deleteRoute(context: Context): void {
  deleteOwnedRow(context, context.store.routes);
}
