import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Action & { accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
  },
  title: { flex: 1 },
});
