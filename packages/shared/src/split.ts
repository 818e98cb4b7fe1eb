import { allocateCents } from './allocate';
import { calculateFuelCostCents } from './cost';
import type { CurrencyCode } from './currencies';
import type { Debt } from './debts';
import { scaleToInteger, sumNumbers } from './decimal';
import { DISTANCE_DECIMALS } from './limits';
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
  /** Has an effect on return trips only, and none beside `riddenKm`. */
  isOneWay?: boolean;
  /** A rider's own total distance. The whole trip when absent. */
  riddenKm?: number | null;
  /** Multiplies the participant's weight. 1 when absent. */
  shareCount?: number;
}

export interface SplitInput {
  oneWayKm: number;
  isReturn: boolean;
  vehicleSnapshot: { efficiency: number; efficiencyUnit: EfficiencyUnit };
  /** Without a price or a receipt total, the fuel costs 0. */
  price: number | null;
  currency: CurrencyCode;
  participants: readonly ParticipantInput[];
  /** Who paid for the fuel, in equal parts. The drivers when absent. */
  payerIds?: readonly string[] | null;
  extraCosts?: readonly ExtraCost[];
  /** A receipt total that replaces the calculated fuel cost. */
  fuelCostOverrideCents?: number | null;
  /** The total in the currency of the trip's group, when that is not `currency`. */
  convertedTotalCents?: number | null;
}

export type ParticipantRole = Required<ParticipantInput>;

/** Nominal amounts. `entryAmounts.ts` applies the declines to them. */
export interface ParticipantSplit extends ParticipantRole {
  shareCents: number;
  paidCents: number;
  /** Null without a conversion. */
  convertedShareCents: number | null;
  convertedPaidCents: number | null;
}

export interface TripSplit {
  totalKm: number;
  fuelCostCents: number;
  totalCost: number;
  /** In userId order. */
  participants: ParticipantSplit[];
}

export interface StoredSplit extends TripSplit {
  /** Set once a guest is claimed: the debts as they were rounded for the guest. */
  debts: Debt[] | null;
}

export function listParticipantIds(trip: {
  participants: readonly { userId: string }[];
}): string[] {
  return trip.participants.map(({ userId }) => userId);
}

export function sortByUserId<Item extends { userId: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => (a.userId < b.userId ? -1 : 1));
}

/** The distance that a participant pays for and is credited with. */
export function getParticipantKm(
  trip: { oneWayKm: number; totalKm: number },
  participant: Pick<ParticipantInput, 'isOneWay' | 'riddenKm'>,
): number {
  return participant.riddenKm ?? (participant.isOneWay ? trip.oneWayKm : trip.totalKm);
}

/** In userId order, with every option filled in. */
function listRoles({ participants, isReturn }: SplitInput): ParticipantRole[] {
  return sortByUserId(participants).map(
    ({ userId, isDriver, isOneWay = false, riddenKm = null, shareCount = 1 }) => ({
      userId,
      isDriver,
      isOneWay: isReturn && isOneWay && riddenKm === null,
      riddenKm,
      shareCount,
    }),
  );
}

function getFuelCostCents(input: SplitInput, totalKm: number): number {
  const { vehicleSnapshot, price, currency, fuelCostOverrideCents = null } = input;
  if (fuelCostOverrideCents !== null) return fuelCostOverrideCents;
  if (price === null) return 0;
  return calculateFuelCostCents({ ...vehicleSnapshot, totalKm, price, currency });
}

function listPayments(input: SplitInput, roles: ParticipantRole[], fuelCostCents: number) {
  const { payerIds, extraCosts = [] } = input;
  const isFuelPayer = ({ userId, isDriver }: ParticipantRole) =>
    payerIds ? payerIds.includes(userId) : isDriver;
  const fuelPayments = allocateCents(
    fuelCostCents,
    roles.map((role) => (isFuelPayer(role) ? 1 : 0)),
  );
  return roles.map(
    ({ userId }, index) =>
      (fuelPayments[index] ?? 0) + sumAmounts(extraCosts.filter((cost) => cost.payerId === userId)),
  );
}

