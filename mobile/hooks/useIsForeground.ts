import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsForeground(): boolean {
  const { subscribe, isForeground } = useServices().platform.appState;
  return useSyncExternalStore(subscribe, isForeground);
}
