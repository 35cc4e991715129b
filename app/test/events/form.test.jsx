import { INVALID, SERVER_ERROR } from '@amikina/rules/refusals';
import { screen } from '@testing-library/react-native';
import {
  buildCity,
  buildPhoto,
  createTestPhone,
  enterText,
  pickDateTime,
  pressControl,
  renderApp,
} from '../support';
import { buildEvent } from '../support/routes/events';

const renderNewForm = async () => {
  const phone = createTestPhone();
  await renderApp(phone, { screen: 'EventForm' });
  return phone;
};

const renderEditForm = async overrides => {
  const phone = createTestPhone();
  const event = buildEvent({ role: 'host', ...overrides });
  phone.api.state.events = [event];
  await renderApp(phone, {
    screen: 'EventForm',
    params: { eventId: event.id },
  });
  return phone;
};

const listEdits = phone =>
  phone.api.listRequests('PATCH /events/:id').map(request => request.body);

test('an empty form names each missing field', async () => {
  await renderNewForm();
  await pressControl('Publish event');
  for (const message of [
    'Give your event a title.',
    'Choose a category.',
    'Say where you’ll meet.',
    'Choose a day and a time.',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test.each([
  ['Title', 'Use at least 3 characters.', 'ab'],
  ['Title', 'Use at most 80 characters.', 'a'.repeat(81)],
  ['Place', 'Use at most 120 characters.', 'a'.repeat(121)],
  ['Description (optional)', 'Use at most 1000 characters.', 'a'.repeat(1001)],
  ['Group size (optional)', 'Enter a whole number from 2 to 50.', '1'],
  ['Group size (optional)', 'Enter a whole number from 2 to 50.', '51'],
])('%s is refused with "%s"', async (label, message, text) => {
  const phone = await renderEditForm();
  await enterText(label, text);
  await pressControl('Save changes');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listEdits(phone)).toEqual([]);
});

test.each([
  ['2027-03-09', 'Choose a time that hasn’t passed yet.'],
  ['2030-03-09', 'Choose a day in the next two years.'],
])('the day %s is refused', async (date, message) => {
  const phone = await renderEditForm();
  await pressControl(/^Day/);
  await pickDateTime(date);
  await pressControl('Save changes');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listEdits(phone)).toEqual([]);
});

test('a filled form creates the event and opens it', async () => {
  const phone = await renderNewForm();
  await enterText('Title', ' Evening run ');
  await pressControl('Sports', 'radio');
  await enterText('Place', 'Westpark');
  await pressControl('Time');
  await pickDateTime('19:00');
  await pressControl('Day');
  await pickDateTime('2027-03-23');
  await pressControl('Weekly', 'radio');
  await pressControl('Publish event');
  expect(phone.api.listRequests('POST /events')[0].body).toEqual({
    clientId: expect.any(String),
    title: 'Evening run',
    description: '',
    category: 'sports',
    cityId: buildCity().id,
    place: 'Westpark',
    localStart: '2027-03-23T19:00',
    recurrence: 'weekly',
    capacity: null,
    photoId: null,
  });
  expect(screen.getByText('Hosted by Lena')).toBeOnTheScreen();
});

test('an edit keeps the photo without uploading it again', async () => {
  const photo = buildPhoto();
  const phone = await renderEditForm({ photo });
  await pressControl('Save changes');
  expect(listEdits(phone)[0].photoId).toBe(photo.id);
  expect(phone.api.listRequests('POST /photos')).toEqual([]);
});

test('an edit can remove the photo and the capacity', async () => {
  const phone = await renderEditForm({ photo: buildPhoto() });
  await pressControl('Remove photo');
  await enterText('Group size (optional)', '');
  await pressControl('Save changes');
  expect(listEdits(phone)[0]).toMatchObject({ photoId: null, capacity: null });
});

test('a field that the server refuses shows its message', async () => {
  const phone = await renderEditForm();
  const fields = { capacity: '7 women are already going.' };
  phone.api.refuseNext('PATCH /events/:id', { ...INVALID, fields });
  await pressControl('Save changes');
  expect(screen.getByText(fields.capacity)).toBeOnTheScreen();
});

test('a failed save keeps what she typed', async () => {
  const phone = await renderEditForm();
  phone.api.refuseNext('PATCH /events/:id', SERVER_ERROR);
  await enterText('Title', 'Tea instead');
  await pressControl('Save changes');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea instead');
});
