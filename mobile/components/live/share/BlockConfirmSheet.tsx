import type { ReactElement } from 'react';
import type { Supporter } from '../../../api/types.gen';
import { useLiveClient } from '../../../hooks/live/useLiveClient';
import { ConfirmSheet, showToast } from '../../ui';

interface BlockConfirmSheetProps {
  supporter: Supporter;
  isOpen: boolean;
  onClose: () => void;
}

export function BlockConfirmSheet({
  supporter,
  ...sheetProps
}: BlockConfirmSheetProps): ReactElement {
  const { runner } = useLiveClient();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Block ${supporter.displayName}?`}
      message="They won’t see your runs or reach you with messages, and they aren’t told. You can undo this in the You tab."
      confirmLabel="Block"
      onConfirm={() => {
        void runner.blockSupporter(supporter);
        showToast(`${supporter.displayName} is blocked`);
        sheetProps.onClose();
      }}
    />
  );
}
