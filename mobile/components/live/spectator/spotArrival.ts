import type { LiveSnapshot } from '../../../api/types.gen';
import { getArrivalTimeSec } from '../../../engine/pacing/arrival';
import type { RunContext } from '../../../engine/tracking';
import { formatTimeOfDay, splitDuration } from '../../../lib/format';
import { MS_PER_SEC } from '../../../lib/units';

interface SpotArrival {
  title: string;
  detail: string;
}

function getPlannedArrivalMs(
  context: RunContext,
  { race, goalTimeSec, serverTimeMs }: LiveSnapshot,
  distM: number,
): number | null {
  const status = { distanceM: 0, elapsedTimeSec: 0, projectedFinishSec: goalTimeSec };
  const arrivalSec = getArrivalTimeSec(context, status, distM);
  if (!race?.startsAt || arrivalSec === null) return null;
  return Math.max(Date.parse(race.startsAt), serverTimeMs) + arrivalSec * MS_PER_SEC;
}

/** Until the runner has covered enough for a projection, their goal stands in for it. */
function getArrivalMs(context: RunContext, snapshot: LiveSnapshot, distM: number): number | null {
  const { position } = snapshot;
  if (!position) return getPlannedArrivalMs(context, snapshot, distM);
  const { distanceM, elapsedSec, receivedAtMs, stats } = position;
  const projectedFinishSec = stats?.projection?.likelySec ?? stats?.goalTimeSec ?? null;
  const status = { distanceM, elapsedTimeSec: elapsedSec, projectedFinishSec };
  const arrivalSec = getArrivalTimeSec(context, status, distM);
  return arrivalSec === null ? null : receivedAtMs + (arrivalSec - elapsedSec) * MS_PER_SEC;
}

function formatWait(waitMs: number): string {
  const { hours, minutes } = splitDuration(waitMs);
  if (hours > 0) return `in about ${hours} hr ${minutes} min`;
  return minutes > 0 ? `in about ${minutes} min` : 'any moment now';
}

export function describeSpotArrival(
  context: RunContext,
  snapshot: LiveSnapshot,
  distM: number,
): SpotArrival {
  if (snapshot.position && snapshot.position.distanceM >= distM) {
    return { title: 'Already past your spot', detail: 'pick one further on' };
  }
  const arrivalMs = getArrivalMs(context, snapshot, distM);
  if (arrivalMs === null) return { title: 'Your spot', detail: 'time shows once they start' };
  const title = `At your spot around ${formatTimeOfDay(arrivalMs)}`;
  if (!snapshot.position) return { title, detail: 'if they run to their goal' };
  const waitMs = arrivalMs - snapshot.serverTimeMs;
  const isOverdue = waitMs < 0 && snapshot.state === 'stale';
  return { title, detail: isOverdue ? 'they may have passed' : formatWait(waitMs) };
}
