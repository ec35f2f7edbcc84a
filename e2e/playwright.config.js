import { defineConfig } from '@playwright/test';
import { launchOptions } from '../dev/harness/browser.js';

export default defineConfig({
  globalSetup: './support/build.js',
  outputDir: '.results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // These only end a test that has failed, so they leave room for a busy machine.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 45_000, screenshot: 'only-on-failure' },
});
