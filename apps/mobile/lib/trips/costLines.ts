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

/** $1.50 per litre */
export function describeTripPrice(trip: Trip, showCode: boolean): string {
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

/** The items that add up to a trip's `totalCost`. */
export function listCostLines(trip: Trip, format: TripFormat): CostLine[] {
  const calculation =
    trip.fuelCostOverrideCents === null ? describeFuelCalculation(trip, format) : ['Receipt total'];
  return [
    {
      label: trip.vehicleSnapshot.fuelType === 'electric' ? 'Charging' : 'Fuel',
      details: [...calculation, `Paid by ${listFuelPayerNames(trip, format.viewerId)}`],
      amountCents: trip.fuelCostCents,
    },
    ...trip.extraCosts.map(({ kind, amountCents, payerId }) => ({
      label: EXTRA_COST_LABELS[kind],
      details: [`Paid by ${getParticipantName(trip, payerId, format.viewerId)}`],
      amountCents,
    })),
  ];
}

/** How the total becomes shares. */
export function describeSplit({ participants }: Trip): string {
  const oneWayCount = participants.filter(({ isOneWay }) => isOneWay).length;
  const fullCount = participants.length - oneWayCount;
  if (oneWayCount > 0 && fullCount > 0) {
    return `Split into ${fullCount} full and ${oneWayCount} half ${oneWayCount === 1 ? 'share' : 'shares'}: one way pays half`;
  }
  const isExact = new Set(participants.map(({ shareCents }) => shareCents)).size === 1;
  return `Split ${participants.length} ways${isExact ? '' : ', rounded so the shares add up'}`;
}
