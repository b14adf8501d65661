import type { ServerModule } from '../module.js';
import { badgeRoutes } from './routes.js';

export const badgesModule: ServerModule = { name: 'badges', routes: badgeRoutes };
