import { INVALID, RATE_LIMITED } from '@amikina/rules/refusals';
import { fireEvent, screen } from '@testing-library/react-native';
import { useDraftStore } from '../../src/features/onboarding/store/draftStore';
import { CITY_SEARCH_DEBOUNCE_MS } from '../../src/store/cityStore';
import {
  advanceTime,
  buildCity,
  createTestPhone,
  enterText,
  pickDateTime,
  pressControl,
  renderApp,
  startSession,
} from '../support';

const getLastBody = (phone, route) =>
  phone.api.listRequests(route).at(-1)?.body;

describe('sign-in', () => {
  const openRules = async (
    phone = createTestPhone({ isSignedIn: false, me: null }),
  ) => {
    await renderApp(phone);
    await pressControl('Join or sign in');
    return phone;
  };

  const chooseMethod = async label => {
    const phone = await openRules();
    await pressControl('I am a woman', 'checkbox');
    await pressControl('I accept the community rules', 'checkbox');
    await pressControl(label);
    return phone;
  };

  const requestEmailCode = async (email = 'lena@example.com') => {
    const phone = await chooseMethod('Continue with e-mail');
    await enterText('E-mail address', email);
    await pressControl('Send me a code');
    return phone;
  };

  test.each([
    ['I am a woman', 'Please accept the community rules.'],
    ['I accept the community rules', 'Please confirm that you are a woman.'],
  ])('"%s" alone does not continue', async (label, expectedError) => {
    await openRules();
    await pressControl(label, 'checkbox');
    await pressControl('Continue with e-mail');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.queryByLabelText('E-mail address')).toBeNull();
  });

  test('offers no phone sign-in when the server has no SMS gateway', async () => {
    const phone = createTestPhone({ isSignedIn: false });
    phone.api.state.meta.signInMethods = ['email'];
    await openRules(phone);
    expect(screen.queryByText('Use phone number')).toBeNull();
  });

  test('normalises the e-mail address', async () => {
    const phone = await requestEmailCode(' Lena@Example.COM ');
    expect(getLastBody(phone, 'POST /auth/request')).toEqual({
      email: 'lena@example.com',
    });
  });

  test('keeps a malformed address beside its error', async () => {
    await requestEmailCode('lena@example');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an e-mail address/,
    );
    expect(screen.getByDisplayValue('lena@example')).toBeOnTheScreen();
  });

  test('sends a phone number with the chosen country', async () => {
    const phone = await chooseMethod('Use phone number');
    await pressControl('Country, Germany (+49)');
    await pressControl('Italy (+39)', 'radio');
    await enterText('Mobile number', '02 1234 5678');
    await pressControl('Send me a code');
    expect(getLastBody(phone, 'POST /auth/request')).toEqual({
      country: 'IT',
      phone: '02 1234 5678',
    });
  });

  test.each(['123 456', '123-456', '１２３４５６'])(
    'submits a code pasted as %s',
    async pastedCode => {
      const phone = await requestEmailCode();
      await enterText('Sign-in code', pastedCode);
      expect(getLastBody(phone, 'POST /auth/verify')).toEqual({
        email: 'lena@example.com',
        code: '123456',
      });
      expect(screen.getByLabelText('First name')).toBeOnTheScreen();
    },
  );

  test('shows why a code was refused and empties the boxes', async () => {
    const phone = await requestEmailCode();
    phone.api.refuseNext('POST /auth/verify', {
      ...INVALID,
      fields: { code: 'That code isn’t right.' },
    });
    await enterText('Sign-in code', '000000');
    expect(screen.getByText('That code isn’t right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('allows a resend only after the countdown', async () => {
    const phone = await requestEmailCode();
    expect(screen.queryByText('Send a new code')).toBeNull();
    await advanceTime(30_000);
    await pressControl('Send a new code');
    expect(phone.api.listRequests('POST /auth/request')).toHaveLength(2);
  });
});

