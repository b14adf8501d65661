import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  message: string;
}

/** Asks before the screen closes, whether by its button, a swipe or Android's back. */
export function DiscardChangesSheet({
  hasChanges,
  message,
}: DiscardChangesSheetProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title="Leave without saving?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
