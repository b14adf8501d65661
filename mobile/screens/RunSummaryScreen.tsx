import { useState, type ReactElement } from 'react';
import { RunActionSheets, type RunSheetName } from '../components/history/RunActionSheets';
import { SummaryBody } from '../components/summary/SummaryBody';
import { Button, Header, IconButton, OfflineBanner, Screen, showToast } from '../components/ui';
import { useUnits } from '../hooks/data/useAccount';
import { useRunDetail, useRuns } from '../hooks/data/useRuns';
import { useUnsyncedRunIds } from '../hooks/data/useSyncStatus';
import { useRunValue } from '../hooks/run/useRun';
import { formatDate, formatTimeOfDay } from '../lib/format';
import type { RootScreenProps } from '../navigation/routes';

export function RunSummaryScreen({
  route,
  navigation,
}: RootScreenProps<'RunSummary'>): ReactElement {
  const { runId } = route.params;
  const units = useUnits();
  const detail = useRunDetail(runId);
  const { data: listedRuns } = useRuns();
  const run = detail.data ?? listedRuns?.find(({ id }) => id === runId);
  const hasJustEnded = useRunValue(({ id }) => id === runId);
  const isUnsynced = useUnsyncedRunIds().includes(runId);
  const [openSheet, setOpenSheet] = useState<RunSheetName | null>(null);

  // The run was stored when it ended, so saving only confirms that and shows where it is.
  function handleSave(): void {
    showToast('Saved to History');
    navigation.popTo('Tabs', { screen: 'History' });
  }

  return (
    <Screen
      header={
        <Header
          title={run && formatDate(run.startedAt, 'full')}
          subtitle={run && formatTimeOfDay(run.startedAt)}
          trailing={
            run && (
              <IconButton
                icon="ellipsis-horizontal"
                label="Run options"
                onPress={() => setOpenSheet('menu')}
              />
            )
          }
        />
      }
      footer={hasJustEnded && <Button label="Save run" onPress={handleSave} />}
      onRefresh={detail.refetch}
    >
      {isUnsynced && <OfflineBanner message="Kept on this phone. It will sync later." />}
      <SummaryBody run={run} detail={detail} units={units} onOpenSheet={setOpenSheet} />
      {run && (
        <RunActionSheets
          run={run}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
