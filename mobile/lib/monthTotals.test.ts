import { buildRunDetail } from '../test/fixtures/api';
import { mergeMonthTotals } from './monthTotals';

const aprilRun = buildRunDetail({ startedAt: '2026-04-12T13:00:00Z' });
const marchRun = buildRunDetail({ startedAt: '2026-03-20T13:00:00Z' });
const sources = {
  runs: [aprilRun, marchRun],
  serverRuns: [aprilRun, marchRun],
  serverTotals: [
    { month: '2026-04', runCount: 1, distanceM: 5000, movingTimeSec: 1800 },
    { month: '2026-03', runCount: 10, distanceM: 50_000, movingTimeSec: 18_000 },
  ],
  hasNextPage: true,
};

describe('mergeMonthTotals', () => {
  it('counts the runs of a month that are not loaded yet', () => {
    expect(mergeMonthTotals(sources).get('2026-03')).toEqual(sources.serverTotals[1]);
  });

  it('adds an unsynced run', () => {
    const totals = mergeMonthTotals({ ...sources, runs: [buildRunDetail(), ...sources.runs] });

    expect(totals.get('2026-04')).toMatchObject({ runCount: 2, distanceM: 10_000 });
  });

  it('subtracts an unsynced delete from a partly loaded month', () => {
    const totals = mergeMonthTotals({ ...sources, runs: [aprilRun] });

    expect(totals.get('2026-03')).toMatchObject({ runCount: 9, distanceM: 45_000 });
  });

  it('ignores a stale server total for a fully loaded month', () => {
    const totals = mergeMonthTotals({ ...sources, hasNextPage: false });

    expect(totals.get('2026-03')).toMatchObject({ runCount: 1 });
  });

  it('omits a partly loaded month without serverTotals', () => {
    const totals = mergeMonthTotals({ ...sources, serverTotals: undefined });

    expect([...totals.keys()]).toEqual(['2026-04']);
  });
});
