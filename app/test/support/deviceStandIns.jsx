import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { buildId } from './builders';

export const buildLocalPhoto = () => ({
  uri: `file:///photos/${buildId()}.jpg`,
  width: 1200,
  height: 1600,
});

const createMemoryStorage = entries => ({
  getItem: async key => entries.get(key) ?? null,
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
  getAllKeys: async () => [...entries.keys()],
  setItem: async (key, value) => {
    entries.set(key, value);
  },
  removeItem: async key => {
    entries.delete(key);
  },
  clear: async () => entries.clear(),
});

const createTokenVault = initialTokens => {
  let tokens = initialTokens;
  return {
    readTokens: jest.fn(async () => tokens),
    writeTokens: jest.fn(async newTokens => {
      tokens = newTokens;
    }),
    clearTokens: jest.fn(async () => {
      tokens = null;
    }),
  };
};

const createNotifier = () => {
  const scheduled = new Map();
  const pressHandlers = new Set();
  return {
    scheduled,
    press: link => pressHandlers.forEach(handler => handler(link)),
    requestPermission: jest.fn(async () => true),
    hasPermission: jest.fn(async () => true),
    showNotification: jest.fn(async () => {}),
    scheduleNotification: jest.fn(async notification => {
      scheduled.set(notification.id, notification);
    }),
    cancelNotification: jest.fn(async id => {
      scheduled.delete(id);
    }),
    listScheduledIds: jest.fn(async () => [...scheduled.keys()]),
    cancelAllNotifications: jest.fn(async () => scheduled.clear()),
    onPress: jest.fn(handler => {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    }),
  };
};

const Viewfinder = ({ ref, ...viewProps }) => {
  useImperativeHandle(ref, () => ({ capture: async () => buildLocalPhoto() }));
  return <View testID="viewfinder" {...viewProps} />;
};

const DateTimePicker = ({ isVisible, ...pickerProps }) =>
  isVisible ? <View testID="date-time-picker" {...pickerProps} /> : null;

export const createDeviceStandIns = initialTokens => {
  const storages = {};
  return {
    clock: { now: () => new Date() },
    createUuid: buildId,
    createStorage: name => (storages[name] ??= createMemoryStorage(new Map())),
    tokenVault: createTokenVault(initialTokens),
    gallery: {
      pickPhotos: jest.fn(async () => ({
        status: 'picked',
        photos: [buildLocalPhoto()],
      })),
    },
    camera: { requestPermission: jest.fn(async () => true), Viewfinder },
    photoFiles: {
      resizePhoto: jest.fn(async photo => ({ ...photo, size: 300_000 })),
      createUploadPart: jest.fn(async photo => photo.uri),
      deletePhoto: jest.fn(async () => {}),
      clearPhotos: jest.fn(async () => {}),
    },
    DateTimePicker,
    notifier: createNotifier(),
    crashReporter: {
      isEnabled: jest.fn(() => false),
      setEnabled: jest.fn(async () => {}),
      recordError: jest.fn(error => console.error(error)),
    },
    system: {
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
  };
};
