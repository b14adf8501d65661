import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** Opacity by distance from the center, easing out so that the glow has no visible edge. */
const FALLOFF = [1, 0.78, 0.4, 0.11, 0];

interface GlowProps {
  color: string;
  size: number;
  opacity: number;
  style?: StyleProp<ViewStyle>;
}

/** A soft round light of diameter `size`, positioned absolutely and ignored by touches. */
export const Glow = memo(function Glow({ color, size, opacity, style }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.glow, { width: size, height: size }, style]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            {FALLOFF.map((intensity, index) => (
              <Stop
                key={index}
                offset={index / (FALLOFF.length - 1)}
                stopColor={color}
                stopOpacity={opacity * intensity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
