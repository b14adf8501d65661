import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/usePulse';
import { colors, radii, sizes, spacing } from '../../theme';

const PULSE_PERIOD_MS = 1600;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width = '100%',
  radius = radii.sm,
  style,
}: SkeletonProps): ReactElement {
  const pulse = usePulse(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() / 2 }));
  return (
    <Animated.View
      style={[styles.block, { width, height, borderRadius: radius }, style, pulseStyle]}
    />
  );
}

/** Stands in for a list of rows that each have a thumbnail, a title and a subtitle. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceRaised },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
