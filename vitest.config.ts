import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@core': fileURLToPath(new URL('core/src', import.meta.url)),
      '@server': fileURLToPath(new URL('server/src', import.meta.url)),
    },
  },
  test: {
    include: ['core/**/*.test.ts', 'server/**/*.test.ts', 'mobile-app/queue-tests/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
