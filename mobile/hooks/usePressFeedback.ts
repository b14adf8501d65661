import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { ViewStyle } from 'react-native';
import { motion } from '../theme';
import { useServices } from './useServices';

export interface PressHandlers {
  onPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
}

interface PressFeedback {
  pressHandlers: Required<PressHandlers>;
  scaleStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Wraps a control's handlers, so that it shrinks while held and plays a light haptic on press. */
export function usePressFeedback({ onPress, onPressIn, onPressOut }: PressHandlers): PressFeedback {
  const { haptics } = useServices().platform;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ scale: scale.get() }] }));

  return {
    scaleStyle,
    pressHandlers: {
      onPress() {
        haptics.playPattern('light');
        onPress?.();
      },
      onPressIn() {
        scale.set(withSpring(motion.pressedScale, motion.spring));
        onPressIn?.();
      },
      onPressOut() {
        scale.set(withSpring(1, motion.spring));
        onPressOut?.();
      },
    },
  };
}
