import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsSchema,
  pushRegistrationSchema,
} from '@amikina/rules/notifications';
import { ACCESS_MEMBER } from '../../access/viewer.js';
import {
  BOOLEAN,
  describeObject,
  NO_CONTENT,
} from '../../http/replySchemas.js';
import { waitForPushDeliveries } from './notifyMembers.js';
import { registerPushToken, unregisterPushToken } from './pushTokens.js';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from './settings.js';

const config = { access: ACCESS_MEMBER };

const settingsReply = describeObject(
  Object.fromEntries(
    Object.keys(DEFAULT_NOTIFICATION_SETTINGS).map(key => [key, BOOLEAN]),
  ),
);

export const notificationRoutes = async (app, { context }) => {
  app.addHook('onClose', waitForPushDeliveries);

  app.get('/me/notification-settings', {
    config,
    schema: {
      summary: 'Read her notification settings',
      response: { 200: settingsReply },
    },
    handler: ({ viewer }) => getNotificationSettings(context, viewer.id),
  });

  app.patch('/me/notification-settings', {
    config,
    schema: {
      summary: 'Change her notification settings',
      body: notificationSettingsSchema,
      response: { 200: settingsReply },
    },
    handler: ({ viewer, body }) =>
      updateNotificationSettings(context, viewer.id, body),
  });

  app.put('/me/push-token', {
    config,
    schema: {
      summary: 'Register this phone for push notifications',
      body: pushRegistrationSchema,
      response: NO_CONTENT,
    },
    handler: async ({ viewer, body }, reply) => {
      await registerPushToken(context, viewer.sessionId, body);
      reply.code(204);
    },
  });

  app.delete('/me/push-token', {
    config,
    schema: {
      summary: 'Stop push notifications to this phone',
      response: NO_CONTENT,
    },
    handler: async ({ viewer }, reply) => {
      await unregisterPushToken(context, viewer.sessionId);
      reply.code(204);
    },
  });
};
