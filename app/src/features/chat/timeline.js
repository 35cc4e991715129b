import { KIND_MESSAGE, STATE_SENT } from '@amikina/rules/chat';
import { MINUTE_MS } from '@amikina/rules/durations';
import { isSameDay } from 'date-fns/isSameDay';

export const STATE_READ = 'read';
export const ROW_GROUP_HEADER = 'groupHeader';
export const ROW_NOTICE = 'notice';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** True when `messages` holds the outbox `entry`, whose ack was then lost or is still on its way. */
export const isEntrySent = (entry, messages, ownId) =>
  messages.some(
    message =>
      message.clientId === entry.clientId && message.senderId === ownId,
  );

const toUnsentMessage = (entry, senderId) => ({
  ...entry,
  kind: KIND_MESSAGE,
  senderId,
  photo: entry.localPhoto,
});

const isSameGroup = (message, nextMessage) =>
  [message, nextMessage].every(item => item?.kind === KIND_MESSAGE) &&
  message.senderId === nextMessage.senderId &&
  isSameDay(message.createdAt, nextMessage.createdAt) &&
  Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt) <
    MAX_GROUP_GAP_MS;

// An unsent message may have been written before the sent one above it.
const startsDay = (previous, message) =>
  !previous ||
  (message.createdAt > previous.createdAt &&
    !isSameDay(previous.createdAt, message.createdAt));

const getRowType = message => {
  if (message.kind !== KIND_MESSAGE) {
    return ROW_NOTICE;
  }
  if (message.meetSuggestion) {
    return 'meeting';
  }
  return message.photo ? 'photo' : 'text';
};

/**
 * Builds the list rows for the sent messages and, after them, the outbox
 * entries. A group's header is a row of its own, so that a message keeps its
 * height, and with it its position, when older messages load above it.
 */
export const buildTimeline = ({
  messages,
  entries,
  ownId,
  peerReadSeq,
  firstUnreadSeq,
  hasOlderMessages,
}) => {
  const timeline = [
    ...messages.filter(
      message => message.kind === KIND_MESSAGE || !message.isRemoved,
    ),
    ...entries
      .filter(entry => !isEntrySent(entry, messages, ownId))
      .map(entry => toUnsentMessage(entry, ownId)),
  ];

  const getDeliveryState = message => {
    if (message.senderId !== ownId) {
      return null;
    }
    return message.seq <= peerReadSeq ? STATE_READ : message.state;
  };

  // A group shares the status line of its last message. Each unsent message has its own.
  const sharesNextStatus = (message, next) =>
    message.state === STATE_SENT &&
    getDeliveryState(message) === getDeliveryState(next);

  return timeline.flatMap((message, index) => {
    const previous = timeline[index - 1];
    const next = timeline[index + 1];
    const isOwn = message.senderId === ownId;
    const isFirstUnread = message.seq === firstUnreadSeq;
    const endsGroup =
      !isSameGroup(message, next) || next.seq === firstUnreadSeq;
    const startsGroup =
      isFirstUnread ||
      (previous ? !isSameGroup(previous, message) : !hasOlderMessages);
    // The client id keeps a row's identity when its entry becomes a message.
    const key = (isOwn && message.clientId) || message.id;

    const messageRow = {
      key,
      type: getRowType(message),
      message,
      isOwn,
      startsGroup,
      hasStatus: endsGroup || !sharesNextStatus(message, next),
      deliveryState: getDeliveryState(message),
    };
    if (!startsGroup) {
      return [messageRow];
    }
    const headerRow = {
      key: `header:${key}`,
      type: ROW_GROUP_HEADER,
      message,
      isOwn,
      isFirstUnread,
      startsDay: startsDay(previous, message),
    };
    return [headerRow, messageRow];
  });
};