/** Computes a trip's cost, and what each participant owes towards it and has paid. */
export function splitTrip(input: SplitInput): TripSplit {
  const { oneWayKm, extraCosts = [], convertedTotalCents = null } = input;
  const totalKm = getTotalKm(oneWayKm, input.isReturn);
  const fuelCostCents = getFuelCostCents(input, totalKm);
  const totalCost = fuelCostCents + sumAmounts(extraCosts);

  const roles = listRoles(input);
  const weights = roles.map(
    (role) => role.shareCount * scaleDistance(getParticipantKm({ oneWayKm, totalKm }, role)),
  );
  const shares = allocateCents(totalCost, weights);
  const payments = listPayments(input, roles, fuelCostCents);

  const isConverted = convertedTotalCents !== null && totalCost > 0;
  const convertedShares = isConverted ? allocateCents(convertedTotalCents, weights) : [];
  const convertedPayments = isConverted ? allocateCents(convertedTotalCents, payments) : [];

  return {
    totalKm,
    fuelCostCents,
    totalCost,
    participants: roles.map((role, index) => ({
      ...role,
      shareCents: shares[index] ?? 0,
      paidCents: payments[index] ?? 0,
      convertedShareCents: convertedShares[index] ?? null,
      convertedPaidCents: convertedPayments[index] ?? null,
    })),
  };
}

/** Equal for two inputs that differ only in order, in defaults or in fields that no split reads. */
function serializeSplitInput(input: SplitInput): string {
  return JSON.stringify([
    input.oneWayKm,
    input.isReturn,
    input.vehicleSnapshot.efficiency,
    input.vehicleSnapshot.efficiencyUnit,
    input.price,
    input.currency,
    listRoles(input),
    input.payerIds ? [...input.payerIds].sort() : null,
    (input.extraCosts ?? []).map(({ payerId, amountCents }) => [payerId, amountCents]).sort(),
    input.fuelCostOverrideCents ?? null,
    input.convertedTotalCents ?? null,
  ]);
}

/** Copies the stored fields of a participant, without the name and kind that a reply adds. */
export function toParticipantSplit(participant: ParticipantSplit): ParticipantSplit {
  return {
    userId: participant.userId,
    isDriver: participant.isDriver,
    isOneWay: participant.isOneWay,
    riddenKm: participant.riddenKm,
    shareCount: participant.shareCount,
    shareCents: participant.shareCents,
    paidCents: participant.paidCents,
    convertedShareCents: participant.convertedShareCents,
    convertedPaidCents: participant.convertedPaidCents,
  };
}

/**
 * The split of an edit. It is that of `previous` while no input of the split changes, because the
 * amounts of a claimed guest were rounded under another userId and would otherwise move by a cent.
 */
export function splitEditedTrip(
  input: SplitInput,
  previous: (SplitInput & StoredSplit) | undefined,
): StoredSplit {
  if (!previous || serializeSplitInput(input) !== serializeSplitInput(previous)) {
    return { ...splitTrip(input), debts: null };
  }
  const { totalKm, fuelCostCents, totalCost, debts } = previous;
  const { participants }: StoredSplit = previous;
  return {
    totalKm,
    fuelCostCents,
    totalCost,
    participants: participants.map(toParticipantSplit),
    debts,
  };
}

/**
 * Drops the inputs that do not count in `group`, which is null for a trip outside one: the fuel
 * where receipts count it, and a conversion of the group's own currency or of a total of 0.
 */
export function applyGroupRules<Input extends SplitInput>(
  input: Input,
  group: { currency: CurrencyCode; fuelSource: string } | null,
): Input {
  const trip =
    group?.fuelSource === 'receipts'
      ? { ...input, price: null, fuelCostOverrideCents: null }
      : input;
  return needsConversion(trip, group) ? trip : { ...trip, convertedTotalCents: null };
}

/** True when the trip has a cost in another currency than its group's. */
export function needsConversion(
  input: SplitInput,
  group: { currency: CurrencyCode } | null,
): boolean {
  return group !== null && group.currency !== input.currency && splitTrip(input).totalCost > 0;
}

/** An integer, so that weights are exact. */
function scaleDistance(distanceKm: number): number {
  return Number(scaleToInteger(distanceKm, DISTANCE_DECIMALS));
}

function sumAmounts(extraCosts: readonly ExtraCost[]): number {
  return sumNumbers(extraCosts.map((cost) => cost.amountCents));
}
