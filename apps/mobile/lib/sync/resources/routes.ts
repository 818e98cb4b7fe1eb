import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { pickRoutePath, type RoutePath } from '@/lib/trips/routePath';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import { currencySchema, extraCostSchema, routePathSchema, type StoredTrip } from '../records';
import { buildNavigationFix, createKindGuard, type Resource, type WriteContext } from './resource';
import { isLatestUse, listLaterTrips } from './vehicles';

export const routeSchema = routePathSchema.extend({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
  lastUsedAt: z.string().nullable(),
  lastTrip: z
    .object({
      vehicleId: z.string().nullable(),
      isReturn: z.boolean(),
      currency: currencySchema,
      participants: z.array(
        z.object({ userId: z.string(), isDriver: z.boolean(), isOneWay: z.boolean() }),
      ),
      payerIds: z.array(z.string()).nullable(),
      extraCosts: z.array(extraCostSchema),
      fuelCostOverrideCents: z.number().nullable(),
    })
    .nullable(),
});

export const routeOperationSchema = z.object({
  kind: z.enum(['route.create', 'route.rename', 'route.delete']),
  payload: z.object({ entity: routeSchema }),
});

type SavedRoute = z.output<typeof routeSchema>;

const KINDS = {
  'route.create': { action: 'create', label: 'New saved route' },
  'route.rename': { action: 'update', label: 'Route renamed' },
  'route.delete': { action: 'remove', label: 'Route deleted' },
} as const;

const isRouteWrite = createKindGuard(KINDS);

export const routeResource: Resource<z.output<typeof routeOperationSchema>> = {
  kinds: KINDS,
  changedResource: 'routes',
  icon: 'map-marker-path',

  sendWrite(request, { kind, payload: { entity } }) {
    const { id, name, distanceKm } = entity;
    if (kind === 'route.delete') return api.deleteRoute({ ...request, path: { id } });
    if (kind === 'route.rename')
      return api.renameRoute({ ...request, path: { id }, body: { name } });
    return api.createRoute({
      ...request,
      body: { ...pickRoutePath(entity), id, name, distanceKm },
    });
  },

  describeWrite: ({ payload }) => ({ subject: payload.entity.name }),

  findResolution({ kind }, { code }) {
    if (code === 'not_found') return { reason: 'This route was deleted on another phone.' };
    return { fixes: kind === 'route.delete' ? [] : [buildNavigationFix('/saved-routes')] };
  },

  replaceStoppedWrite: (operation, stopped) =>
    stopped.kind === 'route.create' ? { ...operation, kind: stopped.kind } : operation,
};

function applyTripToRoute(route: Projected<SavedRoute>, trip: StoredTrip): Projected<SavedRoute> {
  if (trip.routeId !== route.id || !isLatestUse(trip, route.lastUsedAt)) return route;
  return { ...route, lastUsedAt: trip.tripAt, lastTrip: routeSchema.shape.lastTrip.parse(trip) };
}

/** Saved routes with their pending changes and latest pending trip, most recently used first. */
export function projectRoutes(
  routes: readonly SavedRoute[],
  writes: readonly TrackedWrite[],
): Projected<SavedRoute>[] {
  const getLastUsedMs = ({ lastUsedAt }: SavedRoute) => (lastUsedAt ? Date.parse(lastUsedAt) : 0);
  return overlayWrites(routes, writes.filter(isRouteWrite))
    .map((route) => listLaterTrips(writes, route.id).reduce(applyTripToRoute, route))
    .sort((a, b) => getLastUsedMs(b) - getLastUsedMs(a));
}

export async function createRoute(
  context: WriteContext,
  draft: RoutePath & Pick<SavedRoute, 'name' | 'distanceKm'>,
): Promise<SavedRoute> {
  const entity: SavedRoute = {
    ...pickRoutePath(draft),
    id: context.createUuid(),
    name: draft.name,
    distanceKm: draft.distanceKm,
    lastUsedAt: null,
    lastTrip: null,
  };
  await context.submitWrite({ kind: 'route.create', payload: { entity } });
  return entity;
}

export function renameRoute(context: WriteContext, route: SavedRoute, name: string): Promise<void> {
  return context.submitWrite({ kind: 'route.rename', payload: { entity: { ...route, name } } });
}

export function deleteRoute(context: WriteContext, route: SavedRoute): Promise<void> {
  return context.submitWrite({ kind: 'route.delete', payload: { entity: route } });
}
