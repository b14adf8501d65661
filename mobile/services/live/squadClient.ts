import type { Squad, SquadPinRequest } from '../../api/types.gen';
import type { Unsubscribe } from '../../platform/common';
import { createSquadStore, type SquadStore } from '../../stores/liveStores';
import type { LiveDependencies } from './dependencies';
import { startRoomMembership } from './roomMembership';

export interface SquadClient {
  store: SquadStore;
  /** Keeps `store` current until the returned function is called. One race at a time. */
  watchSquad(raceId: string): Unsubscribe;
  /** Rejects with SocketError or NetworkError. */
  pinMember(request: SquadPinRequest): Promise<void>;
}

export function createSquadClient(dependencies: LiveDependencies): SquadClient {
  const { connection } = dependencies;
  const store = createSquadStore();

  const setSquad = (squad: Squad): void => store.setState({ squad, hasFailed: false });

  return {
    store,

    watchSquad(raceId) {
      store.setState({ hasFailed: false });
      const cleanups = [
        connection.subscribeToEvent('squad', setSquad),
        startRoomMembership(dependencies, {
          joinRoom: () => connection.sendRequest('squad:watch', { raceId }).then(setSquad),
          leaveRoom: () => connection.sendRequest('squad:unwatch', { raceId }),
          onError: () => store.setState({ hasFailed: true }),
        }),
      ];
      return () => cleanups.forEach((cleanUp) => cleanUp());
    },

    pinMember: (request) => connection.sendRequest('squad:pin', request).then(setSquad),
  };
}
