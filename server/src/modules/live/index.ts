import type { Dependencies } from '../../dependencies.js';
import type { ServerModule } from '../module.js';
import { liveRoutes } from './routes.js';
import { linkRun, repairLinks, unlinkDeletedRun } from './run-link.js';
import { findShare } from './shares.js';
import { socketSchemas } from './socket/schemas.js';
import { startSocketServer } from './socket/server.js';

function subscribeToRuns(dependencies: Dependencies): void {
  const { db, events } = dependencies;
  events.on('runStateChanged', async ({ run }) => {
    const share = await findShare(db, run.userId, run.raceId);
    if (share?.sharingSince) await linkRun(dependencies, share.id);
  });
  events.on('runDeleted', ({ run }) => unlinkDeletedRun(dependencies, run.userId));
}

export const liveModule: ServerModule = {
  name: 'live',
  routes: liveRoutes,
  schemas: socketSchemas,
  jobs: [{ name: 'repair-share-links', cron: '*/5 * * * *', run: repairLinks }],
  attach(dependencies, httpServer) {
    subscribeToRuns(dependencies);
    return startSocketServer(dependencies, httpServer);
  },
};
