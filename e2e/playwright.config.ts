import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = BROWSER_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (!found) throw new Error('The browser tests need Chromium. Put it on PATH, or name it in CHROMIUM_PATH.');
  return found;
}

// A run empties its output folder, so each gets its own. Workers read this file again, and inherit the choice.
process.env.E2E_OUTPUT ??= path.join(__dirname, '..', 'test-results', String(process.pid));

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 8_000 },
  use: {
    viewport: { width: 1280, height: 800 },
    hasTouch: true,
    // Far from the store's zone and on another date, so a screen that trusts the device's zone fails.
    timezoneId: 'America/Los_Angeles',
    locale: 'en-AU',
    actionTimeout: 8_000,
    navigationTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--no-pings'],
    },
  },
});
