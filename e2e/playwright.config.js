import { defineConfig } from '@playwright/test';
import { launchOptions } from '../dev/harness/browser.js';

export default defineConfig({
  globalSetup: './support/build.js',
  outputDir: '.results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
