import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { createSmsSender } from '../../src/adapters/smsGateway.js';
import { readConfig } from '../../src/config.js';
import { TEST_SETTINGS } from '../support/testSettings.js';

const SMS = { to: '+4917612345678', text: 'Code "1" & more' };

let received;
let nextReply;
const gateway = http.createServer(async (request, response) => {
  received = {
    url: request.url,
    headers: request.headers,
    body: await readText(request),
  };
  response.writeHead(nextReply.status).end(nextReply.text);
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
const gatewayUrl = `http://127.0.0.1:${gateway.address().port}`;
after(() => gateway.close());
beforeEach(() => {
  nextReply = { status: 202, text: '0: Accepted' };
});

const sendWithSettings = settings =>
  createSmsSender(
    readConfig({ ...TEST_SETTINGS, SMS_URL: gatewayUrl, ...settings }),
  ).sendSms(SMS);

test('posts JSON with the configured headers', async () => {
  await sendWithSettings({ SMS_HEADERS: '{"Authorization":"Bearer key"}' });
  assert.deepEqual(JSON.parse(received.body), SMS);
  assert.equal(received.headers.authorization, 'Bearer key');
});

test('encodes values in a form body', async () => {
  await sendWithSettings({
    SMS_BODY: 'to={to}&text={text}',
    SMS_BODY_FORMAT: 'form',
  });
  assert.deepEqual(Object.fromEntries(new URLSearchParams(received.body)), SMS);
});

test('encodes values in a GET URL', async () => {
  await sendWithSettings({
    SMS_METHOD: 'GET',
    SMS_URL: `${gatewayUrl}/send?to={to}&text={text}`,
  });
  assert.deepEqual(
    Object.fromEntries(new URL(received.url, gatewayUrl).searchParams),
    SMS,
  );
});

test('fails on an error status', async () => {
  nextReply.status = 503;
  await assert.rejects(sendWithSettings(), /HTTP 503/);
});

test('fails when the reply lacks the success text', async () => {
  await assert.rejects(
    sendWithSettings({ SMS_SUCCESS_TEXT: 'Success' }),
    /rejected/,
  );
});
