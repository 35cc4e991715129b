import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestDeletion } from '../../src/features/account/deletion.js';
import { createSupportRequest } from '../../src/features/account/support.js';
import { createMember } from '../support/memberFactories.js';
import { startModerationServer } from './startModerationServer.js';

const { context, runJobs, listItems } = await startModerationServer();

test('support requests are listed newest first, with the address to reply to', async () => {
  const member = await createMember(context);
  for (const subject of ['First', 'Second']) {
    context.clock.advanceTime(1);
    await createSupportRequest(context, member.id, { subject, body: 'Hello' });
  }

  const requests = (await listItems('/support-requests')).filter(
    ({ email }) => email === member.email,
  );

  assert.deepEqual(
    requests.map(({ subject }) => subject),
    ['Second', 'First'],
  );
});

test('a support request leaves the list as soon as its author is deleted', async () => {
  const member = await createMember(context);
  const request = await createSupportRequest(context, member.id, {
    subject: 'Goodbye',
    body: 'Thanks',
  });

  await requestDeletion(context, member.id);

  assert.ok(
    !(await listItems('/support-requests')).some(({ id }) => id === request.id),
  );
});

test('a deletion request shows when the erasure was completed', async () => {
  const member = await createMember(context);
  const findRequest = async () =>
    (await listItems('/deletion-requests')).find(({ id }) => id === member.id);
  await requestDeletion(context, member.id);
  assert.equal((await findRequest()).completedAt, null);

  await runJobs();

  assert.equal(
    (await findRequest()).completedAt,
    context.clock.now().toISOString(),
  );
});
