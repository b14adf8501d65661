import { useState, type ReactElement } from 'react';
import type { Course, LiveSnapshot } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { useLiveClient } from '../../../hooks/live/useLiveClient';
import { formatCourseMark } from '../../../lib/format';
import { describeRemainingCount, parseMessageText } from '../../../lib/messageText';
import { Banner, Button, Sheet, TextField } from '../../ui';
import { useSendFeedback } from '../useSendFeedback';
import { ActionCard } from './ActionCard';
import { getDefaultMarkM } from './courseMark';
import { CourseMarkPicker } from './CourseMarkPicker';

interface PinMessageCardProps {
  snapshot: LiveSnapshot;
  course: Course;
}

interface PinMessageFormProps extends PinMessageCardProps {
  /** Outlives the sheet, so that closing it by accident loses nothing. */
  draftText: string;
  onDraftChange: (text: string) => void;
  onPinned: () => void;
}

function PinMessageForm({
  snapshot,
  course,
  draftText,
  onDraftChange,
  onPinned,
}: PinMessageFormProps): ReactElement {
  const { outbox } = useLiveClient();
  const units = useUnits();
  const giveFeedback = useSendFeedback();
  const coveredM = snapshot.position?.distanceM ?? 0;
  const [distM, setDistM] = useState(getDefaultMarkM(coveredM, course, units));
  const [typedText, setTypedText] = useState(draftText);
  const { text, remainingCount, isSendable } = parseMessageText(typedText);
  const lengthMessage = describeRemainingCount(remainingCount);
  const isPassed = distM <= coveredM;

  function pinMessage(): void {
    const isQueued = outbox.sendText({ code: snapshot.code, text, pinnedDistM: Math.round(distM) });
    giveFeedback(isQueued);
    if (isQueued) onPinned();
  }

  return (
    <>
      <CourseMarkPicker course={course} distM={distM} onChange={setDistM} />
      {isPassed && (
        <Banner tone="caution" message="They’ve passed this point. Pick one further on." />
      )}
      <TextField
        label="Message to pin"
        placeholder="This is the hill you trained for"
        value={typedText}
        hint={lengthMessage}
        errorMessage={remainingCount < 0 ? lengthMessage : undefined}
        returnKeyType="done"
        onChangeText={(newText) => {
          setTypedText(newText);
          onDraftChange(newText);
        }}
      />
      <Button
        label={`Pin to ${formatCourseMark(distM, units).toLowerCase()}`}
        isDisabled={!isSendable || isPassed}
        onPress={pinMessage}
      />
    </>
  );
}

export function PinMessageCard(props: PinMessageCardProps): ReactElement {
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  const [draftText, setDraftText] = useState('');
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ActionCard
        icon="gift"
        title={`Pin a message to a ${units === 'mi' ? 'mile' : 'kilometer'}`}
        subtitle="It plays when they get there"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Pin a message" isOpen={isOpen} isContentDraggable={false} onClose={closeSheet}>
        <PinMessageForm
          {...props}
          draftText={draftText}
          onDraftChange={setDraftText}
          onPinned={() => {
            setDraftText('');
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
