import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { SpectatorMessage } from '../../api/types.gen';
import { selectVisibleMessages } from '../../services/live/runnerClient';
import type { RunnerState, SquadState } from '../../stores/liveStores';
import { useRunValue } from '../run/useRun';
import { useLiveClient, useVisibleWatch } from './useLiveClient';

export function useRunnerState(): RunnerState {
  return useStore(useLiveClient().runner.store);
}

/** The texts and reactions that the active run has received, oldest first. */
export function useReceivedMessages(): SpectatorMessage[] {
  const messages = useStore(useLiveClient().runner.store, (state) => state.messages);
  const blockedIds = useRunValue(({ coach }) => coach.supporters.blockedSenderIds);
  return useMemo(() => selectVisibleMessages(messages, blockedIds ?? []), [messages, blockedIds]);
}

export function useSquad(raceId: string): SquadState {
  const { store, watchSquad } = useLiveClient().squad;
  useVisibleWatch(watchSquad, raceId);
  const { squad, hasFailed } = useStore(store);
  return { squad: squad?.raceId === raceId ? squad : null, hasFailed };
}
