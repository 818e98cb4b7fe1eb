import { expect } from '@playwright/test';
import { getLoopbackUrl, readTestSettings } from '../../dev/stack/settings';

const STARTUP_TIMEOUT_MS = 120_000;

/** Global setup. The geo server listens only once it has built its tiles, often after the API. */
export default async function waitForGeoServer() {
  const statusUrl = `${getLoopbackUrl(readTestSettings().geoPort)}/status`;
  await expect(() => fetch(statusUrl)).toPass({ timeout: STARTUP_TIMEOUT_MS });
}
