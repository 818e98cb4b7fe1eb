import { CURRENCIES, PRICE_DECIMALS, validateAmountCents, type CurrencyCode } from './currencies';
import { hasAtMostDecimals } from './decimal';
import { LIMITS, RATE_DECIMALS } from './limits';
import type { SplitInput } from './split';
import {
  EFFICIENCY_RULES,
  getTotalKm,
  isUnitForFuelType,
  type EfficiencyUnit,
  type FuelType,
} from './units';

// Each validate… function returns an API error message, or null for valid input.

export interface VehicleSpecification {
  fuelType: FuelType;
  efficiency: number;
  efficiencyUnit: EfficiencyUnit;
}

interface TripRoles extends Pick<SplitInput, 'participants' | 'payerIds' | 'extraCosts'> {
  groupId?: string | null;
}

interface ValidatedTrip extends SplitInput {
  vehicleSnapshot: VehicleSpecification;
  groupId?: string | null;
  stops?: readonly unknown[];
  legDistancesKm?: readonly number[] | null;
}

export function isDistanceInRange(oneWayKm: number): boolean {
  return oneWayKm >= LIMITS.minDistanceKm && oneWayKm <= LIMITS.maxDistanceKm;
}

export function isEfficiencyInRange(efficiency: number, unit: EfficiencyUnit): boolean {
  return efficiency >= EFFICIENCY_RULES[unit].min && efficiency <= EFFICIENCY_RULES[unit].max;
}

export function isPriceInRange(price: number, currency: CurrencyCode): boolean {
  return price >= CURRENCIES[currency].minPrice && price <= CURRENCIES[currency].maxPrice;
}

export function validatePrice(price: number, currency: CurrencyCode): string | null {
  if (isPriceInRange(price, currency) && hasAtMostDecimals(price, PRICE_DECIMALS)) return null;
  const range = `${CURRENCIES[currency].minPrice} to ${CURRENCIES[currency].maxPrice} ${currency}`;
  return `price must be ${range} with at most ${PRICE_DECIMALS} decimals, received ${price}`;
}

export function validateVehicle(vehicle: VehicleSpecification): string | null {
  const { fuelType, efficiency, efficiencyUnit } = vehicle;
  if (!isUnitForFuelType(efficiencyUnit, fuelType)) {
    return `efficiencyUnit ${efficiencyUnit} does not apply to fuelType ${fuelType}`;
  }
  if (
    !isEfficiencyInRange(efficiency, efficiencyUnit) ||
    !hasAtMostDecimals(efficiency, RATE_DECIMALS)
  ) {
    const { min, max } = EFFICIENCY_RULES[efficiencyUnit];
    return `efficiency must be ${min} to ${max} ${efficiencyUnit} with at most ${RATE_DECIMALS} decimals, received ${efficiency}`;
  }
  return null;
}

/** A trip in a group may have one participant, such as a driver who fetches the others. */
export function getMinParticipantCount(groupId: string | null | undefined): number {
  return groupId ? 1 : LIMITS.minParticipants;
}

function validateParticipants({ participants, groupId }: TripRoles): string | null {
  const minParticipants = getMinParticipantCount(groupId);
  const { maxParticipants } = LIMITS;
  if (participants.length < minParticipants || participants.length > maxParticipants) {
    return `participants must have ${minParticipants} to ${maxParticipants} items, received ${participants.length}`;
  }
  if (new Set(participants.map(({ userId }) => userId)).size < participants.length) {
    return 'participants must not repeat a userId';
  }
  if (!participants.some(({ isDriver }) => isDriver)) {
    return 'participants must include one with isDriver=true';
  }
  if (participants.some(({ isDriver, isOneWay }) => isDriver && isOneWay)) {
    return 'participants must not include one with both isDriver=true and isOneWay=true';
  }
  if (participants.every(({ shareCount }) => shareCount === 0)) {
    return 'participants must include one with a shareCount above 0';
  }
  return null;
}

/** Everyone who drives or pays for something. */
function listDriverAndPayerIds(trip: TripRoles): string[] {
  return [
    ...trip.participants.filter(({ isDriver }) => isDriver).map(({ userId }) => userId),
    ...(trip.payerIds ?? []),
    ...(trip.extraCosts ?? []).map(({ payerId }) => payerId),
  ];
}

function validatePayers(trip: TripRoles): string | null {
  const { payerIds, participants } = trip;
  if (payerIds && (payerIds.length === 0 || new Set(payerIds).size < payerIds.length)) {
    return 'payerIds must have at least one userId and no repeats';
  }
  const unknownPayerId = listDriverAndPayerIds(trip).find(
    (payerId) => !participants.some(({ userId }) => userId === payerId),
  );
  return unknownPayerId === undefined ? null : `payer ${unknownPayerId} is not in participants`;
}

/** Checks who is on a trip, who drives and who pays. */
export function validateRoles(trip: TripRoles): string | null {
  return validateParticipants(trip) ?? validatePayers(trip);
}

/** Checks each `riddenKm` against the trip's distance. A driver covers all of it. */
function validateRiddenDistances(
  trip: Pick<SplitInput, 'oneWayKm' | 'isReturn' | 'participants'>,
): string | null {
  const totalKm = getTotalKm(trip.oneWayKm, trip.isReturn);
  for (const { userId, isDriver, riddenKm = null } of trip.participants) {
    if (riddenKm === null || riddenKm === totalKm) continue;
    if (isDriver) return `riddenKm of driver ${userId} must be null or totalKm=${totalKm}`;
    if (riddenKm <= 0 || riddenKm > totalKm) {
      return `riddenKm must be above 0 and at most totalKm=${totalKm}, received ${riddenKm}`;
    }
  }
  return null;
}

/** Checks that `legDistancesKm`, when present, has one leg to each stop and one to the destination. */
export function validateLegs({
  stops = [],
  legDistancesKm,
}: Pick<ValidatedTrip, 'stops' | 'legDistancesKm'>): string | null {
  if (!legDistancesKm || legDistancesKm.length === stops.length + 1) return null;
  return `legDistancesKm must have ${stops.length + 1} items, received ${legDistancesKm.length}`;
}

/** Whether a group allows a trip without a price depends on its stored `fuelSource`. */
function validateTripPrice(trip: ValidatedTrip): string | null {
  const { price, currency, groupId, fuelCostOverrideCents = null } = trip;
  if (price !== null) return validatePrice(price, currency);
  if (fuelCostOverrideCents !== null || groupId) return null;
  return 'price must not be null without fuelCostOverrideCents';
}

function validateTripAmounts(trip: ValidatedTrip): string | null {
  const { currency, extraCosts = [], fuelCostOverrideCents } = trip;
  const largestExtraCostCents = Math.max(0, ...extraCosts.map(({ amountCents }) => amountCents));
  return (
    validateAmountCents('amountCents', largestExtraCostCents, currency) ??
    validateAmountCents('fuelCostOverrideCents', fuelCostOverrideCents ?? 0, currency)
  );
}

/** Checks the rules between a trip's fields. A trip that passes is safe to give to `splitTrip`. */
export function validateTrip(trip: ValidatedTrip): string | null {
  if (!isDistanceInRange(trip.oneWayKm)) {
    return `oneWayKm must be ${LIMITS.minDistanceKm} to ${LIMITS.maxDistanceKm}, received ${trip.oneWayKm}`;
  }
  return (
    validateVehicle(trip.vehicleSnapshot) ??
    validateTripPrice(trip) ??
    validateTripAmounts(trip) ??
    validateRoles(trip) ??
    validateRiddenDistances(trip) ??
    validateLegs(trip)
  );
}
