import { expect } from '@playwright/test';
import { getLoopbackUrl, readTestSettings } from '../../dev/stack/settings';

const STARTUP_TIMEOUT_MS = 120_000;

/** Global setup. The geo server listens only once it has built its tiles, often after the API. */
export default async function waitForGeoServer() {
  const searchUrl = `${getLoopbackUrl(readTestSettings().geoPort)}/api?q=a`;
  await expect(() => fetch(searchUrl)).toPass({ timeout: STARTUP_TIMEOUT_MS });
}
