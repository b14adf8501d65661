import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpectatorMessage } from '../../api/types.gen';
import { useUnits } from '../../hooks/data/useAccount';
import { useRunMessages } from '../../hooks/data/useShares';
import { formatCount, formatCourseMark, formatTimeOfDay } from '../../lib/format';
import { colors, spacing } from '../../theme';
import { ListRow, SectionHeader, Text, useExpandableList } from '../ui';
import { formatCheers } from '../live/cheers';

const COLLAPSED_MESSAGE_COUNT = 4;
const MAX_NAMED_SENDER_COUNT = 3;

function formatSenders(reactions: SpectatorMessage[]): string {
  const names = [...new Set(reactions.map(({ senderName }) => senderName))];
  const otherCount = names.length - MAX_NAMED_SENDER_COUNT;
  const suffix = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return `From ${names.slice(0, MAX_NAMED_SENDER_COUNT).join(', ')}${suffix}`;
}

function MessageRow({ message }: { message: SpectatorMessage }): ReactElement {
  const units = useUnits();
  const { senderName, text, pinnedDistM, createdAt } = message;
  return (
    <View accessible style={styles.message}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" color={colors.supporter} numberOfLines={1} style={styles.name}>
          {senderName}
        </Text>
        <Text variant="caption">
          {pinnedDistM === null ? formatTimeOfDay(createdAt) : formatCourseMark(pinnedDistM, units)}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

/** Everything that supporters sent during a run. Renders nothing for a run without messages. */
export function RunMessages({ runId }: { runId: string }): ReactElement | null {
  const { data: messages = [] } = useRunMessages(runId);
  const texts = messages.filter(({ text }) => text !== null);
  const reactions = messages.filter(({ text }) => text === null);
  const cheers = formatCheers(reactions);
  const { visibleItems, toggleAction } = useExpandableList(
    texts,
    COLLAPSED_MESSAGE_COUNT,
    'messages',
  );
  if (messages.length === 0) return null;

  return (
    <View>
      <SectionHeader title="From your crew" action={toggleAction} />
      {cheers && <ListRow title={cheers} subtitle={formatSenders(reactions)} />}
      {visibleItems.map((message) => (
        <MessageRow key={message.id} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1 },
});
