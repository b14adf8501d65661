import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveSnapshot } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { useWatchedRunner } from '../../../hooks/live/useWatchedRunner';
import { formatDistance, formatDuration, formatPace, joinDetails } from '../../../lib/format';
import { getFraction } from '../../../lib/math';
import type { Units } from '../../../lib/units';
import { colors, spacing } from '../../../theme';
import { Card, Icon, ProgressBar, StatusPill, SwipeRow, Text } from '../../ui';
import { PersonAvatar } from '../PersonAvatar';
import { formatProjection, formatStartTime, getRunTitle, getStatePill } from '../runnerStatus';

function describeProgress(snapshot: LiveSnapshot, units: Units): string | null {
  const { state, position } = snapshot;
  if (state === 'waiting') return formatStartTime(snapshot);
  if (!position) return null;
  const projection = formatProjection(snapshot);
  return joinDetails(
    formatDistance(position.distanceM, units),
    state === 'finished' && formatDuration(position.elapsedSec),
    position.paceSecPerKm !== null && formatPace(position.paceSecPerKm, units),
    projection && `likely ${projection.time}`,
  );
}

interface FollowCardProps {
  follow: LiveSnapshot;
  onOpen: (code: string) => void;
  onUnfollow: (follow: LiveSnapshot) => void;
}

export const FollowCard = memo(function FollowCard({
  follow,
  onOpen,
  onUnfollow,
}: FollowCardProps): ReactElement {
  const units = useUnits();
  const { snapshot = follow } = useWatchedRunner(follow.code);
  const { runnerName, race, position, state } = snapshot;
  const fraction = race && position && getFraction(0, race.distanceM, position.distanceM);

  return (
    <SwipeRow
      actions={[
        {
          label: 'Unfollow',
          icon: 'person-remove',
          onPress: () => onUnfollow(follow),
          isDestructive: true,
        },
      ]}
    >
      <Card onPress={() => onOpen(follow.code)} style={styles.card}>
        <View style={styles.row}>
          <PersonAvatar
            name={runnerName}
            color={state === 'ended' ? colors.textSecondary : colors.primary}
          />
          <View style={styles.titles}>
            <Text variant="headline" numberOfLines={1}>
              {runnerName}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {getRunTitle(snapshot)}
            </Text>
          </View>
          <Icon name="chevron-forward" color={colors.textSecondary} />
        </View>
        {fraction !== null && <ProgressBar fraction={fraction} />}
        <View style={styles.status}>
          <StatusPill {...getStatePill(snapshot)} />
          <Text variant="captionStrong">{describeProgress(snapshot, units)}</Text>
        </View>
      </Card>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
