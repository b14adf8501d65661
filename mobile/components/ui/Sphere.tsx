import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../theme';
import { Glow } from './Glow';
import { Icon, type IconName } from './Icon';

const GLOW_TO_SPHERE_RATIO = 2;
const ICON_TO_SPHERE_RATIO = 0.38;

interface SphereProps {
  color: string;
  size: number;
  icon?: IconName;
  iconColor?: string;
  hasGlow?: boolean;
  /** Centered on the sphere, in place of an icon. */
  children?: ReactNode;
}

/** The lit sphere of coaches and badges. Its glow extends beyond its layout size. */
export function Sphere({
  color,
  size,
  icon,
  iconColor = colors.onAccent,
  hasGlow = true,
  children,
}: SphereProps): ReactElement {
  const gradientId = useId();
  const radius = size / 2;
  return (
    <View style={[styles.sphere, { width: size, height: size }]}>
      {hasGlow && <Glow color={color} size={size * GLOW_TO_SPHERE_RATIO} opacity={0.5} />}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Defs>
            <RadialGradient id={gradientId} cx="34%" cy="26%" fx="34%" fy="26%" r="80%">
              <Stop offset={0} stopColor={colors.text} stopOpacity={0.95} />
              <Stop offset={0.42} stopColor={colors.text} stopOpacity={0} />
              <Stop offset={0.44} stopColor={colors.onAccent} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.onAccent} stopOpacity={0.5} />
            </RadialGradient>
          </Defs>
          <Circle cx={radius} cy={radius} r={radius - 0.5} fill={color} />
          <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {icon && (
        <Icon name={icon} size={Math.round(size * ICON_TO_SPHERE_RATIO)} color={iconColor} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sphere: { alignItems: 'center', justifyContent: 'center' },
});
