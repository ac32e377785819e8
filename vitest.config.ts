import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,src,server,bridge,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file opens a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
