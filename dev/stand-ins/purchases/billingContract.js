import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { AD_FREE, PREMIUM } from '@amikina/rules/perks';
import { purchaseClaimSchema, SKUS } from '@amikina/rules/purchases';

/**
 * What any Billing adapter must do. `createSubject()` resolves with an empty
 * store account as `{ createBilling, store }`. Each `createBilling()` call is a
 * fresh install, and `store` drives what lies behind the adapter:
 * `setNextOutcome(outcome)`, `setReachable(boolean)`, `completePayment(sku)`,
 * `refundPurchase(sku)` and `getAccountToken(sku)`.
 */
export const describeBillingContract = (adapterName, createSubject) =>
  describe(`Billing contract: ${adapterName}`, () => {
    const sku = SKUS[PREMIUM];
    const accountToken = randomUUID();
    let billing;
    let createBilling;
    let store;

    // An adapter may report a failure by resolving or by rejecting.
    const buyProduct = (productSku = sku) =>
      billing
        .purchase(productSku, { accountToken })
        .catch(() => ({ outcome: 'failed' }));
    const listTransactions = () => billing.restore({ isInteractive: false });

    beforeEach(async () => {
      ({ createBilling, store } = await createSubject());
      billing = createBilling();
    });

    it('lists both products with a price text', async () => {
      const products = await billing.getProducts();
      assert.deepEqual(products.map(product => product.sku).sort(), [
        SKUS[AD_FREE],
        SKUS[PREMIUM],
      ]);
      products.forEach(product => assert.match(product.priceText, /\p{Nd}/u));
    });

    it('resolves a paid purchase with a transaction that the server accepts as input', async () => {
      const { outcome, transaction } = await buyProduct();
      assert.equal(outcome, 'bought');
      assert.equal(transaction.sku, sku);
      assert.ok(purchaseClaimSchema.isValidSync(transaction));
    });

    it('passes accountToken to the store', async () => {
      await buyProduct();
      assert.equal(await store.getAccountToken(sku), accountToken);
    });

    it('returns the first transaction when an owned product is bought again', async () => {
      const firstResult = await buyProduct();
      assert.deepEqual(await buyProduct(), firstResult);
    });

    it('resolves a cancelled purchase and records nothing', async () => {
      await store.setNextOutcome('cancelled');
      assert.deepEqual(await buyProduct(), { outcome: 'cancelled' });
      assert.deepEqual(await listTransactions(), []);
    });

    it('reports a failed purchase and records nothing', async () => {
      await store.setNextOutcome('failed');
      assert.deepEqual(await buyProduct(), { outcome: 'failed' });
      assert.deepEqual(await listTransactions(), []);
    });

    it('fails to sell an unknown sku', async () => {
      assert.deepEqual(await buyProduct('unknown'), { outcome: 'failed' });
    });

    it('resolves a pending purchase and restores it once it is paid', async () => {
      await store.setNextOutcome('pending');
      assert.equal((await buyProduct()).outcome, 'pending');
      await store.completePayment(sku);
      const [transaction] = await listTransactions();
      assert.equal(transaction.sku, sku);
    });

    it('restores a purchase after a reinstall', async () => {
      const { transaction } = await buyProduct();
      assert.deepEqual(await createBilling().restore({ isInteractive: true }), [
        transaction,
      ]);
    });

    it('does not restore a refunded purchase', async () => {
      await buyProduct();
      await store.refundPurchase(sku);
      assert.deepEqual(await listTransactions(), []);
    });

    it('fails every call while the store is unreachable', async () => {
      await store.setReachable(false);
      await assert.rejects(billing.getProducts());
      assert.deepEqual(await buyProduct(), { outcome: 'failed' });
      await assert.rejects(listTransactions());
    });
  });
