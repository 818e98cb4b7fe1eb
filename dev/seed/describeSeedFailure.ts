import { isAxiosError } from 'axios';
import { parseApiError } from '@/lib/api/apiError';
import { zApiError } from '@/lib/api/generated/zod.gen';

/** One line that names the cause of a failed request and its fix. */
export function describeSeedFailure(apiUrl: string, error: unknown): string {
  if (!isAxiosError(error)) return String(error);
  if (!parseApiError(error)) {
    return `The API does not answer at ${apiUrl} (${error.message}). Start it with npm run dev, or set API_PORT.`;
  }
  const { code, message } = zApiError.parse(error.response?.data);
  return `The API refused ${error.config?.method?.toUpperCase()} ${error.config?.url} with ${code}: ${message}`;
}
