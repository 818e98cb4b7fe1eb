import { createHash } from 'node:crypto';

/** SHA-256. Tokens and recovery codes are long and random, so they need no salt or stretching. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** The fields whose empty values are part of the hashes that version 1.0 stored. Never extend it. */
const ALWAYS_HASHED_FIELDS = new Set([
  'originLat',
  'originLng',
  'destLat',
  'destLng',
  'polyline',
  'isReturn',
  'isDriver',
  'isOneWay',
  'vehicleId',
  'routeId',
  'payerIds',
  'extraCosts',
  'fuelCostOverrideCents',
  'lastPrice',
  'lastPriceCurrency',
]);

function omitEmptyField(field: string, value: unknown): unknown {
  const isEmpty = value === null || value === false || (Array.isArray(value) && value.length === 0);
  return isEmpty && !ALWAYS_HASHED_FIELDS.has(field) ? undefined : value;
}

/**
 * Identifies the content of a create. A parsed request body has its keys in the schema's order.
 *
 * The hash is stored, so it must not change when a schema gains an optional field. Such a field is
 * omitted while it is undefined, null, false or `[]`, and must default to one of those.
 */
export function hashContent(ownerId: string, content: object): string {
  return hashText(JSON.stringify([ownerId, content], omitEmptyField));
}

function sortKeys(_field: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Identifies a request as the client sent it, whatever the order of the keys in `body`. */
export function hashRequest(method: string, url: string, body: unknown): string {
  return hashText(JSON.stringify([method, url, body], sortKeys));
}
