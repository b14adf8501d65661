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
import { SupporterFeed } from '../components/run/live/SupporterFeed';
import { Screen } from '../components/ui';
import { useReceivedMessages } from '../hooks/live/useLiveRun';
import { useKeepAwake } from '../hooks/run/useKeepAwake';
import { useRunValue } from '../hooks/run/useRun';
import { useIsCompactWindow } from '../hooks/useLayout';
import { spacing } from '../theme';

export function ActiveRunScreen(): ReactElement {
  useKeepAwake();
  const [isLocked, setIsLocked] = useState(false);
  const hasMessages = useReceivedMessages().length > 0;
  // On a small phone, messages take the space of the elevation strip and the coach's caption.
  const isDense = useIsCompactWindow() && hasMessages;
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
      <RunFigures hasElevation={!isDense} />
      <RaceOutlook />
      <SupporterFeed />
      {!isDense && (
        <View style={styles.caption}>
          <CoachCaption maxLineCount={hasMessages ? 2 : 3} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: 0 },
  locked: { pointerEvents: 'none' },
  caption: { flexGrow: 1, justifyContent: 'center' },
});
