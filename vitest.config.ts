import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const RULES: TestProjectInlineConfiguration = {
  extends: true,
  test: {
    name: 'rules',
    include: [
      'core/**/*.test.ts',
      'server/src/**/*.test.ts',
      'bench/**/*.test.ts',
      'mobile-app/queue-tests/*.test.ts',
    ],
  },
};

/** Tests that start the built program as real processes. */
function processes(name: string, folder: string): TestProjectInlineConfiguration {
  const globalSetup = 'server/faults/support/build.ts';
  return {
    extends: true,
    test: { name, include: [`${folder}/*.test.ts`], globalSetup, testTimeout: 180_000 },
  };
}

// The system tests need Linux and PostgreSQL, so they have a command of their own: `npm run test:system`.
export default defineConfig(({ mode }) => ({
  resolve: {
    alias: {
      '@core': fileURLToPath(new URL('core/src', import.meta.url)),
      '@server': fileURLToPath(new URL('server/src', import.meta.url)),
    },
  },
  test: {
    // Left alone, Vitest keeps a core for itself, which on two cores halves the pace.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects:
      mode === 'system'
        ? [processes('system', 'server/faults/system')]
        : [RULES, processes('faults', 'server/faults')],
  },
}));
