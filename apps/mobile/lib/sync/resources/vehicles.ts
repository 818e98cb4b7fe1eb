import { getPriceUnit, PRICE_UNITS } from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import { currencySchema, vehicleSnapshotSchema, type StoredTrip } from '../records';
import { buildNavigationFix, createKindGuard, type Resource, type WriteContext } from './resource';
import { isTripWrite } from './trips';

export const vehicleSchema = vehicleSnapshotSchema.extend({
  id: z.string(),
  priceUnit: z.enum(PRICE_UNITS),
  lastPrice: z.number().nullable(),
  lastPriceCurrency: currencySchema.nullable(),
  lastUsedAt: z.string().nullable(),
});

export const vehicleOperationSchema = z.object({
  kind: z.enum(['vehicle.create', 'vehicle.update', 'vehicle.delete']),
  payload: z.object({ entity: vehicleSchema }),
});

type Vehicle = z.output<typeof vehicleSchema>;
export type VehicleDraft = Omit<Vehicle, 'id' | 'priceUnit' | 'lastUsedAt'>;

const KINDS = {
  'vehicle.create': { action: 'create', label: 'New ride' },
  'vehicle.update': { action: 'update', label: 'Ride edited' },
  'vehicle.delete': { action: 'remove', label: 'Ride deleted' },
} as const;

export const isVehicleWrite = createKindGuard(KINDS);

export const vehicleResource: Resource<z.output<typeof vehicleOperationSchema>> = {
  kinds: KINDS,
  changedResource: 'vehicles',
  icon: 'car-side',

  sendWrite(request, { kind, payload }) {
    const { priceUnit, lastUsedAt, ...body } = payload.entity;
    const path = { id: body.id };
    if (kind === 'vehicle.create') return api.createVehicle({ ...request, body });
    if (kind === 'vehicle.update') return api.updateVehicle({ ...request, path, body });
    return api.deleteVehicle({ ...request, path });
  },

  describeWrite: ({ payload }) => ({ subject: payload.entity.nickname }),

  findResolution({ kind, payload }, { code }) {
    if (code === 'not_found') return { reason: 'This ride was deleted on another phone.' };
    const href = code === 'limit_reached' ? '/garage' : `/vehicles/${payload.entity.id}`;
    return { fixes: kind === 'vehicle.delete' ? [] : [buildNavigationFix(href)] };
  },

  replaceStoppedWrite: (operation, stopped) =>
    stopped.kind === 'vehicle.create' ? { ...operation, kind: stopped.kind } : operation,
};

/** The trips of the pending creates and edits that follow the last write to the record `entityId`. */
export function listLaterTrips(writes: readonly TrackedWrite[], entityId: string): StoredTrip[] {
  const lastWriteIndex = writes.map(({ payload }) => payload.entity.id).lastIndexOf(entityId);
  return writes
    .slice(lastWriteIndex + 1)
    .filter(isTripWrite)
    .filter((write) => write.state === 'pending' && write.kind !== 'trip.delete')
    .map((write) => write.payload.entity);
}

export function isLatestUse(trip: StoredTrip, lastUsedAt: string | null): boolean {
  return lastUsedAt === null || Date.parse(trip.tripAt) >= Date.parse(lastUsedAt);
}

function applyTripToVehicle(vehicle: Projected<Vehicle>, trip: StoredTrip): Projected<Vehicle> {
  const setsPrice =
    trip.vehicleId === vehicle.id &&
    getPriceUnit(trip.vehicleSnapshot.efficiencyUnit) === vehicle.priceUnit &&
    isLatestUse(trip, vehicle.lastUsedAt);
  if (!setsPrice) return vehicle;
  return {
    ...vehicle,
    lastPrice: trip.price,
    lastPriceCurrency: trip.currency,
    lastUsedAt: trip.tripAt,
  };
}

/** Vehicles with their pending changes, and with the price of a pending trip as their last price. */
export function projectVehicles(
  vehicles: readonly Vehicle[],
  writes: readonly TrackedWrite[],
): Projected<Vehicle>[] {
  return overlayWrites(vehicles, writes.filter(isVehicleWrite)).map((vehicle) =>
    listLaterTrips(writes, vehicle.id).reduce(applyTripToVehicle, vehicle),
  );
}

/** Creates a vehicle, or replaces `previous` when it is given. */
export async function saveVehicle(
  context: WriteContext,
  draft: VehicleDraft,
  previous?: Vehicle,
): Promise<Vehicle> {
  const entity: Vehicle = {
    ...draft,
    id: previous?.id ?? context.createUuid(),
    priceUnit: getPriceUnit(draft.efficiencyUnit),
    lastUsedAt: previous?.lastUsedAt ?? null,
  };
  const kind = previous ? 'vehicle.update' : 'vehicle.create';
  await context.submitWrite({ kind, payload: { entity } });
  return entity;
}

export function deleteVehicle(context: WriteContext, vehicle: Vehicle): Promise<void> {
  return context.submitWrite({ kind: 'vehicle.delete', payload: { entity: vehicle } });
}
