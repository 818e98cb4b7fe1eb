import { countCodePoints, LIMITS, parseOptionalText } from '@pitsplit/shared';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { parseApiError } from '@/lib/api/apiError';
import { describeErrorCode } from '@/lib/api/errorMessages';
import { useDebouncedValue } from '@/lib/forms/useDebouncedValue';
import type { Coordinates } from '@/lib/platform/adapters';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useAccount } from '@/lib/session/AccountContext';
import { listRoutePoints } from './routeChanges';
import type { Endpoint, TripFormValues } from './values';

export const MIN_SEARCH_LENGTH = 3;
const SEARCH_DELAY_MS = 300;

export function describeLookupError(error: unknown): string {
  const apiError = parseApiError(error);
  return apiError ? describeErrorCode(apiError.code) : 'The map can’t be reached without a signal.';
}

/** Searches once typing pauses. Each query has its own cache entry, so a stale reply never shows. */
export function useLocationSearch(text: string, near: Coordinates | null) {
  const { routing } = useAccount();
  const parsedText = parseOptionalText(text, LIMITS.searchQueryLength);
  const query =
    parsedText.ok && countCodePoints(parsedText.value) >= MIN_SEARCH_LENGTH
      ? parsedText.value
      : null;

  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);

  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['locationSearch', query, near],
    queryFn: query === null ? skipToken : () => routing.searchLocations(query, near ?? undefined),
    enabled: query !== null && query === debouncedQuery,
    gcTime: 0,
  });
  return { locations: data, error, isSearching: query !== null && isPending, refetch };
}

/** Looks up the road through the form's points, while the form needs one. */
export function useRoadLookup(values: TripFormValues) {
  const { routing } = useAccount();
  const points = listRoutePoints(values).map(({ coordinates }) => coordinates);
  const needsRoad = !values.road && !values.isManualDistance && !points.includes(null);
  const [start, ...via] = needsRoad ? points.filter((point) => point !== null) : [];
  const end = via.pop();
  return useQuery({
    queryKey: ['road', start, via, end],
    queryFn: start && end ? () => routing.findRoute(start, end, via) : skipToken,
    gcTime: 0,
  });
}

/** Resolves to null when permission is refused. Without a name for the position, it has a generic label. */
export function useCurrentLocation() {
  const { routing } = useAccount();
  const { location } = usePlatform();
  return useMutation({
    mutationFn: async (): Promise<Endpoint | null> => {
      const coordinates = await location.getCurrentCoordinates();
      if (!coordinates) return null;
      const label = await routing.reverseGeocode(coordinates).then(
        (result) => result.label,
        () => 'My location',
      );
      return { label, coordinates };
    },
  });
}
