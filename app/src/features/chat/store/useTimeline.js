import { isUnreadFor } from '@amikina/rules/chat';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../../store/sessionContext';
import { buildTimeline, isEntrySent } from '../timeline';
import { useOutbox, useOutboxEntries } from './sessionOutbox';

/**
 * The seq of the first message that she missed. It stays when the message is
 * marked as read, and a message that arrives while she is looking does not move it.
 */
const useFirstUnreadSeq = ({ conversation, messages, fetchedSeq }, ownId) => {
  const [seqAtOpening] = useState(messages.at(-1)?.seq ?? 0);
  const [firstUnreadSeq, setFirstUnreadSeq] = useState(0);
  const firstUnread = messages.find(
    message =>
      message.seq > conversation?.readSeq &&
      message.seq <= Math.max(seqAtOpening, fetchedSeq ?? 0) &&
      isUnreadFor(message, ownId),
  );
  if (firstUnread?.seq > firstUnreadSeq) {
    setFirstUnreadSeq(firstUnread.seq);
  }
  return firstUnreadSeq;
};

/** The rows of the message list: `thread` joined with the conversation's outbox entries. */
export const useTimeline = (thread, { id, peerReadSeq }) => {
  const { messages } = thread;
  const hasOlderMessages = thread.olderCursor !== null;
  const { accountId: ownId } = useSession();
  const entries = useOutboxEntries(id);
  const firstUnreadSeq = useFirstUnreadSeq(thread, ownId);
  const { removeEntry } = useOutbox();

  // An entry whose ack was lost can expire although the server has its message.
  useEffect(() => {
    entries
      .filter(entry => isEntrySent(entry, messages, ownId))
      .forEach(entry => removeEntry(entry.clientId));
  }, [entries, messages, ownId, removeEntry]);

  return useMemo(
    () =>
      buildTimeline({
        messages,
        entries,
        ownId,
        peerReadSeq,
        firstUnreadSeq,
        hasOlderMessages,
      }),
    [messages, entries, ownId, peerReadSeq, firstUnreadSeq, hasOlderMessages],
  );
};
