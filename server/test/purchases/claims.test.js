import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MAX_TRANSACTION_ID_LENGTH, SKUS } from '@amikina/rules/purchases';
import { claimPurchase } from '../../src/features/purchases/actions.js';
import { purchaseLifecycle } from '../../src/features/purchases/lifecycle.js';
import { CLAIM_RATE_LIMIT } from '../../src/features/purchases/routes.js';
import { createAccount } from '../support/memberFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { buildAppleError } from './support/localAppStore.js';
import { startPurchaseServer } from './support/purchaseServer.js';

describe('POST /entitlements', () => {
  let server;

  before(async () => {
    server = await startPurchaseServer();
  });
  after(() => server.close());

  describe('granting', () => {
    it('returns her entitlements and perks', async () => {
      const { body } = await server.postClaim(
        await server.createMember(),
        'ios',
        server.buyOnIos(),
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
      await server.postClaim(member, 'ios', server.buyOnIos());
      for (const socket of sockets) {
        assert.equal((await collectEvents(socket, 'me:updated')).length, 1);
      }
    });

    for (const status of ['pending_verification', 'suspended']) {
      it(`grants a paid purchase to a ${status} member`, async () => {
        const member = await server.createMember({ status });
        await server.postClaim(member, 'ios', server.buyOnIos());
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
      const id = server.buyOnIos();
      server.appStore.respondNext(id, buildAppleError(404, 4040010));
      await server.assertRefused(member, 'ios', id, 'purchase_not_found');
      await server.postClaim(member, 'ios', id);
      assert.deepEqual(await server.listProducts(member), ['premium']);
    });

    it('includes the purchase in her data export', async () => {
      const member = await server.createMember();
      const id = server.buyOnIos();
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
      const id = server.buyOnIos();
      const first = await server.postClaim(member, 'ios', id);
      const second = await server.postClaim(member, 'iOS', ` ${id}\n`);
      assert.deepEqual(second.body, first.body);
      assert.equal(server.appStore.countRequests(id), 1);
    });

    it('stores one entitlement for ten parallel requests', async () => {
      const member = await server.createMember();
      const id = server.buyOnIos();
      const responses = await Promise.all(
        Array.from({ length: 10 }, () => server.postClaim(member, 'ios', id)),
      );
      assert.ok(responses.every(response => response.status === 200));
      assert.deepEqual(await server.listProducts(member), ['premium']);
    });

    it('treats a restored transaction id as the original purchase', async () => {
      const member = await server.createMember();
      const originalTransactionId = server.buyOnIos();
      await server.postClaim(member, 'ios', originalTransactionId);
      const { body } = await server.postClaim(
        member,
        'ios',
        server.buyOnIos({ originalTransactionId }),
      );
      assert.equal(body.items.length, 1);
    });
  });

  describe('refusals', () => {
    it('refuses an unknown product from either store', async () => {
      const member = await server.createMember();
      await server.assertRefused(
        member,
        'ios',
        server.buyOnIos({ productId: 'coins' }),
        'purchase_invalid',
      );
      const token = server.googlePlay.addPurchase({ sku: 'coins' });
      await server.assertRefused(member, 'android', token, 'purchase_invalid');
    });

    it('refuses a refunded purchase from either store', async () => {
      const member = await server.createMember();
      const id = server.buyOnIos({
        revocationDate: server.clock.now().getTime(),
      });
      await server.assertRefused(member, 'ios', id, 'purchase_revoked');
      const token = server.googlePlay.addPurchase({ state: 'CANCELLED' });
      await server.assertRefused(member, 'android', token, 'purchase_revoked');
    });

    it('refuses a platform without a verifier', async () => {
      const member = await server.createMember();
      await assert.rejects(
        claimPurchase({ ...server.context, storeVerifiers: {} }, member.id, {
          platform: 'ios',
          storeTransactionId: server.buyOnIos(),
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
        await server.assertRefused(member, 'android', id, 'invalid');
      }
      await server.assertRefused(member, 'constructor', '1', 'invalid');
    });

    it('requires a sign-in', async () => {
      assert.equal(
        (await server.postClaim(null, 'ios', server.buyOnIos())).status,
        401,
      );
    });

    it('requires a profile', async () => {
      const account = await createAccount(server.context);
      const { body } = await server.postClaim(
        account,
        'ios',
        server.buyOnIos(),
      );
      assert.equal(body.error.code, 'profile_required');
    });

    it('limits the rate of claims per member', async () => {
      const member = await server.createMember();
      for (let count = 0; count < CLAIM_RATE_LIMIT.maxCount; count += 1) {
        await server.postClaim(member, 'ios', 'not-a-number');
      }
      await server.assertRefused(
        member,
        'ios',
        server.buyOnIos(),
        'rate_limited',
      );
    });
  });
});
