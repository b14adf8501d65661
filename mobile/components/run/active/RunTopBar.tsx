import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRunnerState } from '../../../hooks/live/useLiveRun';
import { useRunValue } from '../../../hooks/run/useRun';
import { colors, spacing } from '../../../theme';
import { LivePill } from '../live/LivePill';
import { SignalPill } from '../SignalPill';
import { BarButton } from './BarButton';
import { RunOptions } from './RunOptions';

const MIN_TWO_PILL_WIDTH = 390;

interface RunTopBarProps {
  isLocked: boolean;
  onLock: () => void;
}

export function RunTopBar({ isLocked, onLock }: RunTopBarProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSharing = useRunnerState().status !== 'off';
  const hasGoodSignal = useRunValue(({ progress }) => progress.signal === 'good');
  const hasSignalPill = !isSharing || !hasGoodSignal || width >= MIN_TWO_PILL_WIDTH * fontScale;

  return (
    <View style={[styles.bar, isLocked && styles.locked]}>
      <RunOptions />
      <View style={styles.pills}>
        <LivePill />
        {hasSignalPill && <SignalPill />}
      </View>
      <BarButton
        icon={isLocked ? 'lock-closed' : 'lock-open'}
        label="Lock the screen"
        color={isLocked ? colors.primary : undefined}
        onPress={onLock}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the discs, not their larger touch targets, with the screen padding.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.md,
    marginBottom: -spacing.sm,
  },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  locked: { pointerEvents: 'none' },
});
