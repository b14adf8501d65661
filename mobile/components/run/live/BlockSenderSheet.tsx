import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Supporter } from '../../../api/types.gen';
import { useReceivedMessages } from '../../../hooks/live/useLiveRun';
import { PersonAvatar } from '../../live/PersonAvatar';
import { BlockConfirmSheet } from '../../live/share/BlockConfirmSheet';
import { ListRow, Sheet } from '../../ui';

/** The most recent sender comes first, with the last thing that they sent. */
function SenderList({ onSelect }: { onSelect: (sender: Supporter) => void }): ReactElement {
  // Frozen while the sheet is open, so that a new message cannot move a row under the thumb.
  const [messages] = useState(useReceivedMessages());
  const newestBySenderId = new Map(messages.map((message) => [message.senderId, message]));
  const newestMessages = messages.filter(
    (message) => newestBySenderId.get(message.senderId) === message,
  );

  return (
    <View>
      {newestMessages.reverse().map(({ senderId, senderName, text, emoji }) => (
        <ListRow
          key={senderId}
          title={senderName}
          subtitle={text ?? emoji ?? undefined}
          accessibilityLabel={`Block ${senderName}`}
          leading={<PersonAvatar name={senderName} />}
          onPress={() => onSelect({ id: senderId, displayName: senderName })}
        />
      ))}
    </View>
  );
}

interface BlockSenderSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function BlockSenderSheet({ isOpen, onClose }: BlockSenderSheetProps): ReactElement {
  const [sender, setSender] = useState<Supporter>();
  const [isConfirming, setIsConfirming] = useState(false);

  function selectSender(selectedSender: Supporter): void {
    setSender(selectedSender);
    setIsConfirming(true);
    onClose();
  }

  return (
    <>
      <Sheet title="Block a sender" isOpen={isOpen} onClose={onClose}>
        <SenderList onSelect={selectSender} />
      </Sheet>
      {sender && (
        <BlockConfirmSheet
          supporter={sender}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
