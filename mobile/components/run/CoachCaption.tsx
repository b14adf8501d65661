import type { ReactElement } from 'react';
import { useRunValue } from '../../hooks/run/useRun';
import { useSpokenText } from '../../hooks/run/useTalkBack';
import { colors } from '../../theme';
import { Text } from '../ui';

/** The coach's latest line: white while it is spoken, grey afterwards. */
export function CoachCaption({ maxLineCount }: { maxLineCount?: number }): ReactElement | null {
  const spokenText = useSpokenText();
  const lastText = useRunValue(({ coach }) => coach.lastLine?.text);
  const text = spokenText ?? lastText;
  if (!text) return null;

  return (
    <Text
      align="center"
      numberOfLines={maxLineCount}
      color={spokenText ? colors.text : colors.textSecondary}
    >
      “{text}”
    </Text>
  );
}
