import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/core,apps/server,apps/stand-in-bank,evals}/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
