import type { ServerModule } from '../module.js';
import { memoryRoutes } from './routes.js';

export const memoryModule: ServerModule = { name: 'memory', routes: memoryRoutes };
