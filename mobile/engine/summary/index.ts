export { getEarnedBadgeCodes } from './badges';
export { buildRunSummary, type RunMeasurements } from './buildRunSummary';
export { formatGpx } from './gpx';
export { backfillHeartRate } from './heartRate';
export type { RecordedRun } from './recordedRun';
export { buildThumbnail } from './route';
