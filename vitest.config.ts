import { defaultExclude, defineConfig } from 'vitest/config';

const SERVER = '{apps/server,apps/stand-ins,packages/testing}/**';
/** A few files are about one engine alone, and run with it. */
const OTHER_ENGINE = `**/*${process.env.TEST_DATABASE_URL ? 'embedded' : 'postgres'}.test.ts`;
/** It mocks a module, which the files that share a process would then share too. */
const NEEDS_OWN_PROCESS = 'apps/server/src/platform/database/embedded.test.ts';

export default defineConfig({
  test: {
    setupFiles: ['./vitest.setup.ts'],
    exclude: [...defaultExclude, OTHER_ENGINE],
    // The files of one worker share the loaded server code, the map and a database engine.
    isolate: false,
    // No test asserts on time, so these only have to catch a hang on a slow, busy machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { name: 'unit', include: ['packages/{core,geo}/**/*.test.ts'] },
      { name: 'server', include: [`${SERVER}/*.test.ts`], exclude: [NEEDS_OWN_PROCESS] },
      { name: 'server-disk', include: [NEEDS_OWN_PROCESS], isolate: true },
      { name: 'package', include: ['bin/*.test.ts'] },
    ].map((test) => ({ extends: true, test })),
  },
});
