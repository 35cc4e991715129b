import { defineStore } from '../../../store/defineStore';

/** The system's notification permission. `isGranted` is null until it is read. */
export const useNotificationPermission = defineStore(session => set => {
  const { notifier, system } = session.services;
  return {
    isGranted: null,

    refreshPermission: () =>
      notifier
        .hasPermission()
        .then(isGranted => set({ isGranted }), session.reportError),

    // After a denial the system prompt no longer appears.
    requestPermission: async () => {
      const isGranted = await notifier.requestPermission();
      set({ isGranted });
      if (!isGranted) {
        session.showToast('Allow notifications in your phone’s settings.', {
          action: { label: 'Settings', onPress: system.openSettings },
        });
      }
    },
  };
});
