import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function createProject(
  name: string,
  directory: string,
  exclude: string[] = [],
): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      include: [`${directory}/**/*.test.ts`],
      exclude,
      globalSetup: 'test/support/global-setup.ts',
      testTimeout: 60_000,
      hookTimeout: 60_000,
      // Each file has its own database and server, so files can share loaded modules.
      isolate: false,
    },
  };
}

export default defineConfig({
  test: {
    // Tests often wait for PostgreSQL or a timer, and the default on 2 cores is one worker. More
    // workers could exceed PostgreSQL's default max_connections.
    maxWorkers: 3,
    projects: [
      createProject('server', 'test', ['test/geodata/**', 'test/redis/**']),
      createProject('geodata', 'test/geodata'),
      createProject('redis', 'test/redis'),
    ],
  },
});
