import { CONVERSATION_TYPING } from '@amikina/rules/chat';
import { DAY_MS } from '@amikina/rules/durations';
import { BLOCKED, INVALID, SERVER_ERROR } from '@amikina/rules/refusals';
import { CONVERSATION_READ, MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { chatFeature } from '../../src/features/chat/feature';
import { TYPING_HINT_TIMEOUT_MS } from '../../src/features/chat/store/typing';
import {
  ACK_DELAY_MS,
  advanceTime,
  buildId,
  createTestPhone,
  enterText,
  pressControl,
  renderApp,
} from '../support';
import { addConversation, addMessage } from '../support/routes/chat';

let phone;
let state;

beforeEach(() => {
  phone = createTestPhone();
  ({ state } = phone.api);
});

const renderChat = (conversation = addConversation(state)) =>
  renderApp(phone, {
    features: [chatFeature],
    screen: 'Conversation',
    params: { conversationId: conversation.id },
  });

const pushEvent = async (event, payload) => {
  act(() => phone.emitter.push(event, payload));
  await advanceTime();
};

const sendText = async text => {
  await enterText('Message', text);
  fireEvent.press(screen.getByLabelText('Send'));
};

const openMessageMenu = async text => {
  fireEvent(screen.getByText(text), 'longPress');
  await advanceTime();
};

const listReadSeqs = () =>
  phone.emitter.sent
    .filter(({ event }) => event === CONVERSATION_READ)
    .map(({ payload }) => payload.seq);

describe('Conversation', () => {
  test('a message goes from sending to sent to read', async () => {
    const conversation = addConversation(state);
    await renderChat(conversation);

    await sendText('Hello');
    expect(screen.getByText('Sending')).toBeOnTheScreen();
    await advanceTime(ACK_DELAY_MS);
    expect(screen.getByText('Sent')).toBeOnTheScreen();
    await pushEvent(CONVERSATION_READ, {
      conversationId: conversation.id,
      memberId: conversation.peer.id,
      seq: 1,
    });
    expect(screen.getByText('Read')).toBeOnTheScreen();
  });

  test('a failed message gives its reason and can be retried', async () => {
    state.sendFaults.push({ error: INVALID });
    await renderChat();
    await sendText('Hello');
    await advanceTime(ACK_DELAY_MS);
    expect(screen.getByText(`Not sent. ${INVALID.message}`)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('a message that fails after she has left the chat is announced', async () => {
    state.sendFaults.push({ error: BLOCKED });
    await renderChat();
    await sendText('Hello');

    await pressControl('Back');

    expect(screen.getByText('A message wasn’t sent.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sofia, Not sent: Hello/)).toBeOnTheScreen();
  });

  test('an expired message that the server did get leaves the outbox', async () => {
    state.sendFaults.push({ isAckLost: true });
    const conversation = addConversation(state);
    const { unmount } = await renderChat(conversation);
    await sendText('Hello');
    await advanceTime(ACK_DELAY_MS);
    unmount();
    jest.setSystemTime(Date.now() + DAY_MS);

    const { session } = await renderChat(conversation);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(chatFeature.countUnsentMessages(session)).toBe(0);
  });

  test('over-long text is kept, explained and not sent', async () => {
    const text = 'a'.repeat(2001);
    await renderChat();
    await sendText(text);

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
    expect(screen.queryByText('Sending')).toBeNull();
  });

  test('messages and the draft are there after a restart offline', async () => {
    const conversation = addConversation(state);
    addMessage(state, conversation, { text: 'Cached' });
    const { unmount } = await renderChat(conversation);
    await enterText('Message', 'Half a thought');
    unmount();
    phone.setOnline(false);

    await renderChat(conversation);

    expect(screen.getByText('Cached')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Half a thought',
    );
  });

  test('typing does not render the message list again', async () => {
    const conversation = addConversation(state);
    addMessage(state, conversation);
    await renderChat(conversation);
    const getListProps = () =>
      screen.UNSAFE_getAllByType(FlashList.type).at(-1).props;
    const propsBefore = getListProps();

    await enterText('Message', 'H');

    expect(getListProps()).toBe(propsBefore);
  });

  test('a photo shows its progress and is sent with its caption', async () => {
    const finishUpload = phone.api.deferNext('POST /photos');
    await renderChat();
    await pressControl('Photo');
    await pressControl('Choose from gallery');
    await sendText('The view');
    await advanceTime();
    expect(screen.getByLabelText('Uploading photo')).toBeOnTheScreen();

    finishUpload();
    await advanceTime(ACK_DELAY_MS);

    expect(state.messages).toMatchObject([
      { text: 'The view', photo: { id: expect.any(String) } },
    ]);
  });

  test('messages count as read only in the foreground', async () => {
    const conversation = addConversation(state);
    addMessage(state, conversation);
    const release = phone.api.deferNext('GET /conversations/:id/messages');
    const { setForeground } = await renderChat(conversation);
    await setForeground(false);
    release();
    await advanceTime();
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(listReadSeqs()).toEqual([]);

    await setForeground(true);

    expect(listReadSeqs()).toContain(1);
  });

  test('a message that arrives while she is looking gets no unread marker', async () => {
    const conversation = addConversation(state);
    await renderChat(conversation);

    await pushEvent(MESSAGE_NEW, addMessage(state, conversation));

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.queryByText('New messages')).toBeNull();
  });

  test('the typing hint goes after a pause', async () => {
    const conversation = addConversation(state);
    await renderChat(conversation);
    await pushEvent(CONVERSATION_TYPING, {
      conversationId: conversation.id,
      memberId: conversation.peer.id,
      firstName: 'Sofia',
    });
    expect(screen.getByText('typing…')).toBeOnTheScreen();

    await advanceTime(TYPING_HINT_TIMEOUT_MS);

    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('a long press copies a message', async () => {
    const conversation = addConversation(state);
    addMessage(state, conversation, { text: 'Platform 4' });
    await renderChat(conversation);

    await openMessageMenu('Platform 4');
    await pressControl('Copy text');

    expect(phone.services.system.copyText).toHaveBeenCalledWith('Platform 4');
  });

  test('a long press reports a message', async () => {
    const conversation = addConversation(state);
    const message = addMessage(state, conversation, { text: 'Buy this' });
    await renderChat(conversation);

    await openMessageMenu('Buy this');
    await pressControl('Report message');
    await pressControl('Spam', 'radio');
    await pressControl('Send report');

    expect(phone.api.listRequests('POST /reports')).toMatchObject([
      { body: { targetType: 'message', targetId: message.id } },
    ]);
  });

  test('blocking from the chat returns to Chats', async () => {
    const conversation = addConversation(state);
    await renderChat(conversation);
    await pressControl('Chat options');
    await pressControl('Block');
    state.conversations = [];

    await pressControl('Block');

    expect(phone.api.listRequests('POST /blocks')).toMatchObject([
      { body: { userId: conversation.peer.id } },
    ]);
    expect(
      screen.getByText('Send a cheer to start a conversation'),
    ).toBeOnTheScreen();
  });

  test('a closed chat offers Report in place of the composer', async () => {
    await renderChat(addConversation(state, { canMessage: false }));

    expect(screen.getByText(BLOCKED.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Report')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('a group chat names senders and offers no meeting', async () => {
    const group = addConversation(state, { title: 'Sunday hike', peer: null });
    addMessage(state, group, { senderId: buildId(), senderName: 'Amira' });
    await renderChat(group);

    expect(screen.getByText('Amira')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Suggest meeting')).toBeNull();
  });

  test('a failed load can be tried again', async () => {
    phone.api.refuseNext('GET /conversations/:id/messages', SERVER_ERROR);
    await renderChat();
    await pressControl('Try again');
    expect(screen.getByText('Say hello to Sofia')).toBeOnTheScreen();
  });
});
