import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

/** Whether a looping animation should run: its screen is visible and motion is not reduced. */
export function useIsMotionEnabled(): boolean {
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  const isMotionReduced = useReducedMotion();
  return isFocused && isVisible && !isMotionReduced;
}
