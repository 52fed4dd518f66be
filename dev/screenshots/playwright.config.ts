import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

export default defineConfig(journeys, {
  testDir: '.',
  projects: [
    {
      name: 'scenes',
      testMatch: 'takeScreenshots.ts',
      teardown: 'strip',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'strip', testMatch: 'drawOverview.ts' },
  ],
});
