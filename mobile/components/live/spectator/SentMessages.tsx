import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../../hooks/data/useAccount';
import { useLiveClient, useOutgoingMessages } from '../../../hooks/live/useLiveClient';
import { colors, iconSizes, spacing } from '../../../theme';
import { Button, Icon, IconButton, SectionHeader, Text, useExpandableList } from '../../ui';
import { formatCheers } from '../cheers';
import { describeMessageStatus, groupMessages, type MessageGroup } from './messageStatus';

const COLLAPSED_GROUP_COUNT = 3;

interface GroupProps {
  group: MessageGroup;
  hasFinished: boolean;
}

function GroupStatus({ group, hasFinished }: GroupProps): ReactElement {
  const { label, icon, color } = describeMessageStatus(group[0], useUnits(), hasFinished);
  return (
    <View style={styles.status}>
      <Icon name={icon} size={iconSizes.sm} color={color} />
      <Text variant="caption" color={color} style={styles.statusLabel}>
        {label}
      </Text>
    </View>
  );
}

function GroupRow({ group, hasFinished }: GroupProps): ReactElement {
  const { outbox } = useLiveClient();
  const [message] = group;
  return (
    <View style={styles.row}>
      <View accessible style={styles.fill}>
        <Text selectable>{message.text ?? formatCheers(group)}</Text>
        <GroupStatus group={group} hasFinished={hasFinished} />
      </View>
      {message.status === 'rejected' && (
        <IconButton
          icon="close"
          label="Dismiss message"
          variant="plain"
          color={colors.textSecondary}
          onPress={() => outbox.removeMessages(({ id }) => id === message.id)}
        />
      )}
    </View>
  );
}

interface SentMessagesProps {
  code: string;
  hasFinished: boolean;
}

export function SentMessages({ code, hasFinished }: SentMessagesProps): ReactElement | null {
  const groups = groupMessages(useOutgoingMessages(code));
  const { visibleItems, toggleAction } = useExpandableList(
    groups,
    COLLAPSED_GROUP_COUNT,
    'messages',
  );
  if (groups.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Your messages" action={toggleAction} />
      {visibleItems.map((group) => (
        <GroupRow key={group[0].id} group={group} hasFinished={hasFinished} />
      ))}
    </View>
  );
}

interface NewestMessageStatusProps extends SentMessagesProps {
  /** Offered for a rejected text. */
  onEdit?: (id: string, text: string) => void;
}

/** One line beside the message box, where the list is often scrolled out of view. */
export function NewestMessageStatus({
  code,
  hasFinished,
  onEdit,
}: NewestMessageStatusProps): ReactElement | null {
  const [group] = groupMessages(useOutgoingMessages(code));
  if (!group) return null;
  const { id, text, status } = group[0];
  return (
    <View style={styles.status}>
      <View accessible role="status" aria-live="polite" style={[styles.status, styles.fill]}>
        <Text variant="captionStrong" numberOfLines={1} style={styles.fill}>
          {text ?? formatCheers(group)}
        </Text>
        <GroupStatus group={group} hasFinished={hasFinished} />
      </View>
      {status === 'rejected' && text !== null && onEdit && (
        <Button label="Edit" variant="link" onPress={() => onEdit(id, text)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  fill: { flex: 1 },
  statusLabel: { flexShrink: 1 },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
