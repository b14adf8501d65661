import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RunDetail } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import { colors, spacing } from '../../theme';
import { RunMessages } from './RunMessages';
import { Banner, EmptyState } from '../ui';
import { DebriefCard } from './DebriefCard';
import { EarnedBadges } from './EarnedBadges';
import { RouteSection } from './RouteSection';
import { RunAnalysis } from './RunAnalysis';
import { TranscriptSection } from './TranscriptSection';

export function RunDetailSections({ run, units }: { run: RunDetail; units: Units }): ReactElement {
  const { summary } = run;
  return (
    <>
      {run.state === 'abandoned' && (
        <Banner
          message="Tracking stopped before you finished, so Milecall closed this run and kept what it had recorded."
          style={styles.banner}
        />
      )}
      <EarnedBadges codes={run.badgeCodes} units={units} />
      {summary ? (
        <>
          <RunAnalysis summary={summary} distanceM={run.distanceM} units={units} />
          <DebriefCard summary={summary} />
          <RouteSection route={summary.route} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          color={colors.textSecondary}
          title="No splits or map"
          message="Only the totals have reached your account. Open Milecall on the phone you ran with to send the rest."
        />
      )}
      <RunMessages runId={run.id} />
      <TranscriptSection run={run} units={units} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.screen },
});
