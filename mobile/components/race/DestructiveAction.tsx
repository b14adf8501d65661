import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, ConfirmSheet } from '../ui';
import { describeRequestError } from '../app/requestErrors';

interface DestructiveActionProps {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  mutation: Pick<UseMutationResult<unknown, Error, void>, 'mutate' | 'isPending' | 'error'>;
  onSuccess: () => void;
}

/** A button that runs `mutation` after a confirmation, which also shows progress and failure. */
export function DestructiveAction({
  label,
  mutation,
  onSuccess,
  ...sheetText
}: DestructiveActionProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        size="small"
        label={label}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        {...sheetText}
        isOpen={isConfirming}
        isLoading={mutation.isPending}
        errorMessage={mutation.error ? describeRequestError(mutation.error) : undefined}
        onConfirm={() => mutation.mutate(undefined, { onSuccess })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: spacing.xl },
});
