import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsMotionEnabled } from './useIsMotionEnabled';

/** Swings from 0 to 1 and back once per `periodMs`. It rests at 0 when `periodMs` is null. */
export function usePulse(periodMs: number | null): SharedValue<number> {
  const isMotionEnabled = useIsMotionEnabled();
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(0);
    if (!isMotionEnabled || periodMs === null) return;
    const rise = withTiming(1, { duration: periodMs / 2, easing: Easing.inOut(Easing.sin) });
    pulse.set(withRepeat(rise, -1, true));
    return () => cancelAnimation(pulse);
  }, [isMotionEnabled, periodMs, pulse]);

  return pulse;
}
