import type { ReactElement } from 'react';
import { useSaveShare } from '../../../hooks/data/useShares';
import { colors } from '../../../theme';
import { Button, Sheet, Text } from '../../ui';

export const SQUAD_DESCRIPTION =
  'Runners in this race who join Squad see each other’s name and place on the course, and can cheer each other on. They never see your code.';

interface SquadQuestionSheetProps {
  raceId: string | null;
  isOpen: boolean;
  onClose: () => void;
}

/** Both answers look alike, so that neither is suggested. */
export function SquadQuestionSheet({
  raceId,
  isOpen,
  onClose,
}: SquadQuestionSheetProps): ReactElement {
  const saveShare = useSaveShare();

  function saveAnswer(isInSquad: boolean): void {
    saveShare({ raceId, isSharing: true, isInSquad });
    onClose();
  }

  return (
    <Sheet title="Appear in Squad too?" isOpen={isOpen} onClose={onClose}>
      <Text color={colors.textSecondary}>{SQUAD_DESCRIPTION}</Text>
      <Button
        label="Yes, join Squad"
        icon="people"
        variant="secondary"
        onPress={() => saveAnswer(true)}
      />
      <Button
        label="No, only my supporters"
        icon="lock-closed"
        variant="secondary"
        onPress={() => saveAnswer(false)}
      />
    </Sheet>
  );
}
