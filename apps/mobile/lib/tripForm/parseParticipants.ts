import {
  acceptValue,
  formatDistance,
  getMinParticipantCount,
  getRiddenKm,
  getTotalKm,
  parseDistanceKm,
  rejectInput,
  type ParseResult,
} from '@pitsplit/shared';
import type { DraftParticipant } from '@/lib/trips/buildTrip';
import { listCandidates, listParticipants } from './candidates';
import { getCandidateName, isFuelByReceipts, type TripFormContext } from './context';
import { getLegDistancesKm } from './parseRoute';
import { listFuelPayerIds } from './participantChanges';
import type { ProblemCollector } from './problems';
import type { PartialRide, TripFormValues } from './values';

function parsePartialRideKm(partialRide: PartialRide, values: TripFormValues): ParseResult<number> {
  if (partialRide.kind === 'distance') {
    const { text, exactKm } = partialRide;
    return exactKm === null ? parseDistanceKm(text, values.distanceUnit) : acceptValue(exactKm);
  }
  const legDistancesKm = getLegDistancesKm(values);
  if (!legDistancesKm)
    return rejectInput('The distances between the stops aren’t known. Type the distance instead.');
  const { fromIndex, toIndex } = partialRide;
  const riddenKm = getRiddenKm(legDistancesKm, values.isReturn, fromIndex, toIndex);
  return riddenKm > 0
    ? acceptValue(riddenKm)
    : rejectInput('They join and leave at the same place. Pick another stop.');
}

/** A rider's own total distance, or null for the whole trip. */
export function parseRiddenKm(
  partialRide: PartialRide | null,
  values: TripFormValues,
  oneWayKm: number,
): ParseResult<number | null> {
  if (!partialRide) return acceptValue(null);
  const result = parsePartialRideKm(partialRide, values);
  const totalKm = getTotalKm(oneWayKm, values.isReturn);
  if (!result.ok || result.value < totalKm) return result;
  return result.value === totalKm || partialRide.kind === 'span'
    ? acceptValue(null)
    : rejectInput(`The whole lap is only ${formatDistance(totalKm, values.distanceUnit)}.`);
}

function checkRoles(
  values: TripFormValues,
  context: TripFormContext,
  { addProblem }: ProblemCollector,
) {
  const participants = listParticipants(values, context);
  const minCount = getMinParticipantCount(values.groupId);
  if (participants.length < minCount) {
    const verb = listCandidates(values, context).length < minCount ? 'Add' : 'Pick';
    const players = values.groupId ? 'one player' : 'one more player to split with';
    addProblem('participants', `${verb} who rode`, `${verb} at least ${players}.`);
  } else if (!participants.some(({ isDriver }) => isDriver)) {
    addProblem('participants', 'Tag a driver', 'Tag at least one driver.');
  } else if (participants.every(({ shareCount }) => shareCount === 0)) {
    addProblem('participants', 'Check the shares', 'Not everyone can ride free.');
  } else if (listFuelPayerIds(values).length === 0 && !isFuelByReceipts(values, context)) {
    addProblem('payerIds', 'Pick who paid', 'Pick at least one player who paid.');
  }
}

/** Ridden distances are checked only once `oneWayKm` is known. */
export function parseParticipants(
  values: TripFormValues,
  oneWayKm: number | undefined,
  context: TripFormContext,
  collector: ProblemCollector,
): DraftParticipant[] {
  checkRoles(values, context, collector);
  if (oneWayKm === undefined) return [];
  return listParticipants(values, context).map((participant) => {
    const riddenKm = parseRiddenKm(participant.partialRide, values, oneWayKm);
    if (riddenKm.ok) return { ...participant, riddenKm: riddenKm.value };
    const message = `${getCandidateName(participant, context)}: ${riddenKm.message}`;
    collector.addProblem('participants', 'Check the distance', message);
    return participant;
  });
}
