import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsForeground } from './useIsForeground';

/** Whether a looping animation should run: its screen is visible and motion is not reduced. */
export function useIsMotionEnabled(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  return isFocused && isForeground && !isMotionReduced;
}
