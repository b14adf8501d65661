import { runCommand } from './cli/run-command.js';
import { loadConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { serveUntilSignal } from './lifecycle.js';
import { prepareDatabase } from './server.js';

await runCommand(async () => {
  const dependencies = createDependencies(loadConfig(process.env));
  await prepareDatabase(dependencies);
  await serveUntilSignal(dependencies, (port) => dependencies.logger.info({ port }, 'Listening'));
});
