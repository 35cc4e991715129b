import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { createStoreVerifiers } from '../../src/adapters/storeVerifiers.js';
import { readConfig } from '../../src/config.js';
import { TEST_SETTINGS } from '../support/testSettings.js';

const generatePem = (type, options) =>
  generateKeyPairSync(type, options).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });

const APP_STORE_SETTINGS = {
  APP_STORE_BUNDLE_ID: 'app.amikina',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'KEY',
  APP_STORE_PRIVATE_KEY: generatePem('ec', { namedCurve: 'P-256' }),
};

const GOOGLE_PLAY_SETTINGS = {
  GOOGLE_PLAY_PACKAGE_NAME: 'app.amikina',
  GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify({
    client_email: 'verifier@amikina.test',
    private_key: generatePem('rsa', { modulusLength: 2048 }),
  }),
};

const readSettings = settings =>
  readConfig({
    ...TEST_SETTINGS,
    DATABASE_URL: 'postgres://localhost/unused',
    PHOTO_DIR: 'unused',
    ...settings,
  });

// Building a verifier sends no request, and these tests call none of its methods.
const listVerifiedPlatforms = settings =>
  Object.entries(createStoreVerifiers({ config: readSettings(settings) }))
    .filter(([, verifier]) => verifier)
    .map(([platform]) => platform);

test('no verifier exists by default', () => {
  assert.deepEqual(listVerifiedPlatforms({}), []);
});

test("each store's settings enable only its own verifier", () => {
  assert.deepEqual(listVerifiedPlatforms(APP_STORE_SETTINGS), ['ios']);
  assert.deepEqual(listVerifiedPlatforms(GOOGLE_PLAY_SETTINGS), ['android']);
});

test('a private key may have escaped line breaks', () => {
  const pem = APP_STORE_SETTINGS.APP_STORE_PRIVATE_KEY;
  const config = readSettings({
    ...APP_STORE_SETTINGS,
    APP_STORE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
  });
  assert.equal(config.APP_STORE_PRIVATE_KEY, pem);
});

test('tester addresses are normalised', () => {
  const config = readSettings({
    STORE_TESTERS: ' Review@Example.com, +49 176 12345678,',
  });
  assert.deepEqual(config.STORE_TESTERS, [
    'review@example.com',
    '+4917612345678',
  ]);
});

const INVALID_SETTINGS = [
  ['APP_STORE_KEY_ID', ''],
  ['APP_STORE_PRIVATE_KEY', 'secret-text'],
  ['GOOGLE_PLAY_PACKAGE_NAME', ''],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT', 'secret-text'],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT', '{"private_key":"secret-text"}'],
  ['STORE_TESTERS', '0176 12345678'],
];

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}='${value}' is refused by name, without its value`, () => {
    assert.throws(
      () =>
        readSettings({
          ...APP_STORE_SETTINGS,
          ...GOOGLE_PLAY_SETTINGS,
          [name]: value,
        }),
      ({ message }) =>
        message.includes(name) && !message.includes('secret-text'),
    );
  });
}
