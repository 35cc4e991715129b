import { defineConfig } from '@playwright/test';
import { createLaunchOptions, REGIONAL_OPTIONS } from './support/chromium.js';

export default defineConfig({
  testMatch: '**/*.spec.js',
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    ...REGIONAL_OPTIONS,
    // Vite would otherwise compress the bundle again for every phone.
    extraHTTPHeaders: { 'accept-encoding': 'identity' },
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
});
