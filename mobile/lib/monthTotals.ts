import type { MonthTotal, Run } from '../api/types.gen';

/** Keyed by yyyy-MM. */
export type MonthTotals = ReadonlyMap<string, MonthTotal>;

interface MonthTotalSources {
  /** The loaded runs with unsynced changes applied. */
  runs: Run[];
  /** The loaded runs as the server has them, newest first. */
  serverRuns: Run[];
  /** Covers the whole history, loaded or not. */
  serverTotals: MonthTotal[] | undefined;
  hasNextPage: boolean;
}

/** yyyy-MM in the phone's time zone. It runs for every run, so it avoids a pattern formatter. */
export function getMonthKey(instant: string | number | Date): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

export function getMonthTotal(totals: MonthTotals, month: string): MonthTotal {
  return totals.get(month) ?? { month, runCount: 0, distanceM: 0, movingTimeSec: 0 };
}

function addRun(totals: Map<string, MonthTotal>, run: Run, sign: 1 | -1): void {
  const total = getMonthTotal(totals, getMonthKey(run.startedAt));
  totals.set(total.month, {
    month: total.month,
    runCount: total.runCount + sign,
    distanceM: Math.max(0, total.distanceM + sign * run.distanceM),
    movingTimeSec: total.movingTimeSec + sign * run.movingTimeSec,
  });
}

/**
 * A fully loaded month is the sum of its runs. Any other month is the server's total corrected by
 * the unsynced changes, and is omitted without `serverTotals`, because a partial sum would be wrong.
 */
export function mergeMonthTotals(sources: MonthTotalSources): MonthTotals {
  const { runs, serverRuns, serverTotals, hasNextPage } = sources;
  const oldestRun = serverRuns.at(-1);
  const oldestMonth = oldestRun && getMonthKey(oldestRun.startedAt);
  const isPartial = (month: string): boolean => hasNextPage && month <= (oldestMonth ?? month);

  const totals = new Map<string, MonthTotal>();
  for (const total of serverTotals ?? []) {
    if (isPartial(total.month)) totals.set(total.month, total);
  }
  for (const run of runs) addRun(totals, run, 1);
  for (const run of serverRuns) {
    if (isPartial(getMonthKey(run.startedAt))) addRun(totals, run, -1);
  }
  return serverTotals ? totals : new Map([...totals].filter(([month]) => !isPartial(month)));
}
