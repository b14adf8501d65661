export type { Callout, CalloutKind } from './coach/callout';
export type { CoachSettings, SupporterMessage } from './coach/state';
export { reduceRun, type RunEvent } from './reduceRun';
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
