import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

// In this zone the run starts at about noon, so "today" cannot change during a test. The worker
// processes inherit it. Etc/GMT names have the opposite sign to their offset.
const hoursAfterNoon = new Date().getUTCHours() - 12;
process.env.E2E_TIME_ZONE ??= `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
process.env.TZ = process.env.E2E_TIME_ZONE;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: process.env.E2E_TIME_ZONE,
    actionTimeout: 15_000,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: [
    {
      command: `poetry -C server run python -m dev --temporary --demo --port ${API_PORT} --database twoshores_e2e_${API_PORT} --web-origin ${PREVIEW_URL}`,
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dist/preview`,
      url: PREVIEW_URL,
      stderr: 'ignore',
    },
  ],
});
