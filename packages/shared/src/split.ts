import { allocateCents } from './allocate';
import { calculateFuelCostCents } from './cost';
import type { CurrencyCode } from './currencies';
import { sumNumbers } from './decimal';
import { getTotalKm, type EfficiencyUnit } from './units';

export const EXTRA_COST_KINDS = ['toll', 'parking', 'ferry', 'other'] as const;
export type ExtraCostKind = (typeof EXTRA_COST_KINDS)[number];

export interface ExtraCost {
  kind: ExtraCostKind;
  amountCents: number;
  payerId: string;
}

export interface ParticipantInput {
  userId: string;
  isDriver: boolean;
  /** Has an effect on return trips only. */
  isOneWay?: boolean;
}

export interface SplitInput {
  oneWayKm: number;
  isReturn: boolean;
  vehicleSnapshot: { efficiency: number; efficiencyUnit: EfficiencyUnit };
  price: number;
  currency: CurrencyCode;
  participants: readonly ParticipantInput[];
  /** Who paid for the fuel, in equal parts. The drivers when absent. */
  payerIds?: readonly string[] | null;
  extraCosts?: readonly ExtraCost[];
  /** A receipt total that replaces the calculated fuel cost. */
  fuelCostOverrideCents?: number | null;
}

export interface ParticipantSplit {
  userId: string;
  isDriver: boolean;
  isOneWay: boolean;
  shareCents: number;
  paidCents: number;
}

export interface TripSplit {
  totalKm: number;
  fuelCostCents: number;
  totalCost: number;
  /** In userId order. */
  participants: ParticipantSplit[];
}

export function listParticipantIds(trip: {
  participants: readonly { userId: string }[];
}): string[] {
  return trip.participants.map(({ userId }) => userId);
}

export function sortByUserId<Item extends { userId: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => (a.userId < b.userId ? -1 : 1));
}

/** Computes a trip's cost, and what each participant owes towards it and has paid. */
export function splitTrip(input: SplitInput): TripSplit {
  const { price, currency, payerIds, extraCosts = [] } = input;
  const totalKm = getTotalKm(input.oneWayKm, input.isReturn);
  const fuelCostCents =
    input.fuelCostOverrideCents ??
    calculateFuelCostCents({ ...input.vehicleSnapshot, totalKm, price, currency });
  const totalCost = fuelCostCents + sumAmounts(extraCosts);

  const participants = sortByUserId(input.participants).map(({ userId, isDriver, isOneWay }) => ({
    userId,
    isDriver,
    isOneWay: input.isReturn && isOneWay === true,
  }));
  const isFuelPayer = ({ userId, isDriver }: ParticipantInput) =>
    payerIds ? payerIds.includes(userId) : isDriver;
  const shares = allocateCents(
    totalCost,
    participants.map((participant) => (participant.isOneWay ? 1 : 2)),
  );
  const fuelPayments = allocateCents(
    fuelCostCents,
    participants.map((participant) => (isFuelPayer(participant) ? 1 : 0)),
  );

  return {
    totalKm,
    fuelCostCents,
    totalCost,
    participants: participants.map((participant, index) => ({
      ...participant,
      shareCents: shares[index] ?? 0,
      paidCents:
        (fuelPayments[index] ?? 0) +
        sumAmounts(extraCosts.filter((cost) => cost.payerId === participant.userId)),
    })),
  };
}

function sumAmounts(extraCosts: readonly ExtraCost[]): number {
  return sumNumbers(extraCosts.map((cost) => cost.amountCents));
}
