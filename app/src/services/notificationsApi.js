export const getNotificationSettings = client =>
  client.get('/me/notification-settings');

export const updateNotificationSettings = (client, changes) =>
  client.patch('/me/notification-settings', changes);

export const savePushToken = (client, registration) =>
  client.put('/me/push-token', registration);

export const deletePushToken = client => client.delete('/me/push-token');
