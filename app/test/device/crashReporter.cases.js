import {
  flushPromises,
  nativeCrashlytics,
  nativeFirebaseApp,
  relaunchApp,
} from './nativeSide';
import firebaseSettings from '../../firebase.json';

const DEFAULT_APP = { appConfig: { name: '[DEFAULT]' }, options: {} };
const PRIVATE_TEXT = 'Unexpected token in\nlena@example.com:1:2';

const launchReporter = ({ apps = [DEFAULT_APP], hasConsent = false } = {}) => {
  relaunchApp('ios');
  nativeFirebaseApp.getConstants.mockReturnValue({
    NATIVE_FIREBASE_APPS: apps,
  });
  nativeCrashlytics.getConstants.mockReturnValue({
    isCrashlyticsCollectionEnabled: hasConsent,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  });
  return require('../../src/device/crashReporter').createCrashReporter();
};

describe('crashReporter', () => {
  test('collection is off by default', () => {
    expect(firebaseSettings['react-native']).toMatchObject({
      app_data_collection_default_enabled: false,
      crashlytics_auto_collection_enabled: false,
    });
  });

  test('does not load Crashlytics in a build without Firebase files', async () => {
    const reporter = launchReporter({ apps: [] });
    await reporter.setEnabled(true);
    reporter.recordError(new Error('failure'));
    expect(reporter.isAvailable).toBe(false);
    expect(nativeCrashlytics.getConstants).not.toHaveBeenCalled();
  });

  test('records nothing after consent is withdrawn', async () => {
    const reporter = launchReporter({ hasConsent: true });
    await reporter.setEnabled(false);
    reporter.recordError(new Error('failure'));
    await flushPromises();
    expect(nativeCrashlytics.recordErrorPromise).not.toHaveBeenCalled();
  });

  test('deletes unsent reports before enabling collection', async () => {
    const calls = [];
    nativeCrashlytics.deleteUnsentReports.mockImplementation(async () =>
      calls.push('delete'),
    );
    nativeCrashlytics.setCrashlyticsCollectionEnabled.mockImplementation(
      async isEnabled => calls.push(`enabled=${isEnabled}`),
    );
    await launchReporter().setEnabled(true);
    expect(calls).toEqual(['delete', 'enabled=true']);
  });

  test("reports an error's name and frames without its message", async () => {
    launchReporter({ hasConsent: true }).recordError(
      new SyntaxError(PRIVATE_TEXT),
    );
    await flushPromises();
    const [report] = nativeCrashlytics.recordErrorPromise.mock.lastCall;
    expect(report.message).toBe('SyntaxError');
    expect(report.frames[0].file).toContain('crashReporter.cases.js');
    expect(JSON.stringify(report)).not.toContain('lena');
  });

  test('removes the message of an uncaught error', async () => {
    const defaultHandler = jest.fn();
    ErrorUtils.setGlobalHandler(defaultHandler);
    launchReporter({ hasConsent: true });
    ErrorUtils.reportFatalError(new SyntaxError(PRIVATE_TEXT));
    await flushPromises();
    expect(defaultHandler.mock.calls).toEqual([
      [new Error('SyntaxError'), true],
    ]);
  });
});
