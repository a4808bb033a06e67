import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,server}/tests/**/*.test.ts', 'mobile/tests/logic/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
