import { flushPromises, nativeNotifee, relaunchApp } from './nativeSide';

const LINK = { screen: 'Conversation', params: { conversationId: '12' } };
const CONTENT = { id: 'meeting-1', title: 'Coffee', body: 'Soon', link: LINK };
const PRESSED_NOTIFICATION = { id: 'a', data: { link: JSON.stringify(LINK) } };
const PRESS_EVENT = { type: 1, detail: { notification: PRESSED_NOTIFICATION } };
const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';
const BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

const launchNotifier = platform => {
  const { DeviceEventEmitter } = relaunchApp(platform);
  const { createNotifier } = require('../../src/device/notifier');
  return { notifier: createNotifier(), nativeEvents: DeviceEventEmitter };
};

const getCancelledIds = () =>
  nativeNotifee.cancelAllNotificationsWithIds.mock.calls.flatMap(
    ([ids]) => ids,
  );

describe('notifier on Android', () => {
  let notifier;
  let nativeEvents;

  const scheduleAfter = delayMs =>
    notifier.scheduleNotification({
      ...CONTENT,
      at: new Date(Date.now() + delayMs),
    });

  beforeEach(() => {
    nativeNotifee.createChannel.mockResolvedValue();
    nativeNotifee.displayNotification.mockResolvedValue();
    nativeNotifee.createTriggerNotification.mockResolvedValue();
    nativeNotifee.getTriggerNotifications.mockResolvedValue([]);
    ({ notifier, nativeEvents } = launchNotifier('android'));
  });

  test('shows a notification that opens the app, on a channel it created', async () => {
    await notifier.showNotification(CONTENT);
    const [channel] = nativeNotifee.createChannel.mock.lastCall;
    expect(nativeNotifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: CONTENT.id,
      data: PRESSED_NOTIFICATION.data,
      android: {
        channelId: channel.id,
        pressAction: { launchActivity: 'default' },
      },
    });
  });

  test("escapes HTML in a member's text", async () => {
    await notifier.showNotification({ ...CONTENT, body: "<b>'; -- & more" });
    expect(nativeNotifee.displayNotification.mock.lastCall[0].body).toBe(
      "&lt;b>'; -- &amp; more",
    );
  });

  test('schedules one inexact trigger', async () => {
    await scheduleAfter(60_000);
    expect(nativeNotifee.createTriggerNotification.mock.lastCall[1]).toEqual({
      type: 0,
      timestamp: Date.now() + 60_000,
      repeatFrequency: -1,
    });
  });

  test('cancels a reminder that is rescheduled into the past', async () => {
    await scheduleAfter(-1);
    expect(nativeNotifee.createTriggerNotification).not.toHaveBeenCalled();
    expect(getCancelledIds()).toEqual([CONTENT.id]);
  });

  test('keeps the 50 earliest triggers', async () => {
    nativeNotifee.getTriggerNotifications.mockResolvedValue(
      Array.from({ length: 51 }, (_, index) => ({
        notification: { id: `reminder-${index}` },
        trigger: { timestamp: 1000 - index },
      })),
    );
    await scheduleAfter(60_000);
    expect(getCancelledIds()).toEqual(['reminder-0']);
  });

  test('lists the scheduled ids', async () => {
    nativeNotifee.getTriggerNotificationIds.mockResolvedValue([CONTENT.id]);
    expect(await notifier.listScheduledIds()).toEqual([CONTENT.id]);
  });

  test('cancels one notification', async () => {
    await notifier.cancelNotification(CONTENT.id);
    expect(getCancelledIds()).toEqual([CONTENT.id]);
  });

  test('cancels all notifications', async () => {
    await notifier.cancelAllNotifications();
    expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalled();
  });

  describe('launched by a press', () => {
    beforeEach(() => {
      nativeNotifee.getInitialNotification.mockResolvedValue(
        PRESS_EVENT.detail,
      );
    });

    test('delivers the press to the first subscription only', async () => {
      const handler = jest.fn();
      const unsubscribe = notifier.onPress(handler);
      await flushPromises();
      unsubscribe();
      notifier.onPress(handler);
      await flushPromises();
      expect(handler.mock.calls).toEqual([[LINK]]);
    });

    test('delivers it once when it also arrives as an event', async () => {
      const handler = jest.fn();
      nativeEvents.emit(FOREGROUND_EVENT_NAME, PRESS_EVENT);
      notifier.onPress(handler);
      await flushPromises();
      expect(handler.mock.calls).toEqual([[LINK]]);
    });
  });
});

describe('notifier on iOS', () => {
  let notifier;
  let nativeEvents;
  let handler;

  beforeEach(() => {
    ({ notifier, nativeEvents } = launchNotifier('ios'));
    handler = jest.fn();
  });

  test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])(
    'reads authorizationStatus %i as %s',
    async (authorizationStatus, expected) => {
      nativeNotifee.requestPermission.mockResolvedValue({
        authorizationStatus,
      });
      nativeNotifee.getNotificationSettings.mockResolvedValue({
        authorizationStatus,
      });
      expect(await notifier.requestPermission()).toBe(expected);
      expect(await notifier.hasPermission()).toBe(expected);
    },
  );

  test.each([FOREGROUND_EVENT_NAME, BACKGROUND_EVENT_NAME])(
    'delivers a press from %s',
    eventName => {
      notifier.onPress(handler);
      nativeEvents.emit(eventName, PRESS_EVENT);
      expect(handler.mock.calls).toEqual([[LINK]]);
    },
  );

  test('keeps a press until there is a handler', () => {
    nativeEvents.emit(FOREGROUND_EVENT_NAME, PRESS_EVENT);
    notifier.onPress(handler);
    expect(handler.mock.calls).toEqual([[LINK]]);
  });

  test('ignores a dismissal', () => {
    notifier.onPress(handler);
    nativeEvents.emit(FOREGROUND_EVENT_NAME, { ...PRESS_EVENT, type: 0 });
    expect(handler).not.toHaveBeenCalled();
  });
});
