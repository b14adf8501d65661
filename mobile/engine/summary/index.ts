export { getEarnedBadgeCodes } from './badges';
export { buildRunSummary } from './buildRunSummary';
export { formatGpx } from './gpx';
export type { RecordedRun } from './recordedRun';
export { buildThumbnail } from './route';
