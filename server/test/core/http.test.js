import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getClientKey } from '../../src/http/clientKey.js';
import { createMember } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const member = await createMember(server.context);
after(() => server.close());

test('the health check and the reachability probe need no sign-in', async () => {
  assert.equal((await server.sendRequest(null, 'GET', '/health')).status, 200);
  assert.equal((await server.sendRequest(null, 'HEAD', '/ping')).status, 204);
});

test('an unknown route and a malformed id give the same refusal', async () => {
  const unknownRoute = await server.sendRequest(member, 'GET', '/nothing');
  const malformedId = await server.sendRequest(member, 'DELETE', '/blocks/7');
  assert.equal(unknownRoute.body.error.code, 'not_found');
  assert.deepEqual(malformedId.body, unknownRoute.body);
});

test('malformed JSON gets a refusal that names the cause', async () => {
  const { body } = await server.sendRequest(member, 'PATCH', '/me', '{"bio":', {
    'content-type': 'application/json',
  });
  assert.equal(body.error.code, 'invalid');
  assert.match(body.error.message, /JSON/);
});

test('concurrent requests each get their own viewer', async () => {
  const members = await Promise.all(
    ['Ada', 'Bea', 'Cleo'].map(firstName =>
      createMember(server.context, { firstName }),
    ),
  );
  const replies = await Promise.all(
    [...members, members[0]].map(viewer =>
      server.sendRequest(viewer, 'GET', '/me'),
    ),
  );
  assert.deepEqual(
    replies.map(reply => reply.body.firstName),
    ['Ada', 'Bea', 'Cleo', 'Ada'],
  );
});

test('every operation in the OpenAPI document has a summary', async () => {
  const { body } = await server.sendRequest(null, 'GET', '/openapi.json');
  const operations = Object.values(body.paths).flatMap(Object.values);
  assert.ok(body.paths['/me'].post.requestBody);
  assert.deepEqual(
    operations.filter(operation => !operation.summary),
    [],
  );
});

test('IPv6 clients are rate-limited by their /64 prefix', () => {
  assert.equal(
    getClientKey({ ip: '2001:db8::1' }),
    getClientKey({ ip: '2001:db8::2' }),
  );
  assert.notEqual(
    getClientKey({ ip: '2001:db8::1' }),
    getClientKey({ ip: '2001:db8:0:1::1' }),
  );
});
