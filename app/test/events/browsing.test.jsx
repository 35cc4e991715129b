import { EVENT_WATCH } from '@amikina/rules/events';
import { EVENT_FULL } from '@amikina/rules/refusals';
import { EVENT_UPDATED, ME_UPDATED } from '@amikina/rules/socketEvents';
import { screen } from '@testing-library/react-native';
import { UpcomingEvents } from '../../src/features/events/components/UpcomingEvents';
import {
  advanceTime,
  buildId,
  createTestPhone,
  pressControl,
  renderApp,
  renderInSession,
  VIENNA,
} from '../support';
import { buildEvent } from '../support/routes/events';

const UNVERIFIED = { status: 'pending_verification' };

const createPhoneWithEvents = (events, me) => {
  const phone = createTestPhone({ me });
  phone.api.state.events = events;
  return phone;
};

const renderDetail = async (event, me) => {
  const phone = createPhoneWithEvents([event], me);
  await renderApp(phone, {
    screen: 'EventDetail',
    params: { eventId: event.id },
  });
  return phone;
};

const getButton = name => screen.getByRole('button', { name });

describe('the Events tab', () => {
  test('invites her to create the first event', async () => {
    await renderApp(createTestPhone(), { screen: 'Events' });
    expect(
      screen.getByText('No events here yet — create one'),
    ).toBeOnTheScreen();
  });

  test('sends the applied city, date and category', async () => {
    const phone = createTestPhone();
    await renderApp(phone, { screen: 'Events' });
    await pressControl('Filters');
    await pressControl('City, Munich');
    await pressControl(/^Vienna/, 'radio');
    await pressControl('Tomorrow', 'radio');
    await pressControl('Sports', 'radio');
    await pressControl('Show events');
    expect(phone.api.listRequests('GET /events').at(-1).query).toEqual({
      cityId: VIENNA.id,
      date: '2027-03-11',
      category: 'sports',
    });
  });

  test('shows an invitation as it arrives', async () => {
    const phone = createTestPhone();
    await renderApp(phone, { screen: 'Events' });
    const event = buildEvent({ role: 'invited' });
    phone.api.state.events = [event];
    phone.emitter.push(EVENT_UPDATED, { eventId: event.id, changes: ['role'] });
    await advanceTime();
    expect(screen.getByText('Invitations')).toBeOnTheScreen();
    expect(
      screen.getByRole('tab', { name: 'Events, 1 new' }),
    ).toBeOnTheScreen();
  });

  test('lists a nearby event once when she is invited to it', async () => {
    const event = buildEvent({ role: 'invited' });
    await renderApp(createPhoneWithEvents([event]), { screen: 'Events' });
    expect(screen.getAllByText(event.title)).toHaveLength(1);
    expect(screen.queryByText(/^No events here yet/)).toBeNull();
  });

  test('a filter finds an event that she is invited to', async () => {
    const event = buildEvent({ role: 'invited', category: 'sports' });
    await renderApp(createPhoneWithEvents([event]), { screen: 'Events' });
    await pressControl('Filters');
    await pressControl('Sports', 'radio');
    await pressControl('Show events');
    expect(screen.queryByText('Invitations')).toBeNull();
    expect(screen.getByText(event.title)).toBeOnTheScreen();
  });

  test('is cached and read-only after an offline restart', async () => {
    const phone = createPhoneWithEvents([buildEvent()]);
    const { unmount } = await renderApp(phone, { screen: 'Events' });
    unmount();
    phone.setOnline(false);
    await renderApp(phone, { screen: 'Events' });
    expect(getButton('Create event')).toBeDisabled();
    await pressControl(/^Coffee by the river/);
    expect(screen.getByText('A slow start to the day.')).toBeOnTheScreen();
    expect(getButton('Join')).toBeDisabled();
  });
});

