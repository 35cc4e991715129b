import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationsFeature } from '../../src/features/notifications/feature';
import {
  advanceTime,
  buildId,
  createTestPhone,
  MY_ID,
  pressControl,
  renderApp,
} from '../support';

const EmptyScreen = () => null;
const FEATURES = [
  {
    tab: { name: 'Discover', component: EmptyScreen },
    screens: [{ name: 'Conversation', component: EmptyScreen }],
  },
  notificationsFeature,
];
const CHAT_LINK = { screen: 'Conversation', params: { conversationId: 'a' } };
const SETTINGS_LINK = { screen: 'NotificationSettings' };
const NOTIFICATION = {
  id: 'conversation:a',
  title: 'Sofia',
  body: 'New message',
  link: CHAT_LINK,
};

const createPushGateway = () => ({
  register: jest.fn(async () => ({ token: 'token-1', platform: 'ios' })),
  onMessage: jest.fn(() => () => {}),
  unregister: jest.fn(async () => {}),
});

const createPhone = () =>
  createTestPhone({ services: { pushGateway: createPushGateway() } });

const openApp = (phone, link) =>
  renderApp(phone, { ...link, features: FEATURES });

const deliverPush = (phone, overrides) => {
  const [handler] = phone.services.pushGateway.onMessage.mock.lastCall;
  handler({ ...NOTIFICATION, recipientId: MY_ID, ...overrides });
};

const getSwitch = name => screen.getByRole('switch', { name });

const setSwitch = async (name, value) => {
  fireEvent(getSwitch(name), 'valueChange', value);
  await advanceTime();
};

describe('registration', () => {
  test('saves the token at start', async () => {
    const phone = createPhone();
    await openApp(phone);
    expect(phone.api.state.pushToken).toBe('token-1');
  });

  test('saves a rotated token on return to the foreground', async () => {
    const phone = createPhone();
    const { setForeground } = await openApp(phone);
    phone.services.pushGateway.register.mockResolvedValue({
      token: 'token-2',
      platform: 'ios',
    });
    await setForeground(false);
    await setForeground(true);
    expect(phone.api.state.pushToken).toBe('token-2');
  });

  test('sign-out unregisters from the gateway and the server', async () => {
    const phone = createPhone();
    const { runtime } = await openApp(phone);
    await act(() => runtime.signInStore.getState().signOut());
    expect(phone.services.pushGateway.unregister).toHaveBeenCalled();
    expect(phone.api.state.pushToken).toBeNull();
  });
});

describe('display', () => {
  test('shows a push for another chat than the open one', async () => {
    const phone = createPhone();
    await openApp(phone, { ...CHAT_LINK, params: { conversationId: 'b' } });
    deliverPush(phone);
    expect(phone.services.notifier.showNotification).toHaveBeenCalledWith(
      NOTIFICATION,
    );
  });

  test('shows nothing for the open chat', async () => {
    const phone = createPhone();
    await openApp(phone, CHAT_LINK);
    deliverPush(phone);
    expect(phone.services.notifier.showNotification).not.toHaveBeenCalled();
  });

  test('shows a push for the open chat while in the background', async () => {
    const phone = createPhone();
    const { setForeground } = await openApp(phone, CHAT_LINK);
    await setForeground(false);
    deliverPush(phone);
    expect(phone.services.notifier.showNotification).toHaveBeenCalled();
  });

  test('drops a push that is addressed to another account', async () => {
    const phone = createPhone();
    await openApp(phone);
    deliverPush(phone, { recipientId: buildId() });
    expect(phone.services.notifier.showNotification).not.toHaveBeenCalled();
  });

  test('a press opens the linked screen', async () => {
    const phone = createPhone();
    const { session } = await openApp(phone);
    act(() => phone.services.notifier.press(CHAT_LINK));
    await advanceTime();
    expect(session.getCurrentRoute()).toMatchObject({
      name: CHAT_LINK.screen,
      params: CHAT_LINK.params,
    });
  });

  test('opening a chat removes its notification', async () => {
    const phone = createPhone();
    const { session } = await openApp(phone);
    deliverPush(phone);
    act(() => session.navigate(CHAT_LINK.screen, CHAT_LINK.params));
    await advanceTime();
    expect(phone.services.notifier.cancelNotification).toHaveBeenCalledWith(
      NOTIFICATION.id,
    );
  });
});

describe('settings', () => {
  test('a switch saves only its own setting', async () => {
    const phone = createPhone();
    await openApp(phone, SETTINGS_LINK);
    await setSwitch('Cheers', false);
    expect(
      phone.api.listRequests('PATCH /me/notification-settings'),
    ).toMatchObject([{ body: { cheers: false } }]);
    expect(getSwitch('Cheers')).not.toBeChecked();
  });

  test('a failed save restores the switch and shows the reason', async () => {
    const phone = createPhone();
    await openApp(phone, SETTINGS_LINK);
    phone.api.refuseNext('PATCH /me/notification-settings', {
      status: 429,
      code: 'rate_limited',
      message: 'Please try again in a moment.',
    });
    await setSwitch('Show previews', true);
    expect(getSwitch('Show previews')).not.toBeChecked();
    expect(screen.getByText('Please try again in a moment.')).toBeOnTheScreen();
  });

  test('granting the permission removes the warning', async () => {
    const phone = createPhone();
    phone.services.notifier.hasPermission.mockResolvedValue(false);
    await openApp(phone, SETTINGS_LINK);
    await pressControl('Turn on');
    expect(screen.queryByText(/are off on this phone/)).toBeNull();
  });

  test('says so when no push gateway is attached', async () => {
    await openApp(createTestPhone(), SETTINGS_LINK);
    expect(screen.getByText(/can’t alert you/)).toBeOnTheScreen();
  });
});
