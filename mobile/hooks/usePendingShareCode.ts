import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { findLinkedShareCode } from '../lib/shareCode';
import { useServices } from './useServices';

export function usePendingShareCode(): string | null {
  return useStore(useServices().pendingShareCodeStore, ({ shareCode }) => shareCode);
}

/** Records the share link that launched the app and every one opened afterwards. */
export function useShareLinkListener(): void {
  const { pendingShareCodeStore } = useServices();

  useEffect(() => {
    function storeShareCode(url: string | null): void {
      const shareCode = url && findLinkedShareCode(url);
      if (shareCode) pendingShareCodeStore.setState({ shareCode });
    }

    void Linking.getInitialURL().then(storeShareCode);
    const subscription = Linking.addEventListener('url', ({ url }) => storeShareCode(url));
    return () => subscription.remove();
  }, [pendingShareCodeStore]);
}
