import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { CoachId } from '../../engine/coach/roster';
import { usePulse } from '../../hooks/usePulse';
import { opacities, radii, withOpacity } from '../../theme';
import { coachThemes } from '../../theme/coaches';
import { Sphere, type IconName } from '../ui';

/** `growth` is the fraction by which the sphere's diameter grows at the peak of a pulse. */
const PULSES = {
  idle: { periodMs: 3600, growth: 0.025 },
  speaking: { periodMs: 700, growth: 0.08 },
  listening: { periodMs: 1200, growth: 0.03 },
  muted: { periodMs: null, growth: 0 },
} as const;

const HALO_SCALE = 1.12;
const RING_SCALE = 1.26;
const HALO_GROWTH_FACTOR = 2.5;

export type CoachAvatarState = keyof typeof PULSES;

interface CoachAvatarProps {
  coachId: CoachId;
  size: number;
  state?: CoachAvatarState;
  /** Defaults to the coach's own icon; null shows a plain sphere. */
  icon?: IconName | null;
  /** False draws a still sphere without a halo, for lists and chips. */
  isAnimated?: boolean;
}

export const CoachAvatar = memo(function CoachAvatar({
  coachId,
  size,
  state = 'idle',
  icon = coachThemes[coachId].icon,
  isAnimated = true,
}: CoachAvatarProps): ReactElement {
  const { color } = coachThemes[coachId];
  const { periodMs, growth } = PULSES[state];
  const isMuted = state === 'muted';
  const isListening = state === 'listening';

  const pulse = usePulse(isAnimated ? periodMs : null);
  const haloScale = isListening ? RING_SCALE : HALO_SCALE;
  const sphereStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + growth * pulse.get() }],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: haloScale + HALO_GROWTH_FACTOR * growth * pulse.get() }],
  }));
  const haloColors = {
    backgroundColor: withOpacity(color, opacities.tint),
    borderColor: isListening ? color : 'transparent',
  };

  return (
    <View style={[{ width: size, height: size }, isMuted && styles.muted]}>
      {isAnimated && !isMuted && <Animated.View style={[styles.halo, haloColors, haloStyle]} />}
      <Animated.View style={sphereStyle}>
        <Sphere color={color} size={size} icon={icon ?? undefined} hasGlow={!isMuted} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, borderWidth: 2 },
  muted: { opacity: opacities.disabled },
});
