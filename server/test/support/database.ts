import { inject } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database.js';

/** Clones the migrated template database. */
export function createTestDatabase() {
  return createTemporaryDatabase(inject('templateName'));
}
