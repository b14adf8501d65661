import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/data/useSyncStatus';
import { colors } from '../../theme';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What failed, such as "Couldn't load races". */
  title: string;
  message?: string;
  onRetry: () => void;
}

/** Stands in for content that failed to load. While the phone is offline, it says so instead. */
export function ErrorState({
  title,
  message = 'Milecall didn’t get an answer from the server. Try again in a moment.',
  onRetry,
}: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  const action = { label: 'Retry', icon: 'refresh', onPress: onRetry } as const;

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        color={colors.textSecondary}
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load when you reconnect."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      color={colors.error}
      title={title}
      message={message}
      action={action}
    />
  );
}
