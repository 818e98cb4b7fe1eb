import { applyTripToUsualTrip, replaceUsualTripUser, type UsualTrip } from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { pickRoutePath, type RoutePath } from '@/lib/trips/routePath';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import { currencySchema, extraCostSchema, routePathSchema } from '../records';
import { buildNavigationFix, createKindGuard, type Resource, type WriteContext } from './resource';
import { isTripWrite, projectLastUsedAt } from './trips';

const usualTripSchema = z.object({
  groupId: z.string().nullable().default(null),
  vehicleId: z.string().nullable(),
  isReturn: z.boolean(),
  currency: currencySchema,
  participants: z.array(
    z.object({
      userId: z.string(),
      isDriver: z.boolean(),
      isOneWay: z.boolean(),
      riddenKm: z.number().nullable().default(null),
      shareCount: z.number().default(1),
    }),
  ),
  payerIds: z.array(z.string()).nullable(),
  extraCosts: z.array(extraCostSchema),
});

const routeEntitySchema = routePathSchema.extend({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
  lastUsedAt: z.string().nullable(),
  usualTrip: usualTripSchema.nullable().default(null),
});

/** The cache of version 1.0 has the usual trip under the name `lastTrip`. */
export const routeSchema = routeEntitySchema
  .extend({ lastTrip: usualTripSchema.nullish() })
  .transform(({ lastTrip = null, ...route }) => ({
    ...route,
    usualTrip: route.usualTrip ?? lastTrip,
  }));

export const routeOperationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['route.create', 'route.rename', 'route.delete']),
    payload: z.object({ entity: routeEntitySchema }),
  }),
  z.object({
    kind: z.literal('route.setUsualTrip'),
    payload: z.object({ entity: routeEntitySchema.extend({ usualTrip: usualTripSchema }) }),
  }),
]);

type RouteOperation = z.output<typeof routeOperationSchema>;
export type StoredRoute = z.output<typeof routeEntitySchema>;

const KINDS = {
  'route.create': { action: 'create', label: 'New saved route' },
  'route.rename': { action: 'update', label: 'Route renamed' },
  'route.setUsualTrip': { action: 'update', label: 'Usual lap changed' },
  'route.delete': { action: 'remove', label: 'Route deleted' },
} as const;

const isRouteWrite = createKindGuard(KINDS);

/** Omits each unused option, so that a write that an earlier release attempted keeps its body. */
function toUsualTripInput(usualTrip: UsualTrip): api.UsualTripInput {
  return {
    ...usualTrip,
    groupId: usualTrip.groupId ?? undefined,
    participants: usualTrip.participants.map(({ riddenKm, shareCount, ...participant }) => ({
      ...participant,
      riddenKm: riddenKm ?? undefined,
      shareCount: shareCount === 1 ? undefined : shareCount,
    })),
  };
}

export const routeResource: Resource<RouteOperation> = {
  kinds: KINDS,
  changedResource: 'routes',
  icon: 'map-marker-path',

  sendWrite(request, { kind, payload }) {
    const { id, name, distanceKm, stops, legDistancesKm, usualTrip } = payload.entity;
    const path = { id };
    if (kind === 'route.delete') return api.deleteRoute({ ...request, path });
    if (kind === 'route.rename') return api.renameRoute({ ...request, path, body: { name } });
    if (kind === 'route.setUsualTrip') {
      return api.setUsualTrip({
        ...request,
        path,
        body: toUsualTripInput(payload.entity.usualTrip),
      });
    }
    const body = {
      ...pickRoutePath(payload.entity),
      id,
      name,
      distanceKm,
      stops: stops.length > 0 ? stops : undefined,
      legDistancesKm: legDistancesKm ?? undefined,
      usualTrip: usualTrip ? toUsualTripInput(usualTrip) : undefined,
    };
    return api.createRoute({ ...request, body });
  },

  describeWrite: ({ payload }) => ({ subject: payload.entity.name }),

  findResolution({ kind }, { code }) {
    if (code === 'not_found') return { reason: 'This route was deleted on another phone.' };
    return { fixes: kind === 'route.delete' ? [] : [buildNavigationFix('/saved-routes')] };
  },

  listAffectedUserIds: ({ kind, payload: { entity } }) =>
    kind === 'route.create' || kind === 'route.setUsualTrip'
      ? (entity.usualTrip?.participants.map(({ userId }) => userId) ?? [])
      : [],

  replaceUser(operation, replacedUserId, { id: userId }) {
    const { entity } = operation.payload;
    if (!entity.usualTrip) return operation;
    const usualTrip = replaceUsualTripUser(entity.usualTrip, replacedUserId, userId);
    return { ...operation, payload: { entity: { ...entity, usualTrip } } };
  },

  replaceStoppedWrite: (operation, stopped) =>
    stopped.kind === 'route.create' ? { ...operation, kind: stopped.kind } : operation,
};

/** Each write changes only the field that its request has. */
function applyOperation(current: StoredRoute, { kind, payload: { entity } }: RouteOperation) {
  if (kind === 'route.rename') return { ...current, name: entity.name };
  if (kind === 'route.setUsualTrip') return { ...current, usualTrip: entity.usualTrip };
  return kind === 'route.delete' ? null : current;
}

function projectUsualTrip({ id, usualTrip }: StoredRoute, writes: readonly TrackedWrite[]) {
  return writes
    .filter(isTripWrite)
    .filter(({ state }) => state === 'pending')
    .reduce(
      (current, { payload }) => applyTripToUsualTrip({ id, usualTrip: current }, payload.entity),
      usualTrip,
    );
}

/** Saved routes with their pending changes and trips, most recently used first. */
export function projectRoutes(
  routes: readonly StoredRoute[],
  writes: readonly TrackedWrite[],
): Projected<StoredRoute>[] {
  const getLastUsedMs = ({ lastUsedAt }: StoredRoute) => (lastUsedAt ? Date.parse(lastUsedAt) : 0);
  return overlayWrites(routes, writes.filter(isRouteWrite), applyOperation)
    .map((route) => ({
      ...route,
      usualTrip: projectUsualTrip(route, writes),
      lastUsedAt: projectLastUsedAt(route, 'routeId', writes),
    }))
    .sort((a, b) => getLastUsedMs(b) - getLastUsedMs(a));
}

export async function createRoute(
  context: WriteContext,
  draft: RoutePath & Pick<StoredRoute, 'name' | 'distanceKm'> & { usualTrip?: UsualTrip },
): Promise<StoredRoute> {
  const entity: StoredRoute = {
    ...pickRoutePath(draft),
    id: context.createUuid(),
    name: draft.name,
    distanceKm: draft.distanceKm,
    lastUsedAt: null,
    usualTrip: draft.usualTrip ?? null,
  };
  await context.submitWrite({ kind: 'route.create', payload: { entity } });
  return entity;
}

export function renameRoute(
  context: WriteContext,
  route: StoredRoute,
  name: string,
): Promise<void> {
  return context.submitWrite({ kind: 'route.rename', payload: { entity: { ...route, name } } });
}

export function setUsualTrip(
  context: WriteContext,
  route: StoredRoute,
  usualTrip: UsualTrip,
): Promise<void> {
  const entity = { ...route, usualTrip };
  return context.submitWrite({ kind: 'route.setUsualTrip', payload: { entity } });
}

export function deleteRoute(context: WriteContext, route: StoredRoute): Promise<void> {
  return context.submitWrite({ kind: 'route.delete', payload: { entity: route } });
}
