import { NotificationDismisser } from './components/NotificationDismisser';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { startPushDisplay } from './store/pushDisplay';
import {
  startPushRegistration,
  unregisterPush,
} from './store/pushRegistration';
import { useNotificationPermission } from './store/useNotificationPermission';
import { useNotificationSettings } from './store/useNotificationSettings';

export const notificationsFeature = {
  screens: [
    { name: 'NotificationSettings', component: NotificationSettingsScreen },
  ],
  Overlay: NotificationDismisser,

  start(session) {
    const { notifier, pushGateway } = session.services;
    const { refreshPermission } = useNotificationPermission
      .getStore(session)
      .getState();
    const { refreshIfIdle: refreshSettings } = useNotificationSettings
      .getStore(session)
      .getState();
    refreshPermission();
    refreshSettings();

    const cleanups = [
      session.onForegroundChange(refreshPermission),
      session.onReconnect(refreshSettings),
      notifier.onPress(link => session.navigate(link.screen, link.params)),
    ];
    if (pushGateway) {
      cleanups.push(startPushDisplay(session), startPushRegistration(session));
    }
    return () => cleanups.forEach(cleanup => cleanup());
  },

  async beforeSignOut(session) {
    if (session.services.pushGateway) {
      await unregisterPush(session);
    }
  },
};
