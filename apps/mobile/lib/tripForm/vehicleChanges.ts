import type { CurrencyCode } from '@pitsplit/shared';
import type { Trip, Vehicle } from '@/lib/api/generated';
import { getCurrency, type TripFormContext } from './context';
import { fillPriceText } from './priceChanges';
import { addRemoval, clearRemoval, type TripFormValues } from './values';

const SNAPSHOT_FIELDS = ['nickname', 'fuelType', 'efficiency', 'efficiencyUnit'] as const;

/** The garage without the edited trip's vehicle, unless that has changed since it was logged. */
export function listOtherVehicles({ vehicles, editedTrip }: TripFormContext): Vehicle[] {
  return vehicles.filter(
    (vehicle) =>
      vehicle.id !== editedTrip?.vehicleId ||
      SNAPSHOT_FIELDS.some((field) => vehicle[field] !== editedTrip.vehicleSnapshot[field]),
  );
}

function setVehicle(
  values: TripFormValues,
  choice: Pick<TripFormValues, 'vehicleId' | 'keptSnapshot'>,
  context: TripFormContext,
): TripFormValues {
  const currency = getCurrency(values, context);
  return fillPriceText({ ...clearRemoval(values, 'vehicle'), ...choice, currency }, context);
}

export function selectVehicle(values: TripFormValues, vehicle: Vehicle, context: TripFormContext) {
  return setVehicle(values, { vehicleId: vehicle.id, keptSnapshot: null }, context);
}

/** Returns to the vehicle snapshot that `trip` was logged with. */
export function selectLoggedVehicle(values: TripFormValues, trip: Trip, context: TripFormContext) {
  const choice = { vehicleId: trip.vehicleId, keptSnapshot: trip.vehicleSnapshot };
  return setVehicle(values, choice, context);
}

/** Picks the only vehicle, or else the most recently used one, for a form that has none. */
export function selectDefaultVehicle(
  values: TripFormValues,
  context: TripFormContext,
): TripFormValues {
  if (values.vehicleId ?? values.keptSnapshot ?? values.removals.includes('vehicle')) return values;
  const [vehicle] = context.vehicles
    .filter(({ lastUsedAt }) => lastUsedAt !== null || context.vehicles.length === 1)
    .sort((a, b) => Date.parse(b.lastUsedAt ?? '') - Date.parse(a.lastUsedAt ?? ''));
  return vehicle ? selectVehicle(values, vehicle, context) : values;
}

/** Clears every amount, because there is no exchange rate to convert it with. */
export function changeCurrency(
  values: TripFormValues,
  currency: CurrencyCode,
  context: TripFormContext,
): TripFormValues {
  if (currency === getCurrency(values, context)) return values;
  const extraCosts = values.extraCosts.map((cost) => ({ ...cost, amountText: '' }));
  const next = fillPriceText({ ...values, currency, receiptText: '', extraCosts }, context);
  const hadAmounts = Boolean(values.priceText || values.receiptText || values.extraCosts.length);
  return hadAmounts ? addRemoval(next, 'amounts') : next;
}
