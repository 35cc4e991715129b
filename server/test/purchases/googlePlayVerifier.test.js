import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { after, before, beforeEach, describe, it } from 'node:test';
import { HOUR_MS } from '@amikina/rules/durations';
import { createTestClock } from '../support/standIns.js';
import {
  ACKNOWLEDGED,
  buildGoogleError,
  startLocalGooglePlay,
} from './support/localGooglePlay.js';
import { NO_RESPONSE } from './support/scriptedServer.js';

describe('Google Play verifier', () => {
  const clock = createTestClock();
  let store;
  let verifier;

  before(async () => {
    store = await startLocalGooglePlay(clock);
  });
  beforeEach(() => {
    verifier = store.createVerifier();
  });
  after(() => store.close());

  const assertRefusal = (token, code) =>
    assert.rejects(verifier.fetchPurchase(token), { code });

  const listVoidedTokens = async () => {
    const states = await Readable.from(
      verifier.listVoidedPurchases(),
    ).toArray();
    return [...new Set(states.map(state => state.storeTransactionId))];
  };

  it('reads a paid purchase', async () => {
    const token = store.addPurchase({
      obfuscatedExternalAccountId: 'account-token',
    });
    assert.deepEqual(await verifier.fetchPurchase(token), {
      platform: 'android',
      isSandbox: false,
      storeTransactionId: token,
      revokedAt: null,
      reportedAt: clock.now(),
      sku: 'amikina.premium',
      purchasedAt: clock.now(),
      accountToken: 'account-token',
      needsAcknowledgement: true,
    });
  });

  it("reports a licence tester's purchase as sandbox", async () => {
    const token = store.addPurchase({
      testPurchaseContext: { fopType: 'TEST' },
    });
    assert.equal((await verifier.fetchPurchase(token)).isSandbox, true);
  });

  it('reports a cancelled purchase as revoked', async () => {
    const token = store.addPurchase({ state: 'CANCELLED' });
    assert.deepEqual(
      (await verifier.fetchPurchase(token)).revokedAt,
      clock.now(),
    );
  });

  it('refuses a pending purchase as pending', () =>
    assertRefusal(store.addPurchase({ state: 'PENDING' }), 'purchase_pending'));

  it('reports an outage for an unknown purchase state', () =>
    assertRefusal(
      store.addPurchase({ state: 'PURCHASE_STATE_UNSPECIFIED' }),
      'store_unavailable',
    ));

  it('reports an unknown token as not found', () =>
    assertRefusal('unknown-token', 'purchase_not_found'));

  it('keeps a token with URL syntax in one path segment', async () => {
    const token = store.addPurchase({ token: '../a/b?c=d#e%2F' });
    await verifier.acknowledgePurchase(await verifier.fetchPurchase(token));
    assert.equal(store.getAcknowledgementState(token), ACKNOWLEDGED);
  });

  const ERROR_RESPONSES = [
    [400, 'invalid', 'purchase_invalid'],
    [400, 'purchaseTokenDoesNotMatchPackageName', 'purchase_invalid'],
    [410, 'purchaseTokenNoLongerValid', 'purchase_invalid'],
    [404, 'applicationNotFound', 'store_unavailable'],
    [409, 'concurrentUpdate', 'store_unavailable'],
    [429, 'rateLimitExceeded', 'store_unavailable'],
    [503, 'backendError', 'store_unavailable'],
  ];

  for (const [status, reason, expectedCode] of ERROR_RESPONSES) {
    it(`maps ${status} ${reason} to ${expectedCode}`, async () => {
      const token = store.addPurchase();
      store.respondNext(token, buildGoogleError(status, reason));
      await assertRefusal(token, expectedCode);
    });
  }

  it('reports an outage after a timeout, without the token in its cause', async () => {
    const token = store.addPurchase();
    store.respondNext(token, NO_RESPONSE);
    await assert.rejects(
      store.createVerifier({ timeoutMs: 200 }).fetchPurchase(token),
      ({ code, cause }) =>
        code === 'store_unavailable' &&
        /^Request to [\d.:]+ failed: TimeoutError$/.test(cause.message),
    );
  });

  describe('access token', () => {
    it('is requested once for concurrent and later calls', async () => {
      const token = store.addPurchase();
      const initialCount = store.countRequests('/oauth');
      await Promise.all([
        verifier.fetchPurchase(token),
        verifier.fetchPurchase(token),
      ]);
      await verifier.fetchPurchase(token);
      assert.equal(store.countRequests('/oauth') - initialCount, 1);
    });

    it('is renewed before it expires', async () => {
      await verifier.fetchPurchase(store.addPurchase());
      clock.advanceTime(HOUR_MS);
      const token = store.addPurchase();
      await verifier.fetchPurchase(token);
      assert.equal(store.countRequests(token), 1);
    });

    it('is renewed after a 401', async () => {
      const token = store.addPurchase();
      await verifier.fetchPurchase(token);
      store.revokeAccessTokens();
      assert.equal(
        (await verifier.fetchPurchase(token)).storeTransactionId,
        token,
      );
    });

    for (const status of [401, 403]) {
      it(`is renewed only once, and a second ${status} is an outage`, async () => {
        const token = store.addPurchase();
        store.respondNext(token, buildGoogleError(status, 'permissionDenied'));
        store.respondNext(token, buildGoogleError(status, 'permissionDenied'));
        await assertRefusal(token, 'store_unavailable');
        assert.equal(store.countRequests(token), 2);
      });
    }

    it('is refused for a wrong service account, which is an outage', async () => {
      verifier = store.createVerifier({
        serviceAccount: {
          ...store.serviceAccount,
          client_email: 'wrong@amikina.test',
        },
      });
      await assertRefusal(store.addPurchase(), 'store_unavailable');
    });
  });

  describe('voided purchases', () => {
    it('are empty when the response has no array', async () => {
      store.respondNext('voidedpurchases', { status: 200, body: {} });
      assert.deepEqual(await listVoidedTokens(), []);
    });

    it('are read from every page', async () => {
      const tokens = ['a', 'b', 'c', 'd', 'e'];
      tokens.forEach(store.voidPurchase);
      assert.deepEqual(await listVoidedTokens(), tokens);
    });

    it('report an outage for an error response', async () => {
      store.respondNext(
        'voidedpurchases',
        buildGoogleError(429, 'rateLimitExceeded'),
      );
      await assert.rejects(listVoidedTokens(), { code: 'store_unavailable' });
    });
  });
});
