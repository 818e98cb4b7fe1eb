import type { Trip } from '@/lib/api/generated';

/** The end points and road geometry that trips and saved routes share. */
export type RoutePath = Pick<
  Trip,
  'originLabel' | 'originLat' | 'originLng' | 'destLabel' | 'destLat' | 'destLng' | 'polyline'
>;

export function pickRoutePath(source: RoutePath): RoutePath {
  const { originLabel, originLat, originLng, destLabel, destLat, destLng, polyline } = source;
  return { originLabel, originLat, originLng, destLabel, destLat, destLng, polyline };
}
