import type { Region } from 'react-native-maps';
import { wrapLongitude } from '@/lib/longitude';
import type { Coordinates } from '../adapters';

const MINIMUM_SPAN_DEGREES = 0.01;
const PADDING_FACTOR = 1.4;

function getExtent(values: number[]) {
  const minimum = values.reduce((a, b) => Math.min(a, b));
  const maximum = values.reduce((a, b) => Math.max(a, b));
  return {
    center: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * PADDING_FACTOR, MINIMUM_SPAN_DEGREES),
  };
}

/** The padded region around `coordinates`, which must not be empty. */
export function getBoundingRegion(coordinates: Coordinates[]): Region {
  const latitudes = getExtent(coordinates.map(({ lat }) => lat));
  // Offsets from the first point keep a route across the antimeridian contiguous.
  const originLongitude = coordinates[0]?.lng ?? 0;
  const offsets = getExtent(coordinates.map(({ lng }) => wrapLongitude(lng - originLongitude)));
  return {
    latitude: latitudes.center,
    longitude: wrapLongitude(originLongitude + offsets.center),
    latitudeDelta: latitudes.span,
    longitudeDelta: offsets.span,
  };
}
