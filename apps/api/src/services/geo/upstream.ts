import type { z } from 'zod';
import { ApiError } from '../../errors';

const UPSTREAM_TIMEOUT_MS = 5000;
/** What a reverse proxy answers when the engine behind it is down. */
const UNAVAILABLE_STATUSES = [502, 503, 504];

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Upstream {
  name: 'Photon' | 'Valhalla';
  baseUrl: string | undefined;
}

export interface UpstreamResponse {
  upstreamName: Upstream['name'];
  status: number;
  body: string;
}

async function fetchText(url: string, options: RequestInit) {
  const signal = AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
  const response = await fetch(url, { ...options, signal, redirect: 'manual' });
  return { status: response.status, body: await response.text() };
}

/** Throws `geo_unavailable` when `baseUrl` is unset, the engine is down or the request times out. */
export async function requestUpstream(
  { name, baseUrl }: Upstream,
  path: string,
  options: RequestInit,
): Promise<UpstreamResponse> {
  if (baseUrl === undefined) throw new ApiError('geo_unavailable', `${name} is not configured`);
  const response = await fetchText(baseUrl.replace(/\/$/, '') + path, options).catch(
    (error: Error) => {
      // The message of a fetch error can quote the URL, so only its name and its cause are logged.
      throw new ApiError('geo_unavailable', `${name} request failed with ${error.name}`, {
        cause: error.cause,
      });
    },
  );
  if (UNAVAILABLE_STATUSES.includes(response.status)) {
    throw new ApiError('geo_unavailable', `${name} answered with status ${response.status}`);
  }
  return { upstreamName: name, ...response };
}

/** Throws `geo_upstream_error` unless the status is `expectedStatus` and the body matches `schema`. */
export function parseUpstreamResponse<Body>(
  { upstreamName, status, body }: UpstreamResponse,
  expectedStatus: number,
  schema: z.ZodType<Body>,
): Body {
  const description = `${upstreamName} answered with status ${status}`;
  if (status !== expectedStatus) throw new ApiError('geo_upstream_error', description);
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    // The parse error is not attached as the cause: it can quote an address from the body.
    throw new ApiError('geo_upstream_error', `${description} and an invalid body`);
  }
}
