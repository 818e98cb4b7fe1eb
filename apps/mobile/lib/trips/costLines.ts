import {
  calculateEnergyUsed,
  formatDistance,
  formatEfficiency,
  formatPrice,
  formatQuantity,
  getPriceUnit,
  type DistanceUnit,
  type PriceUnit,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';
import { EXTRA_COST_LABELS, getParticipantName, listFuelPayerNames } from './describeTrip';

export const ENERGY_UNIT_LABELS: Record<PriceUnit, string> = {
  per_L: 'L',
  per_gal: 'US\u00a0gal',
  per_kWh: 'kWh',
};

/** How the viewer reads a trip's figures. */
export interface TripFormat {
  viewerId: string;
  distanceUnit: DistanceUnit;
  /** Shows the currency's code in place of its symbol. */
  showCode: boolean;
}

export interface CostLine {
  label: string;
  details: string[];
  amountCents: number;
}

/** "$1.50 per litre", or an empty text for a trip without a price. */
export function describeTripPrice(trip: Trip, showCode: boolean): string {
  if (trip.price === null) return '';
  const priceUnit = getPriceUnit(trip.vehicleSnapshot.efficiencyUnit);
  return `${formatPrice(trip.price, trip.currency, { showCode })} ${PRICE_UNIT_LABELS[priceUnit]}`;
}

function describeFuelCalculation(trip: Trip, { distanceUnit, showCode }: TripFormat): string[] {
  const { efficiency, efficiencyUnit } = trip.vehicleSnapshot;
  const energy = formatQuantity(
    calculateEnergyUsed({ totalKm: trip.totalKm, efficiency, efficiencyUnit }),
    ENERGY_UNIT_LABELS[getPriceUnit(efficiencyUnit)],
    3,
  );
  const distance = formatDistance(trip.totalKm, distanceUnit, 2);
  return [
    `${distance} at ${formatEfficiency(efficiency, efficiencyUnit)} = ${energy}`,
    `${energy} × ${describeTripPrice(trip, showCode)}`,
  ];
}

/** True for a trip in a group that counts fuel from its fill-ups. */
export function isFuelCountedByReceipts({ price, fuelCostOverrideCents }: Trip): boolean {
  return price === null && fuelCostOverrideCents === null;
}

/** True when such a trip has no extra cost either, so that it only records a distance. */
export function isDistanceOnly(trip: Trip): boolean {
  return isFuelCountedByReceipts(trip) && trip.totalCost === 0;
}

function describeFuel(trip: Trip, format: TripFormat): string[] {
  if (isFuelCountedByReceipts(trip)) return ['Counted from the group’s fill-ups, not here'];
  const calculation =
    trip.fuelCostOverrideCents === null ? describeFuelCalculation(trip, format) : ['Receipt total'];
  return [...calculation, `Paid by ${listFuelPayerNames(trip, format.viewerId)}`];
}

/** The items that add up to a trip's `totalCost`. */
export function listCostLines(trip: Trip, format: TripFormat): CostLine[] {
  return [
    {
      label: trip.vehicleSnapshot.fuelType === 'electric' ? 'Charging' : 'Fuel',
      details: describeFuel(trip, format),
      amountCents: trip.fuelCostCents,
    },
    ...trip.extraCosts.map(({ kind, amountCents, payerId }) => ({
      label: EXTRA_COST_LABELS[kind],
      details: [`Paid by ${getParticipantName(trip, payerId, format.viewerId)}`],
      amountCents,
    })),
  ];
}
