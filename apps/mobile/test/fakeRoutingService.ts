import type { RoutingService } from '@/lib/routing/RoutingService';

export const FAKE_LOCATIONS = [
  { label: 'Maple Harbor', lat: 45, lng: -30 },
  { label: 'Silver Lake', lat: 45.423, lng: -29.6943 },
];

const FAKE_ROUTE = { distanceKm: 106, polyline: '_sqytA~n`fx@_ibE_ibEovuRgfmK' };

/** Fixed results, as Jest mocks that a test can make fail. */
export function createFakeRoutingService(): RoutingService {
  return {
    searchLocations: jest.fn(async (query) =>
      FAKE_LOCATIONS.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase())),
    ),
    reverseGeocode: jest.fn().mockResolvedValue(FAKE_LOCATIONS[0]),
    findRoute: jest.fn().mockResolvedValue(FAKE_ROUTE),
  };
}
