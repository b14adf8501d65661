import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Course, Squad, SquadMember } from '../../../api/types.gen';
import { useIsDisconnected, useLiveClient } from '../../../hooks/live/useLiveClient';
import { useSquad } from '../../../hooks/live/useLiveRun';
import { useScreenInsets } from '../../../hooks/useLayout';
import { formatCount } from '../../../lib/format';
import { colors, spacing } from '../../../theme';
import { Banner, EmptyState, SectionHeader, SkeletonRows } from '../../ui';
import { SquadMap } from './SquadMap';
import { SquadRow } from './SquadRow';

/** Pinned members first, then the nearest. */
function sortMembers(members: SquadMember[]): SquadMember[] {
  return [...members].sort(
    (a, b) => Number(b.isPinned) - Number(a.isPinned) || Math.abs(a.gapM) - Math.abs(b.gapM),
  );
}

function MemberList({ squad, members }: { squad: Squad; members: SquadMember[] }): ReactElement {
  const { bottom } = useScreenInsets();
  if (members.length === 0) {
    return (
      <EmptyState
        icon="people"
        color={colors.supporter}
        title="You’re the first one here"
        message="Other runners appear as they start this race with Squad on."
      />
    );
  }
  const runners = formatCount(squad.memberCount, 'runner');
  return (
    <>
      <SectionHeader
        title={squad.memberCount > members.length ? `Nearest of ${runners}` : `${runners} with you`}
      />
      <FlatList
        data={members}
        // Every squad update re-renders the mounted rows.
        windowSize={3}
        initialNumToRender={8}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SquadRow squad={squad} member={item} />}

        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </>
  );
}

export function SquadRoster({
  course,
  isNearbyOnly,
}: {
  course: Course;
  isNearbyOnly: boolean;
}): ReactElement {
  const { connection } = useLiveClient();
  const { squad, hasFailed } = useSquad(course.raceId);
  const isDisconnected = useIsDisconnected();
  const members = sortMembers(squad?.members ?? []);
  const retryAction = { label: 'Retry', onPress: connection.retryConnection };

  return (
    <>
      <SquadMap isNearbyOnly={isNearbyOnly} course={course} members={members} />
      {isDisconnected && !squad?.isMember && (
        <EmptyState
          icon="cloud-offline"
          color={colors.textSecondary}
          title="No connection"
          message="Your run is still recording. Squad appears when you’re back online."
          action={retryAction}
        />
      )}
      {isDisconnected && squad?.isMember && (
        <Banner
          icon="cloud-offline-outline"
          message="No connection. Squad updates when it’s back."
          action={retryAction}
          style={styles.spaced}
        />
      )}
      {hasFailed && !isDisconnected && (
        <Banner tone="error" message="Squad isn’t answering. Still trying." style={styles.spaced} />
      )}
      {squad?.isMember && <MemberList squad={squad} members={members} />}
      {!squad?.isMember && !isDisconnected && (
        <View style={styles.spaced}>
          <SkeletonRows rowCount={3} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.md },
});
