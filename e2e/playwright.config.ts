import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLoopbackUrl, readTestSettings } from '../dev/stack/settings';
import { findChromium } from './support/findChromium';

const { gatewayPort, metroUrl } = readTestSettings();
const appUrl = getLoopbackUrl(gatewayPort);

export default defineConfig({
  outputDir: `../test-results/${gatewayPort}`,
  globalSetup: './support/waitForGeoServer.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each test creates its own accounts and browser contexts, so tests share only the servers.
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run --silent e2e:serve',
    cwd: '..',
    url: `${appUrl}/api/health`,
    // A reused stack is current only when Metro serves the app; an export would be stale.
    reuseExistingServer: metroUrl !== undefined,
    timeout: 600_000,
  },
});
