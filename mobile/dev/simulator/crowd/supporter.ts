import { randomUUID } from 'expo-crypto';

import { saveSupporterSpot, unfollowRunner } from '../../../api/sdk.gen';
import type { CheerEmoji } from '../../../api/types.gen';
import { startRoomMembership } from '../../../services/live/roomMembership';
import type { SimulatedUser } from './simulatedUser';

export interface SimulatedSupporter {
  sendText(text: string, pinnedDistM?: number): Promise<unknown>;
  sendCheer(emoji: CheerEmoji): Promise<unknown>;
  saveSpot(distM: number): Promise<unknown>;
  leaveRun(): Promise<void>;
}

export async function startSupporter(
  user: SimulatedUser,
  code: string,
): Promise<SimulatedSupporter> {
  const { api, connection } = user;
  await new Promise((resolve, reject) =>
    startRoomMembership(user, {
      joinRoom: () => connection.sendRequest('watch', { code }).then(resolve),
      leaveRoom: () => connection.sendRequest('unwatch', { code }),
      onError: reject,
    }),
  );

  return {
    sendText: (text, pinnedDistM) =>
      connection.sendRequest('message', { id: randomUUID(), code, text, pinnedDistM }),
    sendCheer: (emoji) => connection.sendRequest('reaction', { id: randomUUID(), code, emoji }),
    saveSpot: (distM) =>
      api.sendRequest((options) =>
        saveSupporterSpot({ ...options, path: { code }, body: { distM } }),
      ),
    async leaveRun() {
      connection.closeSocket();
      await api.sendRequest((options) => unfollowRunner({ ...options, path: { code } }));
    },
  };
}
