import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Run, RunDetail } from '../../api/types.gen';
import { formatDistanceValue, formatDuration } from '../../lib/format';
import { getEarlyEndLabel, hasRecordedDistance, isCompletedRace } from '../../lib/runs';
import type { Units } from '../../lib/units';
import { colors, iconSizes, sizes, spacing } from '../../theme';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { Icon, SpringPressable, StatusPill, Text } from '../ui';

const ROUTE_TO_WINDOW_RATIO = 0.27;
const MAX_ROUTE_WIDTH = 120;
const ROUTE_HEIGHT = 132;

interface RunHeroProps {
  run: Run;
  detail: RunDetail | undefined;
  units: Units;
  onRename: () => void;
}

function describeResult(
  run: Run,
  detail: RunDetail | undefined,
): ComponentProps<typeof StatusPill> {
  const goalTimeSec = detail?.summary?.goalTimeSec ?? null;
  const earlyEndLabel = getEarlyEndLabel(run);
  if (earlyEndLabel) return { label: earlyEndLabel, color: colors.caution, icon: 'stop-circle' };
  if (run.mode === 'quick') return { label: 'Quick Run', color: colors.primary, icon: 'footsteps' };
  if (goalTimeSec === null) return { label: 'Finisher', color: colors.success, icon: 'flag' };

  const marginSec = goalTimeSec - run.elapsedTimeSec;
  const margin = formatDuration(Math.abs(marginSec));
  if (marginSec < 0)
    return { label: `${margin} over your goal`, color: colors.primary, icon: 'flag' };
  // The summary holds the last goal, and only the goal from the start earns the badge.
  const goal = detail?.badgeCodes.includes('goal_met') ? 'your goal' : 'your new goal';
  const label = marginSec === 0 ? `Right on ${goal}` : `${margin} under ${goal}`;
  return { label, color: colors.success, icon: 'checkmark' };
}

/** A completed race leads with its finish time, and any other run with its distance. */
export function RunHero({ run, detail, units, onRename }: RunHeroProps): ReactElement {
  const routeWidth = Math.min(useWindowDimensions().width * ROUTE_TO_WINDOW_RATIO, MAX_ROUTE_WIDTH);
  const hasFinishTime = isCompletedRace(run);

  return (
    <View style={styles.hero}>
      <View style={styles.text}>
        <SpringPressable
          aria-label={`Rename ${run.title}`}
          onPress={onRename}
          style={styles.titleButton}
        >
          <View style={styles.titleRow}>
            <Text variant="headline" numberOfLines={3} style={styles.shrinking}>
              {run.title}
            </Text>
            <Icon name="pencil" size={iconSizes.sm} color={colors.textSecondary} />
          </View>
        </SpringPressable>
        <View accessible style={styles.figure}>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.shrinking}>
            {hasFinishTime
              ? formatDuration(run.elapsedTimeSec)
              : formatDistanceValue(run.distanceM, units, 2)}
          </Text>
          {!hasFinishTime && (
            <Text variant="headline" color={colors.textSecondary}>
              {units}
            </Text>
          )}
        </View>
        <StatusPill {...describeResult(run, detail)} style={styles.result} />
      </View>
      {hasRecordedDistance(run) && run.thumbnail.length > 1 && (
        <RouteThumbnail
          variant="hero"
          coordinates={detail?.summary?.route ?? run.thumbnail}
          width={routeWidth}
          height={ROUTE_HEIGHT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  titleButton: { justifyContent: 'flex-end', minHeight: sizes.touchTarget },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  result: { alignSelf: 'flex-start' },
});
