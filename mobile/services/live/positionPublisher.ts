import type { RunnerStatus } from '../../api/types.gen';
import type { RunnerStore } from '../../stores/liveStores';
import type { RunSnapshot } from '../../stores/runStore';
import { RECONNECT_INTERVAL_MS } from './connection';
import type { LiveDependencies } from './dependencies';
import { createSplitReader, toLiveSample, toLiveStats } from './liveSample';
import { startRoomMembership } from './roomMembership';

const SAMPLE_INTERVAL_MS = 2000;
const STATS_INTERVAL_MS = 30_000;
/** Long enough for one reconnection without JavaScript timers. */
const MAX_POSITION_WAIT_MS = RECONNECT_INTERVAL_MS + 5000;

export interface PositionPublisher {
  /** Resolves once the socket has sent the newest position, or after MAX_POSITION_WAIT_MS. */
  waitForPosition(): Promise<void>;
  stopPublishing(): void;
}

interface PublisherOptions {
  store: RunnerStore;
  getRun(): RunSnapshot;
  getCursor(): Promise<number>;
  onStatus(status: RunnerStatus): void;
}

/** Changes when a split is completed. */
function getSplitKey({ progress: { lastSplit } }: RunSnapshot): string {
  return `${lastSplit.km?.index}/${lastSplit.mi?.index}`;
}

/** Joins the run's room and emits the newest position. It never queues one. */
export function startPositionPublisher(
  dependencies: LiveDependencies,
  { store, getRun, getCursor, onStatus }: PublisherOptions,
): PositionPublisher {
  const { connection, networkStore, runStorage, scheduler } = dependencies;
  const { id: runId, raceId } = getRun();
  const readSplits = createSplitReader(runStorage.getRecord(runId).samples);
  const positionWaiters: (() => void)[] = [];
  let lastStats = { timestampMs: -Infinity, splitKey: '' };
  let hasJoined = false;
  let isStopped = false;

  const releaseWaiters = (): void => positionWaiters.splice(0).forEach((resolve) => resolve());

  function areStatsDue(): boolean {
    const ageMs = getRun().timestampMs - lastStats.timestampMs;
    return ageMs >= STATS_INTERVAL_MS || lastStats.splitKey !== getSplitKey(getRun());
  }

  function canPublish(): boolean {
    const { state, signal } = getRun().progress;
    // Nothing is emitted without a signal, so that spectators see the true age of the position.
    const hasPosition = (state === 'running' || state === 'paused') && signal !== 'lost';
    return hasPosition && !isStopped && store.getState().status === 'live';
  }

  async function publishPosition(): Promise<void> {
    if (!canPublish()) return;
    const splitsSec = areStatsDue() ? await readSplits() : null;
    const { progress, timestampMs } = getRun();
    if (!canPublish() || !progress.position) return;

    const sample = toLiveSample(progress, progress.position, timestampMs);
    if (!splitsSec) return connection.emitVolatile('sample', sample);
    lastStats = { timestampMs: sample.t, splitKey: getSplitKey(getRun()) };
    const stats = toLiveStats(progress, splitsSec);
    // The acknowledgement serves only to detect a half-open connection.
    void Promise.allSettled([connection.sendRequest('sample', { ...sample, stats })]);
  }

  async function applyStatus(status: RunnerStatus): Promise<void> {
    if (isStopped) return;
    store.setState({ status: status.isSharing ? 'live' : 'connecting' });
    lastStats.timestampMs = -Infinity;
    onStatus(status);
    await publishPosition();
  }

  async function joinRoom(): Promise<void> {
    const cursor = await getCursor();
    if (isStopped) return;
    await applyStatus(await connection.sendRequest('run:join', { runId, raceId, cursor }));
    hasJoined = true;
    releaseWaiters();
  }

  function resetJoin(): void {
    hasJoined = false;
    store.setState({ status: 'connecting', watcherCount: 0 });
  }

  resetJoin();
  const cleanups = [
    connection.store.subscribe(resetJoin),
    connection.subscribeToEvent('run:status', (status) => void applyStatus(status)),
    connection.subscribeToEvent('run:watchers', (count) => store.setState(count)),
    scheduler.setRepeatingDeadline(SAMPLE_INTERVAL_MS, () => void publishPosition()),
    startRoomMembership(dependencies, {
      joinRoom,
      leaveRoom: () => connection.sendRequest('run:leave', { runId }),
    }),
  ];

  return {
    async waitForPosition() {
      if (hasJoined || !networkStore.getState().isOnline) return;
      const cancelTimeout = scheduler.setDeadline(MAX_POSITION_WAIT_MS, releaseWaiters);
      await new Promise<void>((resolve) => positionWaiters.push(resolve));
      cancelTimeout();
    },

    stopPublishing() {
      isStopped = true;
      cleanups.forEach((cleanUp) => cleanUp());
      store.setState({ status: 'off', watcherCount: 0 });
      releaseWaiters();
    },
  };
}
