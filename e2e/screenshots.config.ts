import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

// Read by dev/metro.config.js, in the web server that inherits this environment.
process.env.E2E_FONT_SCALING = '1';

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots/*.shots.ts',
  workers: 1,
  timeout: 300_000,
  // Under reduced motion every animation shows its final frame.
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
