import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { motion, opacities } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button that shrinks while held and taps a light haptic. */
export function SpringPressable({
  role = 'button',
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const { haptics } = useServices().platform;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      onPress={(event) => {
        haptics.playPattern('light');
        onPress?.(event);
      }}
      onPressIn={(event) => {
        scale.set(withSpring(motion.pressedScale, motion.spring));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, motion.spring));
        onPressOut?.(event);
      }}
      style={[style, pressableProps.disabled && styles.disabled, scaleStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
});
