import { randomUUID } from 'node:crypto';
import { addDistances, getPositionAt } from '../../src/modules/courses/polyline.js';
import { getClamped } from '../../src/modules/courses/series.js';
import { buildRaceRow, upsertRoute } from '../../src/modules/races/rows.js';
import { races } from '../../src/db/schema/races.js';
import type { TrackSample } from '../../src/modules/runs/schemas.js';
import { splitIntoChunks } from '../../src/split-into-chunks.js';
import { defineSampleRace } from '../support/races.js';
import { getPosition, parseRoute, sampleTrack, toGpx } from '../support/route-files.js';
import { uploadRun } from '../support/runs.js';
import type { TestServer, TestUser } from '../support/server.js';

type Corners = [eastM: number, northM: number][];

interface Simulation {
  corners?: Corners;
  /** The runner walks for 40 m from each of these distances. */
  walksM?: number[];
  /** How much longer than the truth the phone's distance reads. */
  distanceFactor?: number;
}

const STARTED_AT = '2026-05-02T13:00:00.000Z';
const MAX_BATCH_SAMPLE_COUNT = 1000;
const DEGREES_PER_METER = 1e-5;

export const ROUTE = await parseRoute(toGpx([sampleTrack]));

const ROUTE_CORNERS: Corners = [
  [0, 0],
  [0, 3000],
  [2000, 3000],
];

/** From 3,300 m to 3,900 m the race really uses a street 60 m north of the route. */
export const SHIFTED_CORNERS: Corners = [
  [0, 0],
  [0, 3000],
  [300, 3000],
  [300, 3060],
  [900, 3060],
  [900, 3000],
  [2000, 3000],
];

/** Correlated GPS error of up to 6 m, different for each seed. */
function getErrorDeg(seed: number, timeSec: number) {
  return (
    3 *
    (Math.sin(timeSec / 17 + seed * 2.4) + Math.sin(timeSec / 5 + seed * 7.1)) *
    DEGREES_PER_METER
  );
}

export function simulateSamples(seed: number, simulation: Simulation = {}) {
  const { corners = ROUTE_CORNERS, walksM = [], distanceFactor = 1 } = simulation;
  const line = addDistances(corners.map(getPosition));
  const samples: TrackSample[] = [];
  for (let timeSec = 0, distM = 0; distM < getClamped(line, Infinity).distM; timeSec += 1) {
    const { lat, lon } = getPositionAt(line, distM);
    samples.push({
      t: new Date(Date.parse(STARTED_AT) + timeSec * 1000).toISOString(),
      lat: lat + getErrorDeg(seed, timeSec),
      lon: lon + getErrorDeg(seed + 0.5, timeSec),
      accuracyM: 5,
      moving: true,
      distanceM: distM * distanceFactor,
    });
    const isWalking = walksM.some((walkM) => distM >= walkM && distM < walkM + 40);
    distM += isWalking ? 1.3 : 2.8 + (seed % 5) * 0.2;
  }
  return samples;
}

export async function createRace(server: TestServer, origin: 'catalog' | 'demo' = 'catalog') {
  const raceId = randomUUID();
  await server.db.insert(races).values(buildRaceRow(origin, defineSampleRace({ raceId })));
  await upsertRoute(server.db, { raceId, ownerId: null, route: ROUTE });
  return raceId;
}

export async function finishRace(user: TestUser, raceId: string, samples: TrackSample[]) {
  const run = await uploadRun(user, { raceId, state: 'finished', startedAt: STARTED_AT });
  for (const batch of splitIntoChunks(samples, MAX_BATCH_SAMPLE_COUNT)) {
    await user.api.post(`/runs/${run.id}/samples`).send({ samples: batch }).expect(204);
  }
  return run;
}

export async function finishField(
  server: TestServer,
  raceId: string,
  runnerCount: number,
  simulation?: Simulation,
) {
  for (let seed = 0; seed < runnerCount; seed += 1) {
    await finishRace(await server.signUp(), raceId, simulateSamples(seed, simulation));
  }
}
