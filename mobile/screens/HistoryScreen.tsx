import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Run } from '../api/types.gen';
import { RunActionSheets, type RunSheetName } from '../components/history/RunActionSheets';
import { RunList } from '../components/history/RunList';
import {
  Button,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenTitle,
  Skeleton,
  SkeletonRows,
} from '../components/ui';
import { useRefetchOnFocus } from '../hooks/data/useRefetchOnFocus';
import { useRuns } from '../hooks/data/useRuns';
import type { TabScreenProps } from '../navigation/routes';
import { radii, spacing } from '../theme';

const YEAR_CARD_HEIGHT = 178;

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const query = useRuns();
  const { data: runs } = query;
  const [openSheet, setOpenSheet] = useState<RunSheetName | null>(null);
  // Outlives a sheet's closing animation, so that its text does not vanish first.
  const [selectedRun, setSelectedRun] = useState<Run | null>(null);
  useRefetchOnFocus();

  const openRunSheet = useCallback((run: Run, sheet: RunSheetName) => {
    setSelectedRun(run);
    setOpenSheet(sheet);
  }, []);

  return (
    <Screen isScrollable={false}>
      <ScreenTitle
        title="History"
        trailing={
          <Button
            variant="secondary"
            size="small"
            icon="ribbon"
            label="Badges"
            onPress={() => navigation.navigate('Badges')}
          />
        }
      />
      {runs && <OfflineBanner message="You’re offline. Changes will sync later." />}
      {query.isPending && (
        <>
          <Skeleton height={YEAR_CARD_HEIGHT} radius={radii.card} style={styles.cardSkeleton} />
          <SkeletonRows rowCount={5} />
        </>
      )}
      {query.isError && <ErrorState title="Couldn’t load your runs" onRetry={query.refetch} />}
      {runs?.length === 0 && (
        <EmptyState
          icon="footsteps"
          title="Your runs will land here"
          message="Every run is kept with its route, its splits and all that your coach said."
          action={{ label: 'Start a Quick Run', onPress: () => navigation.navigate('RaceSetup') }}
        />
      )}
      {runs && runs.length > 0 && <RunList runs={runs} query={query} onOpenSheet={openRunSheet} />}
      {selectedRun && (
        <RunActionSheets run={selectedRun} openSheet={openSheet} onChangeSheet={setOpenSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cardSkeleton: { marginBottom: spacing.xl },
});
