import type { SupporterEvent } from './events';
import type { SupporterMessage, Supporters } from './state';

/** Over six hours of reading. A message beyond this is shown but not spoken. */
const MAX_QUEUED_MESSAGE_COUNT = 500;
const MAX_HANDLED_ID_COUNT = 100;
const MAX_SENDER_COUNT = 200;

export function markMessagesHandled(
  supporters: Supporters,
  handledMessages: readonly SupporterMessage[],
): Supporters {
  const ids = new Set(handledMessages.map(({ id }) => id));
  return {
    ...supporters,
    messages: supporters.messages.filter(({ id }) => !ids.has(id)),
    pinnedMessages: supporters.pinnedMessages.filter(({ id }) => !ids.has(id)),
    handledMessageIds: [...supporters.handledMessageIds, ...ids].slice(-MAX_HANDLED_ID_COUNT),
  };
}

function addMessage(supporters: Supporters, received: SupporterMessage): Supporters {
  const { id, senderId, senderName, text, pinnedDistM = null } = received;
  const { messages, pinnedMessages } = supporters;
  const waitingMessages = [...messages, ...pinnedMessages];
  const isRefused =
    waitingMessages.length >= MAX_QUEUED_MESSAGE_COUNT ||
    supporters.blockedSenderIds.includes(senderId) ||
    supporters.handledMessageIds.includes(id) ||
    waitingMessages.some((waiting) => waiting.id === id);
  if (isRefused) return supporters;

  const message = { id, senderId, senderName, text, pinnedDistM };
  if (pinnedDistM === null) return { ...supporters, messages: [...messages, message] };
  return {
    ...supporters,
    pinnedMessages: [...pinnedMessages, message].sort(
      (a, b) => (a.pinnedDistM ?? 0) - (b.pinnedDistM ?? 0),
    ),
  };
}

function addReaction(supporters: Supporters, senderId: string, senderName: string): Supporters {
  if (supporters.blockedSenderIds.includes(senderId)) return supporters;
  const previous = supporters.reactions.find((reaction) => reaction.senderId === senderId);
  const reactions = [
    ...supporters.reactions.filter((reaction) => reaction !== previous),
    { senderId, senderName, count: (previous?.count ?? 0) + 1 },
  ];
  return { ...supporters, reactions: reactions.slice(-MAX_SENDER_COUNT) };
}

function removeBlocked(supporters: Supporters): Supporters {
  const isAllowed = ({ senderId }: { senderId: string }): boolean =>
    !supporters.blockedSenderIds.includes(senderId);
  return {
    ...supporters,
    messages: supporters.messages.filter(isAllowed),
    pinnedMessages: supporters.pinnedMessages.filter(isAllowed),
    reactions: supporters.reactions.filter(isAllowed),
    spots: supporters.spots.filter(isAllowed),
  };
}

export function reduceSupporters(supporters: Supporters, event: SupporterEvent): Supporters {
  switch (event.type) {
    case 'message':
      return addMessage(supporters, event.message);
    case 'reaction':
      return addReaction(supporters, event.senderId, event.senderName);
    case 'supporterSpots': {
      const spots = event.spots
        .slice(0, MAX_SENDER_COUNT)
        .map(({ senderId, senderName, distM }) => ({ senderId, senderName, distM }))
        .sort((a, b) => a.distM - b.distM);
      return removeBlocked({ ...supporters, spots });
    }
    case 'skipBacklog':
      return markMessagesHandled(supporters, supporters.messages);
    case 'blockSender': {
      const blockedSenderIds = [...supporters.blockedSenderIds, event.senderId];
      return removeBlocked({
        ...supporters,
        blockedSenderIds: blockedSenderIds.slice(-MAX_SENDER_COUNT),
      });
    }
  }
}
