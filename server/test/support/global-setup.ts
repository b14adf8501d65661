import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../dev/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateName: string;
  }
}

/** Migrates the template that test files clone. Its teardown also drops any remaining clone. */
export async function setup(project: TestProject) {
  const template = await createTemporaryDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateName', template.name);
  return template.drop;
}
