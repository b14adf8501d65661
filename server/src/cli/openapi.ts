import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openapi.js';
import { modules } from '../modules/index.js';
import { runCommand } from './run-command.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

await runCommand(() =>
  writeFile(OUTPUT_URL, `${JSON.stringify(createOpenApiDocument(modules), null, 2)}\n`),
);
