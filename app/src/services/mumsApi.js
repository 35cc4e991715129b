export const listThreads = (client, cursor) =>
  client.get('/mum-posts', { params: { cursor } });

export const fetchThread = (client, postId) =>
  client.get(`/mum-posts/${postId}`);

export const createThread = (client, fields) =>
  client.post('/mum-posts', fields);

export const listReplies = (client, postId, cursor) =>
  client.get(`/mum-posts/${postId}/replies`, { params: { cursor } });

export const createReply = (client, postId, fields) =>
  client.post(`/mum-posts/${postId}/replies`, fields);
