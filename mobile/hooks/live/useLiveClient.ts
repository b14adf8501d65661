import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Unsubscribe } from '../../platform/common';
import type { LiveClient } from '../../services/live/liveClient';
import type { OutgoingMessage } from '../../services/live/outgoingMessage';
import { useIsOnline } from '../data/useSyncStatus';
import { useIsForeground } from '../useIsForeground';
import { useAccountServices } from '../useServices';

export function useLiveClient(): LiveClient {
  return useAccountServices().live;
}

/** False during the first attempt to connect. */
export function useIsDisconnected(): boolean {
  const hasFailed = useStore(useLiveClient().connection.store, ({ status }) => status === 'failed');
  return !useIsOnline() || hasFailed;
}

/** Watches `id` only while the screen can be seen, which saves data and keeps counts true. */
export function useVisibleWatch(startWatching: (id: string) => Unsubscribe, id: string): void {
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(
      () => (isForeground ? startWatching(id) : undefined),
      [id, isForeground, startWatching],
    ),
  );
}

/** What was sent to a share code or a squad member, oldest first. */
export function useOutgoingMessages(recipientId: string): OutgoingMessage[] {
  return useStore(
    useLiveClient().outbox.store,
    useShallow(({ messages }) => messages.filter((message) => message.recipientId === recipientId)),
  );
}
