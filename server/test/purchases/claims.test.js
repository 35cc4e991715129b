import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MAX_TRANSACTION_ID_LENGTH, SKUS } from '@amikina/rules/purchases';
import { claimPurchase } from '../../src/features/purchases/actions.js';
import { purchaseLifecycle } from '../../src/features/purchases/lifecycle.js';
import { CLAIM_RATE_LIMIT } from '../../src/features/purchases/routes.js';
import { sandboxSweepJob } from '../../src/features/purchases/testers.js';
import { createAccount } from '../support/memberFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { buildAppleError } from './support/localAppStore.js';
import { startPurchaseServer } from './support/purchaseServer.js';

const TESTER_EMAIL = 'review@example.com';
const TESTER_PHONE = '+4917612345678';
const FORMER_TESTER_EMAIL = 'former@example.com';

describe('POST /entitlements', () => {
  let server;

  before(async () => {
    server = await startPurchaseServer({
      STORE_TESTERS: [TESTER_EMAIL, TESTER_PHONE, FORMER_TESTER_EMAIL].join(),
    });
  });
  after(() => server.close());

  const buyOnIos = overrides =>
    server.appStore.addTransaction(overrides).transactionId;
  const getAccountToken = async member =>
    (await server.getMe(member)).storeAccountToken;

  const assertRefused = async (member, platform, id, expectedCode) => {
    const { body } = await server.postClaim(member, platform, id);
    assert.equal(body.error?.code, expectedCode);
    assert.deepEqual(await server.listProducts(member), []);
  };

  describe('granting', () => {
    it('returns her entitlements and perks', async () => {
      const { body } = await server.postClaim(
        await server.createMember(),
        'ios',
        buyOnIos(),
      );
      assert.deepEqual(body, {
        items: [
          {
            product: 'premium',
            platform: 'ios',
            purchasedAt: server.clock.now().toISOString(),
          },
        ],
        nextCursor: null,
        perks: {
          showAds: false,
          hasUnlimitedCheers: true,
          seesCheerSenders: true,
          canChooseRadius: true,
        },
      });
    });

    it("grants the store's product, whatever the request claims", async () => {
      const member = await server.createMember();
      await server.sendRequest(member, 'POST', '/entitlements', {
        platform: 'android',
        storeTransactionId: server.googlePlay.addPurchase({
          sku: SKUS.ad_free,
        }),
        product: 'premium',
        sku: SKUS.premium,
      });
      assert.deepEqual(await server.listProducts(member), ['ad_free']);
    });

    it('tells each of her phones', async () => {
      const member = await server.createMember();
      const sockets = [
        await server.connectSocket(member),
        await server.connectSocket(member),
      ];
      await server.postClaim(member, 'ios', buyOnIos());
      for (const socket of sockets) {
        assert.equal((await collectEvents(socket, 'me:updated')).length, 1);
      }
    });

    for (const status of ['pending_verification', 'suspended']) {
      it(`grants a paid purchase to a ${status} member`, async () => {
        const member = await server.createMember({ status });
        await server.postClaim(member, 'ios', buyOnIos());
        assert.deepEqual(await server.listProducts(member), ['premium']);
      });
    }

    it('stores a purchase token of the maximum length', async () => {
      const member = await server.createMember();
      const token = Array.from({ length: 60 }, () => crypto.randomUUID())
        .join('')
        .slice(0, MAX_TRANSACTION_ID_LENGTH);
      await server.postClaim(
        member,
        'android',
        server.googlePlay.addPurchase({ token }),
      );
      assert.deepEqual(await server.listProducts(member), ['premium']);
    });

    it('grants a purchase that the store did not know at first', async () => {
      const member = await server.createMember();
      const id = buyOnIos();
      server.appStore.respondNext(id, buildAppleError(404, 4040010));
      await assertRefused(member, 'ios', id, 'purchase_not_found');
      await server.postClaim(member, 'ios', id);
      assert.deepEqual(await server.listProducts(member), ['premium']);
    });

    it('includes the purchase in her data export', async () => {
      const member = await server.createMember();
      const id = buyOnIos();
      await server.postClaim(member, 'ios', id);
      const { purchases } = await purchaseLifecycle.exportData(
        server.context,
        member.id,
      );
      assert.deepEqual(
        purchases.map(purchase => purchase.storeTransactionId),
        [id],
      );
    });
  });

  describe('idempotence', () => {
    it('answers a repeat identically without calling the store', async () => {
      const member = await server.createMember();
      const id = buyOnIos();
      const first = await server.postClaim(member, 'ios', id);
      const second = await server.postClaim(member, 'iOS', ` ${id}\n`);
      assert.deepEqual(second.body, first.body);
      assert.equal(server.appStore.countRequests(id), 1);
    });

    it('stores one entitlement for ten parallel requests', async () => {
      const member = await server.createMember();
      const id = buyOnIos();
      const responses = await Promise.all(
        Array.from({ length: 10 }, () => server.postClaim(member, 'ios', id)),
      );
      assert.ok(responses.every(response => response.status === 200));
      assert.deepEqual(await server.listProducts(member), ['premium']);
    });

    it('treats a restored transaction id as the original purchase', async () => {
      const member = await server.createMember();
      const originalTransactionId = buyOnIos();
      await server.postClaim(member, 'ios', originalTransactionId);
      const { body } = await server.postClaim(
        member,
        'ios',
        buyOnIos({ originalTransactionId }),
      );
      assert.equal(body.items.length, 1);
    });
  });

  describe('ownership', () => {
    it('grants a transaction once when two accounts post it simultaneously', async () => {
      const members = [
        await server.createMember(),
        await server.createMember(),
      ];
      const roundCount = 20;
      for (let round = 0; round < roundCount; round += 1) {
        const id = buyOnIos();
        const responses = await Promise.all(
          members.map(member => server.postClaim(member, 'ios', id)),
        );
        assert.deepEqual(
          responses.map(({ status }) => status).sort(),
          [200, 409],
        );
      }
      const products = await Promise.all(members.map(server.listProducts));
      assert.equal(products.flat().length, roundCount);
    });

    it('names nobody in the refusal', async () => {
      const id = buyOnIos();
      await server.postClaim(await server.createMember(), 'ios', id);
      const { body } = await server.postClaim(
        await server.createMember(),
        'ios',
        id,
      );
      assert.deepEqual(body, {
        error: {
          code: 'purchase_claimed',
          message:
            'This purchase belongs to another Amikina account. Sign in to that account to use it.',
        },
      });
    });

    it('reserves an unclaimed purchase for the account that paid', async () => {
      const buyer = await server.createMember();
      const id = buyOnIos({
        appAccountToken: (await getAccountToken(buyer)).toUpperCase(),
      });
      await assertRefused(
        await server.createMember(),
        'ios',
        id,
        'purchase_claimed',
      );
      assert.equal((await server.postClaim(buyer, 'ios', id)).status, 200);
    });

    it('ignores an account token that is not a UUID', async () => {
      const token = server.googlePlay.addPurchase({
        obfuscatedExternalAccountId: 'other',
      });
      const { status } = await server.postClaim(
        await server.createMember(),
        'android',
        token,
      );
      assert.equal(status, 200);
    });

    it('releases the purchase when its account is deleted', async () => {
      const buyer = await server.createMember();
      const id = buyOnIos({ appAccountToken: await getAccountToken(buyer) });
      await server.postClaim(buyer, 'ios', id);
      await server.sendRequest(buyer, 'POST', '/me/deletion', {
        confirm: 'DELETE',
      });
      const newAccount = await server.createMember();
      await server.postClaim(newAccount, 'ios', id);
      assert.deepEqual(await server.listProducts(newAccount), ['premium']);
    });

    it('keeps the purchase with a suspended account', async () => {
      const buyer = await server.createMember({ status: 'suspended' });
      const id = buyOnIos();
      await server.postClaim(buyer, 'ios', id);
      await purchaseLifecycle.withdrawMember(
        server.context,
        buyer.id,
        'suspended',
      );
      await assertRefused(
        await server.createMember(),
        'ios',
        id,
        'purchase_claimed',
      );
    });
  });

  describe('sandbox purchases', () => {
    const buyInSandbox = {
      ios: () => buyOnIos({ environment: 'Sandbox' }),
      android: () => server.googlePlay.addPurchase({ testPurchaseContext: {} }),
    };
    const testerAddresses = {
      ios: { email: TESTER_EMAIL },
      android: { phone: TESTER_PHONE },
    };

    for (const [platform, buyProduct] of Object.entries(buyInSandbox)) {
      it(`are refused for an unlisted account on ${platform}`, async () =>
        assertRefused(
          await server.createMember(),
          platform,
          buyProduct(),
          'purchase_sandbox',
        ));

      it(`count for a listed account on ${platform}`, async () => {
        const tester = await server.createMember(testerAddresses[platform]);
        await server.postClaim(tester, platform, buyProduct());
        await sandboxSweepJob.run(server.context);
        assert.deepEqual(await server.listProducts(tester), ['premium']);
      });
    }

    it('are removed, unlike paid ones, once the account is no longer listed', async () => {
      const tester = await server.createMember({ email: FORMER_TESTER_EMAIL });
      await server.postClaim(
        tester,
        'ios',
        buyOnIos({ productId: SKUS.ad_free }),
      );
      assert.equal(
        (await server.postClaim(tester, 'ios', buyInSandbox.ios())).status,
        200,
      );
      await sandboxSweepJob.run({
        ...server.context,
        config: { STORE_TESTERS: [] },
      });
      assert.deepEqual(await server.listProducts(tester), ['ad_free']);
    });
  });

  describe('refusals', () => {
    it('refuses an unknown product from either store', async () => {
      const member = await server.createMember();
      await assertRefused(
        member,
        'ios',
        buyOnIos({ productId: 'coins' }),
        'purchase_invalid',
      );
      const token = server.googlePlay.addPurchase({ sku: 'coins' });
      await assertRefused(member, 'android', token, 'purchase_invalid');
    });

    it('refuses a refunded purchase from either store', async () => {
      const member = await server.createMember();
      const id = buyOnIos({ revocationDate: server.clock.now().getTime() });
      await assertRefused(member, 'ios', id, 'purchase_revoked');
      const token = server.googlePlay.addPurchase({ state: 'CANCELLED' });
      await assertRefused(member, 'android', token, 'purchase_revoked');
    });

    it('refuses a platform without a verifier', async () => {
      const member = await server.createMember();
      await assert.rejects(
        claimPurchase({ ...server.context, storeVerifiers: {} }, member.id, {
          platform: 'ios',
          storeTransactionId: buyOnIos(),
        }),
        { code: 'store_not_configured' },
      );
      assert.deepEqual(await server.listProducts(member), []);
    });

    it('refuses malformed input', async () => {
      const member = await server.createMember();
      const tooLong = 'a'.repeat(MAX_TRANSACTION_ID_LENGTH + 1);
      for (const id of [
        undefined,
        null,
        '',
        '..',
        'a b',
        'a\0',
        12,
        {},
        tooLong,
      ]) {
        await assertRefused(member, 'android', id, 'invalid');
      }
      await assertRefused(member, 'constructor', '1', 'invalid');
    });

    it('requires a sign-in', async () => {
      assert.equal(
        (await server.postClaim(null, 'ios', buyOnIos())).status,
        401,
      );
    });

    it('requires a profile', async () => {
      const account = await createAccount(server.context);
      const { body } = await server.postClaim(account, 'ios', buyOnIos());
      assert.equal(body.error.code, 'profile_required');
    });

    it('limits the rate of claims per member', async () => {
      const member = await server.createMember();
      for (let count = 0; count < CLAIM_RATE_LIMIT.maxCount; count += 1) {
        await server.postClaim(member, 'ios', 'not-a-number');
      }
      await assertRefused(member, 'ios', buyOnIos(), 'rate_limited');
    });
  });
});
