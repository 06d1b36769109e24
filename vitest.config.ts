import { defineConfig } from 'vitest/config';

// `.test.ts` runs here, `.test.tsx` under jest-expo, and `.spec.ts` under Playwright.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/nativeModules.ts'],
    testTimeout: 30_000,
  },
});
