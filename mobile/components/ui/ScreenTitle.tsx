import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function ScreenTitle({ title, subtitle, trailing }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.screenTitle}>
      <View style={styles.row}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? <Text color={colors.textSecondary}>{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screenTitle: { marginBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
