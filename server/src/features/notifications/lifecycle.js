export const notificationLifecycle = {};
