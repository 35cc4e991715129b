import { listMessages } from '../../../services/chatApi';

const MAX_RELOADED_PAGES = 4;

/** Returns both lists as one in seq order, keeping the higher version of each message. */
export const mergeMessages = (messages, incomingMessages) => {
  const messagesBySeq = new Map(
    messages.map(message => [message.seq, message]),
  );
  for (const message of incomingMessages) {
    if (message.version > (messagesBySeq.get(message.seq)?.version ?? 0)) {
      messagesBySeq.set(message.seq, message);
    }
  }
  return [...messagesBySeq.values()].sort(
    (first, second) => first.seq - second.seq,
  );
};

const toSyncedState = conversation => ({
  conversation,
  syncedSeq: conversation.lastSeq,
  fetchedSeq: conversation.lastSeq,
});

/** Loads the newest pages, back to the first unread message and to `oldestShownSeq`. */
const reloadThread = async (
  client,
  conversationId,
  oldestShownSeq = Infinity,
) => {
  const pages = [await listMessages(client, conversationId)];
  const { conversation } = pages[0];
  const firstUnreadSeq =
    conversation.unreadCount > 0 ? conversation.readSeq + 1 : Infinity;
  const needsOlderPage = ({ items, nextCursor }) =>
    nextCursor && items.at(-1).seq > Math.min(oldestShownSeq, firstUnreadSeq);

  while (pages.length < MAX_RELOADED_PAGES && needsOlderPage(pages.at(-1))) {
    const cursor = pages.at(-1).nextCursor;
    pages.push(await listMessages(client, conversationId, { cursor }));
  }
  return {
    ...toSyncedState(conversation),
    messages: pages.flatMap(page => page.items).reverse(),
    olderCursor: pages.at(-1).nextCursor,
  };
};

const listMembers = conversation => [...conversation.memberIds].sort().join();

/**
 * Returns the thread's new state. It catches up from `syncedSeq` where that is
 * enough, and reloads a thread from the disk cache (whose photo URLs expire),
 * after a gap of more than one page, or when a block or deletion may have
 * changed whose messages she can read.
 */
export const fetchThread = async (client, conversationId, thread) => {
  if (thread.fetchedSeq === null) {
    return reloadThread(client, conversationId);
  }
  const { items, changedItems, nextCursor, conversation } = await listMessages(
    client,
    conversationId,
    { afterSeq: thread.syncedSeq },
  );
  if (
    nextCursor ||
    listMembers(conversation) !== listMembers(thread.conversation)
  ) {
    return reloadThread(client, conversationId, thread.messages[0]?.seq);
  }
  return {
    ...toSyncedState(conversation),
    messages: mergeMessages(thread.messages, [
      ...items,
      ...changedItems.filter(message => message.seq >= thread.messages[0]?.seq),
    ]),
  };
};
