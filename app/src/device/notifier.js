import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { observeNotificationPresses } from './notificationPresses';

// Android's limit; iOS holds 64.
const MAX_SCHEDULED_COUNT = 50;

// Android fixes a channel's importance and sound at creation: change the id
// along with either.
const ACTIVITY_CHANNEL = { id: 'activity', name: 'Messages and updates' };
const REMINDER_CHANNEL = { id: 'reminders', name: 'Reminders' };

const isAuthorized = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// notifee renders the title and body as HTML on Android.
const escapeMarkup = text =>
  Platform.OS === 'android'
    ? text?.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

const buildNotification = async ({ id, title, body, link }, channel) => ({
  id,
  title: escapeMarkup(title),
  body: escapeMarkup(body),
  data: link ? { link: JSON.stringify(link) } : {},
  android: {
    channelId: await notifee.createChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    smallIcon: 'ic_notification',
    // Without a pressAction, a press does not open the app.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

const showNotification = async content => {
  await notifee.displayNotification(
    await buildNotification(content, ACTIVITY_CHANNEL),
  );
};

const cancelExcessTriggers = async () => {
  const scheduled = await notifee.getTriggerNotifications();
  const excess = scheduled
    .sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)
    .slice(MAX_SCHEDULED_COUNT);
  await Promise.all(
    excess.map(({ notification }) =>
      notifee.cancelTriggerNotification(notification.id),
    ),
  );
};

const scheduleNotification = async ({ at, ...content }) => {
  const notification = await buildNotification(content, REMINDER_CHANNEL);
  // notifee throws for a timestamp that the system clock has passed.
  if (at.getTime() <= Date.now()) {
    await notifee.cancelTriggerNotification(content.id);
    return;
  }
  // Without `alarmManager` the trigger is inexact and needs no permission.
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: at.getTime(),
  });
  await cancelExcessTriggers();
};

export const createNotifier = () => ({
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  showNotification,
  scheduleNotification,
  cancelNotification: id => notifee.cancelNotification(id),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  onPress: observeNotificationPresses(),
});
