export const DUPLICATE_WINDOW_MS = 3 * 60 * 60 * 1000;
const MIN_DISTANCE_RATIO = 0.9;
const MIN_PARTICIPANT_OVERLAP = 0.6;

export interface ComparableTrip {
  tripAt: string;
  totalKm: number;
  participants: readonly { userId: string }[];
}

/** True when two trips have much the same time, distance and participants. */
export function isLikelyDuplicate(a: ComparableTrip, b: ComparableTrip): boolean {
  const userIds = [...a.participants, ...b.participants].map(({ userId }) => userId);
  const unionSize = new Set(userIds).size;
  const intersectionSize = userIds.length - unionSize;
  return (
    Math.abs(Date.parse(a.tripAt) - Date.parse(b.tripAt)) <= DUPLICATE_WINDOW_MS &&
    Math.min(a.totalKm, b.totalKm) / Math.max(a.totalKm, b.totalKm) >= MIN_DISTANCE_RATIO &&
    intersectionSize / unionSize >= MIN_PARTICIPANT_OVERLAP
  );
}
