import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Gives the back button an opaque ground, for a header that lies on a map. */
  isOverlay?: boolean;
}

/** The bar of a pushed screen: a back button, a centered title and an optional control. */
export function Header({
  title,
  subtitle,
  trailing,
  isOverlay = false,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Back"
        variant={isOverlay ? 'overlay' : 'neutral'}
        onPress={() => navigation.goBack()}
      />
      {title ? (
        <View style={styles.title}>
          <Text variant="headline" role="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" align="center">
              {subtitle}
            </Text>
          ) : null}
        </View>
      ) : null}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
});
