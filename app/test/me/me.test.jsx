import { INVALID, SERVER_ERROR } from '@amikina/rules/refusals';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { fireEvent, screen } from '@testing-library/react-native';
import { meFeature } from '../../src/features/me/feature';
import { STATUS_POLL_INTERVAL_MS } from '../../src/features/safety/screens/SuspensionScreen';
import {
  advanceTime,
  buildPhoto,
  createTestPhone,
  enterText,
  pressControl,
  renderApp,
} from '../support';

const renderMe = async (me, otherFeatures = []) => {
  const phone = createTestPhone({ me });
  await renderApp(phone, { features: [meFeature, ...otherFeatures] });
  return phone;
};

describe('MeScreen', () => {
  test('the verification banner goes when a moderator approves her', async () => {
    const phone = await renderMe({ status: 'pending_verification' });
    expect(screen.getByText(/We’re checking your profile/)).toBeOnTheScreen();
    phone.api.state.me.status = 'active';
    phone.emitter.push(ME_UPDATED);
    await advanceTime();
    expect(screen.queryByText(/We’re checking your profile/)).toBeNull();
  });

  test('opens her photos in the viewer', async () => {
    await renderMe({ photos: [buildPhoto(), buildPhoto()] });
    await pressControl(/View your photos/);
    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  });

  test('sets the travel city', async () => {
    await renderMe();
    await pressControl('Travel city, Not set');
    await pressControl('City, Munich');
    await pressControl(/^Vienna/, 'radio');
    await pressControl('Apply');
    expect(screen.getByLabelText('Travel city, Vienna')).toBeOnTheScreen();
  });

  test('turns crash reports on', async () => {
    const { services } = await renderMe();
    fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', true);
    await advanceTime();
    expect(services.crashReporter.setEnabled).toHaveBeenCalledWith(true);
  });

  test('opens the data export link', async () => {
    const { services } = await renderMe();
    await pressControl('Download my data');
    expect(services.system.openUrl).toHaveBeenCalledWith(
      'https://amikina.test/export',
    );
  });

  test('opens the operator’s privacy policy', async () => {
    const { api, services } = await renderMe();
    await pressControl('About, privacy and terms');
    await pressControl('Privacy policy', 'link');
    expect(services.system.openUrl).toHaveBeenCalledWith(
      api.state.meta.privacyPolicyUrl,
    );
  });

  test('shows the community rules', async () => {
    await renderMe();
    await pressControl('Community rules');
    expect(screen.getByText('Strictly platonic')).toBeOnTheScreen();
  });

  test('warns of unsent messages before signing out', async () => {
    await renderMe({}, [{ countUnsentMessages: () => 2 }]);
    await pressControl('Sign out');
    expect(screen.getByText(/2 messages haven’t been sent/)).toBeOnTheScreen();
    await pressControl('Sign out');
    expect(screen.getByText('Join or sign in')).toBeOnTheScreen();
  });
});

describe('EditMeScreen', () => {
  test('saves reordered photos', async () => {
    const [first, second] = [buildPhoto(), buildPhoto()];
    const { api } = await renderMe({ photos: [first, second] });
    await pressControl('Edit profile');
    await pressControl('Photo 2');
    await pressControl('Make main photo');
    await pressControl('Save');
    expect(api.state.me.photos).toEqual([second, first]);
  });

  test('shows the saved bio on Me', async () => {
    await renderMe();
    await pressControl('Edit profile');
    await enterText('About you', "<b>'; --");
    await pressControl('Save');
    expect(screen.getByText("<b>'; --")).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('refuses to save without a photo', async () => {
    const { api } = await renderMe();
    await pressControl('Edit profile');
    await pressControl('Photo 1');
    await pressControl('Remove photo');
    await pressControl('Save');
    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
    expect(api.listRequests('PATCH /me')).toEqual([]);
  });

  test('shows a server field error and keeps the text', async () => {
    const { api } = await renderMe();
    api.refuseNext('PATCH /me', {
      ...INVALID,
      fields: { firstName: 'Not this name.' },
    });
    await pressControl('Edit profile');
    await enterText('First name', 'Leni');
    await pressControl('Save');
    expect(screen.getByText('Not this name.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Leni')).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await renderMe();
    await pressControl('Edit profile');
    await enterText('First name', 'Leni');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByDisplayValue('Leni')).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.queryByDisplayValue('Leni')).toBeNull();
  });
});

test('ContactSupportScreen sends the subject and message', async () => {
  const { api } = await renderMe();
  await pressControl('Contact support');
  await enterText('Subject', 'An idea');
  await enterText('Message', 'A book club, please.');
  await pressControl('Send message');
  expect(api.listRequests('POST /support-requests')[0].body).toEqual({
    subject: 'An idea',
    body: 'A book club, please.',
  });
});

test.each([
  ['DELETE', 1],
  ['yes', 0],
])(
  'DeleteAccountScreen: typing %s sends %i deletion requests',
  async (text, expectedCount) => {
    const { api, services } = await renderMe();
    await pressControl('Delete my account');
    await enterText('Type DELETE to confirm', text);
    await pressControl('Delete for good');
    expect(api.listRequests('POST /me/deletion')).toHaveLength(expectedCount);
    expect(services.tokenVault.clearTokens).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

describe('SuspensionScreen', () => {
  const suspendedMe = {
    status: 'suspended',
    suspensionReason: 'Repeated flirting.',
  };

  test('replaces the tabs with the reason and the operator’s address', async () => {
    await renderMe(suspendedMe);
    expect(screen.getByText('Repeated flirting.')).toBeOnTheScreen();
    expect(screen.getByText('team@amikina.test')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('returns to the tabs when the suspension is lifted', async () => {
    const { api } = await renderMe(suspendedMe);
    api.state.me.status = 'active';
    await advanceTime(STATUS_POLL_INTERVAL_MS);
    expect(screen.getByRole('tab', { name: 'Me' })).toBeOnTheScreen();
  });
});

describe('AccountLoadingScreen', () => {
  test('a failed first load can be retried', async () => {
    const phone = createTestPhone();
    phone.api.refuseNext('GET /me', SERVER_ERROR);
    await renderApp(phone, { features: [meFeature] });
    await pressControl('Try again');
    expect(screen.getByText('Edit profile')).toBeOnTheScreen();
  });
});
