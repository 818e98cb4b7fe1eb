import { validatePrice, validateVehicle, getPriceUnit, LIMITS } from '@pitsplit/shared';
import { ApiError, assertSameId } from '@pitsplit/shared/server';
import type { Vehicle, VehicleList } from '@/lib/api/generated';
import type { Context } from '../context';
import { findLastUsedAt } from '../history';
import { changeOwnedRow, createOwnedRow, deleteOwnedRow, listOwnedValues } from '../ownedRows';
import { vehicleInputSchema } from '../schemas';
import type { StoredVehicle } from '../store';

function presentVehicle({ store }: Context, vehicle: StoredVehicle): Vehicle {
  const lastUsedAt = findLastUsedAt(store, 'vehicleId', vehicle.id);
  return { ...vehicle, priceUnit: getPriceUnit(vehicle.efficiencyUnit), lastUsedAt };
}

/** A price without a currency is in the profile's currency. */
function parseVehicle({ body, user }: Context) {
  const input = vehicleInputSchema.parse(body);
  const { lastPrice } = input;
  const currency = input.lastPriceCurrency ?? user.currency;
  const problem =
    validateVehicle(input) ?? (lastPrice === null ? null : validatePrice(lastPrice, currency));
  if (problem) throw new ApiError('validation_failed', problem);
  return { input, value: { ...input, lastPriceCurrency: lastPrice === null ? null : currency } };
}

export function listVehicles(context: Context): VehicleList {
  const vehicles = listOwnedValues(context.store.vehicles, context.user.id);
  return { vehicles: vehicles.map((vehicle) => presentVehicle(context, vehicle)) };
}

export function createVehicle(context: Context): Vehicle {
  const creation = { ...parseVehicle(context), limit: LIMITS.vehicles };
  return presentVehicle(context, createOwnedRow(context, context.store.vehicles, creation));
}

export function updateVehicle(context: Context): Vehicle {
  const { value } = parseVehicle(context);
  assertSameId({ id: context.pathId }, value);
  const vehicle = changeOwnedRow(context, context.store.vehicles, (row) => {
    row.value = value;
  });
  return presentVehicle(context, vehicle);
}

export function deleteVehicle(context: Context): void {
  deleteOwnedRow(context, context.store.vehicles);
}
