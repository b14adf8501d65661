import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useReadyCheck } from '../../../hooks/run/useReadyCheck';
import { useRunValue } from '../../../hooks/run/useRun';
import { colors } from '../../../theme';
import { Button, StatusPill } from '../../ui';
import { getRunStatus } from './runStatus';

interface RunStatusLineProps {
  isLocked: boolean;
}

function RunStatusPill(): ReactElement | null {
  const status = useRunValue(getRunStatus);
  return status && <StatusPill size="large" {...status} style={styles.line} />;
}

/** Polls the location permission, so it is mounted only while the run has no position. */
function NoSignalStatus({ isLocked }: RunStatusLineProps): ReactElement {
  const { readiness, canStart: canTrack, fixItem } = useReadyCheck();
  if (!readiness || canTrack) return <RunStatusPill />;
  if (isLocked) {
    return (
      <StatusPill
        size="large"
        label="Location is off"
        icon="location"
        color={colors.error}
        style={styles.line}
      />
    );
  }
  return (
    <Button
      label={
        readiness.location === 'disabled' ? 'Location is off. Turn it on' : 'Allow precise location'
      }
      icon="location"
      onPress={() => void fixItem('location')}
    />
  );
}

/** How the run is going or, when the phone's settings block GPS, the button that fixes them. */
export function RunStatusLine({ isLocked }: RunStatusLineProps): ReactElement {
  const hasNoSignal = useRunValue(
    ({ progress: { signal } }) => signal === 'lost' || signal === 'searching',
  );
  return hasNoSignal ? <NoSignalStatus isLocked={isLocked} /> : <RunStatusPill />;
}

const styles = StyleSheet.create({
  line: { alignSelf: 'center' },
});
