import { addRemoval, type TripFormValues } from './values';

/**
 * Moves the points at which riders join and leave, after the route's points have changed. A rider
 * for whom `mapPointIndex` returns null is put back on the whole trip, and the form says so.
 */
export function mapSpans(
  values: TripFormValues,
  mapPointIndex: (pointIndex: number) => number | null,
): TripFormValues {
  const participants = values.participants.map((participant) => {
    const { partialRide } = participant;
    if (partialRide?.kind !== 'span') return participant;
    const start = mapPointIndex(partialRide.fromIndex);
    const end = mapPointIndex(partialRide.toIndex);
    if (start === null || end === null) return { ...participant, partialRide: null };
    const span = { fromIndex: Math.min(start, end), toIndex: Math.max(start, end) };
    return { ...participant, partialRide: { ...partialRide, ...span } };
  });
  const hasLostSpan = participants.some(
    ({ partialRide }, index) => !partialRide && values.participants[index]?.partialRide,
  );
  return hasLostSpan
    ? addRemoval({ ...values, participants }, 'span')
    : { ...values, participants };
}
