import {
  applyTripToPrices,
  buildGaragePriceRecords,
  findRememberedPrice,
  getLastPriceFields,
  getPriceUnit,
  PRICE_UNITS,
  type PriceRecord,
} from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import { currencySchema, vehicleSnapshotSchema } from '../records';
import { buildNavigationFix, createKindGuard, type Resource, type WriteContext } from './resource';
import { isTripWrite, projectLastUsedAt } from './trips';

const EPOCH = new Date(0).toISOString();

const priceRecordSchema = z.object({
  price: z.number().nullable(),
  currency: currencySchema,
  priceUnit: z.enum(PRICE_UNITS),
  typedAt: z.string(),
  effectiveAt: z.string(),
  tripId: z.string().nullable(),
});

/** Version 1.0 stored no `prices`. Its `lastPrice` becomes the only record. */
export const vehicleSchema = vehicleSnapshotSchema
  .extend({
    id: z.string(),
    priceUnit: z.enum(PRICE_UNITS),
    // A record in an unknown currency is left out, so that the vehicle stays usable.
    prices: z
      .array(priceRecordSchema.nullable().catch(null))
      .transform((records) => records.filter((record) => record !== null))
      .optional(),
    lastPrice: z.number().nullable(),
    lastPriceCurrency: currencySchema.nullable().catch(null),
    lastUsedAt: z.string().nullable(),
  })
  .transform(({ prices, ...vehicle }) => ({
    ...vehicle,
    prices: prices ?? buildGaragePriceRecords([], vehicle, Date.parse(vehicle.lastUsedAt ?? EPOCH)),
  }));

export const vehicleOperationSchema = z.object({
  kind: z.enum(['vehicle.create', 'vehicle.update', 'vehicle.delete']),
  payload: z.object({
    /** Its `lastPrice` and `lastPriceCurrency` are those of the form. */
    entity: vehicleSchema,
    /** Null when the user did not change the price. Absent from the writes of version 1.0. */
    priceTypedAt: z.string().nullable().optional(),
  }),
});

type Vehicle = z.output<typeof vehicleSchema>;
export type VehicleDraft = Omit<Vehicle, 'id' | 'priceUnit' | 'prices' | 'lastUsedAt'>;

const KINDS = {
  'vehicle.create': { action: 'create', label: 'New car' },
  'vehicle.update': { action: 'update', label: 'Car edited' },
  'vehicle.delete': { action: 'remove', label: 'Car deleted' },
} as const;

export const isVehicleWrite = createKindGuard(KINDS);

export const vehicleResource: Resource<z.output<typeof vehicleOperationSchema>> = {
  kinds: KINDS,
  changedResource: 'vehicles',
  icon: 'car-side',

  sendWrite(request, { kind, payload }) {
    const { priceUnit, prices, lastUsedAt, ...fields } = payload.entity;
    const body = { ...fields, priceTypedAt: payload.priceTypedAt };
    const path = { id: body.id };
    if (kind === 'vehicle.create') return api.createVehicle({ ...request, body });
    if (kind === 'vehicle.update') return api.updateVehicle({ ...request, path, body });
    return api.deleteVehicle({ ...request, path });
  },

  describeWrite: ({ payload }) => ({ subject: payload.entity.nickname }),

  findResolution({ kind, payload }, { code }) {
    if (code === 'not_found') return { reason: 'This car was deleted on another phone.' };
    const href = code === 'limit_reached' ? '/garage' : `/vehicles/${payload.entity.id}`;
    return { fixes: kind === 'vehicle.delete' ? [] : [buildNavigationFix(href)] };
  },

  replaceStoppedWrite({ kind, payload }, stopped) {
    // A price that the fix leaves untouched was typed for the write that it replaces.
    const isSamePrice = payload.entity.lastPrice === stopped.payload.entity.lastPrice;
    const priceTypedAt =
      payload.priceTypedAt ?? (isSamePrice ? stopped.payload.priceTypedAt : null);
    return {
      kind: stopped.kind === 'vehicle.create' ? stopped.kind : kind,
      payload: { ...payload, priceTypedAt },
    };
  },
};

/** Applying a write that the records already include leaves the remembered prices unchanged. */
function applyWriteToPrices(vehicleId: string, prices: PriceRecord[], write: TrackedWrite) {
  const nowMs = Date.parse(write.createdAt);
  if (isTripWrite(write)) {
    const { entity: after, priceTypedAt } = write.payload;
    const before = write.kind === 'trip.create' ? undefined : write.payload.previous;
    return applyTripToPrices({ id: vehicleId, prices }, { before, after, priceTypedAt }, nowMs);
  }
  if (!isVehicleWrite(write) || write.payload.entity.id !== vehicleId) return prices;
  const { entity, priceTypedAt } = write.payload;
  return [...prices, ...buildGaragePriceRecords(prices, { ...entity, priceTypedAt }, nowMs)];
}

/** Vehicles with their pending changes, and with the prices that the pending writes leave. */
export function projectVehicles(
  vehicles: readonly Vehicle[],
  writes: readonly TrackedWrite[],
): Projected<Vehicle>[] {
  // An unsaved vehicle is listed as its failed create has it.
  const countedWrites = writes.filter(
    ({ state, kind }) => state === 'pending' || kind === 'vehicle.create',
  );
  return overlayWrites(vehicles, writes.filter(isVehicleWrite)).map((vehicle) => {
    const stored = vehicles.find(({ id }) => id === vehicle.id);
    const prices = countedWrites.reduce(
      (records, write) => applyWriteToPrices(vehicle.id, records, write),
      stored?.prices ?? [],
    );
    return {
      ...vehicle,
      prices,
      ...getLastPriceFields({ ...vehicle, prices }),
      lastUsedAt: projectLastUsedAt(stored ?? vehicle, 'vehicleId', writes),
    };
  });
}

function isPriceChanged(
  { efficiencyUnit, lastPrice, lastPriceCurrency }: VehicleDraft,
  prices: PriceRecord[],
) {
  const remembered =
    lastPriceCurrency && findRememberedPrice({ efficiencyUnit, prices }, lastPriceCurrency);
  return lastPrice !== (remembered?.price ?? null);
}

/** Creates a vehicle, or replaces `previous`, which is the vehicle as the form showed it. */
export async function saveVehicle(
  context: WriteContext,
  draft: VehicleDraft,
  previous?: Vehicle,
): Promise<Vehicle> {
  const nowMs = context.getNowMs();
  const prices = previous?.prices ?? [];
  const priceTypedAt = isPriceChanged(draft, prices) ? new Date(nowMs).toISOString() : null;
  const entity: Vehicle = {
    ...draft,
    id: previous?.id ?? context.createUuid(),
    priceUnit: getPriceUnit(draft.efficiencyUnit),
    prices: [...prices, ...buildGaragePriceRecords(prices, { ...draft, priceTypedAt }, nowMs)],
    lastUsedAt: previous?.lastUsedAt ?? null,
  };
  const kind = previous ? 'vehicle.update' : 'vehicle.create';
  await context.submitWrite({ kind, payload: { entity, priceTypedAt } });
  return entity;
}

export function deleteVehicle(context: WriteContext, vehicle: Vehicle): Promise<void> {
  return context.submitWrite({ kind: 'vehicle.delete', payload: { entity: vehicle } });
}
