import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from './scripts/chromium';
import { DEMO_SERVER, PRODUCTION_SERVER } from './scripts/servers';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/test-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: { ...BROWSER_OPTIONS, baseURL: PRODUCTION_SERVER.url, screenshot: 'only-on-failure' },
  webServer: [PRODUCTION_SERVER, DEMO_SERVER],
});
