import type { ServerModule } from '../module.js';
import { aggregateCourseData } from './aggregation.js';

export const courseAccuracyModule: ServerModule = {
  name: 'course-accuracy',
  routes: [],
  jobs: [
    {
      name: 'aggregate-course-data',
      // 08:00 UTC is night in every US time zone, when no race is being tracked.
      cron: '0 8 * * *',
      run: ({ db, clock }) => aggregateCourseData(db, clock.now()),
    },
  ],
};
