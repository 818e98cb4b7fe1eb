import { formatDistance, listCountedParticipants } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import type { TripFormat } from './costLines';
import {
  findParticipantSpan,
  getParticipantName,
  joinNames,
  listPointLabels,
} from './describeTrip';

interface RoutePoint {
  label: string;
  /** The leg that ends here, and who joins or leaves. Empty on a trip without stops. */
  detail: string;
}

/** The origin, the stops and the destination. */
export function listRoutePoints(trip: Trip, { viewerId, distanceUnit }: TripFormat): RoutePoint[] {
  function describeRiders(action: string, spanEnd: 'fromIndex' | 'toIndex', index: number) {
    const names = listCountedParticipants(trip)
      .filter((participant) => findParticipantSpan(trip, participant)?.[spanEnd] === index)
      .map(({ userId }) => getParticipantName(trip, userId, viewerId));
    return names.length > 0 && `${action} ${joinNames(names)}`;
  }

  return listPointLabels(trip).map((label, index) => {
    const legKm = trip.stops.length > 0 ? trip.legDistancesKm?.[index - 1] : undefined;
    const isStop = index > 0 && index <= trip.stops.length;
    const details = [
      legKm !== undefined && formatDistance(legKm, distanceUnit),
      isStop && describeRiders('dropped off', 'toIndex', index),
      isStop && describeRiders('picked up', 'fromIndex', index),
    ];
    return { label, detail: details.filter(Boolean).join(' · ') };
  });
}
