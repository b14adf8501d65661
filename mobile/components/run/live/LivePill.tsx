import type { ReactElement } from 'react';
import { useIsDisconnected } from '../../../hooks/live/useLiveClient';
import { useRunnerState } from '../../../hooks/live/useLiveRun';
import { joinDetails } from '../../../lib/format';
import { colors } from '../../../theme';
import { StatusPill } from '../../ui';

/** Renders nothing while sharing is off. */
export function LivePill(): ReactElement | null {
  const { status, watcherCount } = useRunnerState();
  const isDisconnected = useIsDisconnected();
  if (status === 'off') return null;
  if (isDisconnected) return <StatusPill label="Live · offline" icon="cloud-offline-outline" />;
  if (status === 'connecting') return <StatusPill label="Connecting" hasDot />;
  return (
    <StatusPill
      label={joinDetails('Live', watcherCount > 0 && `${watcherCount} watching`)}
      color={colors.supporter}
      hasDot
    />
  );
}
