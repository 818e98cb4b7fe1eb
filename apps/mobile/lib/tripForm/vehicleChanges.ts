import type { CurrencyCode } from '@pitsplit/shared';
import type { Trip, Vehicle, VehicleSnapshot } from '@/lib/api/generated';
import { EMPTY_CONVERSION } from '@/lib/conversion/conversion';
import { getVehicleOwnerId } from '@/lib/trips/tripVehicle';
import {
  findGroupDefaults,
  findSnapshot,
  getCurrency,
  isFuelByReceipts,
  type TripFormContext,
} from './context';
import { listDriverIds } from './participantChanges';
import { addEarlierPrice, fillPriceText } from './priceChanges';
import { addRemoval, clearRemoval, type TripFormValues } from './values';

/** A vehicle as an earlier trip had it, with that trip's price. */
export interface UsedVehicle {
  vehicleOwnerId: string;
  vehicleSnapshot: VehicleSnapshot;
  price: number | null;
  currency: CurrencyCode;
}

export function toUsedVehicle(trip: Trip): UsedVehicle {
  return { ...trip, vehicleOwnerId: getVehicleOwnerId(trip) };
}

export function getSelectedOwnerId(values: TripFormValues, context: TripFormContext): string {
  return values.vehicleOwnerId ?? context.userId;
}

/** True if the form's vehicle has the owner and the nickname of `used`. */
export function isVehicleSelected(
  values: TripFormValues,
  used: Pick<UsedVehicle, 'vehicleOwnerId' | 'vehicleSnapshot'>,
  context: TripFormContext,
): boolean {
  return (
    getSelectedOwnerId(values, context) === used.vehicleOwnerId &&
    findSnapshot(values, context)?.nickname === used.vehicleSnapshot.nickname
  );
}

/** The vehicle that `driverId` last drove in the form's group. */
function findLastDrivenVehicle(
  values: TripFormValues,
  driverId: string,
  context: TripFormContext,
): UsedVehicle | undefined {
  return findGroupDefaults(values, context)?.drivers.find(({ userId }) => userId === driverId);
}

function setVehicle(
  values: TripFormValues,
  choice: Pick<TripFormValues, 'vehicleId' | 'keptSnapshot' | 'vehicleOwnerId'>,
  context: TripFormContext,
): TripFormValues {
  const currency = getCurrency(values, context);
  return fillPriceText({ ...clearRemoval(values, 'vehicle'), ...choice, currency }, context);
}

export function selectVehicle(values: TripFormValues, vehicle: Vehicle, context: TripFormContext) {
  const choice = { vehicleId: vehicle.id, keptSnapshot: null, vehicleOwnerId: null };
  return setVehicle(values, choice, context);
}

/** Selects the vehicle snapshot that `trip` was logged with, and its price. */
export function selectLoggedVehicle(values: TripFormValues, trip: Trip, context: TripFormContext) {
  const { vehicleId, vehicleSnapshot: keptSnapshot, vehicleOwnerId } = trip;
  const next = setVehicle(values, { vehicleId, keptSnapshot, vehicleOwnerId }, context);
  return addEarlierPrice(next, trip, context);
}

/** One of the user's own vehicles is taken from the garage, with the price that it remembers. */
export function selectUsedVehicle(
  values: TripFormValues,
  used: UsedVehicle,
  context: TripFormContext,
): TripFormValues {
  const { vehicleSnapshot: keptSnapshot } = used;
  const vehicleOwnerId = used.vehicleOwnerId === context.userId ? null : used.vehicleOwnerId;
  const vehicle = context.vehicles.find(({ nickname }) => nickname === keptSnapshot.nickname);
  const next =
    vehicle && vehicleOwnerId === null
      ? selectVehicle(values, vehicle, context)
      : setVehicle(values, { vehicleId: null, keptSnapshot, vehicleOwnerId }, context);
  return next.priceText === '' ? addEarlierPrice(next, used, context) : next;
}

/** The only vehicle of the garage, or else the most recently used one. */
function findDefaultVehicle({ vehicles }: TripFormContext): Vehicle | undefined {
  return vehicles
    .filter(({ lastUsedAt }) => lastUsedAt !== null || vehicles.length === 1)
    .sort((a, b) => Date.parse(b.lastUsedAt ?? '') - Date.parse(a.lastUsedAt ?? ''))[0];
}

/** Selects what `driverId` last drove in the group, or the user's default. Else nothing changes. */
export function selectDriverVehicle(
  values: TripFormValues,
  driverId: string,
  context: TripFormContext,
): TripFormValues {
  const used = findLastDrivenVehicle(values, driverId, context);
  if (used) return selectUsedVehicle(values, used, context);
  const vehicle = driverId === context.userId ? findDefaultVehicle(context) : undefined;
  return vehicle ? selectVehicle(values, vehicle, context) : values;
}

/** For a form that has no vehicle: that of a driver, or outside a group the user's default. */
export function selectDefaultVehicle(
  values: TripFormValues,
  context: TripFormContext,
): TripFormValues {
  if (values.vehicleId ?? values.keptSnapshot ?? values.removals.includes('vehicle')) return values;
  const driverIds = values.groupId ? listDriverIds(values) : [context.userId];
  const choices = driverIds.map((driverId) => selectDriverVehicle(values, driverId, context));
  return choices.find((choice) => choice !== values) ?? values;
}

/** The vehicle that a driver last drove in the group, while the form has that of no driver. */
export function findVehicleOffer(values: TripFormValues, context: TripFormContext) {
  const driverIds = listDriverIds(values);
  if (driverIds.includes(getSelectedOwnerId(values, context))) return undefined;
  const offers = driverIds.flatMap((driverId) => {
    const used = findLastDrivenVehicle(values, driverId, context);
    return used ? [{ driverId, used }] : [];
  });
  return offers.some(({ used }) => isVehicleSelected(values, used, context))
    ? undefined
    : offers[0];
}

/** Clears every amount, because there is no exchange rate to convert it with. */
export function changeCurrency(
  values: TripFormValues,
  currency: CurrencyCode,
  context: TripFormContext,
): TripFormValues {
  if (currency === getCurrency(values, context)) return values;
  const extraCosts = values.extraCosts.map((cost) => ({ ...cost, amountText: '' }));
  const amounts = { receiptText: '', extraCosts, conversion: EMPTY_CONVERSION };
  const next = fillPriceText({ ...values, ...amounts, currency }, context);
  const hadAmounts =
    values.extraCosts.length > 0 ||
    (!isFuelByReceipts(values, context) && Boolean(values.priceText || values.receiptText));
  return hadAmounts ? addRemoval(next, 'amounts') : next;
}
