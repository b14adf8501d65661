export type { Callout, CalloutKind } from './coach/callout';
export type { CoachEvent, Question } from './coach/events';
export type { CoachSettings, SupporterMessage, SupporterSpot } from './coach/state';
export { reduceRun, type RunEvent, type RunResult } from './reduceRun';
export { reviewRun } from './reviewRun';
export {
  createEngineContext,
  createRun,
  runStateSchema,
  type EngineContext,
  type RunOptions,
  type RunState,
} from './state';
export { RECOGNITION_HINTS, type Intent } from './talk-back/intents';
export { getRunProgress, type RunProgress } from './tracking';
