import { findRoute, reverseGeocode, searchLocations } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import type { Coordinates } from '@/lib/platform/adapters';
import type { RoutingService } from './RoutingService';

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(7)},${lng.toFixed(7)}`;
}

export function createApiRoutingService(client: Client): RoutingService {
  return {
    async searchLocations(q, near) {
      return (await searchLocations({ client, query: { q, lat: near?.lat, lng: near?.lng } })).data;
    },
    async reverseGeocode({ lat, lng }) {
      return (await reverseGeocode({ client, query: { lat, lng } })).data;
    },
    async findRoute(origin, destination) {
      const query = { from: formatCoordinates(origin), to: formatCoordinates(destination) };
      return (await findRoute({ client, query })).data;
    },
  };
}
