export { expect } from '@playwright/test';
export type { App } from './app';
export { launchOptions } from './chromium';
export { test } from './fixtures';
export { readPixels } from './pixels';
