import { defineConfig } from '@playwright/test';
import { resolve } from 'node:path';

import baseConfig from '../../playwright.config';

const rootDirectory = resolve(__dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  globalSetup: undefined,
  timeout: 600_000,
  webServer: [baseConfig.webServer].flat().map((server) => ({ ...server, cwd: rootDirectory })),
});
