import type { ServerModule } from '../module.js';
import { deleteExpiredDrafts } from './route-drafts.js';
import { routes } from './routes.js';

export const racesModule: ServerModule = {
  name: 'races',
  routes,
  jobs: [{ name: 'delete-expired-route-drafts', cron: '20 * * * *', run: deleteExpiredDrafts }],
};
