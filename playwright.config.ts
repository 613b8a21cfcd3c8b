import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/browser/support/chromium';

export default defineConfig({
  outputDir: '.cache/playwright',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: PHONE,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'corpus', testDir: 'test/corpus' },
  ],
});
