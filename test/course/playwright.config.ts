import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config.ts';

/** Opens the whole shipped course. It takes several times as long as the journeys, so `npm test` leaves it out. */
export default defineConfig({
  ...journeys,
  testDir: '.',
  timeout: 600_000,
  use: {
    ...journeys.use,
    contextOptions: { reducedMotion: 'reduce' },
    viewport: { width: Number(process.env.COURSE_WIDTH ?? 320), height: 720 },
  },
  webServer: journeys.webServer && {
    ...journeys.webServer,
    command: 'node --import tsx test/support/serve.ts content',
    cwd: '../..',
  },
});
