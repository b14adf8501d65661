import { accountModule } from './account/index.js';
import { authModule } from './auth/index.js';
import { badgesModule } from './badges/index.js';
import { catalogModule } from './catalog/index.js';
import { courseAccuracyModule } from './course-accuracy/index.js';
import { healthModule } from './health/index.js';
import { liveModule } from './live/index.js';
import { memoryModule } from './memory/index.js';
import type { ServerModule } from './module.js';
import { nearbyModule } from './nearby/index.js';
import { racesModule } from './races/index.js';
import { runsModule } from './runs/index.js';

export const modules: ServerModule[] = [
  healthModule,
  racesModule,
  catalogModule,
  nearbyModule,
  courseAccuracyModule,
  authModule,
  accountModule,
  runsModule,
  badgesModule,
  memoryModule,
  liveModule,
];
