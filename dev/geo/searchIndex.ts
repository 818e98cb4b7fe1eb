import type { Coordinates, OsmFeature } from './osmReader';

/** Values of the OSM `place` tag that rank above every other feature, highest first. */
const SETTLEMENT_TYPES = ['city', 'town', 'village', 'hamlet'];
/** Photon's default `radius` for reverse geocoding. */
const REVERSE_RADIUS_KM = 1;
const KM_PER_DEGREE = 111.2;

export interface IndexEntry extends Coordinates {
  properties: { name?: string; housenumber?: string; street?: string; city?: string };
  words: string[];
  nameWords: string[];
  rank: number;
}

/** Splits `text` into lower-case words without diacritics. */
function splitWords(text: string): string[] {
  const foldedText = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Equirectangular approximation, accurate enough to order nearby features. */
function estimateDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * longitudeScale);
}

export function buildSearchIndex(features: OsmFeature[]): IndexEntry[] {
  return features.map(({ lat, lon, tags }) => {
    const properties = {
      name: tags.name,
      housenumber: tags['addr:housenumber'],
      street: tags['addr:street'],
      city: tags['addr:city'],
    };
    const settlementRank = SETTLEMENT_TYPES.indexOf(tags.place ?? '');
    return {
      lat,
      lon,
      properties,
      words: splitWords(Object.values(properties).join(' ')),
      nameWords: splitWords(tags.name ?? ''),
      rank: settlementRank === -1 ? SETTLEMENT_TYPES.length : settlementRank,
    };
  });
}

/**
 * Returns the entries in which every word of `query` is the prefix of a word, ordered by rank, then
 * by how many query words match the name, then by distance from `bias` when it is given.
 */
export function searchEntries(
  index: IndexEntry[],
  query: string,
  bias?: Coordinates,
): IndexEntry[] {
  const prefixes = splitWords(query);
  if (prefixes.length === 0) return [];
  const getBiasDistanceKm = (entry: IndexEntry) => (bias ? estimateDistanceKm(bias, entry) : 0);
  const countMatches = (words: string[]) =>
    prefixes.filter((prefix) => words.some((word) => word.startsWith(prefix))).length;
  return index
    .filter(({ words }) => countMatches(words) === prefixes.length)
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        countMatches(b.nameWords) - countMatches(a.nameWords) ||
        getBiasDistanceKm(a) - getBiasDistanceKm(b),
    );
}

/** Returns the entries within `REVERSE_RADIUS_KM` of `position`, nearest first. */
export function findNearbyEntries(index: IndexEntry[], position: Coordinates): IndexEntry[] {
  return index
    .filter((entry) => estimateDistanceKm(position, entry) <= REVERSE_RADIUS_KM)
    .sort((a, b) => estimateDistanceKm(position, a) - estimateDistanceKm(position, b));
}

/** Returns the names of the `count` highest-ranked entries. */
export function listSampleNames(index: IndexEntry[], count: number): string[] {
  return [...index]
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({ properties }) => properties.name ?? [])
    .slice(0, count);
}
