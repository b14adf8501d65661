import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunController, useRunPhase, useRunValue } from '../../../hooks/run/useRun';
import { colors, sizes, spacing } from '../../../theme';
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
      <View style={styles.row}>
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={isMuted ? 'Unmute coach' : 'Mute coach'}
          color={isMuted ? colors.caution : colors.text}
          size={sizes.runTouchTarget}
          onPress={() => void dispatchEvent({ type: 'mute', isMuted: !isMuted })}
        />
        <TalkBackButton />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          variant={isPaused ? 'primary' : 'neutral'}
          size={sizes.runTouchTarget}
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
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