describe('onboarding', () => {
  const submitNameStep = async ({
    firstName = 'Zoë',
    birthDate = '1997-03-15',
  } = {}) => {
    const phone = createTestPhone({ me: null });
    const app = await renderApp(phone);
    await enterText('First name', firstName);
    await pressControl('Date of birth');
    await pickDateTime(birthDate);
    await pressControl('Continue');
    return { ...phone, ...app };
  };

  const resumeAtStep = async stepName => {
    const phone = createTestPhone({ me: null });
    const { session, stop } = await startSession(phone);
    const { setStepName, updateDraft } = useDraftStore
      .getStore(session)
      .getState();
    updateDraft({
      firstName: 'Zoë',
      birthDate: '1997-03-15',
      city: buildCity(),
    });
    setStepName(stepName);
    stop();
    await renderApp(phone);
    return phone;
  };

  const pickGalleryPhoto = async () => {
    await pressControl('Add photo 1');
    await pressControl('Choose from gallery');
  };

  const finishOnboarding = async () => {
    await pressControl('Continue');
    await pressControl('Not now');
  };

  const isOnCityStep = () =>
    screen.queryByLabelText('Search for a city') !== null;

  test.each(['Zoe\u0308', 'Gal·la', 'काव्य', '🌸Mia'])(
    'accepts the name %s',
    async firstName => {
      await submitNameStep({ firstName });
      expect(isOnCityStep()).toBe(true);
    },
  );

  test.each([
    [{ firstName: '   ' }, 'Enter your first name.'],
    [{ birthDate: '2010-03-10' }, 'You must be 18 or older to join Amikina.'],
  ])('refuses %j', async (values, expectedError) => {
    await submitNameStep(values);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(isOnCityStep()).toBe(false);
  });

  test.each([
    ['2026-02-28', false],
    ['2026-03-01', true],
  ])('on %s, born 2008-02-29 is accepted: %s', async (today, isAccepted) => {
    jest.setSystemTime(new Date(`${today}T12:00:00Z`));
    await submitNameStep({ birthDate: '2008-02-29' });
    expect(isOnCityStep()).toBe(isAccepted);
  });

  test('the birth date picker spans 1962 to 17 years ago', async () => {
    await renderApp(createTestPhone({ me: null }));
    await pressControl('Date of birth');
    const { minimum, maximum } = screen.getByTestId('date-time-picker').props;
    expect(minimum < '1962-01-01' && maximum > '2010-03-10').toBe(true);
  });

  test('finds a cached city while offline', async () => {
    const phone = await submitNameStep();
    phone.unmount();
    phone.setOnline(false);
    await renderApp(phone);
    await enterText('Search for a city', 'vie');
    await advanceTime(CITY_SEARCH_DEBOUNCE_MS);
    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Vienna/);
  });

  test('refuses an eleventh interest', async () => {
    await resumeAtStep('InterestsStep');
    for (const chip of screen.getAllByRole('checkbox').slice(0, 11)) {
      fireEvent.press(chip);
      await advanceTime();
    }
    expect(screen.getByText('10 of 10 chosen')).toBeOnTheScreen();
    expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
  });

  test('creates the profile from a draft that survived a restart', async () => {
    const bio = '🌸'.repeat(251);
    const phone = await submitNameStep();
    await enterText('Search for a city', 'Mun');
    await pressControl(/^Munich/, 'radio');
    await pressControl('Continue with Munich');
    await pressControl('Hiking', 'checkbox');
    await pressControl('Continue');
    await pickGalleryPhoto();
    await enterText('About you', bio);
    phone.unmount();
    await renderApp(phone);
    await finishOnboarding();
    expect(getLastBody(phone, 'POST /me')).toEqual({
      firstName: 'Zoë',
      birthDate: '1997-03-15',
      cityId: buildCity().id,
      interests: ['hiking'],
      isMum: false,
      bio,
      photoIds: [expect.any(String)],
      confirmsWoman: true,
      acceptsRules: true,
    });
    expect(screen.getByRole('tab', { name: 'Me' })).toBeOnTheScreen();
  });

  test('skipping postpones the photo but does not waive it', async () => {
    const phone = await resumeAtStep('PhotosStep');
    await pressControl('Skip');
    await pressControl('Not now');
    await pressControl('Finish');
    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
    expect(phone.api.state.me).toBeNull();
  });

  test('offers to pick again or skip when the gallery is denied', async () => {
    const phone = await resumeAtStep('PhotosStep');
    phone.services.gallery.pickPhotos.mockResolvedValueOnce({
      status: 'denied',
      photos: [],
    });
    await pickGalleryPhoto();
    expect(screen.getByText('Skip for now')).toBeOnTheScreen();
    await pressControl('Pick again');
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('resizes and uploads a camera photo', async () => {
    const phone = await resumeAtStep('PhotosStep');
    await pressControl('Add photo 1');
    await pressControl('Take a photo');
    await pressControl('Take photo');
    expect(phone.services.photoFiles.resizePhoto).toHaveBeenCalledTimes(1);
    expect(phone.api.listRequests('POST /photos')).toHaveLength(1);
  });

  test('finishing repeats a failed upload', async () => {
    const phone = await resumeAtStep('PhotosStep');
    phone.api.refuseNext('POST /photos', RATE_LIMITED);
    await pickGalleryPhoto();
    expect(screen.getByText('Not uploaded')).toBeOnTheScreen();
    await finishOnboarding();
    expect(phone.api.state.me.photos).toHaveLength(1);
  });
});
