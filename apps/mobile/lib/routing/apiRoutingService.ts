import { findRoute, reverseGeocode, searchLocations } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import type { Coordinates } from '@/lib/platform/adapters';
import type { RoutingService } from './RoutingService';

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(7)},${lng.toFixed(7)}`;
}

export function createApiRoutingService(
  client: Client,
  languageTags: readonly string[] = [],
): RoutingService {
  // The geocoder names locations in this language. Android's HTTP client does not send the header.
  const headers = { 'Accept-Language': languageTags.join(',') };
  return {
    async searchLocations(q, near) {
      const query = { q, lat: near?.lat, lng: near?.lng };
      return (await searchLocations({ client, headers, query })).data;
    },
    async reverseGeocode({ lat, lng }) {
      return (await reverseGeocode({ client, headers, query: { lat, lng } })).data;
    },
    async findRoute(origin, destination, via = []) {
      const query = {
        from: formatCoordinates(origin),
        to: formatCoordinates(destination),
        via: via.map(formatCoordinates),
      };
      return (await findRoute({ client, query })).data;
    },
  };
}
