import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './test/flows/support/chromium.js';

export default defineConfig({
  testDir: 'test/flows',
  outputDir: 'build/flows',
  globalSetup: './test/flows/support/build.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE,
    contextOptions: PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
