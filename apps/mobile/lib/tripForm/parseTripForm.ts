import {
  calculateFuelCostCents,
  getTotalKm,
  LIMITS,
  needsConversion,
  parseName,
  parseOptionalText,
  sumNumbers,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { parseConversion, type ConversionContext } from '@/lib/conversion/conversion';
import { buildTrip, type TripDraft } from '@/lib/trips/buildTrip';
import { checkFormerUsers } from './checkFormerUsers';
import {
  findGroup,
  findGroupDefaults,
  getCurrency,
  isFuelByReceipts,
  type TripFormContext,
} from './context';
import { parseExtraCosts, parseFuelCost } from './parseCosts';
import { parseParticipants } from './parseParticipants';
import { getRoutePath, parseOneWayKm } from './parseRoute';
import { createProblemCollector, type Problem } from './problems';
import type { TripFormValues } from './values';

export interface ParsedTripForm {
  /** In step order. The form can be confirmed when there are none. */
  problems: Problem[];
  oneWayKm?: number;
  /** The running costs, known once the first two steps have no problem. */
  fuelCostCents?: number;
  totalCents?: number;
  /** The trip with its split, when the first three steps have no problem. */
  trip?: Trip;
  /** Set when `trip` has a cost in another currency than its group's. */
  conversionContext?: ConversionContext;
  routeName?: string;
}

/** Completes `draft` with the fields of the Review step. */
function parseReview(
  draft: TripDraft,
  totalCents: number,
  values: TripFormValues,
  context: TripFormContext,
): ParsedTripForm {
  const problems: Problem[] = [];
  const collector = createProblemCollector(problems, 'review');
  const { unwrapResult } = collector;
  const group = findGroup(values, context);
  const rates = findGroupDefaults(values, context)?.rates ?? [];
  const conversionContext =
    group && needsConversion(draft, group)
      ? { totalCents, currency: draft.currency, groupCurrency: group.currency, rates }
      : undefined;
  const convertedTotalCents =
    conversionContext &&
    unwrapResult(
      'conversion',
      `Convert to ${conversionContext.groupCurrency}`,
      parseConversion(values.conversion, conversionContext),
    );
  const note = unwrapResult(
    'note',
    'Check the note',
    parseOptionalText(values.note, LIMITS.noteLength),
  );

  // The identity is for the preview only. `createTrip` and `updateTrip` assign the stored one.
  const identity = { id: '', creatorId: context.userId, updatedAt: draft.tripAt, changedAt: null };
  const trip = buildTrip(
    { ...draft, convertedTotalCents, note: note || null },
    identity,
    context.previousTrip ?? undefined,
  );
  checkFormerUsers(trip, context, collector);
  const routeName = values.shouldSaveRoute
    ? unwrapResult(
        'routeName',
        'Name the route',
        parseName(values.routeName, LIMITS.routeNameLength),
      )
    : undefined;
  return { problems, trip, conversionContext, routeName };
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
  const participants = parseParticipants(values, oneWayKm, context, participantProblems);
  const extraCosts = parseExtraCosts(values, context, participantProblems);
  if (oneWayKm === undefined || !fuelCost) return { problems, oneWayKm };

  const { vehicleSnapshot, price, fuelCostOverrideCents } = fuelCost;
  const currency = getCurrency(values, context);
  const totalKm = getTotalKm(oneWayKm, values.isReturn);
  const fuelCostCents =
    fuelCostOverrideCents ??
    (price === null ? 0 : calculateFuelCostCents({ ...vehicleSnapshot, totalKm, price, currency }));
  const totalCents = fuelCostCents + sumNumbers(extraCosts.map(({ amountCents }) => amountCents));
  const parsed = { problems, oneWayKm, fuelCostCents, totalCents };
  if (problems.length > 0) return parsed;

  const draft = {
    ...getRoutePath(values),
    ...fuelCost,
    creatorName: context.contacts.find(({ userId }) => userId === context.userId)?.displayName,
    groupId: values.groupId,
    oneWayKm,
    isReturn: values.isReturn,
    routeId: values.routeId,
    vehicleId: values.vehicleId,
    vehicleOwnerId: values.vehicleOwnerId,
    currency,
    participants,
    payerIds: isFuelByReceipts(values, context) ? null : values.payerIds,
    extraCosts,
    tripAt: values.tripAt ?? currentTripAt,
  };
  return { ...parsed, ...parseReview(draft, totalCents, values, context) };
}
