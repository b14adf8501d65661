import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Squad, SquadMember } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { useLiveClient, useOutgoingMessages } from '../../../hooks/live/useLiveClient';
import { isPermanentError } from '../../../services/live/protocol';
import { colors, opacities, radii, sizes, withOpacity } from '../../../theme';
import { IconButton, ListRow, showToast, SpringPressable, Text } from '../../ui';
import { useSendFeedback } from '../useSendFeedback';
import { describeMemberGap } from './squadGap';

const CHEER_EMOJI = '👏';

interface SquadRowProps {
  squad: Squad;
  member: SquadMember;
}

function PinButton({ squad: { raceId }, member }: SquadRowProps): ReactElement {
  const { pinMember } = useLiveClient().squad;
  const { id, displayName, isPinned } = member;

  function togglePin(): void {
    pinMember({ raceId, memberId: id, isPinned: !isPinned }).catch((error) =>
      showToast(
        isPermanentError(error)
          ? `Can’t pin ${displayName}. They may have left, or you’ve pinned 20 runners.`
          : 'Pinning needs a connection.',
        'caution',
      ),
    );
  }

  return (
    <IconButton
      icon={isPinned ? 'star' : 'star-outline'}
      label={`${isPinned ? 'Unpin' : 'Pin'} ${displayName}`}
      variant="plain"
      color={isPinned ? colors.primary : colors.outline}
      onPress={togglePin}
    />
  );
}

function CheerButton({ squad: { raceId }, member }: SquadRowProps): ReactElement {
  const { outbox } = useLiveClient();
  const giveFeedback = useSendFeedback();
  const cheerCount = useOutgoingMessages(member.id).filter(
    ({ status }) => status !== 'rejected',
  ).length;

  return (
    <SpringPressable
      aria-label={`Cheer ${member.displayName}`}
      onPress={() =>
        giveFeedback(outbox.sendSquadCheer({ raceId, memberId: member.id, emoji: CHEER_EMOJI }))
      }
      style={styles.cheerButton}
    >
      <Text variant="subheading">{CHEER_EMOJI}</Text>
      {cheerCount > 0 && (
        <Text variant="micro" color={colors.supporter}>
          ×{cheerCount}
        </Text>
      )}
    </SpringPressable>
  );
}

export function SquadRow(props: SquadRowProps): ReactElement {
  const units = useUnits();
  return (
    <ListRow
      title={props.member.displayName}
      subtitle={describeMemberGap(props.member, props.squad.serverTimeMs, units)}
      trailing={
        <View style={styles.buttons}>
          <PinButton {...props} />
          <CheerButton {...props} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  cheerButton: {
    width: sizes.runTouchTarget,
    height: sizes.runTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.supporter, opacities.tint),
  },
});
