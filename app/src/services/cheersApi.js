export const fetchAllowance = client => client.get('/cheers/allowance');

export const listReceivedCheers = (client, { cursor }) =>
  client.get('/cheers/received', { params: { cursor } });

export const listSentCheers = (client, { cursor }) =>
  client.get('/cheers/sent', { params: { cursor } });

export const createCheer = (client, toUserId) =>
  client.post('/cheers', { toUserId });

export const returnCheer = (client, cheerId) =>
  client.post(`/cheers/${cheerId}/return`, {});

export const dismissCheer = (client, cheerId) =>
  client.post(`/cheers/${cheerId}/dismiss`, {});
