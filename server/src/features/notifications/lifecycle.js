import { getNotificationSettings } from './settings.js';

export const notificationLifecycle = {
  async exportData(context, memberId) {
    return {
      notificationSettings: await getNotificationSettings(context, memberId),
    };
  },
};
