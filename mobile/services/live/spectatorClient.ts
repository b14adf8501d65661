import { followRunner } from '../../api/sdk.gen';
import type { LiveSnapshot, PositionEvent } from '../../api/types.gen';
import type { Unsubscribe } from '../../platform/common';
import { createWatchStore, type WatchedRunner, type WatchStore } from '../../stores/liveStores';
import { FOLLOWED_COURSE_QUERY_NAME, followsResource } from '../resources/follows';
import { createSerialExecutor } from '../serialExecutor';
import type { LiveDependencies } from './dependencies';
import type { MessageOutbox } from './messageOutbox';
import { startRoomMembership } from './roomMembership';
import { applyPosition, applySnapshot } from './watchedRunner';

const STORED_COURSE_COUNT = 5;

export interface SpectatorClient {
  store: WatchStore;
  /** Keeps `store` current for a canonical `code` until the returned function is called. */
  watchRunner(code: string): Unsubscribe;
  /** Rejects with ApiError or NetworkError. */
  followRunner(code: string): Promise<void>;
  unfollowRunner(code: string): void;
  saveSpot(code: string, distM: number | null): void;
  startClient(): Unsubscribe[];
}

export function createSpectatorClient(
  dependencies: LiveDependencies,
  outbox: MessageOutbox,
): SpectatorClient {
  const { api, connection, platform, resourceCache, syncQueue } = dependencies;
  const store = createWatchStore();
  const runSerially = createSerialExecutor();
  const memberships = new Map<string, { referenceCount: number; leaveRoom: Unsubscribe }>();

  const getRunner = (code: string): WatchedRunner | undefined => store.getState().runners[code];
  const getFollows = (): LiveSnapshot[] =>
    resourceCache.queryClient.getQueryData(followsResource.queryKey) ?? [];

  function setRunner(code: string, runner: WatchedRunner | undefined): void {
    store.setState(({ runners }) => ({ runners: { ...runners, [code]: runner } }));
  }

  function setError(code: string, error: Error | undefined): void {
    store.setState(({ errors }) => ({ errors: { ...errors, [code]: error } }));
  }

  /** The cached list is what the screens show offline and until a watch is acknowledged. */
  function cacheSnapshot(snapshot: LiveSnapshot): Promise<void> {
    return runSerially(async () => {
      const follows = (await resourceCache.readData(followsResource)) ?? [];
      const isListed = follows.some(({ code }) => code === snapshot.code);
      await resourceCache.storeData(
        followsResource,
        isListed
          ? follows.map((follow) => (follow.code === snapshot.code ? snapshot : follow))
          : [snapshot, ...follows],
      );
      const { queryKey } = followsResource;
      if (!isListed) void resourceCache.queryClient.invalidateQueries({ queryKey });
    });
  }

  function handleSnapshot(snapshot: LiveSnapshot): void {
    const { code } = snapshot;
    if (!memberships.has(code)) return;
    setRunner(code, applySnapshot(getRunner(code), snapshot, platform.clock.getTimeMs()));
    setError(code, undefined);
    void cacheSnapshot(snapshot);
  }

  function handlePosition(position: PositionEvent): void {
    const runner = getRunner(position.code);
    if (!runner) return;
    setRunner(position.code, applyPosition(runner, position, platform.clock.getTimeMs()));
  }

  function startWatching(code: string): Unsubscribe {
    return startRoomMembership(dependencies, {
      async joinRoom() {
        const { snapshot, messages } = await connection.sendRequest('watch', { code });
        handleSnapshot(snapshot);
        outbox.setStoredMessages(code, messages);
      },
      leaveRoom: () => connection.sendRequest('unwatch', { code }),
      onError: (error) => setError(code, error),
    });
  }

  function stopWatching(code: string): void {
    memberships.get(code)?.leaveRoom();
    memberships.delete(code);
    setError(code, undefined);
  }

  function watchRunner(code: string): Unsubscribe {
    const membership = memberships.get(code) ?? {
      referenceCount: 0,
      leaveRoom: startWatching(code),
    };
    memberships.set(code, membership);
    membership.referenceCount += 1;
    return () => {
      membership.referenceCount -= 1;
      if (membership.referenceCount > 0 || memberships.get(code) !== membership) return;
      stopWatching(code);
      const runner = getRunner(code);
      const isFollowed = getFollows().some((follow) => follow.code === code);
      if (runner && isFollowed) void cacheSnapshot(runner.snapshot);
    };
  }

  /** Start and finish notifications arrive over the socket, on whichever screen is open. */
  function updateNotificationSocket(): void {
    connection.setSocketNeeded(store, platform.appState.isForeground() && getFollows().length > 0);
  }

  function evictStoredCourses(): void {
    const codes = getFollows().flatMap(({ code, state }) => (state === 'ended' ? [] : code));
    const keptCodes = codes.slice(0, STORED_COURSE_COUNT);
    void resourceCache.evictStoredData(FOLLOWED_COURSE_QUERY_NAME, keptCodes);
  }

  return {
    store,
    watchRunner,

    async followRunner(code) {
      await cacheSnapshot(
        await api.sendRequest((options) => followRunner({ ...options, path: { code } })),
      );
    },

    unfollowRunner(code) {
      // Watching a code or sending to it would follow it again.
      stopWatching(code);
      outbox.removeMessages(({ recipientId }) => recipientId === code);
      setRunner(code, undefined);
      void syncQueue.enqueueWrite({ kind: 'unfollowRunner', code });
    },

    saveSpot(code, distM) {
      const runner = getRunner(code);
      if (runner)
        setRunner(code, { ...runner, snapshot: { ...runner.snapshot, spotDistM: distM } });
      void syncQueue.enqueueWrite({ kind: 'saveSpot', code, distM });
    },

    startClient() {
      resourceCache.subscribeToData(followsResource, updateNotificationSocket);
      resourceCache.subscribeToData(followsResource, evictStoredCourses);
      return [
        connection.subscribeToEvent('snapshot', handleSnapshot),
        connection.subscribeToEvent('position', handlePosition),
        platform.appState.subscribe(updateNotificationSocket),
      ];
    },
  };
}
