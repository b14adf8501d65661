import type { ReactElement } from 'react';
import { useRunController, useRunValue } from '../../../hooks/run/useRun';
import { HoldButton } from './HoldButton';

export function FinishButton(): ReactElement {
  const { dispatchEvent } = useRunController();
  const isComplete = useRunValue(({ progress }) => progress.isComplete);
  return (
    <HoldButton
      label={isComplete ? 'Hold to finish' : 'Hold to finish early'}
      icon="flag"
      onComplete={() => void dispatchEvent({ type: 'finish' })}
    />
  );
}
