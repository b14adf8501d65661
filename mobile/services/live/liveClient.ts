import type { Unsubscribe } from '../../platform/common';
import type { TokenSource } from '../api/apiClient';
import { createLiveConnection, type LiveConnection } from './connection';
import type { LiveDependencies } from './dependencies';
import { createMessageOutbox, type MessageOutbox } from './messageOutbox';
import { createRunnerClient, type RunnerClient } from './runnerClient';
import { createSpectatorClient, type SpectatorClient } from './spectatorClient';
import { createSquadClient, type SquadClient } from './squadClient';

/** One account's live tracking, as runner, spectator and squad member on a single socket. */
export interface LiveClient {
  connection: LiveConnection;
  outbox: MessageOutbox;
  runner: RunnerClient;
  spectator: SpectatorClient;
  squad: SquadClient;
  /** Call after the sync queue is restored and before the run is. */
  startClient(): void;
  stopClient(): void;
}

export function createLiveClient(
  services: Omit<LiveDependencies, 'connection'>,
  tokens: TokenSource,
): LiveClient {
  const connection = createLiveConnection(services, tokens);
  const dependencies = { ...services, connection };
  const outbox = createMessageOutbox(dependencies);
  const runner = createRunnerClient(dependencies);
  const spectator = createSpectatorClient(dependencies, outbox);
  const cleanups: Unsubscribe[] = [];

  return {
    connection,
    outbox,
    runner,
    spectator,
    squad: createSquadClient(dependencies),
    startClient() {
      cleanups.push(...outbox.startOutbox(), ...runner.startClient(), ...spectator.startClient());
    },
    stopClient() {
      cleanups.splice(0).forEach((cleanUp) => cleanUp());
      connection.closeSocket();
    },
  };
}
