import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './dev/automation/getLaunchOptions';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/startServers.ts',
  forbidOnly: true,
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    // Each worker loads this file again, after the global setup has set the URL.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
