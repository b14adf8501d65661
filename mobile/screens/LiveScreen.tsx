import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveSnapshot, LiveState } from '../api/types.gen';
import { CodeForm } from '../components/live/follow/CodeForm';
import { FollowCard } from '../components/live/follow/FollowCard';
import { UnfollowSheet } from '../components/live/UnfollowSheet';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenTitle,
  SectionHeader,
  Skeleton,
} from '../components/ui';
import { useFollows } from '../hooks/data/useFollows';
import { useRefetchOnFocus } from '../hooks/data/useRefetchOnFocus';
import type { TabScreenProps } from '../navigation/routes';
import { colors, radii, spacing } from '../theme';

const CARD_HEIGHT = 136;
const STATE_RANKS: Record<LiveState, number> = {
  running: 0,
  stopped: 0,
  stale: 0,
  finished: 1,
  waiting: 2,
  ended: 3,
};

function FollowCardSkeletons(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      <Skeleton height={CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={CARD_HEIGHT} radius={radii.card} />
    </View>
  );
}

export function LiveScreen({ navigation }: TabScreenProps<'Live'>): ReactElement {
  useRefetchOnFocus();
  const { data, isPending, isError, refetch } = useFollows();
  const [selectedFollow, setSelectedFollow] = useState<LiveSnapshot>();
  const [isUnfollowing, setIsUnfollowing] = useState(false);
  const follows = [...(data ?? [])].sort((a, b) => STATE_RANKS[a.state] - STATE_RANKS[b.state]);
  const openRunner = useCallback(
    (shareCode: string) => navigation.navigate('Spectator', { shareCode }),
    [navigation],
  );
  const openUnfollowSheet = useCallback((follow: LiveSnapshot) => {
    setSelectedFollow(follow);
    setIsUnfollowing(true);
  }, []);

  return (
    <Screen onRefresh={refetch}>
      <ScreenTitle title="Live" subtitle="Follow a runner and cheer in their ear." />
      {data && <OfflineBanner message="You’re offline. Positions may be old." />}
      <CodeForm onFollowed={openRunner} />
      {(isPending || follows.length > 0) && <SectionHeader title="Following" />}
      {isPending && <FollowCardSkeletons />}
      {isError && <ErrorState title="Couldn’t load your runners" onRetry={refetch} />}
      {data?.length === 0 && (
        <EmptyState
          icon="radio"
          color={colors.supporter}
          title="Nobody to follow yet"
          message="Ask a runner for their code. They get one by turning on live tracking before a run."
        />
      )}
      <View style={styles.cards}>
        {follows.map((follow) => (
          <FollowCard
            key={follow.code}
            follow={follow}
            onOpen={openRunner}
            onUnfollow={openUnfollowSheet}
          />
        ))}
      </View>
      {selectedFollow && (
        <UnfollowSheet
          snapshot={selectedFollow}
          isOpen={isUnfollowing}
          onClose={() => setIsUnfollowing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
