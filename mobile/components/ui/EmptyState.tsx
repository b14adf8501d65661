import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Button, type Action } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  color = colors.primary,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} size={64} color={color} />
      <Text variant="subheading" role="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      <Text color={colors.textSecondary} align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button size="small" style={[styles.spaced, styles.action]} {...action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  spaced: { marginTop: spacing.sm },
  action: { minWidth: 128 },
  message: { maxWidth: 300 },
});
