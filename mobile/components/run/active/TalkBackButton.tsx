import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COACHES } from '../../../engine/coach/roster';
import { useRunValue } from '../../../hooks/run/useRun';
import { useSpokenText, useTalkBack } from '../../../hooks/run/useTalkBack';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import { CoachAvatar, type CoachAvatarState } from '../../coach/CoachAvatar';
import { SpringPressable, Text } from '../../ui';
import { QuestionSheet } from './QuestionSheet';

const AVATAR_SIZES = { compact: 72, regular: 88 } as const;
/** A running thumb slides; the hold continues this far outside the button. */
const PRESS_RETENTION_OFFSET = 80;

/** The coach's sphere: a hold-to-talk microphone, a question menu, or only an indicator. */
export function TalkBackButton(): ReactElement | null {
  const { mode, status, startListening, stopListening } = useTalkBack();
  const isSpeaking = useSpokenText() !== null;
  const size = AVATAR_SIZES[useIsCompactWindow() ? 'compact' : 'regular'];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const coachId = useRunValue(({ coach }) => coach.settings.coachId);
  const isMuted = useRunValue(({ coach }) => coach.isMuted);
  if (!coachId) return null;

  function getAvatarState(): CoachAvatarState {
    if (status !== 'idle') return 'listening';
    if (isSpeaking) return 'speaking';
    return isMuted ? 'muted' : 'idle';
  }

  const { name } = COACHES[coachId];
  const avatarProps = { coachId, size, state: getAvatarState() };
  const label = { microphone: `Hold to ask ${name}`, buttons: `Ask ${name}`, hidden: name }[mode];

  return (
    <View style={styles.column}>
      {mode === 'hidden' && <CoachAvatar {...avatarProps} />}
      {mode === 'microphone' && (
        <SpringPressable
          aria-label={label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={status === 'idle' ? startListening : stopListening}
          pressRetentionOffset={PRESS_RETENTION_OFFSET}
          onPressIn={startListening}
          onPressOut={stopListening}
        >
          <CoachAvatar {...avatarProps} icon="mic" />
        </SpringPressable>
      )}
      {mode === 'buttons' && (
        <SpringPressable aria-label={label} onPress={() => setIsSheetOpen(true)}>
          <CoachAvatar {...avatarProps} icon="chatbubble-ellipses" />
        </SpringPressable>
      )}
      <Text variant="caption" aria-hidden style={styles.caption}>
        {status === 'idle' ? label : 'Listening…'}
      </Text>
      <QuestionSheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  caption: { position: 'absolute', top: '100%', marginTop: spacing.md },
});
