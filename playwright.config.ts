import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const findChromium = () =>
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
    encoding: 'utf8',
  }).trim();

export default defineConfig({
  globalSetup: './e2e/support/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // The app's files come from the test runner, so Chromium does not count the page as local.
      args: ['--disable-features=LocalNetworkAccessChecks', '--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '{acceptance,flows}/*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
});
