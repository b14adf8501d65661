import { getSum } from '../../../lib/math';
import type { Candidate, Situation } from '../situation';
import { spellCount } from '../speech/numbers';
import { hasSpeakableWords } from '../speech/plainText';
import { spellDistance } from '../speech/quantities';
import { formatSentence } from '../speech/sentences';
import { markMessagesHandled } from '../supporters';

const MESSAGE_INTERVAL_MS = 45_000;
export const SUPPORTER_NOTICE_DISTANCE_M = 400;

function getSpokenName({ senderName }: { senderName: string }): string {
  return hasSpeakableWords(senderName) ? senderName : 'a supporter';
}

/** A pinned message belongs to its place, so it goes ahead of the queue. */
export function proposeMessage({ coach, progress }: Situation): Candidate | null {
  const { supporters } = coach;
  const pinnedMessage = supporters.pinnedMessages[0];
  const isPinReached =
    progress.state !== 'corral' &&
    (pinnedMessage?.pinnedDistM ?? Infinity) <= progress.courseDistanceM;
  const message = isPinReached ? pinnedMessage : supporters.messages[0];
  if (!message) return null;
  const name = getSpokenName(message);
  return {
    kind: 'message',
    fact: hasSpeakableWords(message.text)
      ? `From ${name}: ${message.text}`
      : `A cheer from ${name}.`,
    cooldownMs: MESSAGE_INTERVAL_MS,
    messageId: message.id,
    stateUpdate: { supporters: markMessagesHandled(supporters, [message]) },
  };
}

export function proposeReaction({ coach }: Situation): Candidate | null {
  const { reactions } = coach.supporters;
  const firstReaction = reactions[0];
  if (!firstReaction) return null;
  const cheerCount = getSum(reactions.map(({ count }) => count));
  return {
    kind: 'reaction',
    fact:
      cheerCount === 1
        ? `A cheer from ${getSpokenName(firstReaction)}.`
        : formatSentence(`${spellCount(cheerCount, 'cheer')} from your crew`),
    remarkKey: 'reaction',
    stateUpdate: { supporters: { ...coach.supporters, reactions: [] } },
  };
}

export function proposeSupporter({ coach, progress, units }: Situation): Candidate | null {
  if (coach.supporters.spots.length === 0) return null;
  const positionM = progress.courseDistanceM;
  const coveredDistM = Math.max(positionM, coach.announcedDistM.supporter ?? 0);
  const spots = coach.supporters.spots.filter(
    ({ distM }) => distM > coveredDistM && distM - SUPPORTER_NOTICE_DISTANCE_M <= positionM,
  );
  const firstSpot = spots[0];
  if (!firstSpot) return null;
  const companions = spots.length > 1 ? ` and ${spellCount(spots.length - 1, 'other')}` : '';
  const distance = spellDistance(firstSpot.distM - positionM, units);
  return {
    kind: 'supporter',
    fact: `Look for ${getSpokenName(firstSpot)}${companions} in ${distance}.`,
    remarkKey: 'supporter',
    announcedDistM: spots.at(-1)?.distM,
  };
}
