import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;

const suite = (name: string, setups: string[], alsoRuns: string[] = []) => ({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    name,
    include: [`system/${name}/*.test.ts`, ...alsoRuns],
    globalSetup: setups.map((setup) => `system/support/${setup}.ts`),
    setupFiles: ['vitest.setup.ts'],
    testTimeout: 15 * MINUTE_MS,
    hookTimeout: 5 * MINUTE_MS,
  },
});

export default defineConfig({
  test: {
    // Much of these tests is waiting, so two files share even a small machine.
    maxWorkers: 2,
    projects: [
      suite('install', []),
      suite('postgres', ['withBundle', 'withPostgres'], ['apps/server/**/*.test.ts']),
      suite('faults', ['withBundle', 'withPostgres']),
    ],
  },
});
