import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const createInstallState = () => ({
  tokens: null,
  permissions: { gallery: true, camera: true, notifications: true },
  notifications: [],
  scheduledNotifications: [],
  systemCalls: [],
  isCrashReportingEnabled: false,
});

/** Holds what a phone's operating system would, in localStorage under `deviceId`. */
export const createDeviceStore = deviceId =>
  createStore(
    persist(
      set => ({
        ...createInstallState(),
        installCount: 1,
        isOffline: false,

        setPermission: (name, isGranted) =>
          set(state => ({
            permissions: { ...state.permissions, [name]: isGranted },
          })),

        recordSystemCall: (name, value) =>
          set(state => ({
            systemCalls: [...state.systemCalls, { name, value }],
          })),

        /** Takes effect at the next page load, which opens empty storage. */
        reinstallApp: (tokens = null) =>
          set(state => ({
            ...createInstallState(),
            installCount: state.installCount + 1,
            tokens,
          })),
      }),
      { name: deviceId },
    ),
  );
