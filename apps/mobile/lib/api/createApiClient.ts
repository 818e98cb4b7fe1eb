import axios, { type AxiosResponse } from 'axios';
import { getErrorCode } from './apiError';
import { createClient, type Client } from './generated/client';

export const REQUEST_TIMEOUT_MS = 8000;

export interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Called when the API itself refuses `token`. A 401 from a proxy does not count. */
  onUnauthorized?: () => void;
}

/** A captive portal answers any request with a 200 page, which must not pass for success. */
function assertApiResponse(response: AxiosResponse): AxiosResponse {
  const contentType = String(response.headers['content-type']);
  const isExpected = response.status === 204 || /^(application\/json|text\/csv)/.test(contentType);
  if (!isExpected) {
    throw new Error(`Response is not from the API: status ${response.status}, ${contentType}`);
  }
  return response;
}

export function createApiClient({ apiUrl, token, onUnauthorized }: ApiClientOptions): Client {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(assertApiResponse, (error: unknown) => {
    if (getErrorCode(error) === 'unauthorized') onUnauthorized?.();
    throw error;
  });
  return createClient({ axios: instance, baseURL: apiUrl, auth: token, throwOnError: true });
}
