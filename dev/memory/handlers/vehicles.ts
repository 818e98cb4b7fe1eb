import {
  buildGaragePriceRecords,
  getLastPriceFields,
  getPriceUnit,
  LIMITS,
  validatePrice,
  validateVehicle,
  type PriceRecord,
} from '@pitsplit/shared';
import { ApiError, assertSameId } from '@pitsplit/shared/server';
import type { Vehicle, VehicleList } from '@/lib/api/generated';
import type { Context } from '../context';
import {
  changeOwnedRow,
  createOwnedRow,
  deleteOwnedRow,
  findLastUsedAt,
  listOwnedValues,
} from '../ownedRows';
import { vehicleInputSchema } from '../schemas';
import type { StoredVehicle } from '../store';

function presentVehicle({ store }: Context, vehicle: StoredVehicle): Vehicle {
  const lastUsedAt = findLastUsedAt(store, 'vehicleId', vehicle.id);
  const priceUnit = getPriceUnit(vehicle.efficiencyUnit);
  return { ...vehicle, ...getLastPriceFields(vehicle), priceUnit, lastUsedAt };
}

/** A price without a currency is in the profile's currency. */
function parseVehicle({ body, user }: Context) {
  const input = vehicleInputSchema.parse(body);
  const { lastPrice } = input;
  const currency = input.lastPriceCurrency ?? user.currency;
  const problem =
    validateVehicle(input) ?? (lastPrice === null ? null : validatePrice(lastPrice, currency));
  if (problem) throw new ApiError('validation_failed', problem);
  return { ...input, lastPriceCurrency: lastPrice === null ? input.lastPriceCurrency : currency };
}

function buildVehicle(
  input: ReturnType<typeof parseVehicle>,
  prices: PriceRecord[],
): StoredVehicle {
  const { lastPrice, lastPriceCurrency, priceTypedAt, ...fields } = input;
  return { ...fields, prices: [...prices, ...buildGaragePriceRecords(prices, input, Date.now())] };
}

export function listVehicles(context: Context): VehicleList {
  const vehicles = listOwnedValues(context.store.vehicles, context.user.id);
  return { vehicles: vehicles.map((vehicle) => presentVehicle(context, vehicle)) };
}

export function createVehicle(context: Context): Vehicle {
  const input = parseVehicle(context);
  const creation = { input, value: buildVehicle(input, []), limit: LIMITS.vehicles };
  return presentVehicle(context, createOwnedRow(context, context.store.vehicles, creation));
}

export function updateVehicle(context: Context): Vehicle {
  const input = parseVehicle(context);
  assertSameId({ id: context.pathId }, input);
  const vehicle = changeOwnedRow(context, context.store.vehicles, (row) => {
    row.value = buildVehicle(input, row.value.prices);
  });
  return presentVehicle(context, vehicle);
}

export function deleteVehicle(context: Context): void {
  deleteOwnedRow(context, context.store.vehicles);
}
