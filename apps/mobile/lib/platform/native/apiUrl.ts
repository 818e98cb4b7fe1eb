import { z } from 'zod';

const apiUrlSchema = z.url({ protocol: /^https?$/ });
const LOCALHOST_PATTERN = /^http:\/\/localhost(?=[:/]|$)/;

/** Validates the value of `EXPO_PUBLIC_API_URL` and removes its trailing slashes. */
function parseApiUrl(value: string | undefined): string {
  const result = apiUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received "${value ?? ''}"`);
  }
  return result.data.replace(/\/+$/, '');
}

/**
 * The API's base URL. `metroHostUri` is the `host:port` that served the bundle, and exists only in
 * development. There, `localhost` in `value` means the computer that runs Metro, not the phone.
 */
export function resolveApiUrl(value: string | undefined, metroHostUri: string | undefined): string {
  const apiUrl = parseApiUrl(value);
  if (metroHostUri === undefined) return apiUrl;
  return apiUrl.replace(LOCALHOST_PATTERN, `http://${metroHostUri.replace(/:\d+$/, '')}`);
}
