import {
  acceptValue,
  findFormerFriendViolation,
  formatDistance,
  isDebtRaised,
  isDistanceInRange,
  LIMITS,
  parseAmountCents,
  parseName,
  parsePrice,
  rejectInput,
  type CurrencyCode,
  type ExtraCost,
  type ParseResult,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import type { RoutePath } from '@/lib/trips/routePath';
import { buildTrip } from '@/lib/trips/buildTrip';
import {
  findSnapshot,
  getCandidateName,
  getCurrency,
  isGarageEmpty,
  listParticipants,
  type Candidate,
  type TripFormContext,
} from './context';
import { listFuelPayerIds } from './participantChanges';
import { createProblemCollector, getPrompt, type Problem, type ProblemCollector } from './problems';
import { hasCoordinates, parseManualDistanceKm } from './routeChanges';
import type { TripFormValues } from './values';

export const UNUSED_PRICE_HINT =
  'The receipt sets this lap’s cost. The price is kept for your next lap.';

const VIOLATION_TEXTS = { balance: 'leave them worse off', distance: 'add to their distance' };

export interface ParsedTripForm {
  /** In step order. The form can be confirmed when there are none. */
  problems: Problem[];
  oneWayKm?: number;
  price?: number;
  fuelCostOverrideCents?: number | null;
  routeName?: string;
  /** The trip with its split, when the first three steps have no problem. */
  trip?: Trip;
}

function parseRoadKm({ road, distanceUnit }: TripFormValues): ParseResult<number> {
  if (!road) return rejectInput('The road distance isn’t known yet.');
  if (isDistanceInRange(road.distanceKm)) return acceptValue(road.distanceKm);
  return rejectInput(
    road.distanceKm < LIMITS.minDistanceKm
      ? 'The start and the destination are the same place.'
      : `A lap can be at most ${formatDistance(LIMITS.maxDistanceKm, distanceUnit, 0)} each way.`,
  );
}

function parseOneWayKm(values: TripFormValues, { unwrapResult, addProblem }: ProblemCollector) {
  if (values.isManualDistance) {
    const prompt = getPrompt(values.distanceText, 'the distance');
    return unwrapResult('distanceText', prompt, parseManualDistanceKm(values));
  }
  if (hasCoordinates(values))
    return unwrapResult('road', 'Enter the distance', parseRoadKm(values));
  return values.origin.coordinates
    ? addProblem('destination', 'Choose destination', 'Choose where the lap ends.')
    : addProblem('origin', 'Choose a start', 'Choose where the lap starts.');
}

/** A trip always stores a price, so a missing one is explained to a user who expects to need none. */
function parseTripPrice(
  { priceText, receiptText }: TripFormValues,
  currency: CurrencyCode,
): ParseResult<number> {
  const result = parsePrice(priceText, currency);
  if (result.ok || /[1-9]/.test(priceText)) return result;
  if (receiptText.trim() !== '')
    return rejectInput(`Enter what you usually pay. ${UNUSED_PRICE_HINT}`);
  if (!priceText.includes('0')) return result;
  return rejectInput(
    'Was it free? Enter what you usually pay, then a receipt total of 0 under More options.',
  );
}

function parseFuelCost(
  values: TripFormValues,
  context: TripFormContext,
  { unwrapResult, addProblem }: ProblemCollector,
) {
  const { priceText, receiptText } = values;
  const currency = getCurrency(values, context);
  const vehicleSnapshot = findSnapshot(values, context);
  if (!vehicleSnapshot) {
    const prompt = isGarageEmpty(context) ? 'Add a ride' : 'Pick a ride';
    addProblem('vehicleId', prompt, 'Pick the ride you took.');
    return {};
  }
  const price = unwrapResult(
    'priceText',
    getPrompt(priceText, 'the price'),
    parseTripPrice(values, currency),
  );
  const fuelCostOverrideCents =
    receiptText.trim() === ''
      ? null
      : unwrapResult(
          'receiptText',
          'Check the receipt',
          parseAmountCents(receiptText, currency, { minCents: 0 }),
        );
  return { vehicleSnapshot, price, fuelCostOverrideCents };
}

function checkParticipants(
  values: TripFormValues,
  context: TripFormContext,
  { addProblem }: ProblemCollector,
) {
  const participants = listParticipants(values, context);
  if (participants.length < LIMITS.minParticipants) {
    const verb = context.candidates.length < LIMITS.minParticipants ? 'Add' : 'Pick';
    addProblem(
      'participants',
      `${verb} who rode`,
      `${verb} at least one more player to split with.`,
    );
  } else if (!participants.some(({ isDriver }) => isDriver)) {
    addProblem('participants', 'Tag a driver', 'Tag at least one driver.');
  } else if (listFuelPayerIds(values).length === 0) {
    addProblem('payerIds', 'Pick who paid', 'Pick at least one player who paid.');
  }
}

function parseExtraCosts(
  values: TripFormValues,
  context: TripFormContext,
  { unwrapResult, addProblem }: ProblemCollector,
): ExtraCost[] {
  return values.extraCosts.flatMap(({ kind, amountText, payerId }, index) => {
    const amountCents = unwrapResult(
      `extraCosts.${index}.amountText`,
      getPrompt(amountText, 'the amount'),
      parseAmountCents(amountText, getCurrency(values, context)),
    );
    if (payerId === null)
      addProblem(`extraCosts.${index}.payerId`, 'Pick who paid', 'Pick who paid this.');
    return amountCents === undefined || payerId === null ? [] : [{ kind, amountCents, payerId }];
  });
}

/** Why the server would refuse the edit from `before` to `after` because of `user`, or null. */
function describeFormerUserViolation(user: Candidate, before: Trip, after: Trip): string | null {
  if (user.kind !== 'account') {
    return isDebtRaised(user.userId, after, before)
      ? 'has left your crew, so an edit can’t raise what they owe. Undo that change, or take them off this lap.'
      : null;
  }
  const violation = findFormerFriendViolation(user.userId, before, after);
  return (
    violation &&
    `is no longer your friend, so an edit can’t ${VIOLATION_TEXTS[violation]}. Undo that change, or add them as a friend again.`
  );
}

function checkFormerUsers(trip: Trip, context: TripFormContext, { addProblem }: ProblemCollector) {
  const { previousTrip, candidates } = context;
  if (!previousTrip) return;
  for (const user of candidates.filter(({ isFormer }) => isFormer)) {
    const reason = describeFormerUserViolation(user, previousTrip, trip);
    if (reason)
      addProblem('participants', 'Check the crew', `${getCandidateName(user, context)} ${reason}`);
  }
}

/** A manual distance keeps the labels only. */
function getRoutePath({ origin, destination, road, isManualDistance }: TripFormValues): RoutePath {
  const [start, end] = isManualDistance ? [] : [origin.coordinates, destination.coordinates];
  return {
    originLabel: origin.label,
    originLat: start?.lat ?? null,
    originLng: start?.lng ?? null,
    destLabel: destination.label,
    destLat: end?.lat ?? null,
    destLng: end?.lng ?? null,
    polyline: isManualDistance ? null : (road?.polyline ?? null),
  };
}

/** `currentTripAt` is the trip's time unless the user chose one. */
export function parseTripForm(
  values: TripFormValues,
  context: TripFormContext,
  currentTripAt: string,
): ParsedTripForm {
  const problems: Problem[] = [];
  const oneWayKm = parseOneWayKm(values, createProblemCollector(problems, 'route'));
  const fuelCost = parseFuelCost(values, context, createProblemCollector(problems, 'vehicle'));
  const participantProblems = createProblemCollector(problems, 'participants');
  checkParticipants(values, context, participantProblems);
  const extraCosts = parseExtraCosts(values, context, participantProblems);

  const { vehicleSnapshot, price, fuelCostOverrideCents } = fuelCost;
  const parsed = { problems, oneWayKm, price, fuelCostOverrideCents };
  if (problems.length > 0 || !oneWayKm || !vehicleSnapshot || !price) return parsed;

  const draft = {
    ...getRoutePath(values),
    oneWayKm,
    isReturn: values.isReturn,
    routeId: values.routeId,
    vehicleId: values.vehicleId,
    vehicleSnapshot,
    price,
    currency: getCurrency(values, context),
    fuelCostOverrideCents: fuelCostOverrideCents ?? null,
    participants: listParticipants(values, context),
    payerIds: values.payerIds,
    extraCosts,
    tripAt: values.tripAt ?? currentTripAt,
  };
  // The identity is for the preview only. `createTrip` and `updateTrip` assign the stored one.
  const identity = { id: '', creatorId: context.userId, updatedAt: currentTripAt, changedAt: null };
  const trip = buildTrip(draft, identity);

  const reviewProblems = createProblemCollector(problems, 'review');
  checkFormerUsers(trip, context, reviewProblems);
  const routeName = values.shouldSaveRoute
    ? reviewProblems.unwrapResult(
        'routeName',
        'Name the route',
        parseName(values.routeName, LIMITS.routeNameLength),
      )
    : undefined;
  return { ...parsed, trip, routeName };
}
