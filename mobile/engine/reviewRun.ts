import type { CoachMemory, RunSummary } from '../api/types.gen';
import { composeDebrief } from './coach/debrief';
import { mergeFacts } from './coach/memory/facts';
import { learnFacts } from './coach/memory/learning';
import type { EngineContext, RunState } from './state';
import { buildRunSummary } from './summary';
import { trimSamples } from './summary/recordedRun';
import { getRunProgress, type HeartRateReading, type RunSample } from './tracking';

interface ReviewInput {
  state: RunState;
  context: EngineContext;
  samples: readonly RunSample[];
  heartRates?: readonly HeartRateReading[];
  memory: readonly CoachMemory[];
}

/** For a run that has ended: its summary, and the whole memory with what the run taught. */
export function reviewRun(input: ReviewInput): { summary: RunSummary; memory: CoachMemory[] } {
  const { context, samples, heartRates } = input;
  const { coach, tracking } = input.state;
  const { coachId, units } = coach.settings;
  const endedAtMs = tracking.endedAtMs ?? coach.observedAtMs;
  const recorded = trimSamples({ state: tracking, context, samples });
  const run = { recorded, coach, progress: getRunProgress(tracking, context, endedAtMs) };
  const measurements = buildRunSummary({ ...recorded, heartRates });
  return {
    summary: { ...measurements, coachId, debrief: composeDebrief(run, measurements.splits[units]) },
    memory: mergeFacts(input.memory, learnFacts(run), endedAtMs),
  };
}
