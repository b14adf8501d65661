export type { CompletedSplit } from '../pacing/splits';
export { createRunContext, type RunContext } from './context';
export { getNearestMarkerDistM } from './distance';
export { MAX_WALKING_SPEED_MPS } from './gait';
export type { HeartRateReading } from './heartRate';
export { getRunProgress } from './progress';
export { reduceTracking } from './reduceTracking';
export { type RunSample, sortSamples, toTrackSample } from './samples';
export {
  createTrackingState,
  type RunSetup,
  runSetupSchema,
  type TrackingState,
  trackingStateSchema,
} from './state';
export type * from './types';