describe('the event detail', () => {
  test('names the day of a monthly series, not that of a shorter month', async () => {
    await renderDetail(
      buildEvent({
        recurrence: 'monthly',
        firstLocalStart: '2027-01-31T19:00',
        localStart: '2027-04-30T19:00',
      }),
    );
    expect(screen.getByText('Friday 30 April 2027')).toBeOnTheScreen();
    expect(screen.getByText('19:00 · Monthly on the 31st')).toBeOnTheScreen();
  });

  test('asks the server for updates to the event', async () => {
    const event = buildEvent();
    const phone = await renderDetail(event);
    expect(phone.emitter.sent).toContainEqual({
      event: EVENT_WATCH,
      payload: { eventId: event.id },
    });
  });

  test('offers the group chat once she has joined', async () => {
    await renderDetail(buildEvent());
    await pressControl('Join');
    expect(getButton('Group chat')).toBeOnTheScreen();
  });

  test('shows the current status after a refused join', async () => {
    const event = buildEvent();
    const phone = await renderDetail(event);
    event.status = 'full';
    phone.api.refuseNext('POST /events/:id/join', EVENT_FULL);
    await pressControl('Join');
    expect(screen.getByText(EVENT_FULL.message)).toBeOnTheScreen();
    expect(screen.getByText('Full')).toBeOnTheScreen();
  });

  test('asks before leaving', async () => {
    const phone = await renderDetail(buildEvent({ role: 'participant' }));
    await pressControl('Leave');
    expect(phone.api.listRequests('POST /events/:id/leave')).toEqual([]);
    await pressControl('Leave event');
    expect(getButton('Join')).toBeOnTheScreen();
  });

  test('lets a guest report the event', async () => {
    const event = buildEvent();
    const phone = await renderDetail(event);
    await pressControl('Event options');
    await pressControl('Report event');
    await pressControl('Spam', 'radio');
    await pressControl('Send report');
    expect(phone.api.listRequests('POST /reports')[0].body).toMatchObject({
      targetType: 'event',
      targetId: event.id,
    });
  });

  test('lets the host invite a friend', async () => {
    const phone = await renderDetail(buildEvent({ role: 'host' }));
    const mia = { id: buildId(), firstName: 'Mia', photo: null, role: null };
    phone.api.state.invitableFriends = [mia];
    await pressControl('Invite friends');
    await pressControl('Invite Mia');
    const [request] = phone.api.listRequests('POST /events/:id/invitations');
    expect(request.body).toEqual({ userId: mia.id });
    expect(screen.getByText('Invited')).toBeOnTheScreen();
  });

  test('reveals the withheld place when she is verified', async () => {
    const event = buildEvent({ place: null, participants: null });
    const phone = await renderDetail(event, UNVERIFIED);
    expect(screen.getAllByText(/once you’re verified/)).toHaveLength(3);
    phone.api.state.me.status = 'active';
    event.place = 'Café Isarblick';
    phone.emitter.push(ME_UPDATED, {});
    await advanceTime();
    expect(screen.getByText('Café Isarblick')).toBeOnTheScreen();
  });
});

describe('UpcomingEvents', () => {
  const renderSection = (events, me) =>
    renderInSession(
      createPhoneWithEvents(events, me),
      <UpcomingEvents memberId={buildId()} />,
    );

  test('shows three events, and more on request', async () => {
    await renderSection(Array.from({ length: 4 }, () => buildEvent()));
    expect(screen.getAllByText('Coffee by the river')).toHaveLength(3);
    await pressControl('Show more');
    expect(screen.getAllByText('Coffee by the river')).toHaveLength(4);
  });

  test('is absent when she has no events', async () => {
    await renderSection([]);
    expect(screen.queryByText('Upcoming events')).toBeNull();
  });

  test('tells an unverified member when it opens', async () => {
    await renderSection([], UNVERIFIED);
    expect(screen.getByText(/open once you’re verified/)).toBeOnTheScreen();
  });
});
