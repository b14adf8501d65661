import type { CoachMemory, Course } from '../../api/types.gen';
import {
  createEngineContext,
  createRun,
  type EngineContext,
  type RunEvent,
  type RunState,
} from '../../engine';
import type { RunSample } from '../../engine/tracking';
import { MS_PER_SEC } from '../../lib/units';
import type { Clock } from '../../platform/clock';
import { createMonotonicClock, type MonotonicClock } from '../monotonicClock';
import { reduceEvents } from './reduceEvents';
import type { RunHeader, RunRecord } from './runStorage';

/** A run in memory, with its storage. */
export interface LoadedRun {
  readonly header: RunHeader;
  readonly record: RunRecord;
  readonly context: EngineContext;
  /** The engine's time, since it discards every sample that is older than its newest. */
  readonly clock: MonotonicClock;
  state: RunState;
  queuedSampleCount: number;
  reportKey: string | null;
}

export function createInitialState(header: RunHeader, memory: CoachMemory[]): RunState {
  const { setup, settings, race, createdAtMs } = header;
  return createRun({ ...setup, settings, race, memory, seed: createdAtMs });
}

function toLocationEvent(sample: RunSample): RunEvent {
  const { timestampMs, lat, lon, accuracyM, altitudeM, speedMps } = sample;
  return { type: 'location', timestampMs, lat, lon, accuracyM, altitudeM, speedMps };
}

/** The callouts of a replay are stale, so they are discarded. */
function replaySamples(state: RunState, samples: RunSample[], context: EngineContext): RunState {
  const events = samples.map(toLocationEvent);
  const [firstSample] = samples;
  // Samples are stored only after the start, which is therefore newer than this checkpoint.
  if (firstSample && state.tracking.status === 'corral') {
    const timestampMs = firstSample.timestampMs - firstSample.timerSec * MS_PER_SEC;
    events.unshift({ type: 'start', timestampMs });
  }
  return reduceEvents(state, events, context).state;
}

/**
 * Loads the newest valid checkpoint and replays the samples that were stored after it. Without a
 * valid checkpoint, the whole run is rebuilt from its header and samples.
 */
export async function loadRun(
  record: RunRecord,
  systemClock: Clock,
  readCachedCourse: (raceId: string) => Promise<Course | null>,
): Promise<LoadedRun | null> {
  const [checkpoint, storedCourse] = await Promise.all([
    record.readCheckpoint(),
    record.readCourse(),
    record.samples.restoreTail(),
    record.callouts.restoreTail(),
  ]);
  const header = checkpoint?.header ?? (await record.readHeader());
  if (!header) return null;

  const course = storedCourse ?? (header.race && (await readCachedCourse(header.race.id)));
  const context = createEngineContext(course);
  const newerSamples = await record.samples.readRange(checkpoint?.sampleCount ?? 0);
  const checkpointState = checkpoint?.state ?? createInitialState(header, []);
  return {
    header,
    record,
    context,
    clock: createMonotonicClock(systemClock, checkpoint?.clock),
    state: replaySamples(checkpointState, newerSamples, context),
    queuedSampleCount: Math.min(checkpoint?.queuedSampleCount ?? 0, record.samples.getLength()),
    reportKey: checkpoint?.reportKey ?? null,
  };
}
