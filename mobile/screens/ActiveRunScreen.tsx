import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HoldButton } from '../components/run/active/HoldButton';
import { PaceHero } from '../components/run/active/PaceHero';
import { RaceOutlook } from '../components/run/active/RaceOutlook';
import { RunControls } from '../components/run/active/RunControls';
import { RunFigures } from '../components/run/active/RunFigures';
import { getRunStatus } from '../components/run/active/runStatus';
import { RunTopBar } from '../components/run/active/RunTopBar';
import { CoachCaption } from '../components/run/CoachCaption';
import { Screen } from '../components/ui';
import { useKeepAwake } from '../hooks/run/useKeepAwake';
import { useRunValue } from '../hooks/run/useRun';
import { spacing } from '../theme';

export function ActiveRunScreen(): ReactElement {
  useKeepAwake();
  const [isLocked, setIsLocked] = useState(false);
  const statusColor = useRunValue(
    ({ progress, raceId }) => getRunStatus(progress, raceId !== null).color,
  );

  return (
    <Screen
      glow="center"
      glowColor={statusColor ?? undefined}
      header={<RunTopBar isLocked={isLocked} onLock={() => setIsLocked(true)} />}
      footer={
        isLocked ? (
          <HoldButton
            label="Hold to unlock"
            icon="lock-closed"
            onComplete={() => setIsLocked(false)}
          />
        ) : (
          <RunControls />
        )
      }
      contentStyle={[styles.content, isLocked && styles.locked]}
    >
      <PaceHero />
      <RunFigures />
      <RaceOutlook />
      <View style={styles.caption}>
        <CoachCaption maxLineCount={3} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: 0 },
  locked: { pointerEvents: 'none' },
  caption: { flexGrow: 1, justifyContent: 'center' },
});
