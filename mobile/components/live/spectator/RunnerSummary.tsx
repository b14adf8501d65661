import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course, LivePosition, LiveSnapshot } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import {
  formatDistanceValue,
  formatDuration,
  formatPaceValue,
  joinDetails,
  UNIT_NAMES,
} from '../../../lib/format';
import { colors, spacing } from '../../../theme';
import { findNeighborhoodName } from '../../race/courseFacts';
import { isOnPlan } from '../../run/active/runStatus';
import { Stat, StatRow, StatusPill, Text } from '../../ui';
import { formatProjection, formatStartTime, getRunTitle } from '../runnerStatus';

function PlanPill({
  snapshot: { position, state },
}: {
  snapshot: LiveSnapshot;
}): ReactElement | null {
  if (position?.isOffCourse) return <StatusPill label="Off course" color={colors.caution} />;
  const secondsAhead = position?.stats?.secondsAhead ?? null;
  if (!position || secondsAhead === null) return null;
  if (state === 'finished') {
    return secondsAhead >= 0 ? <StatusPill label="Goal met" color={colors.success} /> : null;
  }
  if (isOnPlan(secondsAhead, position.elapsedSec))
    return <StatusPill label="On plan" color={colors.success} />;
  return (
    <StatusPill label={secondsAhead > 0 ? 'Ahead of plan' : 'Behind plan'} color={colors.caution} />
  );
}

function RunnerFigures({
  snapshot,
  position,
}: {
  snapshot: LiveSnapshot;
  position: LivePosition;
}): ReactElement {
  const units = useUnits();
  const projection = formatProjection(snapshot);
  const isFinished = snapshot.state === 'finished';
  return (
    <StatRow>
      <Stat
        label={UNIT_NAMES[units].plural}
        value={formatDistanceValue(position.distanceM, units, 2)}
      />
      <Stat
        label={isFinished ? 'Average' : 'Pace'}
        value={formatPaceValue(position.paceSecPerKm, units)}
        unit={`/${units}`}
      />
      {projection && !isFinished ? (
        <Stat label="Projected finish" value={projection.time} caption={projection.range} />
      ) : (
        <Stat label="Time" value={formatDuration(position.elapsedSec)} isTabular={!isFinished} />
      )}
    </StatRow>
  );
}

function WaitingNotice({ snapshot }: { snapshot: LiveSnapshot }): ReactElement {
  const isBeforeStart = snapshot.state === 'waiting';
  const startTime = isBeforeStart ? formatStartTime(snapshot) : null;
  return (
    <View>
      <Text variant="label">{isBeforeStart ? 'Waiting for the start' : 'Under way'}</Text>
      <Text variant="headline">
        {startTime ?? 'Their position appears here by itself.'}
        {startTime && snapshot.race?.startsAt && ' your time'}
      </Text>
    </View>
  );
}

interface RunnerSummaryProps {
  snapshot: LiveSnapshot;
  course: Course | undefined;
}

export function RunnerSummary({ snapshot, course }: RunnerSummaryProps): ReactElement {
  const { runnerName, bib, position } = snapshot;
  return (
    <>
      <View>
        <View style={styles.heading}>
          <Text variant="subheading" role="heading" numberOfLines={2} style={styles.name}>
            {runnerName}
          </Text>
          <PlanPill snapshot={snapshot} />
        </View>
        <Text variant="caption">
          {joinDetails(
            getRunTitle(snapshot),
            bib && `Bib ${bib}`,
            course &&
              position &&
              !position.isOffCourse &&
              findNeighborhoodName(course, position.distanceM),
          )}
        </Text>
      </View>
      {position ? (
        <RunnerFigures snapshot={snapshot} position={position} />
      ) : (
        <WaitingNotice snapshot={snapshot} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
