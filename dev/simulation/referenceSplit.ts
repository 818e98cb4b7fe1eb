// A second implementation of docs/money.md. It must import no code from the app, the server or
// packages/shared, so that an error in their arithmetic cannot cancel out.
import type { TripDraft } from '@/lib/trips/buildTrip';

export interface ReferenceDebt {
  debtorId: string;
  creditorId: string;
  currency: string;
  amountCents: number;
}

const MILLION = 1_000_000n;
const KM_PER_MILE_MILLIONTHS = 1_609_344n;
const LITRES_PER_UK_GALLON_MILLIONTHS = 4_546_090n;

const toMillionths = (value: number) => BigInt(Math.round(value * 1e6));

/** The priced units (litres, gallons or kWh) used in one kilometre, as a fraction. */
function getConsumptionPerKm({ efficiency, efficiencyUnit }: TripDraft['vehicleSnapshot']) {
  const rate = toMillionths(efficiency);
  switch (efficiencyUnit) {
    case 'L/100km':
    case 'kWh/100km':
      return { numerator: rate, denominator: 100n * MILLION };
    case 'km/L':
      return { numerator: MILLION, denominator: rate };
    case 'MPG':
    case 'mi/kWh':
      return { numerator: MILLION * MILLION, denominator: rate * KM_PER_MILE_MILLIONTHS };
    case 'MPG_UK':
      return {
        numerator: MILLION * LITRES_PER_UK_GALLON_MILLIONTHS,
        denominator: rate * KM_PER_MILE_MILLIONTHS,
      };
  }
}

function calculateFuelCents(trip: TripDraft): number {
  const consumption = getConsumptionPerKm(trip.vehicleSnapshot);
  const distance = toMillionths(trip.oneWayKm) * (trip.isReturn ? 2n : 1n);
  const centsPerUnit = trip.currency === 'JPY' ? 1n : 100n;
  const numerator = distance * consumption.numerator * toMillionths(trip.price) * centsPerUnit;
  const denominator = consumption.denominator * MILLION * MILLION;
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** Largest remainder, with ties to the lower index. */
function allocateByWeight(totalCents: number, weights: number[]): number[] {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  const remainders = weights.map((weight) => (totalCents * weight) % weightSum);
  const leftoverCents = remainders.reduce((sum, remainder) => sum + remainder, 0) / weightSum;
  return weights.map((weight, index) => {
    const remainder = (totalCents * weight) % weightSum;
    const rank = remainders.filter(
      (other, otherIndex) => other > remainder || (other === remainder && otherIndex < index),
    ).length;
    return (totalCents * weight - remainder) / weightSum + (rank < leftoverCents ? 1 : 0);
  });
}

/** Each participant's payment minus their share, in userId order. */
function calculatePositions(trip: TripDraft) {
  const participants = [...trip.participants].sort((a, b) => (a.userId < b.userId ? -1 : 1));
  const sumExtraCosts = (costs: TripDraft['extraCosts']) =>
    costs.reduce((sum, cost) => sum + cost.amountCents, 0);

  const fuelCents = trip.fuelCostOverrideCents ?? calculateFuelCents(trip);
  const shares = allocateByWeight(
    fuelCents + sumExtraCosts(trip.extraCosts),
    participants.map(({ isOneWay }) => (trip.isReturn && isOneWay ? 1 : 2)),
  );
  const fuelPayments = allocateByWeight(
    fuelCents,
    participants.map(({ userId, isDriver }) => Number(trip.payerIds?.includes(userId) ?? isDriver)),
  );
  return participants.map(({ userId }, index) => {
    const extraCents = sumExtraCosts(trip.extraCosts.filter((cost) => cost.payerId === userId));
    return { userId, netCents: (fuelPayments[index] ?? 0) + extraCents - (shares[index] ?? 0) };
  });
}

export function calculateReferenceDebts(trip: TripDraft): ReferenceDebt[] {
  const positions = calculatePositions(trip);
  const creditors = positions.filter(({ netCents }) => netCents > 0);
  const debts: ReferenceDebt[] = [];
  for (const debtor of positions.filter(({ netCents }) => netCents < 0)) {
    const amounts = allocateByWeight(
      -debtor.netCents,
      creditors.map(({ netCents }) => netCents),
    );
    for (const [index, creditor] of creditors.entries()) {
      const amountCents = amounts[index] ?? 0;
      creditor.netCents -= amountCents;
      const { currency } = trip;
      debts.push({ debtorId: debtor.userId, creditorId: creditor.userId, currency, amountCents });
    }
  }
  return debts;
}
