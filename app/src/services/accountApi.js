export const fetchMe = client => client.get('/me');

export const createProfile = (client, profile) => client.post('/me', profile);

export const updateProfile = (client, patch) => client.patch('/me', patch);

export const sendSupportRequest = (client, request) =>
  client.post('/support-requests', request);

export const createExportLink = client => client.post('/me/export-link', {});

export const requestDeletion = (client, confirm) =>
  client.post('/me/deletion', { confirm });
