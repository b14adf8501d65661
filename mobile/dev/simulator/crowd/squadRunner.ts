import { randomUUID } from 'expo-crypto';

import { deleteRun, saveRun, saveShare } from '../../../api/sdk.gen';
import type { Course, LiveSample, RunUpload } from '../../../api/types.gen';
import { getPositionAt } from '../../../engine/course/lookup';
import { clamp } from '../../../lib/math';
import { toIsoString } from '../../../services/isoTime';
import { startRoomMembership } from '../../../services/live/roomMembership';
import type { SimulatedUser } from './simulatedUser';

const SAMPLE_INTERVAL_MS = 2000;

export interface SimulatedSquadRunner {
  leaveRun(): Promise<void>;
}

type Figures = Pick<LiveSample, 'distanceM' | 'elapsedSec' | 'paceSecPerKm'>;

function createRunUpload(raceId: string): RunUpload {
  const now = toIsoString(Date.now());
  return {
    id: randomUUID(),
    raceId,
    mode: 'race',
    state: 'running',
    title: 'Simulated race',
    startedAt: now,
    endedAt: null,
    updatedAt: now,
    distanceM: 0,
    movingTimeSec: 0,
    elapsedTimeSec: 0,
    isComplete: false,
    thumbnail: [],
  };
}

export async function startSquadRunner(
  user: SimulatedUser,
  course: Course,
  getFigures: () => Figures,
): Promise<SimulatedSquadRunner> {
  const { api, connection, scheduler } = user;
  const { raceId } = course;
  const run = createRunUpload(raceId);
  await api.sendRequest((options) =>
    saveShare({ ...options, body: { raceId, isSharing: true, isInSquad: true } }),
  );
  await api.sendRequest((options) => saveRun({ ...options, body: run }));

  function emitSample(): void {
    const figures = getFigures();
    const distanceM = clamp(figures.distanceM, 0, course.distanceM);
    connection.emitVolatile('sample', {
      ...figures,
      ...getPositionAt(course.points, distanceM),
      distanceM,
      t: Date.now(),
    });
  }

  const cancelSamples = scheduler.setRepeatingDeadline(SAMPLE_INTERVAL_MS, emitSample);
  const stopSession = startRoomMembership(user, {
    joinRoom: () =>
      connection.sendRequest('run:join', { runId: run.id, raceId, cursor: 0 }).then(emitSample),
    leaveRoom: () => connection.sendRequest('run:leave', { runId: run.id }),
  });

  return {
    async leaveRun() {
      cancelSamples();
      stopSession();
      await api.sendRequest((options) =>
        saveShare({ ...options, body: { raceId, isSharing: false } }),
      );
      await api.sendRequest((options) => deleteRun({ ...options, path: { id: run.id } }));
    },
  };
}
