import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { MINUTE_MS } from '@amikina/rules/durations';
import { SKUS } from '@amikina/rules/purchases';
import fc from 'fast-check';
import { voidedPurchasesJob } from '../../src/features/purchases/googlePlayJobs.js';
import { purchaseLifecycle } from '../../src/features/purchases/lifecycle.js';
import { collectEvents } from '../support/testSocket.js';
import { createCertificateChain } from './support/certificateChain.js';
import { startPurchaseServer } from './support/purchaseServer.js';

describe('refunds', () => {
  let server;
  let member;

  before(async () => {
    server = await startPurchaseServer();
  });
  beforeEach(async () => {
    member = await server.createMember();
  });
  after(() => server.close());

  const assertProducts = async expected =>
    assert.deepEqual(await server.listProducts(member), expected);

  describe('App Store notifications', () => {
    const buyAndClaim = async overrides => {
      const transaction = server.appStore.addTransaction(overrides);
      const { status } = await server.postClaim(
        member,
        'ios',
        transaction.transactionId,
      );
      assert.equal(status, 200);
      return transaction;
    };

    /** Each notification is signed a minute after the previous one. */
    const signNotification = (...args) => {
      server.clock.advanceTime(MINUTE_MS);
      return server.appStore.signNotification(...args);
    };

    const sendNotification = async (...args) =>
      server.postNotification(await signNotification(...args));

    for (const type of ['REFUND', 'REVOKE']) {
      it(`${type} revokes that item only`, async () => {
        await buyAndClaim({ productId: SKUS.ad_free });
        const { status } = await sendNotification(type, await buyAndClaim());
        assert.equal(status, 204);
        await assertProducts(['ad_free']);
      });
    }

    it('a refund of Premium returns her radius to 25 km', async () => {
      const transaction = await buyAndClaim();
      const { body } = await server.sendRequest(member, 'PATCH', '/me', {
        radiusKm: 150,
      });
      assert.equal(body.radiusKm, 150);
      await sendNotification('REFUND', transaction);
      assert.equal((await server.getMe(member)).radiusKm, 25);
    });

    it('REFUND_REVERSED gives the item back', async () => {
      const transaction = await buyAndClaim();
      await sendNotification('REFUND', transaction);
      await sendNotification('REFUND_REVERSED', transaction);
      await assertProducts(['premium']);
    });

    it('a repeated notification tells her phone once', async () => {
      const refund = await signNotification('REFUND', await buyAndClaim());
      const socket = await server.connectSocket(member);
      await server.postNotification(refund);
      await server.postNotification(refund);
      assert.equal((await collectEvents(socket, 'me:updated')).length, 1);
    });

    it('the newest notification decides, in any order and with repeats', async () => {
      const types = ['REFUND', 'REFUND_REVERSED', 'REFUND', 'REFUND_REVERSED'];
      const deliveryOrders = fc.array(fc.nat(types.length - 1), {
        minLength: 2,
        maxLength: 5,
      });
      const transaction = await buyAndClaim();
      await fc.assert(
        fc.asyncProperty(deliveryOrders, async indexes => {
          const notifications = [];
          for (const type of types) {
            notifications.push(await signNotification(type, transaction));
          }
          for (const index of indexes) {
            await server.postNotification(notifications[index]);
          }
          const newestType = types[Math.max(...indexes)];
          await assertProducts(newestType === 'REFUND' ? [] : ['premium']);
        }),
        { seed: 5, numRuns: 20 },
      );
    });

    it('a refund that overtakes the claim prevents the grant', async () => {
      const transaction = server.appStore.addTransaction();
      const signedTransactionInfo =
        await server.appStore.signTransaction(transaction);
      await sendNotification('REFUND', transaction);
      server.appStore.respondNext(transaction.transactionId, {
        status: 200,
        body: { signedTransactionInfo },
      });
      const { body } = await server.postClaim(
        member,
        'ios',
        transaction.transactionId,
      );
      assert.equal(body.error.code, 'purchase_revoked');
    });

    it('Restore recovers a reversal whose notification was lost', async () => {
      const transaction = await buyAndClaim();
      await sendNotification('REFUND', transaction);
      server.clock.advanceTime(MINUTE_MS);
      await server.postClaim(member, 'ios', transaction.transactionId);
      await assertProducts(['premium']);
    });

    it('she can buy the item again after a refund', async () => {
      await sendNotification('REFUND', await buyAndClaim());
      await buyAndClaim();
      await assertProducts(['premium']);
    });

    for (const option of ['signer', 'transactionSigner']) {
      it(`a foreign ${option} is refused and revokes nothing`, async () => {
        const { status } = await sendNotification(
          'REFUND',
          await buyAndClaim(),
          {
            [option]: createCertificateChain(),
          },
        );
        assert.equal(status, 400);
        await assertProducts(['premium']);
      });
    }

    it('a payload that is not a JWS is refused', async () => {
      for (const signedPayload of [undefined, 7, 'text', 'e30.e30.e30']) {
        assert.equal(
          (await server.postNotification(signedPayload)).status,
          400,
        );
      }
    });

    const UNRELATED_REFUNDS = {
      'another app': { bundleId: 'com.other' },
      'the sandbox': { environment: 'Sandbox' },
    };

    for (const [origin, overrides] of Object.entries(UNRELATED_REFUNDS)) {
      it(`a refund from ${origin} with the same id revokes nothing`, async () => {
        await sendNotification('REFUND', {
          ...(await buyAndClaim()),
          ...overrides,
        });
        await assertProducts(['premium']);
      });
    }

    it('other notification types succeed and change nothing', async () => {
      const transaction = await buyAndClaim();
      assert.equal((await sendNotification('TEST')).status, 204);
      for (const type of [
        'REFUND_DECLINED',
        'CONSUMPTION_REQUEST',
        'FUTURE_TYPE',
      ]) {
        assert.equal((await sendNotification(type, transaction)).status, 204);
      }
      await assertProducts(['premium']);
    });
  });

  describe('Google Play voided purchases', () => {
    const buyAndClaim = async options => {
      const token = server.googlePlay.addPurchase(options);
      assert.equal(
        (await server.postClaim(member, 'android', token)).status,
        200,
      );
      return token;
    };

    it('revoke that item only, also from a later page among unknown tokens', async () => {
      await buyAndClaim({ sku: SKUS.ad_free });
      ['unknown-1', 'unknown-2', await buyAndClaim()].forEach(
        server.googlePlay.voidPurchase,
      );
      await voidedPurchasesJob.run(server.context);
      await assertProducts(['ad_free']);
    });

    it('stay revoked when Google still reports the purchase as paid', async () => {
      const token = await buyAndClaim();
      server.googlePlay.voidPurchase(token);
      await voidedPurchasesJob.run(server.context);
      server.clock.advanceTime(MINUTE_MS);
      const { body } = await server.postClaim(member, 'android', token);
      assert.equal(body.error.code, 'purchase_revoked');
    });

    it('stay revoked after the account is deleted', async () => {
      const token = await buyAndClaim();
      server.googlePlay.voidPurchase(token);
      await voidedPurchasesJob.run(server.context);
      await purchaseLifecycle.withdrawMember(
        server.context,
        member.id,
        'deleted',
      );
      const { body } = await server.postClaim(
        await server.createMember(),
        'android',
        token,
      );
      assert.equal(body.error.code, 'purchase_revoked');
    });

    it('are not requested without a Google Play verifier', () =>
      assert.doesNotReject(
        voidedPurchasesJob.run({ ...server.context, storeVerifiers: {} }),
      ));
  });
});
