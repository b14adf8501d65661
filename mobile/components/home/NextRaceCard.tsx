import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfileRace, Race } from '../../api/types.gen';
import { useIsCompactWindow } from '../../hooks/useLayout';
import { formatDuration, joinDetails, splitDuration } from '../../lib/format';
import { formatRaceDate, getRaceStartMs } from '../../lib/races';
import { colors, spacing } from '../../theme';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { Card, Stat, Text } from '../ui';

const THUMBNAIL_SIZES = {
  compact: { width: 92, height: 116 },
  regular: { width: 112, height: 136 },
} as const;

interface NextRaceCardProps {
  profileRace: ProfileRace;
  nowMs: number;
  onPress: () => void;
}

export function NextRaceCard({ profileRace, nowMs, onPress }: NextRaceCardProps): ReactElement {
  const { race, goalTimeSec } = profileRace;
  const thumbnailSize = THUMBNAIL_SIZES[useIsCompactWindow() ? 'compact' : 'regular'];
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.summary}>
        <Text variant="label" color={colors.primary}>
          Next race
        </Text>
        <Text variant="subheading" numberOfLines={3}>
          {race.name}
        </Text>
        <Text variant="caption">
          {joinDetails(
            formatRaceDate(race),
            goalTimeSec !== null && `Goal ${formatDuration(goalTimeSec)}`,
          )}
        </Text>
        <View style={styles.countdown}>
          <Countdown race={race} nowMs={nowMs} />
        </View>
      </View>
      <RouteThumbnail
        variant="hero"
        coordinates={race.thumbnail}
        isOutline={!race.hasRoute}
        {...thumbnailSize}
      />
    </Card>
  );
}

function Countdown({ race, nowMs }: { race: Race; nowMs: number }): ReactElement {
  const remainingMs = getRaceStartMs(race) - nowMs;
  if (remainingMs <= 0) return <Stat size="large" value="Today" />;

  const { days, hours, minutes } = splitDuration(remainingMs);
  if (race.startsAt === null) {
    // Without a start time the target is midnight, so the rest of today counts as a day.
    return <Stat size="large" value={String(days + 1)} unit={days === 0 ? 'day' : 'days'} />;
  }
  return (
    <>
      {days > 0 && <Stat size="large" value={String(days)} unit={days === 1 ? 'day' : 'days'} />}
      <Stat size="large" value={String(hours)} unit="hr" />
      {days < daysInWeek && <Stat size="large" value={String(minutes)} unit="min" />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
  summary: { flex: 1, gap: spacing.xs },
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
