// A second implementation of docs/money.md. It must import no code from the app, the server or
// packages/shared, so that an error in their arithmetic cannot cancel out.
import type { ExpenseDraft } from '@/lib/sync/resources/expenses';
import type { TripDraft } from '@/lib/trips/buildTrip';

/** In a group, each member's debts are with the group: one party is then the group's id. */
export interface ReferenceDebt {
  debtorId: string;
  creditorId: string;
  currency: string;
  amountCents: number;
}

const MILLION = 1_000_000n;
const KM_PER_MILE_MILLIONTHS = 1_609_344n;
const LITRES_PER_UK_GALLON_MILLIONTHS = 4_546_090n;

const CENTS_PER_UNIT: Record<string, bigint> = { JPY: 1n, KWD: 1000n };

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
  if (trip.price === null) return 0;
  const consumption = getConsumptionPerKm(trip.vehicleSnapshot);
  const distance = toMillionths(trip.oneWayKm) * (trip.isReturn ? 2n : 1n);
  const centsPerUnit = CENTS_PER_UNIT[trip.currency] ?? 100n;
  const numerator = distance * consumption.numerator * toMillionths(trip.price) * centsPerUnit;
  const denominator = consumption.denominator * MILLION * MILLION;
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** Largest remainder, with ties to the lower index. */
function allocateByWeight(totalCents: number, weights: (number | bigint)[]): number[] {
  const weightSum = weights.reduce<bigint>((sum, weight) => sum + BigInt(weight), 0n);
  const products = weights.map((weight) => BigInt(totalCents) * BigInt(weight));
  const remainders = products.map((product) => product % weightSum);
  const leftoverCents = remainders.reduce((sum, remainder) => sum + remainder, 0n) / weightSum;
  return products.map((product, index) => {
    const remainder = product % weightSum;
    const rank = remainders.filter(
      (other, otherIndex) => other > remainder || (other === remainder && otherIndex < index),
    ).length;
    return Number(product / weightSum) + (rank < leftoverCents ? 1 : 0);
  });
}

function sortById<Row extends { userId: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => (a.userId < b.userId ? -1 : 1));
}

function getWeight(trip: TripDraft, participant: TripDraft['participants'][number]): bigint {
  const { riddenKm, isOneWay, shareCount = 1 } = participant;
  const wayCount = trip.isReturn && !isOneWay ? 2n : 1n;
  const distance = riddenKm ? toMillionths(riddenKm) : toMillionths(trip.oneWayKm) * wayCount;
  return distance * BigInt(shareCount);
}

function sumExtraCosts(costs: TripDraft['extraCosts']): number {
  return costs.reduce((sum, cost) => sum + cost.amountCents, 0);
}

export function calculateReferenceTotal(trip: TripDraft): number {
  return (trip.fuelCostOverrideCents ?? calculateFuelCents(trip)) + sumExtraCosts(trip.extraCosts);
}

/** Each participant's payment minus their share, in userId order, after any conversion. */
function calculatePositions(trip: TripDraft) {
  const participants = sortById(trip.participants);
  const totalCents = calculateReferenceTotal(trip);
  const fuelPayments = allocateByWeight(
    totalCents - sumExtraCosts(trip.extraCosts),
    participants.map(({ userId, isDriver }) => Number(trip.payerIds?.includes(userId) ?? isDriver)),
  );
  const ownPayments = participants.map(
    ({ userId }, index) =>
      (fuelPayments[index] ?? 0) +
      sumExtraCosts(trip.extraCosts.filter((cost) => cost.payerId === userId)),
  );

  const { convertedTotalCents } = trip;
  const payments = convertedTotalCents
    ? allocateByWeight(convertedTotalCents, ownPayments)
    : ownPayments;
  const shares = allocateByWeight(
    convertedTotalCents ?? totalCents,
    participants.map((participant) => getWeight(trip, participant)),
  );
  return participants.map(({ userId }, index) => ({
    userId,
    netCents: (payments[index] ?? 0) - (shares[index] ?? 0),
  }));
}

/** A group has one currency, so its debts need not name it. */
export const GROUP_CURRENCY = 'net';

export function buildGroupDebt(groupId: string, userId: string, netCents: number): ReferenceDebt {
  return { debtorId: groupId, creditorId: userId, currency: GROUP_CURRENCY, amountCents: netCents };
}

export function calculateTripDebts(trip: TripDraft): ReferenceDebt[] {
  const positions = calculatePositions(trip);
  const { groupId, currency } = trip;
  if (groupId)
    return positions.map(({ userId, netCents }) => buildGroupDebt(groupId, userId, netCents));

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
      debts.push({ debtorId: debtor.userId, creditorId: creditor.userId, currency, amountCents });
    }
  }
  return debts;
}

export function calculateExpenseDebts(expense: ExpenseDraft): ReferenceDebt[] {
  const { groupId, payerId } = expense;
  const totalCents = expense.convertedTotalCents ?? expense.amountCents;
  const shares = sortById(expense.shares);
  const amounts = allocateByWeight(
    Math.abs(totalCents),
    shares.map(({ weight }) => weight),
  );
  return [
    buildGroupDebt(groupId, payerId, totalCents),
    ...shares.map(({ userId }, index) =>
      buildGroupDebt(groupId, userId, -Math.sign(totalCents) * (amounts[index] ?? 0)),
    ),
  ];
}
