import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {include: ['tests/release/*.test.ts'], testTimeout: 1_200_000, fileParallelism: false},
});
