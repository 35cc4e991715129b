/** Runs against a server process with a capped heap, over the network. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import http from 'node:http';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@amikina/rules/photos';
import { MESSAGE_RATE_LIMIT } from '../../src/features/chat/socketHandlers.js';
import { createUploadQueue } from '../../src/http/uploadQueue.js';
import {
  MAX_COLLECTION_SIZE,
  MAX_PAYLOAD_BYTES,
} from '../../src/validation.js';
import { createDirectChat } from '../support/chatFactories.js';
import {
  createAccount,
  createImage,
  createMember,
} from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';
import { encodeUpload } from '../support/uploads.js';
import { sendText, uploadPhoto } from './support/requests.js';
import { startServerProcess, SYSTEM_CLOCK } from './support/serverProcess.js';

const REQUESTS_PER_MINUTE = 30;
const MAX_RSS_MB = 400;

const factoryServer = await startTestServer({ clock: SYSTEM_CLOCK });
const { context } = factoryServer;
const { DATABASE_URL, PHOTO_DIR } = context.config;
const server = await startServerProcess({
  DATABASE_URL,
  PHOTO_DIR,
  REQUESTS_PER_MINUTE,
  NODE_OPTIONS: '--max-old-space-size=128',
});
const member = await createMember(context);
after(async () => {
  await server.stop();
  await factoryServer.close();
});

const sendJsonText = (method, url, text) =>
  server.sendRequest(member, method, url, Buffer.from(text), {
    'content-type': 'application/json',
  });

/** Sends the start of a body that declares a gigabyte, and leaves the request open. */
const startEndlessRequest = (sender, url, { body, headers }) => {
  const request = http.request(server.url + url, {
    method: 'POST',
    headers: {
      ...headers,
      authorization: `Bearer ${sender.accessToken}`,
      'content-length': 2 ** 30,
    },
  });
  request.on('error', () => {}).write(body);
  return request;
};

const encodeUnfinishedUpload = async byteCount => {
  const { body, headers } = await encodeUpload(Buffer.alloc(byteCount));
  return { body: body.subarray(0, byteCount), headers };
};

const readStatus = async request => {
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
};

test('a JSON body may start with a byte-order mark', async () => {
  const { body } = await sendJsonText('PATCH', '/me', '\ufeff{"bio":"Hello"}');
  assert.equal(body.bio, 'Hello');
});

test('a route without input accepts an empty body with a JSON content type', async () => {
  assert.equal((await sendJsonText('POST', '/me/export-link', '')).status, 200);
});

test('a body of exactly the size limit is accepted', async () => {
  const { status } = await sendJsonText(
    'PATCH',
    '/me',
    '{"bio":"Hi"}'.padEnd(MAX_PAYLOAD_BYTES),
  );
  assert.equal(status, 200);
});

for (const [description, text, messagePattern] of [
  ['one byte too long', '{}'.padEnd(MAX_PAYLOAD_BYTES + 1), /64 KB/],
  [
    'nested 30,000 levels deep',
    '['.repeat(30_000) + ']'.repeat(30_000),
    /8 levels/,
  ],
  [
    'a list with too many entries',
    JSON.stringify(Array(MAX_COLLECTION_SIZE + 1).fill(0)),
    /200 entries/,
  ],
]) {
  test(`the refusal of a body that is ${description} names the limit`, async () => {
    const { error } = (await sendJsonText('PATCH', '/me', text)).body;
    assert.equal(error.code, 'too_large');
    assert.match(error.message, messagePattern);
  });
}

test('a huge JSON body is refused before it has arrived', async () => {
  const request = startEndlessRequest(member, '/reports', {
    body: '{',
    headers: { 'content-type': 'application/json' },
  });
  assert.equal(await readStatus(request), 413);
});

test('a huge upload is refused before it has arrived', async () => {
  const upload = await encodeUnfinishedUpload(MAX_PHOTO_BYTES * 2);
  assert.equal(
    await readStatus(startEndlessRequest(member, '/photos', upload)),
    413,
  );
});

