import type { ServerModule } from '../module.js';
import { abandonInactiveRuns } from './abandonment.js';
import { runRoutes } from './routes.js';

export const runsModule: ServerModule = {
  name: 'runs',
  routes: runRoutes,
  jobs: [{ name: 'abandon-inactive-runs', cron: '* * * * *', run: abandonInactiveRuns }],
};
