import { z } from 'zod';
import { addressSchema, composeDistinctLabel } from './label';
import { parseUpstreamResponse, requestUpstream, type Coordinates } from './upstream';

const SEARCH_RESULT_LIMIT = 8;
const COORDINATE_LABEL_DECIMALS = 4;

interface GeoLocation extends Coordinates {
  label: string;
}

interface PhotonOptions {
  photonUrl: string | undefined;
  /** Forwarded as a header, because Photon rejects an unsupported `lang` parameter. */
  acceptLanguage: string | undefined;
}

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.object({
        coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]),
      }),
      properties: addressSchema,
    }),
  ),
});

async function fetchLocations(
  { photonUrl, acceptLanguage }: PhotonOptions,
  path: string,
  parameters: Record<string, string>,
): Promise<GeoLocation[]> {
  const response = await requestUpstream(
    { name: 'Photon', baseUrl: photonUrl },
    `${path}?${new URLSearchParams(parameters).toString()}`,
    { headers: acceptLanguage ? { 'accept-language': acceptLanguage } : {} },
  );
  const { features } = parseUpstreamResponse(response, 200, featureCollectionSchema);
  const addresses = features.map(({ properties }) => properties);
  return features
    .map(({ geometry, properties }) => {
      const [lng, lat] = geometry.coordinates;
      return { label: composeDistinctLabel(properties, addresses), lat, lng };
    })
    .filter(({ label }) => label !== '');
}

function formatPositionParameters({ lat, lng }: Coordinates) {
  return { lat: String(lat), lon: String(lng) };
}

/** Returns the matches of `query`, best first, one per label. `bias` favours nearby matches. */
export async function searchLocations(
  options: PhotonOptions,
  query: string,
  bias: Coordinates | undefined,
): Promise<GeoLocation[]> {
  const locations = await fetchLocations(options, '/api', {
    q: query,
    limit: String(SEARCH_RESULT_LIMIT),
    ...(bias && formatPositionParameters(bias)),
  });
  const labels = locations.map(({ label }) => label);
  return locations.filter(({ label }, index) => labels.indexOf(label) === index);
}

/**
 * Labels `position` with the nearest feature, or with its own coordinates when there is none. The
 * position is kept, because a feature's centre can be far from it.
 */
export async function reverseGeocode(
  options: PhotonOptions,
  position: Coordinates,
): Promise<GeoLocation> {
  const { lat, lng } = position;
  const [nearest] = await fetchLocations(options, '/reverse', formatPositionParameters(position));
  const coordinateLabel = [lat, lng]
    .map((degrees) => degrees.toFixed(COORDINATE_LABEL_DECIMALS))
    .join(', ');
  return { label: nearest?.label ?? coordinateLabel, lat, lng };
}
