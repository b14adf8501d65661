import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Run, RunDetail } from '../../api/types.gen';
import type { DataResult } from '../../hooks/data/useResource';
import { hasRecordedDistance } from '../../lib/runs';
import type { Units } from '../../lib/units';
import { hasStatus } from '../../services/api/errors';
import { colors } from '../../theme';
import type { RunSheetName } from '../history/RunActionSheets';
import { EmptyState, ErrorState } from '../ui';
import { RunDetailSections } from './RunDetailSections';
import { RunHero } from './RunHero';
import { RunStats } from './RunStats';
import { SummarySkeleton } from './SummarySkeleton';

interface SummaryBodyProps {
  /** The run's totals, which History may hold before `detail` has loaded. */
  run: Run | undefined;
  detail: DataResult<RunDetail>;
  units: Units;
  onOpenSheet: (sheet: RunSheetName) => void;
}

export function SummaryBody({ run, detail, units, onOpenSheet }: SummaryBodyProps): ReactElement {
  const navigation = useNavigation();
  if (hasStatus(detail.error, 404)) {
    return (
      <EmptyState
        icon="trash"
        color={colors.textSecondary}
        title="This run was deleted"
        message="It’s no longer in your account."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  const summary = detail.data?.summary ?? null;
  const hero = run && (
    <RunHero run={run} detail={detail.data} units={units} onRename={() => onOpenSheet('rename')} />
  );
  if (run && !hasRecordedDistance(run)) {
    return (
      <>
        {hero}
        <EmptyState
          icon="navigate"
          title="No distance recorded"
          message="This run ended before GPS saw you move. Tracking works best under open sky."
          secondaryAction={{ label: 'Delete this run', onPress: () => onOpenSheet('delete') }}
        />
      </>
    );
  }
  return (
    <>
      {hero}
      {run && <RunStats run={run} summary={summary} units={units} />}
      {detail.isPending && <SummarySkeleton hasHero={!run} />}
      {detail.isError && <ErrorState title="Couldn’t load this run" onRetry={detail.refetch} />}
      {detail.data && <RunDetailSections run={detail.data} units={units} />}
    </>
  );
}
