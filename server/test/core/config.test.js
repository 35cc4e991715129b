import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { TEST_SETTINGS } from '../support/testSettings.js';

const readConfigWith = settings =>
  readConfig({ ...TEST_SETTINGS, ...settings });

for (const [name, value] of [
  ...[
    'DATABASE_URL',
    'APP_SECRET',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'OPERATOR_EMAIL',
    'PHOTO_DIR',
  ].map(required => [required, '']),
  ['APP_SECRET', 'short'],
  ['PUBLIC_URL', 'amikina.example'],
  ['SMTP_URL', 'https://mail.example'],
  ['OPERATOR_EMAIL', 'team'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['SMS_HEADERS', 'Authorization: key'],
  ['SMS_COUNTRIES', 'Germany'],
]) {
  test(`${name}="${value}" is refused in one line that names it`, () => {
    assert.throws(() => readConfigWith({ [name]: value }), {
      message: new RegExp(`^Invalid settings: ${name} .+$`),
    });
  });
}

test('normalizes a trailing slash and list spacing', () => {
  const config = readConfigWith({
    PUBLIC_URL: ' https://amikina.example/ ',
    SMS_COUNTRIES: 'de, it,',
  });
  assert.deepEqual(
    [config.PUBLIC_URL, config.SMS_COUNTRIES],
    ['https://amikina.example', ['DE', 'IT']],
  );
});
