import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** The current time in epoch milliseconds, updated every `intervalMs` while the app is visible. */
export function useNow(intervalMs: number): number {
  const { platform, scheduler } = useServices();
  const [nowMs, setNowMs] = useState(() => platform.clock.getTimeMs());

  useEffect(() => {
    const updateTime = (): void => {
      if (platform.appState.isForeground()) setNowMs(platform.clock.getTimeMs());
    };
    const cancelDeadline = scheduler.setRepeatingDeadline(intervalMs, updateTime);
    const unsubscribe = platform.appState.subscribe(updateTime);
    return () => {
      cancelDeadline();
      unsubscribe();
    };
  }, [intervalMs, platform, scheduler]);

  return nowMs;
}
