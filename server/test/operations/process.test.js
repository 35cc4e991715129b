/** Runs src/main.js as an operator does. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { createInbox } from '../../../dev/server/createInbox.js';
import { startSmtpServer } from '../../../dev/server/startSmtpServer.js';
import { createDirectChat } from '../support/chatFactories.js';
import { startTestServer } from '../support/testServer.js';
import { TEST_SETTINGS } from '../support/testSettings.js';
import { connectTestSocket } from '../support/testSocket.js';
import { startFaultProxy } from './support/faultProxy.js';
import { sendText } from './support/requests.js';
import {
  spawnServer,
  startServerProcess,
  SYSTEM_CLOCK,
} from './support/serverProcess.js';

const inbox = createInbox();
const smtp = await startSmtpServer(inbox);
const factoryServer = await startTestServer({ clock: SYSTEM_CLOCK });
const { context } = factoryServer;
const databaseProxy = await startFaultProxy(context.config.DATABASE_URL);
const smtpProxy = await startFaultProxy(smtp.url);
const closedProxy = await startFaultProxy(smtp.url);
closedProxy.cutConnections();
const closedHost = new URL(closedProxy.url).host;

const settings = {
  DATABASE_URL: databaseProxy.url,
  SMTP_URL: smtpProxy.url,
  PHOTO_DIR: context.config.PHOTO_DIR,
};
const server = await startServerProcess({ ...settings, LOG_LEVEL: 'debug' });
after(async () => {
  await server.stop();
  await Promise.all(
    [databaseProxy, smtpProxy, closedProxy, smtp, factoryServer].map(part =>
      part.close(),
    ),
  );
});

const signInByMail = async email => {
  await server.sendRequest(null, 'POST', '/auth/request', { email });
  const code = await inbox.waitForCode(email);
  const { body } = await server.sendRequest(null, 'POST', '/auth/verify', {
    email,
    code,
  });
  return { code, ...body };
};

for (const [name, value] of [
  ['APP_SECRET', 'hunter2'],
  ['DATABASE_URL', `postgres://lena:hunter2@${closedHost}/amikina`],
  ['REDIS_URL', `redis://:hunter2@${closedHost}`],
  ['PHOTO_DIR', import.meta.filename],
]) {
  test(`a wrong ${name} stops the start with one line that names it`, async () => {
    const failedServer = await spawnServer({ ...settings, [name]: value });
    assert.equal(await failedServer.exit, 1);
    assert.match(failedServer.readOutput(), new RegExp(`^.*${name}.*\n$`));
    assert.doesNotMatch(failedServer.readOutput(), /hunter2/);
  });
}

test('a member signs in with a code sent over SMTP', async () => {
  const { lena } = await createDirectChat(context);
  const { body } = await server.sendRequest(
    await signInByMail(lena.email),
    'GET',
    '/me',
  );
  assert.equal(body.id, lena.id);
});

test('the log holds no address, code, token or text, even during outages', async () => {
  const text = 'private-words';
  const { lena, sofia, conversationId } = await createDirectChat(context);
  const { code, accessToken, refreshToken } = await signInByMail(lena.email);
  const socket = await server.connectSocket({ accessToken });
  const sendPrivateData = async () => {
    await sendText(socket, conversationId, text);
    await server.sendRequest({ accessToken }, 'GET', `/cities?q=${text}`);
    await server.sendRequest({ accessToken }, 'PATCH', '/me', {
      birthDate: text,
    });
    await server.sendRequest(null, 'POST', '/auth/request', {
      email: sofia.email,
    });
    await server.sendRequest(null, 'POST', '/auth/verify', {
      email: lena.email,
      code,
    });
    await server.sendRequest(null, 'POST', '/auth/refresh', { refreshToken });
  };

  for (const proxy of [databaseProxy, smtpProxy]) {
    proxy.cutConnections();
    await sendPrivateData();
    proxy.restoreService();
  }
  await sendPrivateData();

  const output = server.readOutput();
  assert.match(output, /Socket event failed.*SMTP delivery failed/s);
  for (const secret of [
    'example.com',
    code,
    accessToken,
    refreshToken,
    text,
    TEST_SETTINGS.APP_SECRET,
  ]) {
    assert.doesNotMatch(output, new RegExp(`(?<![\\d:])${secret}(?!\\d)`));
  }
});

test('SIGTERM finishes a request in progress and exits despite open sockets', async t => {
  const { lena, sofia } = await createDirectChat(context);
  const socket = await server.connectSocket(lena);
  const phoneProxy = await startFaultProxy(server.url);
  t.after(phoneProxy.close);
  await connectTestSocket(phoneProxy.url, sofia.accessToken);
  phoneProxy.stallConnections();
  const request = http.request(`${server.url}/me`, {
    method: 'PATCH',
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${lena.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exit = server.stop('SIGTERM');
  // After this reason a Socket.IO client reconnects by itself.
  assert.equal(await socket.disconnection, 'transport close');
  const [response] = await once(request.end('{"bio":"Hello"}'), 'response');

  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exit, 0);
});
