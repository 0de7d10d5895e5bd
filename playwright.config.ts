import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/webSnapshot.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs a server, a database, a bank and a browser.
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 40_000, screenshot: 'only-on-failure' },
});
