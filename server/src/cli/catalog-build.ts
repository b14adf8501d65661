import { parseArgs } from 'node:util';
import { buildCatalog } from '../modules/catalog/build/build-catalog.js';
import { CATALOG_DIRECTORY } from '../modules/catalog/entries.js';
import { resolveArgumentPath } from './resolve-path.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string', default: CATALOG_DIRECTORY } },
  });
  const [directory = process.env.GEODATA_DIRECTORY] = positionals;
  if (!directory || positionals.length > 1) {
    throw new Error(
      'Usage: catalog:build DIRECTORY [--output-directory PATH], or set GEODATA_DIRECTORY',
    );
  }
  const { writtenCount, skipped, failures } = await buildCatalog(
    resolveArgumentPath(directory),
    resolveArgumentPath(values['output-directory']),
    new Date(),
  );
  for (const line of skipped) console.log(`Skipped ${line}`);
  for (const line of failures) console.error(`Failed ${line}`);
  console.log(`${writtenCount} written, ${skipped.length} skipped, ${failures.length} failed`);
  if (failures.length > 0) process.exitCode = 1;
});
