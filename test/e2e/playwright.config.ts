import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumLaunch, PHONE } from '../support/chromium';

export default defineConfig({
  tsconfig: './tsconfig.json',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    actionTimeout: 15_000,
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    launchOptions: chromiumLaunch(),
  },
});
