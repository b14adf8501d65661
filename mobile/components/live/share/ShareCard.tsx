import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Race } from '../../../api/types.gen';
import { useRaceInbox, useShare } from '../../../hooks/data/useShares';
import { useIsOnline } from '../../../hooks/data/useSyncStatus';
import { formatCount } from '../../../lib/format';
import { formatShareCode } from '../../../lib/shareCode';
import type { LocalShare } from '../../../services/resources/shares';
import { colors, sizes, spacing } from '../../../theme';
import { Button, Card, ListRow, StatusPill, Switch, Text } from '../../ui';
import { ShareSettings } from './ShareSettings';
import { useShareLink } from './useShareLink';
import { useSharingSwitch } from './useSharingSwitch';

function PinnedMessageCount({ raceId }: { raceId: string }): ReactElement | null {
  const pinnedCount = useRaceInbox(raceId).data?.pinnedMessages.length;
  if (!pinnedCount) return null;
  return (
    <StatusPill
      icon="gift"
      color={colors.supporter}
      label={`${formatCount(pinnedCount, 'message')} waiting on the course`}
      style={styles.pinnedCount}
    />
  );
}

function ShareCode({ share, race }: { share: LocalShare; race?: Race }): ReactElement {
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();
  const shareLink = useShareLink(share, race?.name);

  if (!share.code || !shareLink) {
    return (
      <View style={styles.codeRow}>
        <Text variant="caption">
          {isOnline ? 'Getting your code…' : 'Your code appears when you’re back online.'}
        </Text>
      </View>
    );
  }
  return (
    <>
      <View style={[styles.codeRow, styles.divider]}>
        <Text
          variant="subheading"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {formatShareCode(share.code)}
        </Text>
        <Button
          label="Share"
          // In a narrow window, a code of wide letters needs the icon's space.
          icon={width < sizes.narrowWindowWidth ? undefined : 'share-outline'}
          variant="secondary"
          size="small"
          onPress={shareLink}
        />
      </View>
      <ShareSettings share={share} code={share.code} />
      {race && <PinnedMessageCount raceId={race.id} />}
    </>
  );
}

/** Without a `race`, this shares Quick Runs. */
export function ShareCard({ race }: { race?: Race }): ReactElement {
  const share = useShare(race?.id ?? null);
  const { setSharing, squadQuestion } = useSharingSwitch(share);

  return (
    <Card style={styles.card}>
      <ListRow
        title="Share live tracking"
        subtitle={
          share.isSharing ? undefined : 'Supporters follow you, and you hear their messages'
        }
        hasDivider={false}
        trailing={
          <Switch label="Share live tracking" value={share.isSharing} onValueChange={setSharing} />
        }
      />
      {share.isSharing && <ShareCode share={share} race={race} />}
      {squadQuestion}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg, paddingVertical: spacing.xs },
  codeRow: {
    flexDirection: 'row',

    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  divider: {
    minHeight: sizes.touchTarget,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  code: { flexShrink: 1, letterSpacing: 0.5 },
  pinnedCount: { alignSelf: 'flex-start', marginBottom: spacing.md },
});
