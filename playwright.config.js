const {defineConfig} = require('@playwright/test');
const {LAUNCH_OPTIONS} = require('./dev/drive/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  globalSetup: './test/browser/serve.js',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: process.env.SHOTLINE_URL,
    launchOptions: LAUNCH_OPTIONS,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    actionTimeout: 15_000,
  },
});
