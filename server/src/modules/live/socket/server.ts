import type http from 'node:http';
import { Server } from 'socket.io';
import type { Dependencies } from '../../../dependencies.js';
import type { RateLimit } from '../../../rate-limiter.js';
import { authenticateAccessToken } from '../../auth/access-tokens.js';
import type { StopFunction } from '../../module.js';
import { toSentMessage } from '../messages.js';
import { repairLinks } from '../run-link.js';
import { stopExpiredShares } from '../shares.js';
import { toErrorBody } from './event-router.js';
import { createEventRouter } from './handlers.js';
import { startPeriodicTask } from './periodic-task.js';
import { PositionBuffer } from './position-buffer.js';
import { connectRedisAdapter } from './redis-adapter.js';
import { getSessionRoom, getUserRoom } from './rooms.js';
import { RunnerSessions } from './runner-sessions.js';
import { ShareSync } from './share-sync.js';
import { SquadFeed } from './squad-feed.js';
import type { LiveServer, LiveSocket } from './types.js';
import { WatchSessions } from './watch-sessions.js';
import { WatcherCounter } from './watcher-counter.js';

const MAX_EVENT_BYTES = 32 * 1024;
const CONNECTION_RATE_LIMIT: RateLimit = { name: 'connections', maxCount: 60, windowSec: 60 };

/** The token is checked only here, so its expiry never interrupts a run. */
async function authenticateSocket(socket: LiveSocket, dependencies: Dependencies): Promise<void> {
  socket.data = await authenticateAccessToken(dependencies, socket.handshake.auth.token);
  // fetchSockets() would send the handshake's token through Redis.
  socket.handshake.auth = {};
  await dependencies.rateLimiter.consume(CONNECTION_RATE_LIMIT, socket.data.userId);
}

function requireAccessToken(io: LiveServer, dependencies: Dependencies): void {
  io.use((socket, next) => {
    authenticateSocket(socket, dependencies).then(
      () => next(),
      (error: unknown) => {
        const data = toErrorBody(error, dependencies.logger);
        next(Object.assign(new Error(data.error.message), { data }));
      },
    );
  });
}

function disconnectRoom(io: LiveServer, room: string): void {
  io.in(room).disconnectSockets(true);
}

/** Applies the changes of this process and of the other processes to the local sockets. */
function subscribeToChanges(
  io: LiveServer,
  { events, logger }: Dependencies,
  shareSync: ShareSync,
): void {
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'Share sync failed');
  io.on('shareChanged', (shareId) => void shareSync.syncShare(shareId).catch(logFailure));
  io.on('accountDeleted', () => void shareSync.syncAllShares().catch(logFailure));

  events.on('shareChanged', ({ shareId }) => shareSync.syncShare(shareId));
  events.on('sessionRevoked', ({ sessionId }) => disconnectRoom(io, getSessionRoom(sessionId)));
  events.on('accountDeleted', ({ userId }) => disconnectRoom(io, getUserRoom(userId)));
  events.on('accountDeleted', () => shareSync.syncAllShares());
  events.on('messageStatusChanged', ({ messages }) => {
    for (const message of messages) {
      io.to(getUserRoom(message.senderId)).emit('message:status', toSentMessage(message));
    }
  });
}

function publishChanges(io: LiveServer, { events }: Dependencies): void {
  events.on('shareChanged', ({ shareId }) => io.serverSideEmit('shareChanged', shareId));
  events.on('accountDeleted', () => io.serverSideEmit('accountDeleted'));
}

function serveSockets(io: LiveServer, dependencies: Dependencies): StopFunction {
  const { db, clock, logger } = dependencies;
  const positions = new PositionBuffer(db);
  const runners = new RunnerSessions(dependencies, positions);
  const watchers = new WatchSessions(dependencies, positions);
  const squads = new SquadFeed(dependencies);
  const watcherCounter = new WatcherCounter(io);
  // The runner is first, so that no position follows a `finished` snapshot.
  const shareSync = new ShareSync(db, [runners, watchers]);
  const router = createEventRouter(dependencies, { runners, watchers, squads });

  subscribeToChanges(io, dependencies, shareSync);
  io.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
    router.addSocket(socket);
  });

  const stopFunctions = [
    { name: 'save positions', intervalMs: 1000, run: () => positions.flush(clock.now().getTime()) },
    { name: 'expire shares', intervalMs: 1000, run: () => stopExpiredShares(dependencies) },
    { name: 'count watchers', intervalMs: 1000, run: () => watcherCounter.emitChangedCounts() },
    { name: 'emit squads', intervalMs: 5000, run: () => squads.emitSquads() },
    { name: 'sync shares', intervalMs: 5000, run: () => shareSync.syncAllShares() },
    {
      name: 'repair links',
      intervalMs: 10_000,
      run: () => repairLinks(dependencies, shareSync.listShareIds()),
    },
  ].map((task) => startPeriodicTask(task, logger));

  return async () => {
    await Promise.all(stopFunctions.map((stopTask) => stopTask()));
    await io.close();
    await router.waitUntilIdle();
    await positions.flush(Infinity).catch((error: unknown) => {
      logger.warn({ err: error }, 'The newest positions were not saved before shutdown');
    });
  };
}

export async function startSocketServer(
  dependencies: Dependencies,
  httpServer: http.Server,
): Promise<StopFunction> {
  const { redis, logger, notifier } = dependencies;
  const redisAdapter = redis && (await connectRedisAdapter(redis, logger));
  // Without HTTP long-polling, a load balancer needs no sticky sessions.
  const io: LiveServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: redisAdapter?.adapter,
  });
  requireAccessToken(io, dependencies);
  notifier.register(io);
  if (redisAdapter) publishChanges(io, dependencies);
  const stopServing = serveSockets(io, dependencies);

  return async () => {
    await stopServing();
    await redisAdapter?.close();
  };
}
