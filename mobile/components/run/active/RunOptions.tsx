import { useState, type ReactElement } from 'react';
import { useRunController, useRunValue } from '../../../hooks/run/useRun';
import { formatDuration } from '../../../lib/format';
import { colors } from '../../../theme';
import { ListRow, Sheet } from '../../ui';
import { GoalSheet } from '../GoalSheet';
import { BarButton } from './BarButton';
import { FinishButton } from './FinishButton';

/** The goal sheet only compares against the clock, so it need not re-render every second. */
const CLOCK_STEP_SEC = 60;

export function RunOptions(): ReactElement {
  const { dispatchEvent } = useRunController();
  const [openSheet, setOpenSheet] = useState<'options' | 'goal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const race = useRunValue(
    ({ course, progress, coach }) =>
      course && {
        distanceM: course.distanceM,
        goalTimeSec: progress.goalTimeSec,
        elapsedTimeSec: Math.ceil(progress.elapsedTimeSec / CLOCK_STEP_SEC) * CLOCK_STEP_SEC,
        units: coach.settings.units,
      },
  );

  return (
    <>
      <BarButton
        icon="ellipsis-horizontal"
        label="Run options"
        onPress={() => setOpenSheet('options')}
      />
      <Sheet title="Run options" isOpen={openSheet === 'options'} onClose={closeSheet}>
        {race && (
          <ListRow
            title="Change goal"
            subtitle={race.goalTimeSec === null ? 'No goal' : formatDuration(race.goalTimeSec)}
            icon="stopwatch"
            iconColor={colors.primary}
            onPress={() => setOpenSheet('goal')}
          />
        )}
        <FinishButton />
      </Sheet>
      {race && (
        <GoalSheet
          {...race}
          isOpen={openSheet === 'goal'}
          onChange={(goalTimeSec) => void dispatchEvent({ type: 'goalChange', goalTimeSec })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
