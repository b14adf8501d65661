import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course, ProfileRace } from '../../../api/types.gen';
import { getPlanRows } from '../../../engine/pacing/planRows';
import { formatDuration, formatHoursMinutes } from '../../../lib/format';
import { PACING_STRATEGY_NAMES } from '../../../lib/races';
import type { Units } from '../../../lib/units';
import { colors, spacing } from '../../../theme';
import { ListRow, SectionHeader, SegmentedControl, Text, useExpandableList } from '../../ui';
import { PacePlanTable } from './PacePlanTable';
import { findClosestGroup, groupFinishers } from './pastRunners';

const COLLAPSED_ROW_COUNT = 5;

interface PacePlanSectionProps {
  course: Course;
  profileRace: ProfileRace | undefined;
  units: Units;
  onSetGoal: () => void;
}

/** The plan for the runner's goal or, without one, for the selected past finish time. */
export function PacePlanSection({
  course,
  profileRace,
  units,
  onSetGoal,
}: PacePlanSectionProps): ReactElement {
  const [selectedPercentile, setSelectedPercentile] = useState<number>();
  const ownGoalSec = profileRace?.goalTimeSec ?? null;
  const pacingStrategy = profileRace?.pacingStrategy ?? 'even';

  const { groups, group, rows } = useMemo(() => {
    const groups = groupFinishers(course.historicalSplits, course.distanceM);
    const group =
      groups.find(({ percentile }) => percentile === selectedPercentile) ??
      findClosestGroup(groups, ownGoalSec);
    const goalTimeSec = ownGoalSec ?? group?.finishTimeSec;
    const rows = goalTimeSec ? getPlanRows(course, { goalTimeSec, pacingStrategy }, units) : [];
    return { groups, group, rows };
  }, [course, ownGoalSec, pacingStrategy, selectedPercentile, units]);
  const { visibleItems, toggleAction } = useExpandableList(rows, COLLAPSED_ROW_COUNT, 'splits');

  return (
    <>
      <SectionHeader title="Pace plan" action={toggleAction} />
      <View style={styles.content}>
        <ListRow
          icon="timer"
          iconColor={colors.primary}
          title={ownGoalSec ? `Goal ${formatDuration(ownGoalSec)}` : 'Set a goal time'}
          subtitle={
            ownGoalSec
              ? PACING_STRATEGY_NAMES[pacingStrategy]
              : 'Get your own pace for every split.'
          }
          hasDivider={rows.length === 0}
          onPress={onSetGoal}
        />
        {group && (
          <>
            <SegmentedControl
              label="Past finish time"
              options={groups.map(({ percentile, finishTimeSec }) => ({
                value: percentile,
                label: formatHoursMinutes(finishTimeSec),
              }))}
              value={group.percentile}
              onChange={setSelectedPercentile}
            />
            <Text variant="caption">
              {ownGoalSec ? 'Your plan' : 'An even-effort plan'} beside past runners who finished in{' '}
              {formatHoursMinutes(group.finishTimeSec)}, ahead of {100 - group.percentile}% of the
              field.
            </Text>
          </>
        )}
        {rows.length > 0 && <PacePlanTable rows={visibleItems} group={group} units={units} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
