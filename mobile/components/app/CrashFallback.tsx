import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { colors } from '../../theme';
import { EmptyState, Screen } from '../ui';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        color={colors.error}
        title="Something went wrong"
        message="This screen couldn’t be shown. Nothing is lost, and a run in progress keeps recording."
        action={{ label: 'Reload', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
