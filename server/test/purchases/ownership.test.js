import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { SKUS } from '@amikina/rules/purchases';
import { purchaseLifecycle } from '../../src/features/purchases/lifecycle.js';
import { sandboxSweepJob } from '../../src/features/purchases/testers.js';
import { startPurchaseServer } from './support/purchaseServer.js';

const TESTER_EMAIL = 'review@example.com';
const TESTER_PHONE = '+4917612345678';
const FORMER_TESTER_EMAIL = 'former@example.com';

describe('which account may claim a purchase', () => {
  let server;

  before(async () => {
    server = await startPurchaseServer({
      STORE_TESTERS: [TESTER_EMAIL, TESTER_PHONE, FORMER_TESTER_EMAIL].join(),
    });
  });
  after(() => server.close());

  const getAccountToken = async member =>
    (await server.getMe(member)).storeAccountToken;

  describe('ownership', () => {
    it('grants a transaction once when two accounts post it simultaneously', async () => {
      const members = [
        await server.createMember(),
        await server.createMember(),
      ];
      const roundCount = 20;
      for (let round = 0; round < roundCount; round += 1) {
        const id = server.buyOnIos();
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
      const id = server.buyOnIos();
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
      const id = server.buyOnIos({
        appAccountToken: (await getAccountToken(buyer)).toUpperCase(),
      });
      await server.assertRefused(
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
      const id = server.buyOnIos({
        appAccountToken: await getAccountToken(buyer),
      });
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
      const id = server.buyOnIos();
      await server.postClaim(buyer, 'ios', id);
      await purchaseLifecycle.withdrawMember(
        server.context,
        buyer.id,
        'suspended',
      );
      await server.assertRefused(
        await server.createMember(),
        'ios',
        id,
        'purchase_claimed',
      );
    });
  });

  describe('sandbox purchases', () => {
    const buyInSandbox = {
      ios: () => server.buyOnIos({ environment: 'Sandbox' }),
      android: () => server.googlePlay.addPurchase({ testPurchaseContext: {} }),
    };
    const testerAddresses = {
      ios: { email: TESTER_EMAIL },
      android: { phone: TESTER_PHONE },
    };

    for (const [platform, buyProduct] of Object.entries(buyInSandbox)) {
      it(`are refused for an unlisted account on ${platform}`, async () =>
        server.assertRefused(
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
        server.buyOnIos({ productId: SKUS.ad_free }),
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
});
