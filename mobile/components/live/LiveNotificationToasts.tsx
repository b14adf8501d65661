import { useEffect } from 'react';
import { useLiveClient } from '../../hooks/live/useLiveClient';
import { showToast } from '../ui';

/** Announces that a followed runner has started or finished. */
export function LiveNotificationToasts(): null {
  const { connection } = useLiveClient();
  useEffect(
    () => connection.subscribeToEvent('notification', ({ title }) => showToast(title, 'info')),
    [connection],
  );
  return null;
}
