import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Run } from '../../api/types.gen';
import { useUnits } from '../../hooks/data/useAccount';
import { useMonthTotals } from '../../hooks/data/useMonthTotals';
import type { RunListResult } from '../../hooks/data/useRuns';
import { useScreenInsets } from '../../hooks/useLayout';
import { getMonthKey } from '../../lib/monthTotals';
import { spacing } from '../../theme';
import { Banner, Button, PullToRefresh, SkeletonRows } from '../ui';
import { HistoryRow } from './HistoryRow';
import { MonthHeader } from './MonthHeader';
import type { RunSheetName } from './RunActionSheets';
import { YearCard } from './YearCard';

/** The next page is requested this many list heights before the end. */
const PREFETCH_THRESHOLD = 1.5;

/** A run, or the yyyy-MM key of the month that starts there. */
type HistoryItem = Run | string;

interface RunListProps {
  runs: Run[];
  query: RunListResult;
  onOpenSheet: (run: Run, sheet: RunSheetName) => void;
}

function insertMonthKeys(runs: Run[]): HistoryItem[] {
  const months = runs.map(({ startedAt }) => getMonthKey(startedAt));
  return runs.flatMap((run, index) =>
    months[index] === months[index - 1] ? [run] : [months[index]!, run],
  );
}

export function RunList({ runs, query, onOpenSheet }: RunListProps): ReactElement {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const units = useUnits();
  const { bottom } = useScreenInsets();
  const { totals, isComplete, refetch: refetchTotals } = useMonthTotals(runs, query.hasNextPage);
  const items = useMemo(() => insertMonthKeys(runs), [runs]);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="run-list"
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <MonthHeader month={item} total={totals.get(item)} units={units} />
        ) : (
          <HistoryRow run={item} units={units} onOpenSheet={onOpenSheet} />
        )
      }
      ListHeaderComponent={isComplete ? <YearCard totals={totals} units={units} /> : null}
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={PREFETCH_THRESHOLD}
      refreshControl={
        <PullToRefresh onRefresh={() => Promise.all([query.refetch(), refetchTotals()])} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
    />
  );
}

function NextPageStatus({ query }: Pick<RunListProps, 'query'>): ReactElement {
  if (query.isFetchingNextPage) return <SkeletonRows rowCount={2} />;
  if (query.isFetchNextPageError) {
    return (
      <Banner
        message="Couldn’t load older runs."
        action={{ label: 'Retry', onPress: query.fetchNextPage }}
        style={styles.status}
      />
    );
  }
  return (
    <Button
      variant="link"
      label="Show older runs"
      onPress={query.fetchNextPage}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.md },
});
