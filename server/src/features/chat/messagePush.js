import { summarizeMessage } from '@amikina/rules/chat';
import { NOTIFY_MESSAGES } from '@amikina/rules/notifications';
import { notifyMembers } from '../notifications/notifyMembers.js';

/** Pushes a new message to its recipients. The meetings feature pushes suggestions itself. */
export const pushMessage = (context, { message, recipientIds, groupTitle }) => {
  const { conversationId, senderId, senderName } = message;
  if (message.meetSuggestion) {
    return;
  }
  const summary = summarizeMessage(message);
  notifyMembers(
    context,
    recipientIds.filter(id => id !== senderId),
    {
      kind: NOTIFY_MESSAGES,
      id: `conversation:${conversationId}`,
      title: groupTitle ?? senderName,
      body: groupTitle ? `New message from ${senderName}` : 'New message',
      preview: groupTitle ? `${senderName}: ${summary}` : summary,
      link: { screen: 'Conversation', params: { conversationId } },
      actorId: senderId,
    },
  );
};
