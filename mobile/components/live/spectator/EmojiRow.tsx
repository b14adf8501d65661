import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheerEmoji } from '../../../api/types.gen';
import { zCheerEmoji } from '../../../api/zod.gen';
import { colors, radii } from '../../../theme';
import { SpringPressable, Text } from '../../ui';

const BUTTON_SIZE = 48;

const EMOJI_NAMES: Record<CheerEmoji, string> = {
  '👏': 'applause',
  '🔥': 'fire',
  '💪': 'strength',
  '🎉': 'confetti',
  '💜': 'love',
  '🔔': 'cowbell',
};

export function EmojiRow({ onSelect }: { onSelect: (emoji: CheerEmoji) => void }): ReactElement {
  return (
    <View style={styles.row}>
      {zCheerEmoji.options.map((emoji) => (
        <SpringPressable
          key={emoji}
          aria-label={`Send ${EMOJI_NAMES[emoji]}`}
          onPress={() => onSelect(emoji)}
          style={styles.button}
        >
          <Text variant="subheading">{emoji}</Text>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
