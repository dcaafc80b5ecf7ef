import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** Not 8081, so that the tests can run beside `npm run dev`. */
const PORT = 8091;

/** Returns undefined when there is none on PATH, and Playwright then uses its own browser. */
function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  // The first page load also builds the bundle.
  timeout: 180_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    hasTouch: true,
    permissions: ['screen-wake-lock'],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    timeout: 300_000,
    env: { CI: '1' },
  },
});
