export const listBlocks = (client, { cursor }) =>
  client.get('/blocks', { params: { cursor } });

export const blockMember = (client, memberId) =>
  client.post('/blocks', { userId: memberId });

export const unblockMember = (client, memberId) =>
  client.delete(`/blocks/${memberId}`);

export const listReports = (client, { cursor }) =>
  client.get('/reports', { params: { cursor } });

export const sendReport = (client, report) => client.post('/reports', report);
