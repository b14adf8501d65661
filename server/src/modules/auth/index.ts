import type { ServerModule } from '../module.js';
import { deleteExpiredCredentials } from './expiry.js';
import { platformRoutes } from './platform/routes.js';
import { authRoutes } from './routes.js';

export const authModule: ServerModule = {
  name: 'auth',
  routes: [...authRoutes, ...platformRoutes],
  jobs: [
    { name: 'delete-expired-credentials', cron: '*/15 * * * *', run: deleteExpiredCredentials },
  ],
};
