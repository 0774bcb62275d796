import {defineConfig} from 'vitest/config';

const withServer = {
  include: ['tests/**/*.test.ts'],
  exclude: ['tests/release/**'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'unit', include: ['{core,app}/test/**/*.test.ts'], testTimeout: 60_000}},
      {test: {name: 'sqlite', ...withServer}},
      {test: {name: 'postgres', ...withServer, globalSetup: 'tests/support/postgresSetup.ts'}},
    ],
  },
});
