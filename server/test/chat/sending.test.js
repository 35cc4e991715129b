import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import {
  MESSAGE_ACK,
  MESSAGE_NEW,
  MESSAGE_SEND,
} from '@amikina/rules/socketEvents';
import sharp from 'sharp';
import { MESSAGE_RATE_LIMIT } from '../../src/features/chat/socketHandlers.js';
import { updateMember } from '../../src/features/members/actions.js';
import { storePhoto } from '../../src/features/photos/actions.js';
import { createDirectChat } from '../support/chatFactories.js';
import { createImage, createPhoto } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
  createRecordingPushSender,
} from '../support/notificationFactories.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';
import { readMessages, readTexts, sendOverSocket } from './chatClient.js';

let server;
before(async () => {
  server = await startTestServer({ pushSender: createRecordingPushSender() });
});
after(() => server.close());

/** A direct chat in which `sendFields(fields)` sends as Lena. */
const openChat = async () => {
  const chat = await createDirectChat(server.context);
  const socket = await server.connectSocket(chat.lena);
  const { conversationId } = chat;
  const sendFields = fields =>
    sendOverSocket(socket, { conversationId, ...fields });
  return { ...chat, socket, sendFields };
};

test('a message is acknowledged and reaches the peer and her own second phone', async () => {
  const { lena, sofia, socket, sendFields } = await openChat();
  const peerSocket = await server.connectSocket(sofia);
  const secondPhone = await server.connectSocket(lena);

  const ack = await sendFields({ text: 'Hello' });

  assert.equal(ack.message.text, 'Hello');
  assert.deepEqual(await collectEvents(socket, MESSAGE_ACK), [ack]);
  assert.deepEqual(await collectEvents(peerSocket, MESSAGE_NEW), [ack.message]);
  assert.deepEqual(await collectEvents(secondPhone, MESSAGE_NEW), [
    ack.message,
  ]);
});

test('the history holds the same message as the ack', async () => {
  const { sofia, conversationId, sendFields } = await openChat();
  const { message } = await sendFields({ text: 'Hello' });

  const page = await readMessages(server, sofia, conversationId);

  assert.deepEqual(page.items, [message]);
});

test('concurrent messages get consecutive numbers', async () => {
  const { sendFields } = await openChat();
  const expectedSeqs = Array.from({ length: 20 }, (_value, index) => index + 1);

  const acks = await Promise.all(
    expectedSeqs.map(() => sendFields({ text: 'Hi' })),
  );

  const seqs = acks.map(ack => ack.message.seq);
  assert.deepEqual(
    seqs.sort((first, second) => first - second),
    expectedSeqs,
  );
});

test('a resend after a lost ack gives one row, one delivery and one notification', async () => {
  const { sofia, conversationId, sendFields } = await openChat();
  await createPushToken(server.context, sofia);
  const peerSocket = await server.connectSocket(sofia);
  const fields = { clientId: randomUUID(), text: 'Once' };

  const firstAck = await sendFields(fields);
  const secondAck = await sendFields(fields);

  assert.deepEqual(secondAck, firstAck);
  assert.deepEqual(await readTexts(server, sofia, conversationId), ['Once']);
  assert.equal((await collectEvents(peerSocket, MESSAGE_NEW)).length, 1);
  assert.equal((await collectPushes(server.context, sofia)).length, 1);
});

for (const hasPhoto of [false, true]) {
  test(`concurrent resends of a ${hasPhoto ? 'photo' : 'text'} use one number`, async () => {
    const { lena, sendFields } = await openChat();
    const photo = hasPhoto ? await createPhoto(server.context, lena) : null;
    const fields = { clientId: randomUUID(), text: 'Once', photoId: photo?.id };

    const acks = await Promise.all([1, 2, 3, 4].map(() => sendFields(fields)));

    assert.deepEqual(
      acks.map(ack => ack.message.seq),
      [1, 1, 1, 1],
    );
    assert.equal((await sendFields({ text: 'Next' })).message.seq, 2);
  });
}

test('another member’s client id does not return her message', async () => {
  const firstChat = await openChat();
  const secondChat = await openChat();
  const clientId = randomUUID();
  await firstChat.sendFields({ clientId, text: 'Private' });

  const ack = await secondChat.sendFields({ clientId, text: 'Mine' });

  assert.equal(ack.message.text, 'Mine');
});

