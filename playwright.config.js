const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium.js');

const PORT = process.env.DEV_SERVER_PORT ?? 8090;
const BASE_URL = `http://localhost:${PORT}`;

module.exports = defineConfig({
  fullyParallel: true,
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20_000,
    timezoneId: 'Asia/Tehran',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: BASE_URL,
    reuseExistingServer: Boolean(process.env.DEV_SERVER_PORT),
    timeout: 180_000,
  },
});
