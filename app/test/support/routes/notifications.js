import { DEFAULT_NOTIFICATION_SETTINGS } from '@amikina/rules/notifications';

export const notificationsRoutes = {
  createState: () => ({
    notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS },
    pushToken: null,
  }),
  routes: {
    'GET /me/notification-settings': ({ state }) => state.notificationSettings,
    'PATCH /me/notification-settings': ({ state, body }) =>
      Object.assign(state.notificationSettings, body),
    'PUT /me/push-token': ({ state, body }) => {
      state.pushToken = body.token;
    },
    'DELETE /me/push-token': ({ state }) => {
      state.pushToken = null;
    },
  },
  socketHandlers: {},
};
