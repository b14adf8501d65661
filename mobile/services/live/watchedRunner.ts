import type { LatLon, LiveSnapshot, PositionEvent } from '../../api/types.gen';
import { getDistanceM } from '../../lib/geo';
import type { WatchedRunner } from '../../stores/liveStores';

const STALE_AFTER_MS = 60_000;
const MIN_TRAIL_STEP_M = 15;
const MAX_TRAIL_POINT_COUNT = 2000;

function isInProgress({ state }: LiveSnapshot): boolean {
  return state === 'running' || state === 'stopped' || state === 'stale';
}

function extendTrail(trail: LatLon[], { lat, lon }: LatLon): LatLon[] {
  const lastPoint = trail.at(-1);
  if (lastPoint && getDistanceM(lastPoint, { lat, lon }) < MIN_TRAIL_STEP_M) return trail;
  return [...trail, { lat, lon }].slice(-MAX_TRAIL_POINT_COUNT);
}

/** A snapshot holds the server's stored position, which can be older than the last one relayed. */
function keepNewerPosition(previous: LiveSnapshot, snapshot: LiveSnapshot): LiveSnapshot {
  const isNewer = (previous.position?.receivedAtMs ?? 0) > (snapshot.position?.receivedAtMs ?? 0);
  if (!isNewer || !isInProgress(previous) || !isInProgress(snapshot)) return snapshot;
  return { ...snapshot, state: previous.state, position: previous.position };
}

export function applySnapshot(
  runner: WatchedRunner | undefined,
  snapshot: LiveSnapshot,
  nowMs: number,
): WatchedRunner {
  const clockOffsetMs = snapshot.serverTimeMs - nowMs;
  const isSameRun = runner?.snapshot.startedAt === snapshot.startedAt;
  if (!isSameRun) return { snapshot, clockOffsetMs, trail: [] };
  return {
    snapshot: keepNewerPosition(runner.snapshot, snapshot),
    clockOffsetMs,
    trail: runner.trail,
  };
}

/** A position that was overtaken by the finish or by the end of access is ignored. */
export function applyPosition(
  runner: WatchedRunner,
  { code, ...position }: PositionEvent,
  nowMs: number,
): WatchedRunner {
  const { snapshot, trail } = runner;
  if (snapshot.state === 'finished' || snapshot.state === 'ended') return runner;
  return {
    snapshot: {
      ...snapshot,
      state: position.isStopped ? 'stopped' : 'running',
      position: { ...position, stats: position.stats ?? snapshot.position?.stats },
      serverTimeMs: position.receivedAtMs,
    },
    clockOffsetMs: position.receivedAtMs - nowMs,
    trail: snapshot.race ? trail : extendTrail(trail, position),
  };
}

/** The time since the newest position or, before the first one, since the start. */
export function getPositionAgeMs({ position, startedAt, serverTimeMs }: LiveSnapshot): number {
  const startedAtMs = startedAt ? Date.parse(startedAt) : serverTimeMs;
  return Math.max(0, serverTimeMs - (position?.receivedAtMs ?? startedAtMs));
}

/** The snapshot as the server would give it at `serverTimeMs` if no event had arrived since. */
export function advanceSnapshot(snapshot: LiveSnapshot, serverTimeMs: number): LiveSnapshot {
  const advancedSnapshot = { ...snapshot, serverTimeMs };
  const isStale = isInProgress(snapshot) && getPositionAgeMs(advancedSnapshot) > STALE_AFTER_MS;
  return isStale ? { ...advancedSnapshot, state: 'stale' } : advancedSnapshot;
}
