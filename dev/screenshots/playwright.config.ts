import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

export default defineConfig(journeys, {
  testDir: '.',
  testMatch: 'takeScreenshots.ts',
  use: { deviceScaleFactor: 2 },
});
