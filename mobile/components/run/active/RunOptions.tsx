import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShare } from '../../../hooks/data/useShares';
import { useRunController, useRunValue } from '../../../hooks/run/useRun';
import { formatDuration } from '../../../lib/format';
import type { RootNavigation } from '../../../navigation/routes';
import { CalloutFrequencyPicker } from '../../coach/CalloutFrequencyPicker';
import { useSharingSwitch } from '../../live/share/useSharingSwitch';
import { DiscButton, ListRow, Sheet, showToast } from '../../ui';
import { GoalSheet } from '../GoalSheet';
import { BlockSenderSheet } from '../live/BlockSenderSheet';
import { MessageOptions, SharingOptions } from '../live/LiveOptions';

import { FinishButton } from './FinishButton';

/** The goal sheet only compares against the clock, so it need not re-render every second. */
const CLOCK_STEP_SEC = 60;

export function RunOptions({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { dispatchEvent } = useRunController();
  const [openSheet, setOpenSheet] = useState<'options' | 'goal' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const raceId = useRunValue((run) => run.raceId);
  const settings = useRunValue(({ coach }) => coach.settings);
  const share = useShare(raceId);
  const { setSharing, squadQuestion } = useSharingSwitch(share);
  const race = useRunValue(
    ({ course, progress, coach }) =>
      course && {
        distanceM: course.distanceM,
        goalTimeSec: progress.goalTimeSec,
        elapsedTimeSec: Math.ceil(progress.elapsedTimeSec / CLOCK_STEP_SEC) * CLOCK_STEP_SEC,
        units: coach.settings.units,
      },
  );

  function changeSharing(isSharing: boolean): void {
    setSharing(isSharing);
    showToast(isSharing ? 'Sharing is on' : 'Sharing stopped');
    closeSheet();
  }

  return (
    <>
      <DiscButton
        icon="ellipsis-horizontal"
        label="Run options"
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('options')}
      />
      <Sheet title="Run options" isOpen={openSheet === 'options'} onClose={closeSheet}>
        <FinishButton />
        <View>
          {raceId !== null && (
            <ListRow
              title="Squad"
              subtitle="See and cheer runners in this race"
              icon="people"
              onPress={() => {
                closeSheet();
                navigation.navigate('Squad', { raceId });
              }}
            />
          )}
          {race && (
            <ListRow
              title="Change goal"
              subtitle={race.goalTimeSec === null ? 'No goal' : formatDuration(race.goalTimeSec)}
              icon="stopwatch"
              onPress={() => setOpenSheet('goal')}
            />
          )}
          <MessageOptions onSkipped={closeSheet} onBlock={() => setOpenSheet('block')} />
          <SharingOptions share={share} onChange={changeSharing} />
          {settings && (
            <CalloutFrequencyPicker
              value={settings.calloutFrequency}
              onChange={(calloutFrequency) =>
                void dispatchEvent({
                  type: 'settingsChange',
                  settings: { ...settings, calloutFrequency },
                })
              }
            />
          )}
        </View>
      </Sheet>
      {race && (
        <GoalSheet
          {...race}
          isOpen={openSheet === 'goal'}
          onChange={(goalTimeSec) => void dispatchEvent({ type: 'goalChange', goalTimeSec })}
          onClose={closeSheet}
        />
      )}
      <BlockSenderSheet isOpen={openSheet === 'block'} onClose={closeSheet} />
      {squadQuestion}
    </>
  );
}
