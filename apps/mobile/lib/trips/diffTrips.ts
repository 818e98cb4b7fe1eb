import { formatDistance, formatMoney } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import { describeVehicle } from '@/lib/vehicles/labels';
import { describeTripPrice, type TripFormat } from './costLines';
import {
  EXTRA_COST_LABELS,
  getParticipantName,
  listDriverNames,
  listFuelPayerNames,
  listParticipantNames,
} from './describeTrip';

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

interface Field {
  label: string;
  text: string;
  /** Compared in addition to `text`, where two different values can read the same. */
  identity?: unknown;
}

function listFields(trip: Trip, format: TripFormat): Field[] {
  const { viewerId, distanceUnit, showCode } = format;
  const { vehicleSnapshot, fuelCostOverrideCents, participants } = trip;
  const formatAmount = (cents: number) => formatMoney(cents, trip.currency, { showCode });
  const viewer = participants.find(({ userId }) => userId === viewerId);
  const extraCosts = trip.extraCosts.map(
    ({ kind, amountCents, payerId }) =>
      `${EXTRA_COST_LABELS[kind]} ${formatAmount(amountCents)} by ${getParticipantName(trip, payerId, viewerId)}`,
  );

  return [
    { label: 'From', text: trip.originLabel },
    { label: 'To', text: trip.destLabel },
    { label: 'Date', text: formatDayAndTime(parseTripAt(trip.tripAt)) },
    { label: 'Distance one way', text: formatDistance(trip.oneWayKm, distanceUnit, 3) },
    { label: 'Return trip', text: trip.isReturn ? 'yes' : 'no' },
    { label: 'Ride', text: `${vehicleSnapshot.nickname} (${describeVehicle(vehicleSnapshot)})` },
    { label: 'Price', text: describeTripPrice(trip, showCode) },
    {
      label: 'Receipt total',
      text: fuelCostOverrideCents === null ? '' : formatAmount(fuelCostOverrideCents),
    },
    { label: 'Extra costs', text: extraCosts.join(', ') },
    {
      label: 'Crew',
      text: listParticipantNames(trip, viewerId, () => true),
      identity: participants.map(({ userId }) => userId).join(),
    },
    { label: 'Driven by', text: listDriverNames(trip, viewerId) },
    { label: 'One way only', text: listParticipantNames(trip, viewerId, (item) => item.isOneWay) },
    { label: 'Fuel paid by', text: listFuelPayerNames(trip, viewerId) },
    { label: 'Total cost', text: formatAmount(trip.totalCost) },
    { label: 'Your share', text: viewer ? formatAmount(viewer.shareCents) : '' },
  ];
}

/** The fields that differ between two versions of a trip, in the user's wording. */
export function diffTrips(before: Trip, after: Trip, format: TripFormat): FieldChange[] {
  const showCode = format.showCode || before.currency !== after.currency;
  const previousFields = listFields(before, { ...format, showCode });

  return listFields(after, { ...format, showCode }).flatMap(({ label, text, identity }, index) => {
    const previous = previousFields[index];
    if (!previous || (previous.text === text && previous.identity === identity)) return [];
    return [{ label, before: previous.text || 'none', after: text || 'none' }];
  });
}
