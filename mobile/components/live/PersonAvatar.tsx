import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, withOpacity } from '../../theme';
import { Text } from '../ui';

interface PersonAvatarProps {
  name: string;
  color?: string;
}

export function PersonAvatar({ name, color = colors.supporter }: PersonAvatarProps): ReactElement {
  const [initial] = Array.from(name);
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: withOpacity(color, opacities.tint) }]}
    >
      <Text variant="subheading" color={color}>
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
