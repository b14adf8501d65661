import { parseArgs } from 'node:util';
import { syncCatalog } from '../modules/catalog/sync.js';
import { importGeodata } from '../modules/races/geodata-import.js';
import { resolveArgumentPath } from './resolve-path.js';
import { runCommand } from './run-command.js';
import { withDatabase } from './with-database.js';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) {
    throw new Error('Usage: geodata:import DIRECTORY');
  }
  const { failures } = await withDatabase(async (db) => {
    await syncCatalog(db, new Date());
    return importGeodata(db, resolveArgumentPath(directory), console.log);
  });
  if (failures.length > 0) process.exitCode = 1;
});
