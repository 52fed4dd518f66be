import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './dev/chromium';
import { middayZone } from './test/journeys/support/middayZone';

if (existsSync('.env')) process.loadEnvFile();
// A journey and its phone must agree on what day it is.
process.env.TZ = middayZone();

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  globalSetup: require.resolve('./test/journeys/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A journey often waits for the app, so one more than the cores keeps them busy.
  workers: Math.min(availableParallelism() + 1, 8),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    reducedMotion: 'reduce',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
});
