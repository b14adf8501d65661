import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { LivePill } from '../live/LivePill';
import { SignalPill } from '../SignalPill';
import { BarButton } from './BarButton';
import { RunOptions } from './RunOptions';

interface RunTopBarProps {
  isLocked: boolean;
  onLock: () => void;
}

export function RunTopBar({ isLocked, onLock }: RunTopBarProps): ReactElement {
  return (
    <View style={[styles.bar, isLocked && styles.locked]}>
      <RunOptions />
      <View style={styles.pills}>
        <LivePill />
        <SignalPill />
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
