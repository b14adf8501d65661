import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button, ConfirmSheet } from '../ui';
import { describeRequestError } from './requestErrors';

interface DestructiveActionProps {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  /** The request that `onConfirm` starts; the sheet stays open to show its progress or failure. */
  request?: Pick<UseMutationResult<unknown, Error, void>, 'isPending' | 'error' | 'reset'>;
  onConfirm: () => void;
}

/** The button at the end of a screen that removes something after a confirmation. */
export function DestructiveAction({
  label,
  request,
  onConfirm,
  ...sheetText
}: DestructiveActionProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    if (request?.error) request.reset();
    setIsConfirming(true);
  }

  function handleConfirm(): void {
    if (!request) setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        variant="destructive"
        size="small"
        label={label}
        onPress={openSheet}
        style={styles.button}
      />
      <ConfirmSheet
        {...sheetText}
        isOpen={isConfirming}
        isLoading={request?.isPending}
        errorMessage={request?.error ? describeRequestError(request.error) : undefined}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: spacing.xl },
});
