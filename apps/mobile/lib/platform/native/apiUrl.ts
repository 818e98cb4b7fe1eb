import { z } from 'zod';

const apiUrlSchema = z.url({ protocol: /^https?$/ });

/** Validates the value of `EXPO_PUBLIC_API_URL` and removes its trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  const result = apiUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received "${value ?? ''}"`);
  }
  return result.data.replace(/\/+$/, '');
}
