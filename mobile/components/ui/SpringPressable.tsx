import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { usePressFeedback, type PressHandlers } from '../../hooks/usePressFeedback';
import { opacities } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps
  extends Omit<PressableProps, 'style' | 'children' | keyof PressHandlers>, PressHandlers {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button with any content, for the controls that Paper has no component for. */
export function SpringPressable({
  role = 'button',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const { pressHandlers, scaleStyle } = usePressFeedback(pressableProps);
  return (
    <AnimatedPressable
      role={role}
      style={[style, pressableProps.disabled && styles.disabled, scaleStyle]}
      {...pressableProps}
      {...pressHandlers}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
});
