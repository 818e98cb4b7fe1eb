import { formatDistance, formatMoney, getParticipantKm, sumNumbers } from '@pitsplit/shared';
import type { Trip, TripParticipant } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import type { TripFormat } from './costLines';
import { getParticipantSubjectName, sortViewerFirst } from './describeTrip';

function describeEqualSplit({ participants }: Trip): string {
  if (participants.length === 1) return 'Not split: the crew is one player';
  const oneWayCount = participants.filter(({ isOneWay }) => isOneWay).length;
  const fullCount = participants.length - oneWayCount;
  if (oneWayCount > 0 && fullCount > 0) {
    return `Split into ${fullCount} full and ${oneWayCount} half ${oneWayCount === 1 ? 'share' : 'shares'}: one way pays half`;
  }
  const isExact = new Set(participants.map(({ shareCents }) => shareCents)).size === 1;
  return `Split ${participants.length} ways${isExact ? '' : ', rounded so the shares add up'}`;
}

/** A heading, and the weight of each participant as a part of all the weights. */
function describeWeights(trip: Trip, { distanceUnit }: TripFormat) {
  const getDistanceKm = (participant: TripParticipant) => getParticipantKm(trip, participant);
  const payers = trip.participants.filter(({ shareCount }) => shareCount > 0);

  if (new Set(payers.map(getDistanceKm)).size === 1) {
    const totalShares = formatCount(
      sumNumbers(payers.map(({ shareCount }) => shareCount)),
      'share',
    );
    return {
      heading: `Split into ${totalShares}`,
      describeWeight: ({ shareCount }: TripParticipant) => `${shareCount} of ${totalShares}`,
    };
  }
  const formatKm = (distanceKm: number) => formatDistance(distanceKm, distanceUnit, 2);
  const totalKm = sumNumbers(payers.map((payer) => payer.shareCount * getDistanceKm(payer)));
  return {
    heading: `Split by the distance each rode, ${formatKm(totalKm)} in all`,
    describeWeight(participant: TripParticipant) {
      const { shareCount } = participant;
      const multiplier = shareCount > 1 ? ` × ${formatCount(shareCount, 'share')}` : '';
      return `${formatKm(getDistanceKm(participant))}${multiplier} of ${formatKm(totalKm)}`;
    },
  };
}

/** How the total becomes shares, before any decline. Empty when there is no cost. */
export function listSplitLines(trip: Trip, format: TripFormat): string[] {
  if (trip.totalCost === 0) return [];
  const isWeighted = trip.participants.some(
    ({ riddenKm, shareCount }) => riddenKm !== null || shareCount !== 1,
  );
  if (!isWeighted) return [describeEqualSplit(trip)];

  const { heading, describeWeight } = describeWeights(trip, format);
  const lines = sortViewerFirst(trip.participants, format.viewerId).map((participant) => {
    const name = getParticipantSubjectName(trip, participant.userId, format.viewerId);
    if (participant.shareCount === 0) return `${name}: no share`;
    const share = formatMoney(participant.shareCents, trip.currency, format);
    return `${name}: ${describeWeight(participant)} =\u00a0${share}`;
  });
  return [heading, ...lines];
}
