import type { Trip } from '@/lib/api/generated';

/** The points and road geometry that trips and saved routes share. */
export type RoutePath = Pick<
  Trip,
  | 'originLabel'
  | 'originLat'
  | 'originLng'
  | 'destLabel'
  | 'destLat'
  | 'destLng'
  | 'polyline'
  | 'stops'
  | 'legDistancesKm'
>;

export function pickRoutePath(source: RoutePath): RoutePath {
  const { originLabel, originLat, originLng, destLabel, destLat, destLng } = source;
  const { polyline, stops, legDistancesKm } = source;
  const endPoints = { originLabel, originLat, originLng, destLabel, destLat, destLng };
  return { ...endPoints, polyline, stops, legDistancesKm };
}
