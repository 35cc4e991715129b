import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createTestClock } from '../support/standIns.js';
import {
  createCertificateChain,
  generateEcKeys,
} from './support/certificateChain.js';
import {
  buildAppleError,
  createTransactionId,
  startLocalAppStore,
} from './support/localAppStore.js';
import { NO_RESPONSE } from './support/scriptedServer.js';

describe('App Store verifier', () => {
  const clock = createTestClock();
  let store;
  let verifier;

  before(async () => {
    store = await startLocalAppStore(clock);
    verifier = store.createVerifier();
  });
  after(() => store.close());

  const assertRefusal = (transactionId, code) =>
    assert.rejects(verifier.fetchPurchase(transactionId), { code });

  const respondWithJws = (transactionId, signedTransactionInfo) =>
    store.respondNext(transactionId, {
      status: 200,
      body: { signedTransactionInfo },
    });

  it('reads a purchase and keys it by its original transaction id', async () => {
    const originalTransactionId = createTransactionId();
    const { transactionId } = store.addTransaction({
      originalTransactionId,
      originalPurchaseDate: Date.parse('2026-12-24T18:00:00Z'),
      appAccountToken: 'account-token',
    });
    assert.deepEqual(await verifier.fetchPurchase(transactionId), {
      platform: 'ios',
      isSandbox: false,
      storeTransactionId: originalTransactionId,
      revokedAt: null,
      reportedAt: clock.now(),
      sku: 'amikina.premium',
      purchasedAt: new Date('2026-12-24T18:00:00Z'),
      accountToken: 'account-token',
      needsAcknowledgement: false,
    });
  });

  it('reports a refunded purchase as revoked', async () => {
    const { transactionId } = store.addTransaction({
      revocationDate: Date.parse('2027-03-01T00:00:00Z'),
      revocationType: 'REFUND_FULL',
    });
    const { revokedAt } = await verifier.fetchPurchase(transactionId);
    assert.deepEqual(revokedAt, new Date('2027-03-01T00:00:00Z'));
  });

  it('falls back to the sandbox when production does not know the id', async () => {
    const { transactionId } = store.addTransaction({ environment: 'Sandbox' });
    assert.equal((await verifier.fetchPurchase(transactionId)).isSandbox, true);
  });

  it('falls back to the sandbox when production responds 401', async () => {
    const { transactionId } = store.addTransaction({ environment: 'Sandbox' });
    store.respondNext(transactionId, { status: 401 });
    assert.equal((await verifier.fetchPurchase(transactionId)).isSandbox, true);
  });

  it('reports an outage when production responds 401 and the sandbox 404', async () => {
    const { transactionId } = store.addTransaction();
    store.respondNext(transactionId, { status: 401 });
    await assertRefusal(transactionId, 'store_unavailable');
  });

  it('reports an outage when the sandbox fails after a production 404', async () => {
    const { transactionId } = store.addTransaction({ environment: 'Sandbox' });
    store.respondNext('/Sandbox/', buildAppleError(500, 5000000));
    await assertRefusal(transactionId, 'store_unavailable');
  });

  it('reports an outage when our key id is wrong', async () => {
    const { transactionId } = store.addTransaction();
    await assert.rejects(
      store.createVerifier({ keyId: 'WRONG' }).fetchPurchase(transactionId),
      { code: 'store_unavailable' },
    );
  });

  it('reports an id that neither environment knows as not found', () =>
    assertRefusal(createTransactionId(), 'purchase_not_found'));

  it('refuses a non-numeric id without a request', async () => {
    await assertRefusal('../history/1', 'purchase_invalid');
    assert.equal(store.countRequests('history'), 0);
  });

  it('refuses an id that Apple calls malformed', async () => {
    const transactionId = createTransactionId();
    store.respondNext(transactionId, buildAppleError(400, 4000006));
    await assertRefusal(transactionId, 'purchase_invalid');
  });

  it("refuses another app's purchase", async () => {
    const { transactionId } = store.addTransaction({ bundleId: 'com.other' });
    await assertRefusal(transactionId, 'purchase_invalid');
  });

  it('refuses a consumable', async () => {
    const { transactionId } = store.addTransaction({ type: 'Consumable' });
    await assertRefusal(transactionId, 'purchase_invalid');
  });

  it('refuses a sandbox transaction from the production host', async () => {
    const transaction = store.addTransaction({ environment: 'Sandbox' });
    respondWithJws(
      transaction.transactionId,
      await store.signTransaction(transaction),
    );
    await assertRefusal(transaction.transactionId, 'purchase_invalid');
  });

  it('reports an outage for a forged signature', async () => {
    const transaction = store.addTransaction({
      signedDate: clock.now().getTime(),
    });
    const signingKey = generateEcKeys().privateKey;
    respondWithJws(
      transaction.transactionId,
      await store.chain.signPayload(transaction, { signingKey }),
    );
    await assertRefusal(transaction.transactionId, 'store_unavailable');
  });

  it('reports an outage for a chain under another root', async () => {
    const transaction = store.addTransaction();
    respondWithJws(
      transaction.transactionId,
      await store.signTransaction(transaction, createCertificateChain()),
    );
    await assertRefusal(transaction.transactionId, 'store_unavailable');
  });

  const OUTAGE_RESPONSES = {
    'a retryable 404': buildAppleError(404, 4040006),
    'an unknown app': buildAppleError(404, 4040003),
    'a 500': buildAppleError(500, 5000001),
    'a gateway error page': { status: 502, body: '<html>Bad Gateway</html>' },
    'a 200 without a transaction': { status: 200, body: {} },
    'a redirect': { status: 302, headers: { location: '/elsewhere' } },
  };

  for (const [name, response] of Object.entries(OUTAGE_RESPONSES)) {
    it(`reports an outage for ${name}`, async () => {
      const { transactionId } = store.addTransaction();
      store.respondNext(transactionId, response);
      await assertRefusal(transactionId, 'store_unavailable');
    });
  }

  it('converts the absolute Retry-After of a 429 into a delay', async () => {
    const { transactionId } = store.addTransaction();
    store.respondNext(
      transactionId,
      buildAppleError(429, 4290000, {
        'retry-after': clock.now().getTime() + 90_000,
      }),
    );
    await assert.rejects(verifier.fetchPurchase(transactionId), {
      code: 'store_unavailable',
      retryAfterSeconds: 90,
    });
  });

  it('reports an outage after a timeout', async () => {
    const { transactionId } = store.addTransaction();
    store.respondNext(transactionId, NO_RESPONSE);
    await assert.rejects(
      store.createVerifier({ timeoutMs: 50 }).fetchPurchase(transactionId),
      ({ code, cause }) =>
        code === 'store_unavailable' && cause.message.includes('TimeoutError'),
    );
  });
});
