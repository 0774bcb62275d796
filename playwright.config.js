import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/testTools.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A journey that passes only at its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    locale: 'en-US',
    viewport: {width: 1280, height: 800},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-quic']},
  },
});
