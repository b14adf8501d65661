import type { Course } from '../../api/types.gen';
import {
  createEngineContext,
  getRunProgress,
  reduceRun,
  type Callout,
  type EngineContext,
  type RunEvent,
  type RunProgress,
  type RunState,
} from '../../engine';
import type { LocationSample, RunSample } from '../../engine/tracking';

const DEFAULT_TICK_INTERVAL_MS = 1000;

export type ReplayRow = LocationSample & { heartRateBpm?: number | null };

interface ReplayInput {
  state: RunState;
  course: Course | null;
  /** In time order. */
  rows: readonly ReplayRow[];
  /** Button presses, questions and messages, in any order. */
  events: readonly RunEvent[];
  tickIntervalMs?: number;
}

export interface Replay {
  state: RunState;
  context: EngineContext;
  callouts: Callout[];
  samples: RunSample[];
  /** One entry for each row. */
  progress: RunProgress[];
}

/** Feeds a recording to the engine as the app would, with clock ticks where fixes are missing. */
export function replayRun(input: ReplayInput): Replay {
  const { state, course, rows, events, tickIntervalMs = DEFAULT_TICK_INTERVAL_MS } = input;
  const context = createEngineContext(course);
  const replay: Replay = { state, context, callouts: [], samples: [], progress: [] };
  const timeline = [...events, ...rows].sort((a, b) => a.timestampMs - b.timestampMs);
  let clockMs = timeline[0]?.timestampMs ?? 0;

  function dispatchEvent(event: RunEvent): void {
    const result = reduceRun(replay.state, event, context);
    replay.state = result.state;
    replay.callouts.push(...result.callouts);
    if (result.sample) replay.samples.push(result.sample);
    clockMs = event.timestampMs;
  }

  function dispatchRow({ heartRateBpm, ...sample }: ReplayRow): void {
    const { timestampMs } = sample;
    if (heartRateBpm) dispatchEvent({ type: 'heartRate', timestampMs, heartRateBpm });
    dispatchEvent({ type: 'location', ...sample });
    // A rejected fix does not advance the engine's time.
    if (replay.samples.at(-1)?.timestampMs !== timestampMs)
      dispatchEvent({ type: 'tick', timestampMs });
    replay.progress.push(getRunProgress(replay.state.tracking, context, timestampMs));
  }

  for (const entry of timeline) {
    const lastTickMs = entry.timestampMs - tickIntervalMs;
    while (clockMs < lastTickMs && replay.state.tracking.endedAtMs === null) {
      dispatchEvent({ type: 'tick', timestampMs: clockMs + tickIntervalMs });
    }
    if ('type' in entry) dispatchEvent(entry);
    else dispatchRow(entry);
  }
  return replay;
}
