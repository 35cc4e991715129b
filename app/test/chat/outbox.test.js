import { DAY_MS, MINUTE_MS } from '@amikina/rules/durations';
import {
  BLOCKED,
  INVALID,
  RATE_LIMITED,
  SERVER_ERROR,
  TOO_LARGE,
  UNAUTHORIZED,
  UNVERIFIED,
} from '@amikina/rules/refusals';
import { MESSAGE_SEND } from '@amikina/rules/socketEvents';
import { chatFeature } from '../../src/features/chat/feature';
import { OUTBOX_TIMING } from '../../src/features/chat/outbox/createOutbox';
import { OUTBOX_STORAGE_KEY } from '../../src/features/chat/outbox/entries';
import { getOutbox } from '../../src/features/chat/store/sessionOutbox';
import {
  ACK_DELAY_MS,
  advanceTime,
  buildId,
  buildLocalPhoto,
  createTestPhone,
  startSession,
} from '../support';
import { addConversation } from '../support/routes/chat';

let phone;
let state;
let conversation;
let app;

const startApp = async () => {
  const controls = await startSession(phone, { features: [chatFeature] });
  app = { ...controls, outbox: getOutbox(controls.session) };
};

const restartApp = async () => {
  app.stop();
  await startApp();
};

const enqueueMessage = async (content, conversationId = conversation.id) => {
  app.outbox.enqueueMessage(conversationId, content);
  await advanceTime();
};

const listEntries = () => app.outbox.store.getState().entries;
const listServerTexts = () => state.messages.map(message => message.text);
const listSends = () =>
  phone.emitter.sent.filter(({ event }) => event === MESSAGE_SEND);

beforeEach(async () => {
  phone = createTestPhone();
  ({ state } = phone.api);
  conversation = addConversation(state);
  await startApp();
});

afterEach(() => app.stop());

describe('in the background', () => {
  test('messages written just before she left are still sent', async () => {
    await enqueueMessage({ text: 'First' });
    await enqueueMessage({ text: 'Second', localPhoto: buildLocalPhoto() });

    await app.setForeground(false);
    await advanceTime(2 * ACK_DELAY_MS);

    expect(listServerTexts()).toEqual(['First', 'Second']);
  });

  test('a message from before a restart is sent when the network returns', async () => {
    phone.setOnline(false);
    await enqueueMessage({ text: 'Hello' });
    await restartApp();
    await app.setForeground(false);

    phone.setOnline(true);
    await advanceTime(ACK_DELAY_MS);

    expect(listServerTexts()).toEqual(['Hello']);
  });

  test('the socket closes once nothing is queued', async () => {
    await enqueueMessage({ text: 'Hello' });

    await app.setForeground(false);
    await advanceTime(ACK_DELAY_MS);

    expect(app.session.socket.isConnected()).toBe(false);
  });
});

test('a message stays queued until its ack', async () => {
  await enqueueMessage({ text: 'Hello' });
  expect(listEntries()).toMatchObject([{ state: 'queued' }]);

  await advanceTime(ACK_DELAY_MS);

  expect(listEntries()).toEqual([]);
});

test('a message is not sent before it is stored', async () => {
  let finishWrite;
  jest
    .spyOn(app.session.storage, 'setItem')
    .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
  await enqueueMessage({ text: 'Hello' });
  expect(listSends()).toHaveLength(0);

  finishWrite();
  await advanceTime();

  expect(listSends()).toHaveLength(1);
});

test('a message is still sent when storing it fails', async () => {
  phone.services.crashReporter.recordError.mockImplementation(() => {});
  jest
    .spyOn(app.session.storage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));
  await enqueueMessage({ text: 'Hello' });
  await advanceTime(ACK_DELAY_MS);
  expect(listServerTexts()).toEqual(['Hello']);
});

test('a lost ack and a restart resend the same client id', async () => {
  state.sendFaults.push({ isAckLost: true });
  await enqueueMessage({ text: 'Once' });
  await advanceTime(ACK_DELAY_MS);

  await restartApp();
  await advanceTime(ACK_DELAY_MS);

  const [firstSend, secondSend] = listSends();
  expect(secondSend).toEqual(firstSend);
  expect(listEntries()).toEqual([]);
});

test('a text, a photo and a suggestion queued offline keep their order across a restart', async () => {
  const meetSuggestion = { dateTime: '2027-03-13T10:00', place: 'Café' };
  phone.setOnline(false);
  await enqueueMessage({ localPhoto: buildLocalPhoto() });
  await enqueueMessage({ meetSuggestion });
  await enqueueMessage({ text: 'Last' });
  await restartApp();

  phone.setOnline(true);
  await advanceTime(3 * ACK_DELAY_MS);

  expect(state.messages).toMatchObject([
    { photo: { id: expect.any(String) } },
    { meetSuggestion },
    { text: 'Last' },
  ]);
});

test('a slow upload does not delay another chat', async () => {
  phone.api.deferNext('POST /photos');
  await enqueueMessage({ localPhoto: buildLocalPhoto() });
  await enqueueMessage({ text: 'Behind the photo' });
  await enqueueMessage({ text: 'Elsewhere' }, addConversation(state).id);

  await advanceTime(ACK_DELAY_MS);

  expect(listServerTexts()).toEqual(['Elsewhere']);
});

