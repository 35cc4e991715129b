export const listConversations = (client, { cursor }) =>
  client.get('/conversations', { params: { cursor } });

export const listNewConversations = (client, { cursor }) =>
  client.get('/conversations/new', { params: { cursor } });

export const listMessages = (
  client,
  conversationId,
  { cursor, afterSeq } = {},
) =>
  client.get(`/conversations/${conversationId}/messages`, {
    params: { cursor, afterSeq },
  });
