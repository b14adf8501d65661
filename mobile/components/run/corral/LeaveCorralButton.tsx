import { useState, type ReactElement } from 'react';
import { useRunController } from '../../../hooks/run/useRun';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { ConfirmSheet, DiscButton } from '../../ui';

/** Asks first, also for Android's back, because a pocketed phone must still start at the line. */
export function LeaveCorralButton(): ReactElement {
  const { leaveCorral } = useRunController();
  const [isConfirming, setIsConfirming] = useState(false);
  const openSheet = (): void => setIsConfirming(true);
  useHardwareBack(openSheet, !isConfirming);

  return (
    <>
      <DiscButton icon="close" label="Leave the corral" onPress={openSheet} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Leave the corral?"
        message="Your race won’t start until you come back here. Your goal and bib are kept."
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={() => void leaveCorral()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
