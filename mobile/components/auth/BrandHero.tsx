import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useIsCompactWindow } from '../../hooks/useLayout';
import { colors, spacing } from '../../theme';
import { Text } from '../ui';
import { Glow } from '../ui/Glow';

const MARK_SIZES = { compact: 72, regular: 132 } as const;

export function BrandHero(): ReactElement {
  const isCompact = useIsCompactWindow();
  const size = MARK_SIZES[isCompact ? 'compact' : 'regular'];
  return (
    <View style={styles.hero}>
      <View style={styles.mark}>
        {!isCompact && <Glow color={colors.primaryDeep} size={size * 2} opacity={0.3} />}
        <Image
          source={require('../../assets/images/splash-icon.png')}
          aria-hidden
          style={{ width: size, height: size }}
        />
      </View>
      <Text variant={isCompact ? 'title' : 'display'} role="heading">
        Milecall
      </Text>
      <Text color={colors.textSecondary} align="center">
        The coach in your ear who knows the course.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.sm },
  mark: { alignItems: 'center', justifyContent: 'center' },
});
