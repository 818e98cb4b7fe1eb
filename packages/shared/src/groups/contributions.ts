import { roundToDecimals } from '../decimal';
import { listGroupTripAmounts, type TripAmounts } from '../entryAmounts';
import { DISTANCE_DECIMALS } from '../limits';
import type { Payment } from '../settlements';
import { listCountedParticipants } from '../totals';

export interface MemberFigures {
  paidCents: number;
  shareCents: number;
  sentCents: number;
  receivedCents: number;
  driverTripCount: number;
}

/** What an entry adds to its group's stored figures, in the group's currency. */
export interface GroupContribution {
  tripCount: number;
  totalKm: number;
  members: readonly ({ userId: string } & Partial<MemberFigures>)[];
}

/** What replacing some contributions with others adds to a group's stored figures. */
export interface GroupChange {
  totalCents: number;
  tripCount: number;
  totalKm: number;
  members: ({ userId: string } & MemberFigures)[];
}

export const ZERO_MEMBER_FIGURES: MemberFigures = {
  paidCents: 0,
  shareCents: 0,
  sentCents: 0,
  receivedCents: 0,
  driverTripCount: 0,
};

const FIGURE_NAMES = Object.keys(ZERO_MEMBER_FIGURES) as (keyof MemberFigures)[];

/** Positive when the member is owed. */
export function getMemberNetCents(figures: MemberFigures): number {
  return figures.paidCents - figures.shareCents + figures.sentCents - figures.receivedCents;
}

interface GroupTrip extends TripAmounts {
  totalKm: number;
  participants: readonly (TripAmounts['participants'][number] & { isDriver: boolean })[];
}

/** For an active trip. A deleted one contributes nothing. */
export function getTripContribution(trip: GroupTrip): GroupContribution {
  const drivers = listCountedParticipants(trip)
    .filter(({ isDriver }) => isDriver)
    .map(({ userId }) => ({ userId, driverTripCount: 1 }));
  const members = [...listGroupTripAmounts(trip), ...drivers];
  return { tripCount: 1, totalKm: trip.totalKm, members };
}

export function getPaymentContribution(payment: Payment): GroupContribution {
  const { fromUser, toUser, amountCents } = payment;
  const members = [
    { userId: fromUser, sentCents: amountCents },
    { userId: toUser, receivedCents: amountCents },
  ];
  return { tripCount: 0, totalKm: 0, members };
}

export function getGroupChange(
  before: readonly GroupContribution[],
  after: readonly GroupContribution[],
): GroupChange {
  const totals = { totalCents: 0, tripCount: 0, totalKm: 0 };
  const members = new Map<string, GroupChange['members'][number]>();

  function addContribution(contribution: GroupContribution, sign: 1 | -1) {
    totals.tripCount += sign * contribution.tripCount;
    totals.totalKm += sign * contribution.totalKm;
    for (const { userId, ...figures } of contribution.members) {
      const member = members.get(userId) ?? { userId, ...ZERO_MEMBER_FIGURES };
      for (const name of FIGURE_NAMES) member[name] += sign * (figures[name] ?? 0);
      members.set(userId, member);
      totals.totalCents += sign * (figures.shareCents ?? 0);
    }
  }
  for (const contribution of before) addContribution(contribution, -1);
  for (const contribution of after) addContribution(contribution, 1);

  const totalKm = roundToDecimals(totals.totalKm, DISTANCE_DECIMALS);
  return { ...totals, totalKm, members: [...members.values()] };
}
