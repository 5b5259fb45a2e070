import { defineConfig } from 'vitest/config';

const UNIT_TESTS = '{src,dev,test}/**/*.unit.test.ts';
const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    projects: [
      { extends: true, test: { name: 'unit', include: [UNIT_TESTS] } },
      {
        extends: true,
        test: {
          name: 'database',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: [UNIT_TESTS],
          globalSetup: 'test/global-setup.ts',
          setupFiles: 'test/setup.ts',
        },
      },
    ],
  },
});
