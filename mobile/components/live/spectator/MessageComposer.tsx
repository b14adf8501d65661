import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useLiveClient } from '../../../hooks/live/useLiveClient';
import { clamp } from '../../../lib/math';
import { describeRemainingCount, parseMessageText } from '../../../lib/messageText';
import { colors, spacing } from '../../../theme';
import { DiscardChangesSheet, IconButton, Text } from '../../ui';
import { useSendFeedback } from '../useSendFeedback';
import { EmojiRow } from './EmojiRow';
import { NewestMessageStatus } from './SentMessages';

const INPUT_HEIGHT = 50;
const INPUT_PADDING = 11;
/** Keeps a scrolled text off the outline. */
const INPUT_MARGIN = 3;
const CHARACTERS_PER_LINE = 22;
const MAX_LINE_COUNT = 4;

interface MessageComposerProps {
  code: string;
  hasFinished: boolean;
}

export function MessageComposer({ code, hasFinished }: MessageComposerProps): ReactElement {
  const { outbox } = useLiveClient();
  const giveFeedback = useSendFeedback();
  const [typedText, setTypedText] = useState('');
  const { text, remainingCount, isSendable } = parseMessageText(typedText);
  const isTooLong = remainingCount < 0;
  const lineCount = clamp(Math.ceil(typedText.length / CHARACTERS_PER_LINE), 1, MAX_LINE_COUNT);

  function editRejectedText(rejectedId: string, rejectedText: string): void {
    setTypedText(rejectedText);
    outbox.removeMessages(({ id }) => id === rejectedId);
  }

  function sendText(): void {
    if (!isSendable) return;
    const isQueued = outbox.sendText({ code, text });
    giveFeedback(isQueued);
    if (isQueued) setTypedText('');
  }

  return (
    <>
      <NewestMessageStatus
        code={code}
        hasFinished={hasFinished}
        onEdit={text === '' ? editRejectedText : undefined}
      />
      <EmojiRow onSelect={(emoji) => giveFeedback(outbox.sendReaction({ code, emoji }))} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextInput
            mode="outlined"
            aria-label="Message"
            placeholder={hasFinished ? 'Send your congrats' : 'Read aloud in their ear'}
            value={typedText}
            error={isTooLong}
            dense
            multiline
            numberOfLines={lineCount}
            returnKeyType="send"
            submitBehavior="submit"
            keyboardAppearance="dark"
            outlineColor={colors.border}
            outlineStyle={styles.outline}
            contentStyle={styles.inputContent}
            style={styles.input}
            onChangeText={setTypedText}
            onSubmitEditing={sendText}
          />
          <Text
            variant="caption"
            aria-label={describeRemainingCount(remainingCount)}
            color={isTooLong ? colors.error : undefined}
            style={styles.counter}
          >
            {remainingCount}
          </Text>
        </View>
        <IconButton
          icon="arrow-up"
          label="Send message"
          variant="primary"
          size={INPUT_HEIGHT}
          isDisabled={!isSendable}
          onPress={sendText}
        />
      </View>
      <DiscardChangesSheet hasChanges={text !== ''} message="Your message hasn’t been sent." />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1, justifyContent: 'center' },
  input: { backgroundColor: colors.surface },
  inputContent: {
    minHeight: INPUT_HEIGHT - 2 * INPUT_MARGIN,
    marginVertical: INPUT_MARGIN,
    marginRight: spacing.xxl,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
  },
  outline: { borderRadius: INPUT_HEIGHT / 2 },
  counter: { position: 'absolute', right: spacing.lg, pointerEvents: 'none' },
});
