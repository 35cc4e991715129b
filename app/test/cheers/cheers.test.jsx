import { CHEERS_UPDATED, FRIEND_NEW } from '@amikina/rules/cheers';
import { MINUTE_MS } from '@amikina/rules/durations';
import { DAILY_CAP } from '@amikina/rules/refusals';
import { ME_UPDATED, MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import { act, screen } from '@testing-library/react-native';
import { useStoredAllowance } from '../../src/features/cheers/store/cheerLists';
import {
  advanceTime,
  buildId,
  createTestPhone,
  pressControl,
  renderApp,
  startSession,
} from '../support';
import { buildBlurredCheer, buildCheer } from '../support/routes/cheers';
import { buildCard } from '../support/routes/discover';

const mia = buildCard();
const friendship = {
  conversationId: buildId(),
  member: buildCheer(mia).member,
};

const renderCheers = async () => {
  const phone = createTestPhone();
  phone.api.state.cards = [mia];
  phone.api.state.receivedCheers = [buildBlurredCheer()];
  await renderApp(phone, { screen: 'Cheers' });
  return phone;
};

const pushEvent = async (phone, event, payload = {}) => {
  act(() => phone.emitter.push(event, payload));
  await advanceTime();
};

test('the tab counts a new cheer at once', async () => {
  const phone = await renderCheers();
  phone.api.state.receivedCheers.push(buildBlurredCheer());

  await pushEvent(phone, CHEERS_UPDATED);

  expect(screen.getByLabelText('Cheers, 2 new')).toBeOnTheScreen();
});

test('cheering back reveals a hidden sender', async () => {
  await renderCheers();

  await pressControl('Cheer back');

  expect(screen.getByText(/^Mia wants to get to know/)).toBeOnTheScreen();
});

test('a new friend who is then hidden leaves the screen', async () => {
  const phone = await renderCheers();
  await pressControl('Cheer back');

  await pushEvent(phone, MEMBER_HIDDEN, { memberId: mia.id });

  expect(screen.queryByText(/^Mia wants to get to know/)).toBeNull();
});

test('a link to an unknown new friend opens the conversation', async () => {
  const { session } = await renderApp(createTestPhone(), {
    screen: 'NewFriend',
    params: { conversationId: buildId() },
  });

  expect(session.getCurrentRoute().name).toBe('Conversation');
});

test('dismissing removes the cheer', async () => {
  await renderCheers();

  await pressControl('Dismiss cheer');

  expect(screen.getByText('No cheers waiting')).toBeOnTheScreen();
});

test('a cheer back that meets the cap leaves the cheer waiting', async () => {
  const phone = await renderCheers();
  phone.api.refuseNext('POST /cheers/:id/return', DAILY_CAP);

  await pressControl('Cheer back');
  await pressControl('Got it');

  expect(screen.getByText('1 cheer waiting')).toBeOnTheScreen();
});

test('buying Premium shows the senders without a restart', async () => {
  const phone = await renderCheers();
  phone.api.state.me.perks.seesCheerSenders = true;
  phone.api.state.receivedCheers = [buildCheer(mia)];

  await pushEvent(phone, ME_UPDATED);

  expect(screen.getByLabelText('Cheer back to Mia')).toBeOnTheScreen();
});

test('after a timeout the cheers stay, read-only', async () => {
  const phone = await renderCheers();
  phone.api.refuseNext('GET /cheers/received', { status: 0 });

  await pushEvent(phone, CHEERS_UPDATED);

  expect(screen.getByLabelText('Cheer back')).toBeDisabled();
});

test('on another screen a returned cheer is a toast', async () => {
  const phone = createTestPhone();
  await renderApp(phone, { screen: 'Me' });

  await pushEvent(phone, FRIEND_NEW, friendship);

  expect(screen.getByText('Mia cheered you back')).toBeOnTheScreen();
});

test('the allowance is reloaded when its day ends', async () => {
  const phone = createTestPhone();
  const nextAllowance = phone.api.state.allowance;
  phone.api.state.allowance = {
    cheersLeft: 0,
    resetsAt: '2027-03-10T10:02:00.000Z',
  };
  const { session, stop } = await startSession(phone);
  const store = useStoredAllowance.getStore(session);
  await store.getState().refresh();
  phone.api.state.allowance = nextAllowance;

  await advanceTime(2 * MINUTE_MS);

  expect(store.getState().data).toEqual(nextAllowance);
  stop();
});

test('Sent lists the members she has cheered', async () => {
  const phone = await renderCheers();
  phone.api.state.sentCheers = [buildCheer(mia)];

  await pressControl('Sent', 'tab');

  expect(screen.getByText(mia.firstName)).toBeOnTheScreen();
});
