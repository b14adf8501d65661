import { randomUUID } from 'node:crypto';
import type { RunSummary, RunUpload, TrackSample } from '../../src/modules/runs/schemas.js';
import type { TestUser } from './server.js';

export function buildRun(fields: Partial<RunUpload> = {}): RunUpload {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    raceId: null,
    mode: fields.raceId ? 'race' : 'quick',
    state: 'running',
    title: 'Morning run',
    startedAt: now,
    endedAt: fields.state === 'finished' ? now : null,
    distanceM: 0,
    movingTimeSec: 0,
    elapsedTimeSec: 0,
    isComplete: fields.state === 'finished',
    thumbnail: [],
    updatedAt: now,
    ...fields,
  };
}

export function buildSummary(fields: Partial<RunSummary> = {}): RunSummary {
  return {
    goalTimeSec: null,
    averageHr: null,
    maxHr: null,
    elevationGainM: 12,
    splits: {
      km: [{ index: 1, distanceM: 1000, durationSec: 333, plannedDurationSec: null }],
      mi: [],
    },
    profile: [],
    route: [{ lat: 42.35, lon: -71.08 }],
    coachId: 'hype',
    debrief: 'Strong and steady.',
    ...fields,
  };
}

/** One sample a second, northward at 3 m/s. */
export function buildSamples(startedAt: string, sampleCount: number): TrackSample[] {
  return Array.from({ length: sampleCount }, (_, index) => ({
    t: new Date(Date.parse(startedAt) + index * 1000).toISOString(),
    lat: (423_500_000 + index * 270) / 1e7,
    lon: -71.08,
    accuracyM: 5,
    moving: true,
    distanceM: index * 3,
  }));
}

/** Uploads a run and returns what was sent. */
export async function uploadRun(user: Pick<TestUser, 'api'>, fields: Partial<RunUpload> = {}) {
  const run = buildRun(fields);
  await user.api.post('/runs').send(run).expect(200);
  return run;
}
