import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../src/database/transaction.js';
import {
  addConversationMember,
  createEventConversation,
  openDirectConversation,
  sendMessage,
} from '../../src/features/chat/actions.js';
import { createMember } from './memberFactories.js';

/** Two verified members with a direct chat: `{ lena, sofia, conversationId }`. */
export const createDirectChat = async (context, memberOptions = {}) => {
  const [lena, sofia] = await Promise.all(
    ['Lena', 'Sofia'].map(firstName =>
      createMember(context, { firstName, photoCount: 0, ...memberOptions }),
    ),
  );
  const conversationId = await openDirectConversation(
    context,
    lena.id,
    sofia.id,
  );
  return { lena, sofia, conversationId };
};

/** Returns the id of a group chat that has no event row. The first member is the host. */
export const createGroupChat = async (
  context,
  [host, ...guests],
  title = 'Sunday hike',
) => {
  const conversationId = await createEventConversation(context, {
    eventId: randomUUID(),
    hostId: host.id,
    title,
  });
  for (const guest of guests) {
    await addConversationMember(context, conversationId, guest.id);
  }
  return conversationId;
};

/** Sends `text` as `sender` and returns the message. `fields` may hold `photoId` or `clientId`. */
export const createMessage = (context, sender, conversationId, text, fields) =>
  sendMessage(
    context,
    { memberId: sender.id, sessionId: sender.sessionId },
    { clientId: randomUUID(), conversationId, text, ...fields },
  );

/** Sends "Message 1" to "Message `count`" as `sender`. */
export const createMessages = (context, sender, conversationId, count) =>
  runInTransaction(context, async transaction => {
    for (let number = 1; number <= count; number++) {
      await createMessage(
        transaction,
        sender,
        conversationId,
        `Message ${number}`,
      );
    }
  });
