import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, opacities, radii, sizes, withOpacity } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = iconSizes.md, color = colors.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

const ICON_TO_DISC_RATIO = 0.46;

/** An icon on a disc of diameter `size`, tinted with `color` or else neutral. */
export function IconDisc({ name, size = sizes.iconDisc, color }: IconProps): ReactElement {
  const backgroundColor = color ? withOpacity(color, opacities.tint) : colors.surfaceRaised;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * ICON_TO_DISC_RATIO)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
