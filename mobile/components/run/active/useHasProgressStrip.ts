import { useWindowDimensions } from 'react-native';

import { useReceivedMessages } from '../../../hooks/live/useLiveRun';
import { useRunPhase, useRunValue } from '../../../hooks/run/useRun';
import { useIsCompactWindow, useScreenInsets } from '../../../hooks/useLayout';

/** The height between the screen insets that holds both the strip and the messages. */
const MIN_HEIGHT_WITH_MESSAGES = 750;

/** The progress strip is hidden when messages, a goal offer or a button need its space. */
export function useHasProgressStrip(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useScreenInsets();
  const isCompact = useIsCompactWindow();
  const hasMessages = useReceivedMessages().length > 0;
  const isPaused = useRunPhase() === 'paused';
  const hasGoalOffer = useRunValue(({ coach }) => Boolean(coach.goalOffer));
  const hasMarkerButton = useRunValue(({ progress }) => progress.canCorrectDistance);

  if (!hasMessages) return !(isCompact && (isPaused || hasGoalOffer));
  const hasExtraControl = isPaused || hasGoalOffer || hasMarkerButton;
  return !hasExtraControl && height - top - bottom >= MIN_HEIGHT_WITH_MESSAGES;
}
