import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { findLinkedShareCode } from '../lib/shareCode';

const useShareCodeStore = create<{ shareCode: string | null }>(() => ({ shareCode: null }));

function storeShareCode(url: string | null): void {
  const shareCode = url && findLinkedShareCode(url);
  if (shareCode) useShareCodeStore.setState({ shareCode });
}

export function clearPendingShareCode(): void {
  useShareCodeStore.setState({ shareCode: null });
}

/** The code of a share link that was opened and waits for a sign-in or the end of a run. */
export function usePendingShareCode(): string | null {
  return useShareCodeStore((state) => state.shareCode);
}

/** Records the share link that launched the app and every one opened afterwards. */
export function useShareLinkListener(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(storeShareCode);
    const subscription = Linking.addEventListener('url', ({ url }) => storeShareCode(url));
    return () => {
      subscription.remove();
      clearPendingShareCode();
    };
  }, []);
}
