import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Run } from '../../api/types.gen';
import type { DataResult } from '../../hooks/data/useResource';
import type { Units } from '../../lib/units';
import type { TabScreenProps } from '../../navigation/routes';
import { Banner, ListRow, SectionHeader, SkeletonRows } from '../ui';
import { RunRow } from '../history/RunRow';

export function LastRunSection({
  runs,
  units,
}: {
  runs: DataResult<Run[]>;
  units: Units;
}): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const lastRun = runs.data?.[0];
  return (
    <>
      <SectionHeader
        title="Last run"
        action={lastRun && { label: 'See all', onPress: () => navigation.navigate('History') }}
      />
      {runs.isPending && <SkeletonRows rowCount={1} />}
      {runs.isError && (
        <Banner
          tone="error"
          message="Couldn’t load your runs."
          action={{ label: 'Retry', onPress: runs.refetch }}
        />
      )}
      {runs.data?.length === 0 && (
        <ListRow
          icon="footsteps"
          title="No runs yet"
          subtitle="Take a Quick Run to meet your coach."
          hasDivider={false}
        />
      )}
      {lastRun && (
        <RunRow
          run={lastRun}
          units={units}
          onPress={() => navigation.navigate('RunSummary', { runId: lastRun.id })}
        />
      )}
    </>
  );
}
