import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until `isOpen` is false, so that it can show progress or a failure. */
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = true,
  isLoading,
  errorMessage,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text color={colors.textSecondary} style={styles.message}>
        {message}
      </Text>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
