import { millisecondsInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Race } from '../api/types.gen';
import { AddRaceCard } from '../components/home/AddRaceCard';
import { CoachChip } from '../components/home/CoachChip';
import { LastRunSection } from '../components/home/LastRunSection';
import { NextRaceCard } from '../components/home/NextRaceCard';
import { QuickRunButton } from '../components/home/QuickRunButton';
import { RaceRow } from '../components/race/RaceRow';
import {
  Banner,
  Button,
  OfflineBanner,
  Screen,
  ScreenTitle,
  SectionHeader,
  Skeleton,
} from '../components/ui';
import { useCoachId, useUnits } from '../hooks/data/useAccount';
import { useProfileRaces } from '../hooks/data/useProfileRaces';
import { useRuns } from '../hooks/data/useRuns';
import { useIsOnline } from '../hooks/data/useSyncStatus';
import { useNow } from '../hooks/useNow';
import { getRaceStartMs, getRaceTiming, selectNextRace } from '../lib/races';
import type { TabScreenProps } from '../navigation/routes';
import { radii, spacing } from '../theme';

const COUNTDOWN_INTERVAL_MS = 15_000;
const RACE_CARD_HEIGHT = 170;

function getTitle(nextRace: Race | undefined, nowMs: number): string {
  if (!nextRace || getRaceStartMs(nextRace) - nowMs > millisecondsInWeek) return 'Let’s run';
  return getRaceTiming(nextRace, nowMs) === 'today' ? 'Race day' : 'Race week';
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const coachId = useCoachId();
  const units = useUnits();
  const profileRaces = useProfileRaces();
  const runs = useRuns();
  const isOnline = useIsOnline();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const { nextRace, otherRaces } = selectNextRace(profileRaces.data ?? [], nowMs);
  const openCatalog = (): void => navigation.navigate('RaceCatalog');

  return (
    <Screen onRefresh={() => Promise.all([profileRaces.refetch(), runs.refetch()])}>
      <ScreenTitle
        title={getTitle(nextRace?.race, nowMs)}
        trailing={
          <CoachChip coachId={coachId} onPress={() => navigation.navigate('CoachPicker')} />
        }
      />
      <OfflineBanner message="You’re offline. Your coach still works." />
      {profileRaces.isPending && <Skeleton height={RACE_CARD_HEIGHT} radius={radii.card} />}
      {profileRaces.isError && isOnline && (
        <Banner
          tone="error"
          message="Couldn’t load your races."
          action={{ label: 'Retry', onPress: profileRaces.refetch }}
        />
      )}
      {profileRaces.data && !nextRace && (
        <AddRaceCard isFirstRace={otherRaces.length === 0} onPress={openCatalog} />
      )}
      {nextRace && (
        <NextRaceCard
          profileRace={nextRace}
          nowMs={nowMs}
          onPress={() => navigation.navigate('RaceDetail', { raceId: nextRace.raceId })}
        />
      )}
      {nextRace && getRaceTiming(nextRace.race, nowMs) === 'today' && (
        <Button
          label="Set up today’s race"
          icon="flag"
          onPress={() => navigation.navigate('RaceSetup', { raceId: nextRace.raceId })}
          style={styles.raceDayButton}
        />
      )}
      <View style={styles.actions}>
        <QuickRunButton coachId={coachId} onPress={() => navigation.navigate('RaceSetup')} />
        <Button
          variant="secondary"
          size="small"
          icon="search"
          label="Browse Races"
          onPress={openCatalog}
        />
      </View>
      {(isOnline || !runs.isError) && <LastRunSection runs={runs} units={units} />}
      {otherRaces.length > 0 && <SectionHeader title="Your other races" />}
      {otherRaces.map(({ race }) => (
        <RaceRow key={race.id} race={race} units={units} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  raceDayButton: { marginTop: spacing.md },
  actions: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xxl,
  },
});
