import type { CatalogEntry } from '../../src/modules/catalog/schemas.js';
import { getPosition } from '../support/route-files.js';

export const ORIGIN = { source: 'example.com', year: 2026 };

export function buildEntry(fields: Partial<CatalogEntry> = {}): CatalogEntry {
  return {
    id: 'prairie-5k',
    name: 'Prairie 5K',
    aliases: [],
    city: 'Maroa',
    state: 'IL',
    distanceM: 5000,
    schedule: {
      ...ORIGIN,
      date: '2026-11-01',
      rule: { weekday: 'Sunday', onOrAfter: '11-01' },
      startTime: '08:00',
      timeZone: 'America/Chicago',
    },
    route: { ...ORIGIN, start: getPosition([0, 0]), finish: getPosition([2000, 3000]) },
    neighborhoods: { ...ORIGIN, items: [{ title: 'Old Quarter', distM: 0 }] },
    references: [],
    ...fields,
  };
}
