import {
  acceptValue,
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
  getCurrency,
  isGarageEmpty,
  listParticipants,
  type TripFormContext,
} from './context';
import { listFuelPayerIds } from './participantChanges';
import { createReporter, getPrompt, type Problem, type Reporter } from './problems';
import { hasCoordinates, parseManualDistanceKm } from './routeChanges';
import type { TripFormValues } from './values';

export const UNUSED_PRICE_HINT =
  'The receipt sets this lap’s cost. The price is kept for your next lap.';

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

function readOneWayKm(values: TripFormValues, { read, report }: Reporter) {
  if (values.isManualDistance) {
    const prompt = getPrompt(values.distanceText, 'the distance');
    return read('distanceText', prompt, parseManualDistanceKm(values));
  }
  if (hasCoordinates(values)) return read('road', 'Enter the distance', parseRoadKm(values));
  return values.origin.coordinates
    ? report('destination', 'Choose destination', 'Choose where the lap ends.')
    : report('origin', 'Choose a start', 'Choose where the lap starts.');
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

function readFuelCost(
  values: TripFormValues,
  context: TripFormContext,
  { read, report }: Reporter,
) {
  const { priceText, receiptText } = values;
  const currency = getCurrency(values, context);
  const vehicleSnapshot = findSnapshot(values, context);
  if (!vehicleSnapshot) {
    const prompt = isGarageEmpty(values, context) ? 'Add a ride' : 'Pick a ride';
    report('vehicleId', prompt, 'Pick the ride you took.');
    return {};
  }
  const price = read(
    'priceText',
    getPrompt(priceText, 'the price'),
    parseTripPrice(values, currency),
  );
  const fuelCostOverrideCents =
    receiptText.trim() === ''
      ? null
      : read(
          'receiptText',
          'Check the receipt',
          parseAmountCents(receiptText, currency, { minCents: 0 }),
        );
  return { vehicleSnapshot, price, fuelCostOverrideCents };
}

function checkParticipants(values: TripFormValues, context: TripFormContext, { report }: Reporter) {
  const participants = listParticipants(values, context);
  if (participants.length < LIMITS.minParticipants) {
    const verb = context.candidates.length < LIMITS.minParticipants ? 'Add' : 'Pick';
    report('participants', `${verb} who rode`, `${verb} at least one more player to split with.`);
  } else if (!participants.some(({ isDriver }) => isDriver)) {
    report('participants', 'Tag a driver', 'Tag at least one driver.');
  } else if (listFuelPayerIds(values).length === 0) {
    report('payerIds', 'Pick who paid', 'Pick at least one player who paid.');
  }
}

function readExtraCosts(
  values: TripFormValues,
  context: TripFormContext,
  { read, report }: Reporter,
): ExtraCost[] {
  return values.extraCosts.flatMap(({ kind, amountText, payerId }, index) => {
    const amountCents = read(
      `extraCosts.${index}.amountText`,
      getPrompt(amountText, 'the amount'),
      parseAmountCents(amountText, getCurrency(values, context)),
    );
    if (payerId === null)
      report(`extraCosts.${index}.payerId`, 'Pick who paid', 'Pick who paid this.');
    return amountCents === undefined || payerId === null ? [] : [{ kind, amountCents, payerId }];
  });
}

function checkFormerFriends(trip: Trip, context: TripFormContext, { report }: Reporter) {
  const { previousTrip, candidates } = context;
  if (!previousTrip) return;
  for (const { userId, displayName } of trip.participants) {
    const isFormer = candidates.some(
      (candidate) => candidate.userId === userId && candidate.isFormer,
    );
    if (isFormer && isDebtRaised(userId, trip, previousTrip)) {
      const message = `${displayName} is no longer your friend, so an edit can’t raise what they owe. Undo that change, or take them off the crew.`;
      report('participants', 'Check the crew', message);
    }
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
  const oneWayKm = readOneWayKm(values, createReporter(problems, 'route'));
  const fuelCost = readFuelCost(values, context, createReporter(problems, 'vehicle'));
  const participantsReporter = createReporter(problems, 'participants');
  checkParticipants(values, context, participantsReporter);
  const extraCosts = readExtraCosts(values, context, participantsReporter);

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

  const reviewReporter = createReporter(problems, 'review');
  checkFormerFriends(trip, context, reviewReporter);
  const routeName = values.shouldSaveRoute
    ? reviewReporter.read(
        'routeName',
        'Name the route',
        parseName(values.routeName, LIMITS.routeNameLength),
      )
    : undefined;
  return { ...parsed, trip, routeName };
}
