import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { HoldButton } from '../components/run/active/HoldButton';
import { PaceHero } from '../components/run/active/PaceHero';
import { QuickRunFigures } from '../components/run/active/QuickRunFigures';
import { RaceFigures } from '../components/run/active/RaceFigures';
import { RaceOutlook } from '../components/run/active/RaceOutlook';
import { RunControls } from '../components/run/active/RunControls';
import { getRunStatus } from '../components/run/active/runStatus';
import { RunTopBar } from '../components/run/active/RunTopBar';
import { useHasProgressStrip } from '../components/run/active/useHasProgressStrip';
import { CoachCaption } from '../components/run/CoachCaption';
import { SupporterFeed } from '../components/run/live/SupporterFeed';
import { Screen, showToast } from '../components/ui';
import { useKeepAwake } from '../hooks/run/useKeepAwake';
import { useRunValue } from '../hooks/run/useRun';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsCompactWindow } from '../hooks/useLayout';
import { spacing } from '../theme';

function showFinishHint(): void {
  showToast('To end your run, pause and hold to finish.', 'info');
}

export function ActiveRunScreen(): ReactElement {
  useKeepAwake();
  useHardwareBack(showFinishHint, useIsFocused());
  const [isLocked, setIsLocked] = useState(false);
  const isCompact = useIsCompactWindow();
  const hasProgressStrip = useHasProgressStrip();
  const statusColor = useRunValue((run) => getRunStatus(run).color);
  const isRace = useRunValue(({ course }) => course !== null);
  const Figures = isRace ? RaceFigures : QuickRunFigures;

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
      contentStyle={{ gap: isCompact ? spacing.sm : spacing.md, paddingBottom: spacing.md }}
    >
      <PaceHero isLocked={isLocked} />

      <Figures hasProgressStrip={hasProgressStrip} />
      {isRace && <RaceOutlook isLocked={isLocked} />}
      <SupporterFeed />
      <CoachCaption />
    </Screen>
  );
}
