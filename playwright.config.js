const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildServer.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    actionTimeout: 20_000,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: { command: `expo serve dev/preview/dist --port ${previewPort}`, port: previewPort },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'benchmark', testMatch: '*.benchmark.js' },
    { name: 'screenshots', testMatch: '*.capture.js' },
  ],
});
