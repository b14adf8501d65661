import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../../hooks/useServices';
import { colors, motion, radii, sizes, spacing } from '../../../theme';
import { Icon, SpringPressable, Text, type IconName } from '../../ui';

const HOLD_DURATION_MS = 1200;

/** The fill tells how long is left to hold, so it also runs under reduced motion. */
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  icon: IconName;
  onComplete: () => void;
}

/** Acts only after a sustained press, which a pocket cannot produce by brushing the screen. */
export function HoldButton({ label, icon, onComplete }: HoldButtonProps): ReactElement {
  const { haptics } = useServices().platform;
  const fillFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fillFraction.get() * 100}%` }));

  function completeHold(): void {
    haptics.playPattern('success');
    onComplete();
  }

  return (
    <SpringPressable
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={completeHold}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={completeHold}
      onPressIn={() => fillFraction.set(withTiming(1, FILL_ANIMATION))}
      onPressOut={() => fillFraction.set(withTiming(0, { duration: motion.fastMs }))}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name={icon} />
      <Text variant="headline" selectable={false}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.runTouchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.primaryDeep },
});
