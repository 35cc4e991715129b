import { MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { act, screen } from '@testing-library/react-native';
import { chatFeature } from '../../src/features/chat/feature';
import { advanceTime, createTestPhone, renderApp } from '../support';
import { addConversation, addMessage } from '../support/routes/chat';

let phone;
let state;

beforeEach(() => {
  phone = createTestPhone();
  ({ state } = phone.api);
});

const renderInbox = () => renderApp(phone, { features: [chatFeature] });

test('an empty inbox says how to start', async () => {
  await renderInbox();
  expect(
    screen.getByText('Send a cheer to start a conversation'),
  ).toBeOnTheScreen();
});

test('a new friend beyond the loaded chats stands in the row on top', async () => {
  addConversation(state);
  state.newConversations = state.conversations.splice(0);
  await renderInbox();
  expect(screen.getByLabelText('Sofia, new friend')).toBeOnTheScreen();
});

test('a new friend’s first message moves her into the list, unread', async () => {
  const conversation = addConversation(state);
  await renderInbox();
  expect(screen.getByLabelText('Sofia, new friend')).toBeOnTheScreen();

  const message = addMessage(state, conversation, { text: 'Hi' });
  act(() => phone.emitter.push(MESSAGE_NEW, message));
  await advanceTime();

  expect(screen.queryByLabelText('Sofia, new friend')).toBeNull();
  expect(screen.getByLabelText(/^Sofia, 1 unread, Hi,/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Chats, 1 new')).toBeOnTheScreen();
});
