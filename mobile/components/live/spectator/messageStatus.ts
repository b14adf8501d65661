import type { RejectionReason } from '../../../api/types.gen';
import { formatCourseMark, formatTimeOfDay, joinDetails } from '../../../lib/format';
import type { Units } from '../../../lib/units';
import type { OutgoingMessage } from '../../../services/live/outgoingMessage';
import { colors } from '../../../theme';
import type { IconName } from '../../ui';

const REJECTION_CAUSES: Record<RejectionReason, string> = {
  profanity: 'try kinder words',
  sharing_ended: 'sharing has ended',
  outside_course: 'that point isn’t on the course',
  too_many_messages: 'you’ve reached the limit for this run',
};

interface StatusLine {
  label: string;
  icon: IconName;
  color: string;
}

export function describeMessageStatus(
  message: OutgoingMessage,
  units: Units,
  hasFinished: boolean,
): StatusLine {
  const { status, pendingRequest, pinnedDistM, rejectionReason, spokenAt } = message;
  const pin =
    pinnedDistM !== null && `plays at ${formatCourseMark(pinnedDistM, units).toLowerCase()}`;
  const isAwaitingSpeech = status === 'delivered' || (status === 'queued' && !pendingRequest);
  if (hasFinished && isAwaitingSpeech)
    return { label: 'In their summary', icon: 'checkmark-done', color: colors.success };

  switch (status) {
    case 'queued':
      return pendingRequest
        ? { label: 'Queued on your phone', icon: 'time-outline', color: colors.textSecondary }
        : { label: joinDetails('Queued', pin), icon: 'checkmark', color: colors.textSecondary };
    case 'delivered':
      return {
        label: joinDetails('Delivered', pin),
        icon: 'checkmark-done',
        color: colors.textSecondary,
      };
    case 'spoken':
      return {
        label: spokenAt ? `Spoken at ${formatTimeOfDay(spokenAt)}` : 'Spoken',
        icon: 'volume-high',
        color: colors.success,
      };
    case 'rejected':
      return {
        label: joinDetails('Not sent', rejectionReason && REJECTION_CAUSES[rejectionReason]),
        icon: 'alert-circle',
        color: colors.error,
      };
  }
}

export type MessageGroup = [OutgoingMessage, ...OutgoingMessage[]];

/** Newest first. Each text stands alone, and consecutive cheers form one group. */
export function groupMessages(messages: OutgoingMessage[]): MessageGroup[] {
  const isGroupable = ({ emoji, status }: OutgoingMessage): boolean =>
    emoji !== null && status !== 'rejected';
  const groups: MessageGroup[] = [];
  for (const message of messages) {
    const [newestGroup] = groups;
    if (newestGroup && isGroupable(newestGroup[0]) && isGroupable(message))
      newestGroup.unshift(message);
    else groups.unshift([message]);
  }
  return groups;
}
