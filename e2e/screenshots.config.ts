import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots/*.shots.ts',
  workers: 1,
  timeout: 300_000,
  // Under reduced motion every animation shows its final frame.
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
