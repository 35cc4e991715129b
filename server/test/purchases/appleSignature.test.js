import assert from 'node:assert/strict';
import { createHash, X509Certificate } from 'node:crypto';
import { test } from 'node:test';
import { APPLE_ROOT_CERTIFICATE } from '../../src/adapters/stores/appleRootCertificate.js';
import { createSignedDataReader } from '../../src/adapters/stores/appleSignature.js';
import { APPLE_PUBLIC_X5C } from './support/applePublicChain.js';
import {
  createCertificateChain,
  generateEcKeys,
} from './support/certificateChain.js';

const PAYLOAD = { productId: 'example', signedDate: Date.parse('2027-03-10') };
const chain = createCertificateChain();
const foreignChain = createCertificateChain();
const readSignedData = createSignedDataReader(chain.rootCertificate);

const encodeSegment = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

const readUnderOwnRoot = async (overrides, payload = PAYLOAD) => {
  const { rootCertificate, signPayload } = createCertificateChain(overrides);
  return createSignedDataReader(rootCertificate)(await signPayload(payload));
};

test('the bundled root has the fingerprint of Apple Root CA - G3', () => {
  const { raw } = new X509Certificate(APPLE_ROOT_CERTIFICATE);
  assert.equal(
    createHash('sha256').update(raw).digest('hex'),
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  );
});

test("a forgery with Apple's public chain passes the chain check and fails at the signature", async () => {
  const jws = await chain.signPayload(PAYLOAD, {
    header: { x5c: APPLE_PUBLIC_X5C },
  });
  await assert.rejects(createSignedDataReader(APPLE_ROOT_CERTIFICATE)(jws), {
    code: 'ERR_JWS_SIGNATURE_VERIFICATION_FAILED',
  });
});

test('returns the payload of a correctly signed JWS', async () => {
  assert.deepEqual(
    await readSignedData(await chain.signPayload(PAYLOAD)),
    PAYLOAD,
  );
});

test('accepts a leaf that expired after signedDate', async () => {
  const payload = { signedDate: Date.parse('2021-01-01') };
  const leaf = { notAfter: new Date('2022-01-01') };
  assert.deepEqual(await readUnderOwnRoot({ leaf }, payload), payload);
});

test('rejects a signature by a key other than the leaf key', async () => {
  const jws = await chain.signPayload(PAYLOAD, {
    signingKey: generateEcKeys().privateKey,
  });
  await assert.rejects(readSignedData(jws), /signature verification failed/);
});

test('rejects a payload that was changed after signing', async () => {
  const [header, , signature] = (await chain.signPayload(PAYLOAD)).split('.');
  const payload = encodeSegment({ ...PAYLOAD, productId: 'changed' });
  await assert.rejects(
    readSignedData(`${header}.${payload}.${signature}`),
    /signature verification failed/,
  );
});

test('rejects alg none', async () => {
  const header = encodeSegment({ alg: 'none', x5c: chain.x5c });
  await assert.rejects(readSignedData(`${header}.${encodeSegment(PAYLOAD)}.`), {
    code: 'ERR_JOSE_ALG_NOT_ALLOWED',
  });
});

const FOREIGN_CHAINS = {
  'a foreign chain that brings its own root': foreignChain.x5c,
  'a foreign chain followed by the trusted root': [
    ...foreignChain.x5c.slice(0, 2),
    chain.x5c[2],
  ],
  'a foreign leaf followed by the trusted intermediate': [
    foreignChain.x5c[0],
    ...chain.x5c.slice(1),
  ],
};

for (const [name, x5c] of Object.entries(FOREIGN_CHAINS)) {
  test(`rejects ${name}`, async () => {
    const jws = await foreignChain.signPayload(PAYLOAD, { header: { x5c } });
    await assert.rejects(readSignedData(jws), /does not chain/);
  });
}

test('rejects a chain of two certificates', async () => {
  const jws = await chain.signPayload(PAYLOAD, {
    header: { x5c: chain.x5c.slice(0, 2) },
  });
  await assert.rejects(readSignedData(jws), /must hold 3 certificates/);
});

const DEFECTIVE_CHAINS = [
  [
    'a leaf without the App Store extension',
    { leaf: { extensionOids: [] } },
    /lacks/,
  ],
  [
    'an intermediate without the App Store extension',
    { intermediate: { extensionOids: [] } },
    /lacks/,
  ],
  [
    'an intermediate that is not a CA',
    { intermediate: { isCa: false } },
    /does not chain/,
  ],
  [
    'a leaf that expired before signedDate',
    { leaf: { notAfter: new Date('2026-01-01') } },
    /not valid at/,
  ],
  [
    'an intermediate that is not valid yet',
    { intermediate: { notBefore: new Date('2028-01-01') } },
    /not valid at/,
  ],
];

for (const [name, overrides, expectedError] of DEFECTIVE_CHAINS) {
  test(`rejects ${name}`, () =>
    assert.rejects(readUnderOwnRoot(overrides), expectedError));
}
