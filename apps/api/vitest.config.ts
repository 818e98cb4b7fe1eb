import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file opens a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
