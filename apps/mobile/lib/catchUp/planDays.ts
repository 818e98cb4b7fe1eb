import { getUserAmounts, LIMITS, listTripAmounts, sumNumbers } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { planRepeat } from '@/lib/repeat/planRepeat';
import { findUserName, type TripFormContext } from '@/lib/tripForm/context';
import { describeVehicleOwner } from '@/lib/tripForm/vehicleChoices';
import type { DayRoles } from './dayRoles';
import type { CatchUpSource } from './sources';
import { getTripAt } from './weeks';

/** The ticked days, by their date key. */
export type DaySelection = Record<string, DayRoles>;

export type DayProblem = keyof typeof DAY_PROBLEMS;
export type DayPlan = { dateKey: string } & ({ trip: Trip } | { problem: DayProblem });

/** `caption` fits in a day's row, and `message` follows the day's name. */
export const DAY_PROBLEMS = {
  driver: { caption: 'No driver', message: 'needs a driver.' },
  rider: { caption: 'No rider', message: 'needs someone besides the driver.' },
  capacity: { caption: 'Too many', message: `has more than ${LIMITS.maxParticipants} people.` },
  participant: { caption: 'Check crew', message: 'needs someone in the car who pays a share.' },
  vehicle: { caption: 'No car', message: 'has no car. Log one lap with its car first.' },
  price: { caption: 'No price', message: 'has no fuel price. Log one lap with its price first.' },
  conversion: { caption: 'No rate', message: 'is in another currency. Log it as a single lap.' },
};

function planDay(
  dateKey: string,
  { driverIds, riderIds }: DayRoles,
  source: CatchUpSource,
  context: TripFormContext,
): DayPlan {
  const participantCount = driverIds.length + riderIds.length;
  if (driverIds.length === 0) return { dateKey, problem: 'driver' };
  if (participantCount > LIMITS.maxParticipants) return { dateKey, problem: 'capacity' };
  if (source.groupId === null && participantCount < LIMITS.minParticipants) {
    return { dateKey, problem: 'rider' };
  }
  const plan = planRepeat(source.repeatSource, context, {
    tripAt: getTripAt(dateKey, source.clockTime, Date.now()),
    driverId: driverIds.length === 1 ? driverIds[0] : undefined,
    riderIds,
  });
  return 'trip' in plan ? { dateKey, trip: plan.trip } : { dateKey, problem: plan.missing };
}

/** A plan for each ticked day, oldest first. */
export function planDays(
  selection: DaySelection,
  source: CatchUpSource,
  context: TripFormContext,
): DayPlan[] {
  return Object.entries(selection)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([dateKey, roles]) => planDay(dateKey, roles, source, context));
}

/** The trips of one source share a currency. */
export function sumTrips(trips: readonly Trip[], userId: string) {
  const amounts = trips.map((trip) => getUserAmounts(listTripAmounts(trip), userId));
  const shareCents = sumNumbers(amounts.map((item) => item.shareCents));
  return {
    totalCents: sumNumbers(trips.map((trip) => trip.totalCost)),
    shareCents,
    netCents: sumNumbers(amounts.map((item) => item.paidCents)) - shareCents,
  };
}

/** A sentence for each driver whose trips are priced on someone else's vehicle. */
export function describeBorrowedVehicles(trips: readonly Trip[], context: TripFormContext) {
  const sentences = trips.flatMap(({ participants, vehicleOwnerId, vehicleSnapshot, price }) => {
    const ownerId = vehicleOwnerId ?? context.userId;
    const driverIds = participants.filter((item) => item.isDriver).map((item) => item.userId);
    const [driverId] = driverIds;
    if (price === null || !driverId || driverIds.includes(ownerId)) return [];
    const subject = driverId === context.userId ? 'Your' : `${findUserName(driverId, context)}’s`;
    const owner = ownerId === context.userId ? 'your car' : describeVehicleOwner(ownerId, context);
    return `${subject} laps are priced on ${owner}, ${vehicleSnapshot.nickname}.`;
  });
  return [...new Set(sentences)];
}
