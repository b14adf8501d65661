import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../../hooks/data/useAccount';
import { useLiveClient, useOutgoingMessages } from '../../../hooks/live/useLiveClient';
import type { OutgoingMessage } from '../../../services/live/outgoingMessage';
import { colors, iconSizes, spacing } from '../../../theme';
import { useExpandableList } from '../../race/detail/useExpandableList';
import { Button, Icon, IconButton, SectionHeader, Text } from '../../ui';
import { formatCheers } from '../cheers';
import { describeMessageStatus, groupMessages, type MessageGroup } from './messageStatus';

const COLLAPSED_GROUP_COUNT = 3;

function MessageStatus({ message }: { message: OutgoingMessage }): ReactElement {
  const { label, icon, color } = describeMessageStatus(message, useUnits());
  return (
    <View style={styles.status}>
      <Icon name={icon} size={iconSizes.sm} color={color} />
      <Text variant="caption" color={color} style={styles.statusLabel}>
        {label}
      </Text>
    </View>
  );
}

function GroupRow({ group }: { group: MessageGroup }): ReactElement {
  const { outbox } = useLiveClient();
  const [message] = group;
  return (
    <View style={styles.row}>
      <View accessible style={styles.fill}>
        <Text selectable>{message.text ?? formatCheers(group)}</Text>
        <MessageStatus message={message} />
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

export function SentMessages({ code }: { code: string }): ReactElement | null {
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
        <GroupRow key={group[0].id} group={group} />
      ))}
    </View>
  );
}

interface NewestMessageStatusProps {
  code: string;
  /** Offered for a rejected text. */
  onEdit?: (id: string, text: string) => void;
}

/** One line beside the message box, where the list is often scrolled out of view. */
export function NewestMessageStatus({
  code,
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
        <MessageStatus message={group[0]} />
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
