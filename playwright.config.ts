import {defineConfig} from '@playwright/test';
import {systemChromium} from './scripts/chromium';

const port = process.env.PORT ?? '4180';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  outputDir: `test-results/${port}`,
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: {executablePath: systemChromium(), args: ['--disable-gpu']},
  },
  webServer: {
    command: `node bin/serve.mjs ${process.env.WEB_BUILD ?? 'dist/web'}`,
    port: Number(port),
    env: {PORT: port},
  },
});
