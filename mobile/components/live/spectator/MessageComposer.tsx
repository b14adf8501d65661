import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useLiveClient } from '../../../hooks/live/useLiveClient';
import { describeRemainingCount, parseMessageText } from '../../../lib/messageText';
import { colors, radii, spacing } from '../../../theme';
import { DiscardChangesSheet, IconButton, Text } from '../../ui';
import { useSendFeedback } from '../useSendFeedback';
import { EmojiRow } from './EmojiRow';
import { NewestMessageStatus } from './SentMessages';

const INPUT_HEIGHT = 50;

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
            placeholder={hasFinished ? 'Shown in their summary' : 'Read aloud in their ear'}
            value={typedText}
            error={isTooLong}
            returnKeyType="send"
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { flex: 1, justifyContent: 'center' },
  input: { height: INPUT_HEIGHT, backgroundColor: colors.surface },
  inputContent: { marginRight: spacing.xxl },
  outline: { borderRadius: radii.pill },
  counter: { position: 'absolute', right: spacing.lg, pointerEvents: 'none' },
});
