import { healthModule } from './health/index.js';
import type { ServerModule } from './module.js';

export const modules: ServerModule[] = [healthModule];
