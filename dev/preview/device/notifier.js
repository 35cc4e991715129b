const SCHEDULE_INTERVAL_MS = 1000;

const omitId = (notifications, id) =>
  notifications.filter(notification => notification.id !== id);

/** Keeps notifications in the device store, where the panel shows them. */
export function createNotifier(device) {
  const pressHandlers = new Set();
  const hasPermission = async () => device.getState().permissions.notifications;

  async function cancelNotification(id) {
    device.setState(state => ({
      notifications: omitId(state.notifications, id),
      scheduledNotifications: omitId(state.scheduledNotifications, id),
    }));
  }

  // As on a phone, a notification replaces the one with the same id.
  function storeNotification(listName, notification) {
    device.setState(state => ({
      [listName]: [...omitId(state[listName], notification.id), notification],
    }));
  }

  async function showNotification(notification) {
    if (await hasPermission()) {
      storeNotification('notifications', notification);
    }
  }

  async function showDueNotifications() {
    for (const { at, ...notification } of device.getState()
      .scheduledNotifications) {
      if (new Date(at) <= new Date()) {
        await cancelNotification(notification.id);
        await showNotification(notification);
      }
    }
  }
  setInterval(showDueNotifications, SCHEDULE_INTERVAL_MS);

  return {
    hasPermission,
    requestPermission: hasPermission,
    showNotification,
    cancelNotification,

    scheduleNotification: async ({ at, ...notification }) =>
      storeNotification('scheduledNotifications', {
        ...notification,
        at: at.toISOString(),
      }),

    listScheduledIds: async () =>
      device.getState().scheduledNotifications.map(({ id }) => id),

    cancelAllNotifications: async () =>
      device.setState({ notifications: [], scheduledNotifications: [] }),

    onPress(handler) {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },

    /** Not part of the app's interface: the panel and the tests call it. */
    async pressNotification(id) {
      const { link } = device
        .getState()
        .notifications.find(notification => notification.id === id);
      await cancelNotification(id);
      pressHandlers.forEach(handler => handler(link));
    },
  };
}
