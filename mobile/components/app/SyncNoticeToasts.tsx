import { useEffect } from 'react';
import { useSyncNotices } from '../../hooks/data/useSyncStatus';
import { useRunPhase } from '../../hooks/run/useRun';
import { useIsForeground } from '../../hooks/useIsForeground';
import { ERROR_TOAST_DURATION_MS, showToast } from '../ui/Toast';

/** Tells the runner about each refused write in turn, once they are looking and not in a run. */
export function SyncNoticeToasts(): null {
  const { notices, dismissNotice } = useSyncNotices();
  const isForeground = useIsForeground();
  const hasRun = useRunPhase() !== null;
  const notice = isForeground && !hasRun ? notices[0] : undefined;

  useEffect(() => {
    if (notice === undefined) return;
    showToast(notice, 'error');
    const timer = setTimeout(() => dismissNotice(notice), ERROR_TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  return null;
}