for (const [name, text, expectedText] of [
  ['markup and SQL', "<b>'; --", "<b>'; --"],
  ['a NUL', 'a\0b', 'ab'],
  ['a decomposed accent and padding', '  Zoe\u0308\r\n', 'Zoë'],
  ['2000 emoji', '🌸'.repeat(2000), '🌸'.repeat(2000)],
]) {
  test(`text with ${name} is stored as text`, async () => {
    const { sofia, conversationId, sendFields } = await openChat();
    await sendFields({ text });
    assert.deepEqual(await readTexts(server, sofia, conversationId), [
      expectedText,
    ]);
  });
}

for (const [name, fields, field] of [
  ['no content', {}, 'text'],
  ['blank text', { text: ' \n\u200b' }, 'text'],
  ['2001 characters', { text: 'a'.repeat(2001) }, 'text'],
  ['an object as text', { text: { trim: 1 } }, 'text'],
  ['a malformed client id', { text: 'Hi', clientId: 'abc' }, 'clientId'],
]) {
  test(`a message with ${name} is refused at its field`, async () => {
    const { sendFields } = await openChat();
    const { error } = await sendFields(fields);
    assert.equal(error.code, 'invalid');
    assert.deepEqual(Object.keys(error.fields), [field]);
  });
}

test('malformed packets are refused and the socket keeps working', async () => {
  const { socket, sendFields } = await openChat();
  for (const payload of [null, 7, 'text', [], Buffer.from('binary')]) {
    const ack = await socket.emitWithAck(MESSAGE_SEND, payload);
    assert.equal(ack.error.code, 'invalid');
  }
  assert.equal((await sendFields({ text: 'Hi' })).message.seq, 1);
});

test('a flood is refused without limiting the peer', async () => {
  const { lena, sofia, conversationId, sendFields } = await openChat();
  const peerSocket = await server.connectSocket(sofia);
  for (let count = 0; count < MESSAGE_RATE_LIMIT.maxCount; count++) {
    await server.context.rateLimiter.enforceLimit(MESSAGE_RATE_LIMIT, lena.id);
  }

  const floodAck = await sendFields({ text: 'One more' });
  const peerAck = await sendOverSocket(peerSocket, {
    conversationId,
    text: 'Hi',
  });

  assert.equal(floodAck.error.code, 'rate_limited');
  assert.equal(peerAck.message.seq, 1);
});

for (const [status, code] of [
  ['pending_verification', 'unverified'],
  ['suspended', 'suspended'],
]) {
  test(`an open socket is refused as ${code} once her status changes`, async () => {
    const { lena, sendFields } = await openChat();
    await updateMember(server.context, lena.id, { status });
    assert.equal((await sendFields({ text: 'Hi' })).error.code, code);
  });
}

test('an open socket is refused once its sign-in has ended', async () => {
  const { lena, sendFields } = await openChat();
  await server.context.db
    .deleteFrom('sessions')
    .where('id', '=', lena.sessionId)
    .execute();
  assert.equal((await sendFields({ text: 'Hi' })).error.code, 'unauthorized');
});

test('a stranger cannot write in a chat', async () => {
  const { conversationId } = await createDirectChat(server.context);
  const { sendFields } = await openChat();
  const ack = await sendFields({ conversationId, text: 'Hi' });
  assert.equal(ack.error.code, 'not_found');
});

test('a chat photo is served upright and without metadata', async () => {
  const { lena, sendFields } = await openChat();
  const upload = await createImage({ width: 80, height: 60 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  const photo = await storePhoto(server.context, lena.id, upload);

  const { message } = await sendFields({ photoId: photo.id });

  const response = await server.sendRequest(null, 'GET', message.imageUrl);
  const { width, height, exif } = await sharp(response.body).metadata();
  assert.deepEqual([width, height, exif], [60, 80, undefined]);
});

test('another member’s upload cannot be sent', async () => {
  const { sofia, sendFields } = await openChat();
  const photo = await createPhoto(server.context, sofia);
  const { error } = await sendFields({ photoId: photo.id });
  assert.deepEqual(Object.keys(error.fields), ['photoId']);
});

test('a notification names the sender and holds no message text', async () => {
  const { sofia, sendFields } = await openChat();
  await createPushToken(server.context, sofia);
  await sendFields({ text: 'Private' });

  const [{ title, body }] = await collectPushes(server.context, sofia);

  assert.deepEqual([title, body], ['Lena', 'New message']);
});
