import type { Course } from '../../api/types.gen';
import type { RecordedRun } from '../../engine/summary';
import {
  createRunContext,
  createTrackingState,
  getRunProgress,
  type LocationSample,
  reduceTracking,
  type RunProgress,
  type RunSample,
  type RunSetup,
  type TrackingEvent,
  type TrackingTransition,
} from '../../engine/tracking';

export type TrackingInput = LocationSample | TrackingEvent;

export interface TrackedRun extends RecordedRun {
  transitions: TrackingTransition[];
  /** The progress after each input. */
  history: RunProgress[];
  /** The progress after the last input. */
  progress: RunProgress;
}

export interface TrackOptions extends Partial<RunSetup> {
  /** Absent for a Quick Run. */
  course?: Course;
  /** Whether Start is tapped at the time of the first input. The default is true. */
  tapsStart?: boolean;
}

/** Runs samples and events through the tracking reducer, without the coach. */
export function trackRun(inputs: readonly TrackingInput[], options: TrackOptions = {}): TrackedRun {
  const { course = null, tapsStart = true, ...setup } = options;
  const context = createRunContext(course);
  let state = createTrackingState({
    mode: course ? 'race' : 'quick',
    goalTimeSec: null,
    pacingStrategy: 'even',
    runWalk: null,
    ...setup,
  });
  const timestampMs = inputs[0]?.timestampMs ?? 0;
  if (tapsStart) state = reduceTracking(state, { type: 'start', timestampMs }, context).state;

  const samples: RunSample[] = [];
  const transitions: TrackingTransition[] = [];
  const history = inputs.map((input) => {
    const result = reduceTracking(state, { type: 'location', ...input } as TrackingEvent, context);
    state = result.state;
    transitions.push(...result.transitions);
    if (result.sample) samples.push(result.sample);
    return getRunProgress(state, context, input.timestampMs);
  });
  const progress = history.at(-1) ?? getRunProgress(state, context, timestampMs);
  return { state, context, samples, transitions, history, progress };
}
