import { formatDistance, formatMoney, listTripAmounts } from '@pitsplit/shared';
import type { Group, Trip, TripParticipant } from '@/lib/api/generated';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import { describeVehicle } from '@/lib/vehicles/labels';
import { describeTripPrice, type TripFormat } from './costLines';
import {
  describeVehicleOwner,
  EXTRA_COST_LABELS,
  getParticipantName,
  listDriverNames,
  listFuelPayerNames,
  listParticipantNames,
  shortenLocationLabel,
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

/** The viewer's groups. */
type KnownGroups = readonly Pick<Group, 'id' | 'name' | 'currency' | 'members'>[];

function listFields(trip: Trip, format: TripFormat, groups: KnownGroups): Field[] {
  const { viewerId, distanceUnit, showCode } = format;
  const { vehicleSnapshot, fuelCostOverrideCents, convertedTotalCents, participants } = trip;
  const group = groups.find(({ id }) => id === trip.groupId);
  const formatAmount = (cents: number) => formatMoney(cents, trip.currency, { showCode });
  const viewer = listTripAmounts(trip).find(({ userId }) => userId === viewerId);
  const extraCosts = trip.extraCosts.map(
    ({ kind, amountCents, payerId }) =>
      `${EXTRA_COST_LABELS[kind]} ${formatAmount(amountCents)} by ${getParticipantName(trip, payerId, viewerId)}`,
  );
  const describeOptions = (getOption: (participant: TripParticipant) => string | false) =>
    participants
      .flatMap((participant) => {
        const option = getOption(participant);
        return option ? `${getParticipantName(trip, participant.userId, viewerId)} ${option}` : [];
      })
      .join(', ');

  return [
    {
      label: 'Group',
      text: group?.name ?? (trip.groupId ? 'a group' : ''),
      identity: trip.groupId,
    },
    { label: 'From', text: trip.originLabel },
    {
      label: 'Stops',
      text: trip.stops.map(({ label }) => shortenLocationLabel(label)).join(', '),
      identity: trip.stops.map(({ label }) => label).join('\n'),
    },
    { label: 'To', text: trip.destLabel },
    { label: 'Date', text: formatDayAndTime(parseTripAt(trip.tripAt)) },
    { label: 'Distance one way', text: formatDistance(trip.oneWayKm, distanceUnit, 3) },
    { label: 'Return trip', text: trip.isReturn ? 'yes' : 'no' },
    { label: 'Car', text: `${vehicleSnapshot.nickname} (${describeVehicle(vehicleSnapshot)})` },
    { label: 'Whose car', text: describeVehicleOwner(trip, viewerId, group) },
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
    {
      label: 'Part of the way',
      text: describeOptions(
        ({ riddenKm }) => riddenKm !== null && formatDistance(riddenKm, distanceUnit, 3),
      ),
    },
    {
      label: 'Shares',
      text: describeOptions(({ shareCount }) => shareCount !== 1 && `×\u00a0${shareCount}`),
    },
    { label: 'Note', text: trip.note ?? '' },
    { label: 'Fuel paid by', text: listFuelPayerNames(trip, viewerId) },
    { label: 'Total cost', text: formatAmount(trip.totalCost) },
    {
      label: 'In the group’s currency',
      text:
        group && convertedTotalCents !== null
          ? formatMoney(convertedTotalCents, group.currency, { showCode })
          : '',
    },
    { label: 'Your share', text: viewer ? formatAmount(viewer.shareCents) : '' },
  ];
}

/** The fields that differ between two versions of a trip, in the user's wording. */
export function diffTrips(
  before: Trip,
  after: Trip,
  format: TripFormat,
  groups: KnownGroups = [],
): FieldChange[] {
  const showCode = format.showCode || before.currency !== after.currency;
  const previousFields = listFields(before, { ...format, showCode }, groups);

  return listFields(after, { ...format, showCode }, groups).flatMap(
    ({ label, text, identity }, index) => {
      const previous = previousFields[index];
      if (!previous || (previous.text === text && previous.identity === identity)) return [];
      return [{ label, before: previous.text || 'none', after: text || 'none' }];
    },
  );
}
