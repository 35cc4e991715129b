import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@amikina/rules/durations';
import { STATUS_SUSPENDED } from '@amikina/rules/profile';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { runInTransaction } from '../../src/database/transaction.js';
import { emitToMembers } from '../../src/realtime/rooms.js';
import { createMember } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents, connectTestSocket } from '../support/testSocket.js';

const server = await startTestServer();
const { context } = server;
after(() => server.close());

const getRefusalCode = connection =>
  connection.then(
    () => 'connected',
    error => error.data.code,
  );

test('refuses a connection without a valid token', async () => {
  assert.equal(
    await getRefusalCode(connectTestSocket(server.url, undefined)),
    'unauthorized',
  );
  assert.equal(
    await getRefusalCode(connectTestSocket(server.url, { token: 1 })),
    'unauthorized',
  );
});

test('refuses a suspended member', async () => {
  const member = await createMember(context, { status: STATUS_SUSPENDED });
  assert.equal(await getRefusalCode(server.connectSocket(member)), 'suspended');
});

test('closes the socket at sign-out', async () => {
  const member = await createMember(context);
  const { disconnection } = await server.connectSocket(member);
  await server.sendRequest(member, 'POST', '/auth/sign-out');
  assert.equal(await disconnection, 'io server disconnect');
});

test('closes the socket when its token expires', async () => {
  const token = server.createToken(await createMember(context));
  context.clock.advanceTime(15 * MINUTE_MS - 100);
  const socket = await connectTestSocket(server.url, token);
  assert.equal(await socket.disconnection, 'io server disconnect');
});

test('tells her phones about a profile change', async () => {
  const member = await createMember(context);
  const socket = await server.connectSocket(member);
  await server.sendRequest(member, 'PATCH', '/me', { bio: 'New in town' });
  assert.equal((await collectEvents(socket, ME_UPDATED)).length, 1);
});

test('emits nothing from a transaction that rolls back', async () => {
  const member = await createMember(context);
  const socket = await server.connectSocket(member);
  await assert.rejects(
    runInTransaction(context, async transaction => {
      emitToMembers(transaction, [member.id], ME_UPDATED);
      throw new Error('rollback');
    }),
  );
  assert.deepEqual(await collectEvents(socket, ME_UPDATED), []);
});

test('emits to nobody when the audience is empty', async () => {
  const socket = await server.connectSocket(await createMember(context));
  emitToMembers(context, [], ME_UPDATED);
  assert.deepEqual(await collectEvents(socket, ME_UPDATED), []);
});
