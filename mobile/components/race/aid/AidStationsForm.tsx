import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AidStation, AidStatus, Course, RaceDetail } from '../../../api/types.gen';
import { getPositionAt } from '../../../engine/course/lookup';
import { useUnits } from '../../../hooks/data/useAccount';
import { useConfirmAidStations, useResetAidStations } from '../../../hooks/data/useAidStations';
import { spacing } from '../../../theme';
import { DestructiveAction } from '../../app/DestructiveAction';
import { describeRequestError } from '../../app/requestErrors';
import { ElevationChart } from '../../chart/ElevationChart';
import {
  Banner,
  Button,
  DiscardChangesSheet,
  Header,
  OfflineBanner,
  Screen,
  ScreenTitle,
  showToast,
} from '../../ui';
import { StationField } from './StationField';
import { useStationField } from './useStationField';

const CHART_HEIGHT = 56;

const STATUS_MESSAGES: Record<AidStatus, string> = {
  unknown: 'Type or paste the stops from the race guide, and your coach will call each one.',
  expected: 'These stops are expected. Check them against this year’s race guide, then confirm.',
  current: 'These stops are recent. Change any that the race guide lists differently.',
  confirmed: 'You confirmed these stops. Only your coach uses them.',
};

const CONFIRM_BUTTON = { label: 'Confirm stations', icon: 'checkmark' } as const;
const NO_WATER_BUTTON = { label: 'This race has no water', variant: 'secondary' } as const;
const WATER_RULES = {
  mi: ['Every mile', 'Every 1.5 mi', 'Every 2 mi'],
  km: ['Every 2.5 km', 'Every 3 km', 'Every 5 km'],
};

function previewStations(course: Course, stations: AidStation[]): Course {
  const pois = stations.map((station, index) => ({
    id: String(index),
    title: '',
    ...station,
    ...getPositionAt(course.points, station.distM),
  }));
  return { ...course, pois };
}

export function AidStationsForm({ race, course }: RaceDetail): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const water = useStationField(course, 'water', units);
  const toilets = useStationField(course, 'toilet', units);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const confirmation = useConfirmAidStations(race.id);
  const reset = useResetAidStations(race.id);
  const isSaving = [confirmation, reset].some(({ isPending, isSuccess }) => isPending || isSuccess);

  function closeScreen(message: string): void {
    showToast(message);
    navigation.goBack();
  }

  function confirmStations(): void {
    setIsSubmitted(true);
    const errorMessage = water.errorMessage ?? toilets.errorMessage;
    // On a small phone the field with the error can be off screen.
    if (errorMessage) return showToast(errorMessage, 'error');
    confirmation.mutate([...water.stations, ...toilets.stations], {
      onSuccess: () => closeScreen('Stations confirmed'),
    });
  }

  const footer = (
    <>
      {confirmation.error ? (
        <Banner tone="error" message={describeRequestError(confirmation.error)} />
      ) : (
        <OfflineBanner message="You’re offline. Reconnect to confirm." />
      )}
      <Button
        {...(water.text.trim() ? CONFIRM_BUTTON : NO_WATER_BUTTON)}

        isLoading={confirmation.isPending}
        onPress={confirmStations}
      />
    </>
  );

  return (
    <Screen header={<Header />} footer={footer}>
      <ScreenTitle title="Aid stations" subtitle={race.name} />
      <View style={styles.form}>
        <Banner
          tone={course.aidStatus === 'expected' ? 'caution' : 'info'}
          message={STATUS_MESSAGES[course.aidStatus]}
        />
        <ElevationChart
          course={previewStations(course, water.stations)}
          units={units}
          height={CHART_HEIGHT}
        />
        <StationField
          noun="Water"
          field={water}
          units={units}
          presets={WATER_RULES[units].map((rule) => ({ label: rule, text: rule }))}
          isSubmitted={isSubmitted}
        />
        <StationField
          noun="Toilets"
          field={toilets}
          units={units}
          presets={
            water.stations.length > 0 ? [{ label: 'At every water stop', text: water.text }] : []
          }
          isSubmitted={isSubmitted}
        />
      </View>
      {(course.aidStatus === 'confirmed' || reset.isPending) && (
        <DestructiveAction
          label="Reset stations"
          title="Reset stations?"
          message="Your list will be replaced by the course’s own."
          confirmLabel="Reset"
          request={reset}
          onConfirm={() =>
            reset.mutate(undefined, { onSuccess: () => closeScreen('Stations reset') })
          }
        />
      )}
      <DiscardChangesSheet
        hasChanges={(water.isEdited || toilets.isEdited) && !isSaving}
        message="Your changes to the stations will be lost."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
