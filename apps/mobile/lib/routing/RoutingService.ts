import type { GeoLocation } from '@/lib/api/generated';
import type { Coordinates } from '@/lib/platform/adapters';

export interface RoadRoute {
  distanceKm: number;
  /** To each `via` point, and then to the destination. They sum to `distanceKm`. */
  legDistancesKm: number[];
  /** An encoded polyline of precision 6. */
  polyline: string;
}

/** Location search and road distance. Each call rejects when the lookup fails or times out. */
export interface RoutingService {
  /** Prefers results close to `near`, when it is given. */
  searchLocations: (query: string, near?: Coordinates) => Promise<GeoLocation[]>;
  reverseGeocode: (coordinates: Coordinates) => Promise<GeoLocation>;
  findRoute: (
    origin: Coordinates,
    destination: Coordinates,
    via?: readonly Coordinates[],
  ) => Promise<RoadRoute>;
}
