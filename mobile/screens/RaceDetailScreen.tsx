import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RaceDetail } from '../api/types.gen';
import { DestructiveAction } from '../components/app/DestructiveAction';
import { getPois } from '../components/race/courseFacts';
import { AidSection } from '../components/race/detail/AidSection';
import { ClimbsSection } from '../components/race/detail/ClimbsSection';
import { ConditionsSection } from '../components/race/detail/ConditionsSection';
import { CourseDataSection } from '../components/race/detail/CourseDataSection';
import { LockedContentCard } from '../components/race/detail/LockedContentCard';
import { PacePlanSection } from '../components/race/detail/PacePlanSection';
import { PoiTimeline } from '../components/race/detail/PoiTimeline';
import { RaceDetailHeader } from '../components/race/detail/RaceDetailHeader';
import { RaceDetailSkeleton } from '../components/race/detail/RaceDetailSkeleton';
import { useRaceMapHeight } from '../components/race/detail/RaceMapHero';
import { RaceOverview } from '../components/race/detail/RaceOverview';
import { RouteImportRow } from '../components/race/detail/RouteImportRow';
import { WaveTimeRow } from '../components/race/detail/WaveTimeRow';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  ScreenFooter,
  SectionHeader,
  showToast,
} from '../components/ui';
import { useUnits } from '../hooks/data/useAccount';
import {
  useProfileRace,
  useRemoveProfileRace,
  useSaveProfileRace,
} from '../hooks/data/useProfileRaces';
import { useRaceDetail } from '../hooks/data/useRaces';
import { applyWaveTime } from '../lib/races';
import type { RootNavigation, RootScreenProps } from '../navigation/routes';
import { hasStatus } from '../services/api/errors';
import { spacing } from '../theme';

export function RaceDetailScreen({
  route,
  navigation,
}: RootScreenProps<'RaceDetail'>): ReactElement {
  const { data, error, isPending, isError, refetch } = useRaceDetail(route.params.raceId);
  if (data) return <RaceDetailContent detail={data} />;

  const isNotFound = hasStatus(error, 404);
  return (
    <Screen header={<Header />} glow="none">
      {isPending && <RaceDetailSkeleton />}
      {isError && !isNotFound && <ErrorState title="Couldn’t load this race" onRetry={refetch} />}
      {isNotFound && (
        <EmptyState
          icon="map"
          title="Race not found"
          message="It was deleted or is no longer in the catalog."
          action={{
            label: 'Browse Races',
            onPress: () => navigation.popTo('Tabs', { screen: 'RaceCatalog' }),
          }}
        />
      )}
    </Screen>
  );
}

function RaceDetailContent({ detail }: { detail: RaceDetail }): ReactElement {
  const { race, course } = detail;
  const params = { raceId: race.id };
  const navigation = useNavigation<RootNavigation>();
  const units = useUnits();
  const profileRace = useProfileRace(race.id);
  const saveProfileRace = useSaveProfileRace();
  const removeProfileRace = useRemoveProfileRace();
  const mapHeight = useRaceMapHeight();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const isOnProfile = profileRace !== undefined;
  const scheduledRace = profileRace ? applyWaveTime({ ...profileRace, race }) : race;

  function addToProfile(): void {
    saveProfileRace(race);
    showToast('Added to your profile');
  }

  function removeFromProfile(): void {
    removeProfileRace(race.id);
    showToast('Removed from your profile', 'info');
  }

  function openSetup(): void {
    if (!isOnProfile) addToProfile();
    navigation.navigate('RaceSetup', params);
  }

  return (
    <View style={styles.screen}>
      <RaceDetailHeader race={scheduledRace} units={units} isSolid={isHeaderSolid} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > mapHeight / 2)
        }
      >
        <RaceOverview
          race={scheduledRace}
          course={course}
          units={units}
          isOnProfile={isOnProfile}
        />
        <View style={styles.sections}>
          <ClimbsSection course={course} units={units} />
          {course.geometry === 'outline' && (
            <>
              <SectionHeader title="Route" />
              <RouteImportRow detail={detail} />
            </>
          )}
          <AidSection
            course={course}
            units={units}
            onEdit={profileRace && (() => navigation.navigate('AidStations', params))}
          />
          {!isOnProfile && <LockedContentCard detail={detail} />}
          <SectionHeader title="Race morning" />
          <WaveTimeRow race={race} profileRace={profileRace} />
          <PacePlanSection
            course={course}
            profileRace={profileRace}
            units={units}
            onSetGoal={openSetup}
          />
          <PoiTimeline title="Neighborhoods" pois={getPois(course, 'neighborhood')} units={units} />
          <PoiTimeline title="Landmarks" pois={getPois(course, 'landmark')} units={units} />
          <ConditionsSection course={course} units={units} />
          <PoiTimeline title="Turns" pois={getPois(course, 'turn')} units={units} />
          <CourseDataSection detail={detail} />
          {isOnProfile && (
            <DestructiveAction
              label="Remove from profile"
              title="Remove this race?"
              message={`Your goal, bib and offline course for ${race.name} will be removed. Your runs stay in History.`}
              confirmLabel="Remove race"
              onConfirm={removeFromProfile}
            />
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        <OfflineBanner message="You’re offline. Showing the saved course." />
        {isOnProfile ? (
          <Button label="Set up race" icon="flag" onPress={openSetup} />
        ) : (
          <Button label="Add to profile" icon="add" onPress={addToProfile} />
        )}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sections: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
