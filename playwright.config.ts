import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './testing/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
