import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: ['test/geodata/**', 'test/redis/**'],
        },
      },
      { extends: true, test: { name: 'geodata', include: ['test/geodata/**/*.test.ts'] } },
      { extends: true, test: { name: 'redis', include: ['test/redis/**/*.test.ts'] } },
    ],
  },
});
