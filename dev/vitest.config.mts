import path from 'node:path';
import { defaultExclude, defineConfig } from 'vitest/config';

// These only call a server, so their projects need no isolation and load each module once.
const CONTRACT_TESTS = 'contract/*.test.ts';
const API_ONLY_TESTS = ['contract/apiOnly/*.test.ts', 'seed/*.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': path.resolve(import.meta.dirname, '../apps/mobile') } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'tools', exclude: [...defaultExclude, CONTRACT_TESTS, ...API_ONLY_TESTS] },
      },
      {
        extends: true,
        test: {
          name: 'memory',
          include: [CONTRACT_TESTS],
          isolate: false,
          globalSetup: 'contract/startMemoryServer.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: [CONTRACT_TESTS, ...API_ONLY_TESTS],
          isolate: false,
          globalSetup: 'contract/startRealApi.ts',
        },
      },
    ],
  },
});
