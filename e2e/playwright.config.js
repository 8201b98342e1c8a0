import { defineConfig } from '@playwright/test';
import { launchOptions } from './chromium.js';

const PREVIEW_PORT = 8091;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'benchmark', testDir: '../benchmarks/screens' },
    { name: 'screenshots', testDir: 'screenshots', use: { contextOptions: { reducedMotion: 'reduce' } } },
  ],
  webServer: {
    command: `npx expo start dev --no-dev --offline --port ${PREVIEW_PORT}`,
    cwd: '../mobile',
    port: PREVIEW_PORT,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
