import type { Trip } from '@/lib/api/generated';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { listParticipants } from '@/lib/tripForm/candidates';
import type { TripFormContext } from '@/lib/tripForm/context';
import { createRepeatValues } from '@/lib/tripForm/followUpValues';
import { createRouteValues } from '@/lib/tripForm/savedRouteValues';
import { parseTripForm } from '@/lib/tripForm/parseTripForm';
import {
  addParticipant,
  hasParticipant,
  listDriverIds,
  removeParticipant,
  setOnlyDriver,
} from '@/lib/tripForm/participantChanges';
import type { Problem } from '@/lib/tripForm/problems';
import { clearRemoval, type TripFormValues } from '@/lib/tripForm/values';
import { selectDriverVehicle } from '@/lib/tripForm/vehicleChanges';

/** A saved route with its usual trip, or an earlier trip of a group. */
export type RepeatSource = { route: StoredRoute } | { trip: Trip };

export interface RepeatOptions {
  tripAt: string;
  /** The only driver, in the vehicle that they last drove. They take over the drivers' payments. */
  driverId?: string;
  /** Replaces the participants who do not drive. */
  riderIds?: readonly string[];
}

type MissingInput = 'vehicle' | 'participant' | 'price' | 'conversion';

/** Either the trip that one tap logs, or what the user has to check in the form first. */
export type RepeatPlan = { trip: Trip } | { missing: MissingInput };

function applyDriver(values: TripFormValues, driverId: string, context: TripFormContext) {
  const driverIds = listDriverIds(values);
  if (driverIds.length === 1 && driverIds[0] === driverId) return values;
  const extraCosts = values.extraCosts.map((cost) =>
    cost.payerId && driverIds.includes(cost.payerId) ? { ...cost, payerId: driverId } : cost,
  );
  const next = setOnlyDriver({ ...values, extraCosts, payerIds: null }, driverId);
  return selectDriverVehicle(next, driverId, context);
}

/** The driver pays the extra costs of a rider who is no longer on the trip. */
function applyRiders(values: TripFormValues, riderIds: readonly string[]): TripFormValues {
  const absentIds = values.participants
    .filter(({ userId, isDriver }) => !isDriver && !riderIds.includes(userId))
    .map(({ userId }) => userId);
  const next = riderIds.reduce(addParticipant, absentIds.reduce(removeParticipant, values));
  const [driverId = null] = listDriverIds(next);
  const extraCosts = next.extraCosts.map((cost) => ({
    ...cost,
    payerId: cost.payerId ?? driverId,
  }));
  return { ...clearRemoval(next, 'participant'), extraCosts };
}

function hasAllowedParticipants(values: TripFormValues, context: TripFormContext): boolean {
  return (
    !values.removals.includes('participant') &&
    !values.removals.includes('group') &&
    listParticipants(values, context).length === values.participants.length &&
    (values.groupId !== null || hasParticipant(values, context.userId))
  );
}

function getMissingInput({ step, field }: Problem): MissingInput {
  if (field === 'vehicleId') return 'vehicle';
  return step === 'participants' ? 'participant' : 'price';
}

/**
 * The trip of `source` at `tripAt`, at its vehicle's last price. For a source in a group, `context`
 * needs that group's defaults. A conversion is never repeated without the user seeing its rate.
 */
export function planRepeat(
  source: RepeatSource,
  context: TripFormContext,
  { tripAt, driverId, riderIds }: RepeatOptions,
): RepeatPlan {
  const sourceValues =
    'route' in source
      ? createRouteValues(source.route, context)
      : createRepeatValues(source.trip, context);
  const drivenValues = driverId ? applyDriver(sourceValues, driverId, context) : sourceValues;
  const values = riderIds ? applyRiders(drivenValues, riderIds) : drivenValues;

  if (values.removals.includes('vehicle')) return { missing: 'vehicle' };
  if (!hasAllowedParticipants(values, context)) return { missing: 'participant' };
  const { trip, conversionContext, problems } = parseTripForm(values, context, tripAt);
  if (conversionContext) return { missing: 'conversion' };
  if (trip) return { trip };
  return { missing: problems[0] ? getMissingInput(problems[0]) : 'price' };
}
