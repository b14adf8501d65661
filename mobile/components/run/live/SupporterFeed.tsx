import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReceivedMessages } from '../../../hooks/live/useLiveRun';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { colors, spacing } from '../../../theme';
import { formatCheers } from '../../live/cheers';
import { Text } from '../../ui';

const SHOWN_TEXT_COUNT = 3;
/** The newest text gets the lines that the older ones leave. */
const TEXT_LINE_COUNTS = { compact: 3, regular: 4 } as const;

interface FeedLineProps {
  name: string;
  text: string | null;
  isNewest?: boolean;
  maxLineCount?: number;
}

function FeedLine({ name, text, isNewest = false, maxLineCount = 1 }: FeedLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text variant="bodyStrong" color={colors.supporter} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text
        color={isNewest ? colors.text : colors.textSecondary}
        numberOfLines={maxLineCount}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

/** The last three texts, newest first, and every cheer on one line. */
export function SupporterFeed(): ReactElement | null {
  const messages = useReceivedMessages();
  const lineCount = TEXT_LINE_COUNTS[useIsCompactWindow() ? 'compact' : 'regular'];
  if (messages.length === 0) return null;
  const texts = messages.filter(({ text }) => text !== null).slice(-SHOWN_TEXT_COUNT);
  const [newestText, ...olderTexts] = texts.reverse();
  const cheers = formatCheers(messages);

  return (
    <View role="log" aria-label="Messages from supporters" style={styles.feed}>
      {newestText && (
        <FeedLine
          name={newestText.senderName}
          text={newestText.text}
          isNewest
          maxLineCount={lineCount - olderTexts.length}
        />
      )}
      {olderTexts.map(({ id, senderName, text }) => (
        <FeedLine key={id} name={senderName} text={text} />
      ))}
      {cheers && <FeedLine name="Your crew" text={cheers} />}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  name: { maxWidth: '35%' },
  text: { flex: 1 },
});