test('the delay between retries doubles', async () => {
  const { initialRetryDelayMs } = OUTBOX_TIMING;
  state.sendFaults.push({ error: SERVER_ERROR }, { error: SERVER_ERROR });
  await enqueueMessage({ text: 'Hello' });

  await advanceTime(ACK_DELAY_MS + initialRetryDelayMs);
  expect(listSends()).toHaveLength(2);
  await advanceTime(ACK_DELAY_MS + 2 * initialRetryDelayMs - 1);
  expect(listSends()).toHaveLength(2);
  await advanceTime(1);
  expect(listSends()).toHaveLength(3);
});

test.each([
  ['silence', { isAckLost: true }],
  ['rate_limited', { error: RATE_LIMITED }],
  ['unauthorized', { error: UNAUTHORIZED }],
])('%s is retried', async (_name, fault) => {
  state.sendFaults.push(fault);
  await enqueueMessage({ text: 'Hello' });
  await advanceTime(MINUTE_MS);
  expect(listEntries()).toEqual([]);
});

test.each([BLOCKED, UNVERIFIED, INVALID])(
  '$code fails a message at once and lets the next one go',
  async refusal => {
    state.sendFaults.push({ error: refusal });
    await enqueueMessage({ text: 'Refused' });
    await enqueueMessage({ text: 'Next' });

    await advanceTime(2 * ACK_DELAY_MS);

    expect(listEntries()).toMatchObject([
      { text: 'Refused', state: 'failed', failureReason: refusal.message },
    ]);
  },
);

test('a message fails after 24 hours', async () => {
  phone.setOnline(false);
  await enqueueMessage({ text: 'Hello' });

  await advanceTime(DAY_MS - 1);
  expect(listEntries()).toMatchObject([{ state: 'queued' }]);
  await advanceTime(1);
  expect(listEntries()).toMatchObject([{ state: 'failed' }]);
});

test('a message that expired while the app was closed is not sent', async () => {
  phone.setOnline(false);
  await enqueueMessage({ text: 'Stale' });
  app.stop();
  jest.setSystemTime(Date.now() + DAY_MS);
  phone.setOnline(true);

  await startApp();

  expect(listSends()).toEqual([]);
  expect(listEntries()).toMatchObject([{ state: 'failed' }]);
});

test('a failed upload is retried, and the file is deleted once sent', async () => {
  const localPhoto = buildLocalPhoto();
  phone.api.refuseNext('POST /photos', RATE_LIMITED);
  await enqueueMessage({ localPhoto });
  expect(phone.services.photoFiles.deletePhoto).not.toHaveBeenCalled();

  await advanceTime(MINUTE_MS);

  expect(state.messages).toHaveLength(1);
  expect(phone.services.photoFiles.deletePhoto).toHaveBeenCalledWith(
    localPhoto,
  );
});

test('a refused upload fails the message with its reason', async () => {
  phone.api.refuseNext('POST /photos', TOO_LARGE);
  await enqueueMessage({ localPhoto: buildLocalPhoto() });
  expect(listEntries()).toMatchObject([
    { state: 'failed', failureReason: TOO_LARGE.message },
  ]);
});

test('a queued message is sent with a fresh token after the old one expired', async () => {
  phone.setOnline(false);
  await enqueueMessage({ text: 'Hello' });
  phone.api.expireAccessToken();

  phone.setOnline(true);
  await advanceTime(MINUTE_MS);

  expect(phone.emitter.presentedTokens.at(-1)).toBe(state.accessToken);
  expect(listServerTexts()).toEqual(['Hello']);
});

test('nothing queued is sent after another member signs in', async () => {
  const { tokenVault } = phone.services;
  phone.setOnline(false);
  await enqueueMessage({ text: 'Private' });
  app.stop();
  await tokenVault.writeTokens({
    ...(await tokenVault.readTokens()),
    accountId: buildId(),
  });
  phone.setOnline(true);

  await startApp();

  expect(app.session.socket.isConnected()).toBe(true);
  expect(listSends()).toEqual([]);
});

test('sign-out is told how many messages are unsent', async () => {
  await enqueueMessage({ text: 'Hello' });
  expect(chatFeature.countUnsentMessages(app.session)).toBe(1);
});

test('an outbox stored in version 1 is sent', async () => {
  const entry = {
    clientId: buildId(),
    conversationId: conversation.id,
    text: 'Stored',
    createdAt: '2027-03-10T09:00:00.000Z',
    state: 'queued',
    failureReason: null,
    expiresAtMs: Date.parse('2027-03-11T09:00:00.000Z'),
  };
  await app.session.storage.setItem(
    OUTBOX_STORAGE_KEY,
    JSON.stringify({ version: 1, entries: [entry] }),
  );

  await restartApp();
  await advanceTime(ACK_DELAY_MS);

  expect(listServerTexts()).toEqual(['Stored']);
});
