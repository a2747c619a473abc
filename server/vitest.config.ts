import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    setupFiles: 'tests/support/setup.ts',
    // Each test file has its own database, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from every club's exposes code that depends on the server's own zone.
    env: { TZ: 'America/Los_Angeles' },
  },
});
