import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Run } from '../../api/types.gen';
import { mergeMonthTotals, type MonthTotals } from '../../lib/monthTotals';
import { monthTotalsResource } from '../../services/resources/monthTotals';
import { flattenRunPages, runListQuery, type RunPages } from '../../services/resources/runs';
import { useResource } from './useResource';

interface MonthTotalsResult {
  totals: MonthTotals;
  /** False while `totals` lacks the months whose runs are not all loaded. */
  isComplete: boolean;
  refetch: () => Promise<unknown>;
}

/** Totals that include unsynced changes. `runs` and `hasNextPage` come from `useRuns`. */
export function useMonthTotals(runs: Run[], hasNextPage: boolean): MonthTotalsResult {
  const { data: serverTotals, refetch } = useResource(monthTotalsResource);
  const serverPages = useQueryClient().getQueryData<RunPages>(runListQuery.queryKey);
  const totals = useMemo(() => {
    const serverRuns = serverPages ? flattenRunPages(serverPages) : [];
    return mergeMonthTotals({ runs, serverRuns, serverTotals, hasNextPage });
  }, [runs, serverPages, serverTotals, hasNextPage]);
  const isComplete = serverPages !== undefined && (!hasNextPage || serverTotals !== undefined);
  return { totals, isComplete, refetch };
}
