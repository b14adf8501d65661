import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRunValue } from '../../hooks/run/useRun';
import { useSpokenText } from '../../hooks/run/useTalkBack';
import { useIsCompactWindow, useLayoutSize } from '../../hooks/useLayout';
import { colors, typography } from '../../theme';
import { Text } from '../ui';

/**
 * The coach's latest line: white while it is spoken, grey afterwards. It fills the free height of
 * its parent with whole lines, so a long line never moves the figures or slides under the controls.
 */
export function CoachCaption(): ReactElement {
  const spokenText = useSpokenText();
  const lastText = useRunValue(({ coach }) => coach.lastLine?.text);
  const [size, handleLayout] = useLayoutSize();
  const variant = useIsCompactWindow() ? 'caption' : 'body';
  const lineHeight = typography[variant].lineHeight * useWindowDimensions().fontScale;
  const lineCount = Math.floor((size?.height ?? 0) / lineHeight);
  const text = spokenText ?? lastText;

  return (
    <View testID="coach-caption" onLayout={handleLayout} style={styles.container}>
      {text && lineCount > 0 ? (
        <View style={styles.content}>
          <Text
            variant={variant}
            align="center"
            numberOfLines={lineCount}
            color={spokenText ? colors.text : colors.textSecondary}
          >
            “{text}”
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
