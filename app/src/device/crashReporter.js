import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

const UNAVAILABLE_REPORTER = {
  isAvailable: false,
  isEnabled: () => false,
  setEnabled: async () => {},
  recordError: () => {},
};

/** Keeps the name and stack frames; a message can quote a member's text. */
const redactError = error => {
  if (!(error instanceof Error)) {
    return new Error('NonErrorValue');
  }
  const redacted = new Error(error.name);
  redacted.stack = error.stack?.replace(error.message, '');
  return redacted;
};

export const createCrashReporter = () => {
  // A build without the operator's Firebase file has no Firebase app.
  if (getApps().length === 0) {
    return UNAVAILABLE_REPORTER;
  }

  // The first call installs Crashlytics' global error handler.
  const crashlytics = getCrashlytics();
  const isEnabled = () => crashlytics.isCrashlyticsCollectionEnabled;

  // The native SDK applies a change of consent at the next launch.
  const wasEnabledAtLaunch = isEnabled();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const mayBeReported = wasEnabledAtLaunch || isEnabled();
    handleUncaughtError(mayBeReported ? redactError(error) : error, isFatal);
  });

  return {
    isAvailable: true,
    isEnabled,
    setEnabled: async shouldEnable => {
      // Crashes are stored while collection is off, and predate her consent.
      await deleteUnsentReports(crashlytics);
      await setCrashlyticsCollectionEnabled(crashlytics, shouldEnable);
    },
    recordError: error => {
      if (isEnabled()) {
        recordError(crashlytics, redactError(error));
      }
    },
  };
};
