import { KIND_MESSAGE } from '@amikina/rules/chat';
import { BLOCKED } from '@amikina/rules/refusals';
import {
  canOpenConversation,
  canWriteInConversation,
  selectPeerId,
} from '../../access/conversations.js';
import { ACCESS_VERIFIED, loadViewer } from '../../access/viewer.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { runInTransaction } from '../../database/transaction.js';
import { createNotFoundRefusal, Refusal } from '../../Refusal.js';
import { attachPhotos } from '../photos/actions.js';
import { createDraft } from './appendMessages.js';
import { pushMessage } from './messagePush.js';
import { MESSAGE_COLUMNS, presentMessage } from './messageReplies.js';
import { selectSentMessage } from './messageQueries.js';
import { storeDraft } from './storeDraft.js';

const fetchSentMessages = definePreparedQuery('sent_message', (db, param) =>
  selectSentMessage(
    db,
    param('senderId', 'uuid'),
    param('clientId', 'uuid'),
  ).select(MESSAGE_COLUMNS),
);

/** Returns the message that `senderId` already sent with `clientId`, or undefined. */
export const findSentMessage = async (context, senderId, clientId) => {
  const [row] = await fetchSentMessages(context, { senderId, clientId });
  return row && presentMessage(context, row);
};

const fetchWriteAccess = definePreparedQuery('write_access', (db, param) => {
  const memberId = param('memberId', 'uuid');
  return db
    .selectFrom('conversations')
    .select([
      'id',
      'type',
      selectPeerId(memberId).as('peerId'),
      canWriteInConversation(memberId).as('canWrite'),
    ])
    .where('id', '=', param('conversationId', 'uuid'))
    .where(canOpenConversation(memberId));
});

/** Returns `{ id, type, peerId }`, or throws `not_found` or `blocked`. */
export const getWritableConversation = async (
  context,
  memberId,
  conversationId,
) => {
  const [row] = await fetchWriteAccess(context, { memberId, conversationId });
  if (!row) {
    throw createNotFoundRefusal();
  }
  const { canWrite, ...conversation } = row;
  if (!canWrite) {
    throw new Refusal(BLOCKED);
  }
  return conversation;
};

const storeMessage = async (context, session, input, photo = null) => {
  const { clientId, conversationId, text = '', meetSuggestion = null } = input;
  const draft = createDraft(context, {
    kind: KIND_MESSAGE,
    senderId: session.memberId,
    sessionId: session.sessionId,
    socketId: session.socketId,
    clientId,
    conversationId,
    text,
    photo,
    meetSuggestion,
  });
  const delivery = await storeDraft(context, draft);
  if (!delivery) {
    // The statement does not say which condition failed; these calls do.
    await loadViewer(context, session, ACCESS_VERIFIED);
    await getWritableConversation(context, session.memberId, conversationId);
    throw new Error('Message not stored: clientId is used or rights changed');
  }
  return delivery;
};

const storePhotoMessage = (context, session, input) =>
  runInTransaction(context, async transaction => {
    const [photo] = await attachPhotos(
      transaction,
      session.memberId,
      [input.photoId],
      'photoId',
    );
    return storeMessage(transaction, session, input, photo);
  });

/**
 * Stores and delivers `input`, `{ clientId, conversationId, text?, photoId?,
 * meetSuggestion? }`, after checking the rights of `session`, `{ memberId,
 * sessionId }`. Returns the message; a repeated `clientId` returns the first.
 */
export const sendMessage = async (context, session, input) => {
  const store = input.photoId ? storePhotoMessage : storeMessage;
  try {
    const delivery = await store(context, session, input);
    pushMessage(context, delivery);
    return delivery.message;
  } catch (error) {
    // A resend fails on its clientId or on its photo, which is already attached.
    const sentMessage = await findSentMessage(
      context,
      session.memberId,
      input.clientId,
    );
    if (!sentMessage) {
      throw error;
    }
    await loadViewer(context, session, ACCESS_VERIFIED);
    return sentMessage;
  }
};
