import type { ReactElement } from 'react';
import type { LiveSnapshot } from '../../api/types.gen';
import { useLiveClient } from '../../hooks/live/useLiveClient';
import { ConfirmSheet } from '../ui';

interface UnfollowSheetProps {
  snapshot: LiveSnapshot;
  isOpen: boolean;
  onClose: () => void;
  onUnfollowed?: () => void;
}

export function UnfollowSheet({
  snapshot,
  onUnfollowed,
  ...sheetProps
}: UnfollowSheetProps): ReactElement {
  const { spectator } = useLiveClient();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Unfollow ${snapshot.runnerName}?`}
      message="You’ll need their code or link to follow them again."
      confirmLabel="Unfollow"
      onConfirm={() => {
        sheetProps.onClose();
        onUnfollowed?.();
        spectator.unfollowRunner(snapshot.code);
      }}
    />
  );
}
