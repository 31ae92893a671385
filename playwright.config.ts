import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e' },
    { name: 'screenshots', testMatch: '**/scenes.spec.ts' },
    { name: 'benchmark', testDir: 'tests/perf', timeout: 1_800_000, workers: 1 },
  ],
  webServer: {
    command: `npm run export -w dev && npm run serve -w dev -- --port ${port}`,
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
