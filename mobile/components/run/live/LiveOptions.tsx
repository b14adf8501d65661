import type { ReactElement } from 'react';
import { useReceivedMessages } from '../../../hooks/live/useLiveRun';
import { useRunController, useRunValue } from '../../../hooks/run/useRun';
import { formatCount } from '../../../lib/format';
import { formatShareCode } from '../../../lib/shareCode';
import type { LocalShare } from '../../../services/resources/shares';
import { colors } from '../../../theme';
import { useShareLink } from '../../live/share/useShareLink';
import { ListRow, showToast } from '../../ui';

interface MessageOptionsProps {
  onSkipped: () => void;
  onBlock: () => void;
}

export function MessageOptions({ onSkipped, onBlock }: MessageOptionsProps): ReactElement {
  const { dispatchEvent } = useRunController();
  const backlogCount = useRunValue(({ coach }) => coach.supporters.messages.length) ?? 0;
  const hasSenders = useReceivedMessages().length > 0;

  function skipBacklog(): void {
    void dispatchEvent({ type: 'skipBacklog' });
    showToast(`${formatCount(backlogCount, 'message')} skipped`);
    onSkipped();
  }

  return (
    <>
      {backlogCount > 0 && (
        <ListRow
          title={`Skip ${formatCount(backlogCount, 'waiting message')}`}
          subtitle="You can read them in your summary"
          icon="play-skip-forward"
          iconColor={colors.supporter}
          trailing={null}
          onPress={skipBacklog}
        />
      )}
      {hasSenders && (
        <ListRow title="Block a sender" icon="ban" iconColor={colors.supporter} onPress={onBlock} />
      )}
    </>
  );
}

interface SharingOptionsProps {
  share: LocalShare;
  onChange: (isSharing: boolean) => void;
}

export function SharingOptions({ share, onChange }: SharingOptionsProps): ReactElement {
  const raceName = useRunValue(({ raceId, title }) => (raceId === null ? null : title));
  const shareLink = useShareLink(share, raceName ?? undefined);

  if (!share.isSharing) {
    return (
      <ListRow
        title="Share live tracking"
        subtitle="Nobody can see this run now"
        icon="radio"
        trailing={null}
        onPress={() => onChange(true)}
      />
    );
  }
  return (
    <>
      {shareLink && share.code && (
        <ListRow
          title="Send your link"
          subtitle={formatShareCode(share.code)}
          icon="share-outline"
          onPress={shareLink}
        />
      )}
      <ListRow
        title="Stop sharing"
        subtitle="Hides you from supporters and Squad"
        icon="eye-off"
        iconColor={colors.error}
        trailing={null}
        onPress={() => onChange(false)}
      />
    </>
  );
}
