import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * Starts listening and returns `onPress(handler)`. A press that arrives while
 * there is no handler is kept for the next one.
 *
 * Call once, at start-up: notifee allows a single background handler and drops
 * events that have no listener.
 */
export const observeNotificationPresses = () => {
  const handlers = new Set();
  let pendingLink = null;
  let hasReceivedPress = false;

  const deliverLink = notification => {
    hasReceivedPress = true;
    if (!notification?.data?.link) {
      return;
    }
    const link = JSON.parse(notification.data.link);
    pendingLink = handlers.size === 0 ? link : null;
    handlers.forEach(handler => handler(link));
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      deliverLink(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  const deliverLaunchPress = async () => {
    const initial = await notifee.getInitialNotification();
    if (initial && !hasReceivedPress) {
      deliverLink(initial.notification);
    }
  };

  return handler => {
    handlers.add(handler);
    if (pendingLink) {
      handler(pendingLink);
      pendingLink = null;
    }
    // iOS reports the press that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      deliverLaunchPress();
    }
    return () => {
      handlers.delete(handler);
    };
  };
};
