import type { Dependencies } from '../../../dependencies.js';
import { saveReceipt } from '../inbox.js';
import { sendMessage, sendSquadCheer } from '../messages.js';
import { savePin } from '../squad-members.js';
import { EventRouter, type EventHandlers } from './event-router.js';
import type { RunnerSessions } from './runner-sessions.js';
import type { SquadFeed } from './squad-feed.js';
import type { LiveSocket } from './types.js';
import type { WatchSessions } from './watch-sessions.js';

interface Sessions {
  runners: RunnerSessions;
  watchers: WatchSessions;
  squads: SquadFeed;
}

export function createEventRouter(
  dependencies: Dependencies,
  { runners, watchers, squads }: Sessions,
): EventRouter {
  const handlers: EventHandlers = {
    'run:join': (socket, request) => runners.join(socket, request),
    'run:leave': (socket, { runId }) => runners.leave(socket, runId),
    sample: (socket, sample) => runners.relaySample(socket, sample),
    receipt: (socket, receipt) => saveReceipt(dependencies, socket.data.userId, receipt),
    watch: (socket, { code }) => watchers.watch(socket, code),
    unwatch: (socket, { code }) => watchers.unwatch(socket, code),
    message: (socket, request) => sendMessage(dependencies, socket.data.userId, request),
    reaction: (socket, request) => sendMessage(dependencies, socket.data.userId, request),
    'squad:watch': (socket, { raceId }) => squads.watch(socket, raceId),
    'squad:unwatch': (socket, { raceId }) => squads.unwatch(socket, raceId),
    'squad:pin': async (socket, request) => {
      await savePin(dependencies, socket.data.userId, request);
      return squads.getSquad(socket.data.userId, request.raceId);
    },
    'squad:cheer': (socket, request) => sendSquadCheer(dependencies, socket.data.userId, request),
  };

  function removeSessions(socket: LiveSocket): void {
    runners.remove(socket);
    watchers.remove(socket);
    squads.remove(socket);
  }

  return new EventRouter(handlers, removeSessions, dependencies.logger);
}
