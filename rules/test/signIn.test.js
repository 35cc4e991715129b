import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeField } from '../src/signIn.js';
import {
  codeRequestSchema,
  parseSubscriberNumber,
} from '../src/signInAddress.js';

test('normalizes an e-mail address', () => {
  assert.deepEqual(
    codeRequestSchema.validateSync({ email: ' Lena@Example.COM ' }),
    { email: 'lena@example.com' },
  );
});

for (const email of [
  'lena',
  'lena@example',
  'a@example.com,b@example.com',
  'a@example.com\nBcc: b@example.com',
]) {
  test(`refuses the e-mail address ${JSON.stringify(email)}`, () => {
    assert.throws(() => codeRequestSchema.validateSync({ email }), {
      path: 'email',
    });
  });
}

for (const phone of [
  '0176 12345678',
  '+49 (0)176 12345678',
  '0049 176-12345678',
]) {
  test(`parses ${phone} as one German number`, () => {
    assert.equal(parseSubscriberNumber(phone, 'DE').number, '+4917612345678');
  });
}

test('asks for the country of a national number', () => {
  assert.throws(
    () => codeRequestSchema.validateSync({ phone: '0176 12345678' }),
    /Choose a country/,
  );
});

test('refuses a premium-rate number', () => {
  assert.throws(
    () => codeRequestSchema.validateSync({ phone: '+49 900 1234567' }),
    { path: 'phone' },
  );
});

test('requires exactly one address', () => {
  assert.throws(() => codeRequestSchema.validateSync({}), /either/);
  assert.throws(
    () =>
      codeRequestSchema.validateSync({
        email: 'a@example.com',
        phone: '+4917612345678',
      }),
    /either/,
  );
});

test('accepts a code pasted with a space', () => {
  assert.equal(codeField.validateSync('123 456'), '123456');
});

test('keeps the leading zero of an Italian number', () => {
  assert.equal(
    parseSubscriberNumber('02 1234 5678', 'IT').number,
    '+390212345678',
  );
});
