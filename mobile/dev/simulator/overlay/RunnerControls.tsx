import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Chip, IconButton, Text } from '../../../components/ui';
import { useRunValue } from '../../../hooks/run/useRun';
import { formatPace } from '../../../lib/format';
import { clamp } from '../../../lib/math';
import type { Preview } from '../../preview';
import { ChipRow, ChoiceRow, InlineRow, SwitchRow } from './ControlRows';

const PACE_STEP_SEC_PER_KM = 10;
const MIN_PACE_SEC_PER_KM = 160;
const MAX_PACE_SEC_PER_KM = 520;
/** The finish is confirmed a few samples past the line. */
const FINISH_OVERRUN_M = 200;

function PaceRow({ preview: { simulator } }: { preview: Preview }): ReactElement {
  const paceSecPerKm = useStore(simulator.store, (state) => state.paceSecPerKm);
  const units = useRunValue(({ coach }) => coach.settings.units) ?? 'mi';
  const targetPaceSecPerKm = useRunValue(({ progress }) => progress.targetPaceSecPerKm);
  const setPace = (value: number): void =>
    simulator.setControls({ paceSecPerKm: clamp(value, MIN_PACE_SEC_PER_KM, MAX_PACE_SEC_PER_KM) });

  return (
    <InlineRow label="Pace">
      {targetPaceSecPerKm !== null && (
        <Chip
          label="Goal"
          isSelected={paceSecPerKm === targetPaceSecPerKm}
          onPress={() => setPace(targetPaceSecPerKm)}
        />
      )}
      <IconButton
        icon="remove"
        label="Faster"
        onPress={() => setPace(paceSecPerKm - PACE_STEP_SEC_PER_KM)}
      />
      <Text variant="headline" isTabular>
        {formatPace(paceSecPerKm, units)}
      </Text>
      <IconButton
        icon="add"
        label="Slower"
        onPress={() => setPace(paceSecPerKm + PACE_STEP_SEC_PER_KM)}
      />
    </InlineRow>
  );
}

function SkipRow({ preview: { handle } }: { preview: Preview }): ReactElement {
  const courseDistanceM = useRunValue(({ course }) => course?.distanceM ?? null);

  function skipToFinish(distanceM: number): void {
    handle.setControls({ gait: 'run' });
    void handle.advanceToDistance(distanceM + FINISH_OVERRUN_M);
  }

  return (
    <ChipRow label="Skip ahead">
      <Chip icon="play-forward" label="1 min" onPress={() => void handle.advanceSeconds(60)} />
      <Chip icon="play-forward" label="10 min" onPress={() => void handle.advanceSeconds(600)} />
      {courseDistanceM !== null && (
        <Chip icon="flag" label="To the finish" onPress={() => skipToFinish(courseDistanceM)} />
      )}
    </ChipRow>
  );
}

export function RunnerControls({ preview }: { preview: Preview }): ReactElement {
  const { store, setControls } = preview.simulator;
  const controls = useStore(
    store,
    useShallow(({ motion, ...otherState }) => otherState),
  );

  return (
    <>
      <ChoiceRow
        label="Movement"
        options={{ Run: 'run', Walk: 'walk', Stop: 'stop' } as const}
        value={controls.gait}
        onChange={(gait) => setControls({ gait })}
      />
      <PaceRow preview={preview} />
      <ChoiceRow
        label="Time"
        options={{ Frozen: 0, '1×': 1, '5×': 5, '20×': 20, '60×': 60 }}
        value={controls.timeScale}
        onChange={(timeScale) => setControls({ timeScale })}
      />
      <SkipRow preview={preview} />
      <ChoiceRow
        label="GPS"
        options={{ Exact: 'exact', Good: 'good', Weak: 'weak', Lost: 'lost' } as const}
        value={controls.gps}
        onChange={(gps) => setControls({ gps })}
      />
      <SwitchRow
        label="Leave the course"
        value={controls.isOffCourse}
        onChange={(isOffCourse) => setControls({ isOffCourse })}
      />
      <ChoiceRow
        label="Heart rate"
        options={{ 'No watch': null, '135 bpm': 135, '160 bpm': 160, '188 bpm': 188 }}
        value={controls.heartRateBpm}
        onChange={(heartRateBpm) => setControls({ heartRateBpm })}
      />
    </>
  );
}
