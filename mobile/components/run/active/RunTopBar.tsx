import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRunnerState } from '../../../hooks/live/useLiveRun';
import { useRunValue } from '../../../hooks/run/useRun';
import { sizes, spacing } from '../../../theme';
import { DiscButton } from '../../ui';
import { LivePill } from '../live/LivePill';
import { RunBar } from '../RunBar';
import { SignalPill } from '../SignalPill';
import { RunOptions } from './RunOptions';

interface RunTopBarProps {
  isLocked: boolean;
  onLock: () => void;
}

export function RunTopBar({ isLocked, onLock }: RunTopBarProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSharing = useRunnerState().status !== 'off';
  const hasGoodSignal = useRunValue(({ progress }) => progress.signal === 'good');
  const hasSignalPill =
    !isSharing || !hasGoodSignal || width >= sizes.narrowWindowWidth * fontScale;

  return (
    <RunBar>
      <RunOptions isDisabled={isLocked} />
      <View style={styles.pills}>
        <LivePill />
        {hasSignalPill && <SignalPill />}
      </View>
      <DiscButton
        icon={isLocked ? 'lock-closed' : 'lock-open'}
        label="Lock the screen"
        isDisabled={isLocked}
        onPress={onLock}
      />
    </RunBar>
  );
}

const styles = StyleSheet.create({
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
