import type { Dependencies } from '../../dependencies.js';
import type { ServerModule } from '../module.js';
import { syncCatalog } from './sync.js';

function runSync({ db, clock }: Dependencies): Promise<void> {
  return syncCatalog(db, clock.now());
}

export const catalogModule: ServerModule = {
  name: 'catalog',
  routes: [],
  prepare: runSync,
  // Hourly, because a race day ends at a different hour in each time zone.
  jobs: [{ name: 'sync-catalog', cron: '5 * * * *', run: runSync }],
};
