import { startSession } from '../../server/src/features/sign-in/sessions.js';

export const SCREENS = {
  regular: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
};

let phoneCount = 0;

async function createTokens(server, member) {
  if (!member) {
    return null;
  }
  const { sessionId, ...tokens } = await startSession(
    server.context,
    member.id,
  );
  return tokens;
}

function createDeviceControls(page) {
  const setDeviceState = state =>
    page.evaluate(value => window.previewPhone.device.setState(value), state);
  const readDeviceState = key =>
    page.evaluate(name => window.previewPhone.device.getState()[name], key);
  const systemSheet = page.locator('dialog.system-sheet');

  return {
    goOffline: () => setDeviceState({ isOffline: true }),
    goOnline: () => setDeviceState({ isOffline: false }),
    readNotifications: () => readDeviceState('notifications'),
    readScheduledNotifications: () => readDeviceState('scheduledNotifications'),
    readSystemCalls: () => readDeviceState('systemCalls'),

    setPermission: (name, isGranted) =>
      page.evaluate(
        args => window.previewPhone.device.getState().setPermission(...args),
        [name, isGranted],
      ),

    pressNotification: notificationId =>
      page.evaluate(
        id => window.previewPhone.services.notifier.pressNotification(id),
        notificationId,
      ),

    /** Answers the open gallery with its first `count` sample photos. */
    async pickPhotos(count = 1) {
      for (let index = 0; index < count; index++) {
        await systemSheet.getByRole('checkbox').nth(index).check();
      }
      await systemSheet.getByRole('button', { name: 'Add' }).click();
    },

    /** Answers the open picker with 'YYYY-MM-DD' or 'HH:mm'. */
    async pickDateTime(value) {
      await systemSheet.locator('input').fill(value);
      await systemSheet.getByRole('button', { name: 'OK' }).click();
    },
  };
}

/** Starts the app in `browserContext`, signed in if `member` is given. */
export async function launchPhone(
  browserContext,
  { server, member, screen = 'regular' },
) {
  const deviceId = `phone-${++phoneCount}`;
  const page = await browserContext.newPage();
  const devTools = await browserContext.newCDPSession(page);

  async function setScreen(name) {
    const { viewport, insets } = SCREENS[name];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  }

  await setScreen(screen);
  await page.addInitScript(
    ([key, state]) => (localStorage[key] ??= JSON.stringify({ state })),
    [deviceId, { tokens: await createTokens(server, member) }],
  );
  await page.goto(`${server.url}/preview/phone.html?device=${deviceId}`);

  return {
    ...createDeviceControls(page),
    deviceId,
    page,
    setScreen,
    async restart() {
      // A reload aborts pending IndexedDB writes, and a read is queued behind them.
      await page.evaluate(() =>
        Promise.all(
          ['member', 'cache'].map(name =>
            window.previewPhone.services.createStorage(name).getAllKeys(),
          ),
        ),
      );
      await page.reload();
    },
    async reinstall(nextMember) {
      await page.evaluate(
        value => window.previewPhone.device.getState().reinstallApp(value),
        await createTokens(server, nextMember),
      );
      await page.reload();
    },
  };
}
