import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: ['./support/globalSetup.ts', './scenes/globalSetup.ts'],
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'scenes', timeout: 180_000 },
  ],
});
