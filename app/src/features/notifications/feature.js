export const notificationsFeature = {};
