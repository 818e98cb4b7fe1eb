import { ERROR_CODES, type ErrorCode } from '@pitsplit/shared';
import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

// The code is any string, so that a refusal added by a newer server still counts as a refusal.
const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export interface ApiError {
  status: number;
  /** Null for a code that this version of the app does not know. */
  code: ErrorCode | null;
}

/** The API's own error reply, or null for anything else: no signal, a timeout, a proxy's page. */
export function parseApiError(error: unknown): ApiError | null {
  if (!isAxiosError(error) || !error.response) return null;
  const body = errorBodySchema.safeParse(error.response.data);
  if (!body.success) return null;
  return {
    status: error.response.status,
    code: ERROR_CODES.find((code) => code === body.data.code) ?? null,
  };
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return parseApiError(error)?.code ?? null;
}

/** True for a timeout or a proxy's error page, which both need a working network. */
export function isServerUnresponsive(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  return error.code === AxiosError.ECONNABORTED || (error.response?.status ?? 0) >= 500;
}
