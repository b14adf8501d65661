import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` in place of its default action. */
export function useHardwareBack(onBack: () => void, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
