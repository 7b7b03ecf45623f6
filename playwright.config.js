import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // The worker would copy the whole app for every test, and hide requests from `page.route`.
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000, serviceWorkers: 'block' },
});
