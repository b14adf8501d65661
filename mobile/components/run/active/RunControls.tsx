import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunController, useRunPhase, useRunValue } from '../../../hooks/run/useRun';
import { colors, spacing } from '../../../theme';
import { IconButton } from '../../ui';
import { FinishButton } from './FinishButton';
import { TalkBackButton } from './TalkBackButton';

export function RunControls(): ReactElement {
  const { dispatchEvent } = useRunController();
  const isPaused = useRunPhase() === 'paused';
  const isMuted = useRunValue(({ coach }) => coach.isMuted) ?? false;

  return (
    <>
      {isPaused && <FinishButton />}
      <View style={[styles.row, isPaused && styles.pausedRow]}>
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={isMuted ? 'Unmute coach' : 'Mute coach'}
          color={isMuted ? colors.caution : colors.text}
          onPress={() => void dispatchEvent({ type: 'mute', isMuted: !isMuted })}
        />
        <TalkBackButton />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          variant={isPaused ? 'primary' : 'neutral'}
          onPress={() => void dispatchEvent({ type: isPaused ? 'resume' : 'pause' })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,

    paddingBottom: spacing.xl,
  },
  pausedRow: { marginTop: spacing.sm },
});
