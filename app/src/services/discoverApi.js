export const listStack = (client, { mumsOnly }) =>
  client.get('/discover', { params: { mumsOnly } });

export const listSuggestions = (client, { mumsOnly }, cursor) =>
  client.get('/suggestions', { params: { mumsOnly, cursor } });

export const fetchAlternatives = (client, { mumsOnly }) =>
  client.get('/discover/alternatives', { params: { mumsOnly } });

export const fetchMember = (client, memberId) =>
  client.get(`/members/${memberId}`);

export const createSkip = (client, userId) => client.post('/skips', { userId });

export const deleteSkip = (client, userId) => client.delete(`/skips/${userId}`);
