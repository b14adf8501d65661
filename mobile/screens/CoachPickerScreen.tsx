import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoachCard } from '../components/coach/CoachCard';
import { Header, Screen, ScreenTitle, showToast, Text } from '../components/ui';
import { COACH_IDS, COACHES } from '../engine/coach/roster';
import { useUpdateAccount, useUser } from '../hooks/data/useAccount';
import { useCoachSample } from '../hooks/useCoachSample';
import { spacing } from '../theme';

function reportPlaybackError(): void {
  showToast('The sample couldn’t play. Try again.', 'error');
}

export function CoachPickerScreen(): ReactElement {
  const selectedCoachId = useUser()?.coachId;
  const updateAccount = useUpdateAccount();
  const { playingCoachId, playSample, stopSample } = useCoachSample(reportPlaybackError);

  return (
    <Screen header={<Header />} glow="none">
      <ScreenTitle
        title="Pick your coach"
        subtitle="Same course knowledge. Very different company."
      />
      <View role="radiogroup" aria-label="Coach" style={styles.grid}>
        {COACH_IDS.map((coachId) => (
          <CoachCard
            key={coachId}
            coach={COACHES[coachId]}
            isSelected={coachId === selectedCoachId}
            isPlaying={coachId === playingCoachId}
            onSelect={() => updateAccount({ coachId })}
            onToggleSample={coachId === playingCoachId ? stopSample : () => playSample(coachId)}
          />
        ))}
      </View>
      <Text variant="caption" align="center">
        On a run, your coach uses one of your phone’s voices.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.lg },
});
