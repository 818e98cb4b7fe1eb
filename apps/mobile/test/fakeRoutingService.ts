import type { RoutingService } from '@/lib/routing/RoutingService';

export const FAKE_LOCATIONS = [
  { label: 'Maple Harbor', lat: 45, lng: -30 },
  { label: 'Silver Lake', lat: 45.423, lng: -29.6943 },
];

const DIRECT_DISTANCE_KM = 106;
const STOP_LEG_DISTANCE_KM = 20;
const FAKE_POLYLINE = '_sqytA~n`fx@_ibE_ibEovuRgfmK';

/** Fixed results, as Jest mocks that a test can make fail. */
export function createFakeRoutingService(): RoutingService {
  return {
    searchLocations: jest.fn(async (query) =>
      FAKE_LOCATIONS.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase())),
    ),
    reverseGeocode: jest.fn().mockResolvedValue(FAKE_LOCATIONS[0]),
    findRoute: jest.fn(async (_origin, _destination, via = []) => ({
      distanceKm: DIRECT_DISTANCE_KM + via.length * STOP_LEG_DISTANCE_KM,
      legDistancesKm: [...via.map(() => STOP_LEG_DISTANCE_KM), DIRECT_DISTANCE_KM],
      polyline: FAKE_POLYLINE,
    })),
  };
}
