import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@amikina/rules/durations';
import { createRateLimiter } from '../../src/rateLimits.js';
import { createMember } from '../support/memberFactories.js';
import { requestCode, signIn } from '../support/signInFlow.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ settings: { SMS_DAILY_LIMIT: '4' } });
const { context } = server;
after(() => server.close());

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  context.clock.advanceTime(DAY_MS);
  context.rateLimiter = createRateLimiter();
});

const postCodeRequest = body =>
  server.sendRequest(null, 'POST', '/auth/request', body);
const postCode = code =>
  server.sendRequest(null, 'POST', '/auth/verify', { email, code });
const postWrongCodes = (code, count) =>
  Promise.all(
    Array.from({ length: count }, () =>
      postCode(code === '000000' ? '000001' : '000000'),
    ),
  );

test('spellings of one e-mail address share an account', async () => {
  const first = await signIn(server, { email: ' Lena@Example.COM ' });
  const second = await signIn(server, { email: 'lena@example.com' });
  assert.ok(first.accountId);
  assert.equal(second.accountId, first.accountId);
});

test('spellings of one phone number share an account', async () => {
  const first = await signIn(server, { phone: '0176 12345678', country: 'DE' });
  assert.ok(first.accountId);
  for (const phone of ['+49 (0)176 12345678', '0049 176-12345678']) {
    assert.equal((await signIn(server, { phone })).accountId, first.accountId);
  }
});

test('known and unknown addresses get the same reply', async () => {
  const known = await postCodeRequest({
    email: (await createMember(context)).email,
  });
  const unknown = await postCodeRequest({ email });
  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test('accepts a code pasted with a space', async () => {
  const code = await requestCode(server, { email });
  assert.equal(
    (await postCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status,
    200,
  );
});

test('a code works once, also under parallel use', async () => {
  const code = await requestCode(server, { email });
  const replies = await Promise.all([
    postCode(code),
    postCode(code),
    postCode(code),
  ]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 400, 400]);
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode(server, { email });
  context.clock.advanceTime(10 * MINUTE_MS);
  assert.match(
    (await postCode(code)).body.error.fields.code,
    /no longer valid/,
  );
});

for (const [wrongCount, expectedStatus] of [
  [4, 200],
  [5, 400],
]) {
  test(`the right code gives ${expectedStatus} after ${wrongCount} wrong ones`, async () => {
    const code = await requestCode(server, { email });
    await postWrongCodes(code, wrongCount);
    assert.equal((await postCode(code)).status, expectedStatus);
  });
}

test('the failure count expires with time, not with a new code', async () => {
  for (let round = 0; round < 3; round += 1) {
    await postWrongCodes(await requestCode(server, { email }), 5);
  }
  assert.equal(
    (await postCode(await requestCode(server, { email }))).status,
    429,
  );
  context.clock.advanceTime(HOUR_MS);
  assert.equal(
    (await postCode(await requestCode(server, { email }))).status,
    200,
  );
});

test('a request within the resend delay sends nothing', async () => {
  await postCodeRequest({ email });
  context.clock.advanceTime(20_000);
  assert.deepEqual((await postCodeRequest({ email })).body, {
    resendAfterSeconds: 40,
  });
  assert.equal(
    context.mailer.sentMails.filter(mail => mail.to === email).length,
    1,
  );
});

test('limits sends per address', async () => {
  for (let index = 0; index < 10; index += 1) {
    assert.equal((await postCodeRequest({ email })).status, 200);
    context.clock.advanceTime(MINUTE_MS);
  }
  assert.match(
    (await postCodeRequest({ email })).body.error.message,
    /in 50 minutes/,
  );
});

test('limits sends per IP address', async () => {
  const replies = await Promise.all(
    Array.from({ length: 61 }, (_item, index) =>
      postCodeRequest({ email: index + email }),
    ),
  );
  assert.equal(replies.filter(reply => reply.status === 429).length, 1);
});

test('refuses a number outside the listed countries', async () => {
  assert.match(
    (await postCodeRequest({ phone: '+33612345678' })).body.error.fields.phone,
    /that country/,
  );
});

test('the daily SMS limit leaves e-mail working', async () => {
  const statuses = [];
  for (let index = 0; index < 5; index += 1) {
    statuses.push(
      (await postCodeRequest({ phone: `+491761234560${index}` })).status,
    );
  }
  assert.deepEqual(statuses, [200, 200, 200, 200, 429]);
  assert.equal((await postCodeRequest({ email })).status, 200);
});

test('stores neither the address nor the code', async () => {
  const code = await requestCode(server, { email });
  const stored = JSON.stringify(
    await context.db.selectFrom('signInChallenges').selectAll().execute(),
  );
  assert.deepEqual(
    [stored.includes(code), stored.includes(email)],
    [false, false],
  );
});
