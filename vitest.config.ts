import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['./vitest.setup.ts'],
    // No test asserts on time, so these only have to catch a hang on a slow, busy machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'unit', include: ['packages/{core,geo}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps/server,apps/stand-ins,packages/testing}/**/*.test.ts'],
          // A few files are about one engine alone, and run with it.
          exclude: [
            `**/*${process.env.TEST_DATABASE_URL ? 'embedded' : 'postgres'}.test.ts`,
            '**/node_modules/**',
          ],
        },
      },
      { extends: true, test: { name: 'package', include: ['bin/*.test.ts'] } },
    ],
  },
});