for (const [description, size, pngOptions, messagePattern] of [
  ['very wide', { width: 20_000, height: 2 }, {}, /16384 pixels/],
  [
    'large interlaced',
    { width: 4001, height: 4000 },
    { progressive: true, compressionLevel: 1 },
    /16 megapixels/,
  ],
]) {
  test(`the refusal of a ${description} photo names the limit`, async () => {
    const png = await createImage(size)
      .toColourspace('b-w')
      .png(pngOptions)
      .toBuffer();
    const { status, body } = await uploadPhoto(server, member, png);
    assert.equal(status, 413);
    assert.match(body.error.message, messagePattern);
  });
}

test('stalled uploads do not block another upload', async () => {
  const upload = await encodeUnfinishedUpload(1000);
  const requests = Array.from({ length: 20 }, () =>
    startEndlessRequest(member, '/photos', upload),
  );
  await Promise.all(requests.map(request => once(request, 'socket')));
  const { status } = await uploadPhoto(server, await createAccount(context));
  requests.forEach(request => request.destroy());
  assert.equal(status, 200);
});

test(
  `100 uploads of 5 MB at once need less than ${MAX_RSS_MB} MB`,
  { skip: !existsSync('/proc/self/status') && 'needs Linux’s /proc' },
  async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const { body, headers } = await encodeUpload(
      Buffer.concat([jpeg], MAX_PHOTO_BYTES),
    );
    const accounts = [
      await createAccount(context),
      await createAccount(context),
    ];
    const replies = await Promise.all(
      Array.from({ length: 100 }, (_item, index) =>
        server.sendRequest(
          accounts[index % accounts.length],
          'POST',
          '/photos',
          body,
          headers,
        ),
      ),
    );
    assert.deepEqual(
      new Set(replies.map(reply => reply.status)),
      new Set([200]),
    );
    const peakRssMb =
      readFileSync(`/proc/${server.pid}/status`, 'utf8').match(
        /VmHWM:\s+(\d+)/,
      )[1] / 1024;
    assert.ok(peakRssMb < MAX_RSS_MB, `Peak RSS is ${peakRssMb} MB`);
  },
);

test('an upload is refused while too many others wait', async () => {
  const queueUpload = createUploadQueue();
  let finishProcessing;
  const processing = new Promise(resolve => {
    finishProcessing = resolve;
  });
  const uploads = Array.from({ length: 203 }, () =>
    queueUpload(['bytes'], () => processing),
  );
  await assert.rejects(Promise.race(uploads), { code: 'rate_limited' });
  finishProcessing();
  const results = await Promise.allSettled(uploads);
  assert.equal(
    results.filter(result => result.status === 'fulfilled').length,
    202,
  );
});

test('the longest message fits in a socket packet', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  const text = '🌸'.repeat(2000);
  const { message } = await sendText(
    await server.connectSocket(lena),
    conversationId,
    text,
  );
  assert.equal(message.text, text);
});

test('an oversized socket packet closes its connection', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  const socket = await server.connectSocket(lena);
  await assert.rejects(
    sendText(socket, conversationId, 'x'.repeat(300_000)),
    /disconnected/,
  );
});

test('messages past the rate limit are refused, and the others are stored', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  const socket = await server.connectSocket(lena);
  const { maxCount } = MESSAGE_RATE_LIMIT;
  const acks = await Promise.all(
    Array.from({ length: maxCount + 1 }, () =>
      sendText(socket, conversationId, 'Hello'),
    ),
  );
  assert.equal(acks.at(-2).message.seq, maxCount);
  assert.equal(acks.at(-1).error.code, 'rate_limited');
});

test('a forged X-Forwarded-For does not lift the request limit', async () => {
  let response;
  for (let index = 0; index <= REQUESTS_PER_MINUTE; index += 1) {
    response = await fetch(`${server.url}/meta`, {
      headers: { 'x-forwarded-for': `127.0.1.${index}` },
    });
  }
  assert.equal(response.status, 429);
  assert.ok(Number(response.headers.get('retry-after')) > 0);
});
