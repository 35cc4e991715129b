import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { AD_FREE, PREMIUM } from '@amikina/rules/perks';
import { PLATFORM_IOS, SKUS } from '@amikina/rules/purchases';

const PRODUCT_LIST = [
  { sku: SKUS[AD_FREE], priceText: '€4.99' },
  { sku: SKUS[PREMIUM], priceText: '€14.99' },
];

const DEFAULT_SETTINGS = { nextOutcome: 'bought', isReachable: true };

const toTransaction = ({ sku, storeTransactionId }) => ({
  sku,
  platform: PLATFORM_IOS,
  storeTransactionId,
});

/**
 * An app store with one store account per device. Its purchases are kept in
 * `filePath`, so they survive a reinstall and a restart of the dev server. A
 * purchase's `state` is 'pending', 'paid' or 'revoked'.
 */
export const createStandInStore = ({ filePath, clock }) => {
  const purchases = fs.existsSync(filePath)
    ? JSON.parse(fs.readFileSync(filePath, 'utf8'))
    : [];
  const settingsByDevice = new Map();

  const savePurchases = () => {
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, JSON.stringify(purchases, null, 2));
  };

  const getSettings = deviceId =>
    settingsByDevice.get(deviceId) ?? DEFAULT_SETTINGS;

  const updateSettings = (deviceId, changes) => {
    settingsByDevice.set(deviceId, { ...getSettings(deviceId), ...changes });
  };

  const assertReachable = deviceId => {
    if (!getSettings(deviceId).isReachable) {
      throw new Error('The stand-in store is set to unreachable.');
    }
  };

  const listActivePurchases = deviceId =>
    purchases.filter(
      purchase =>
        purchase.deviceId === deviceId && purchase.state !== 'revoked',
    );

  const findPurchase = storeTransactionId =>
    purchases.find(
      purchase => purchase.storeTransactionId === storeTransactionId,
    );

  const addPurchase = fields => {
    const purchase = {
      ...fields,
      storeTransactionId: randomUUID(),
      purchasedAt: clock.now().toISOString(),
    };
    purchases.push(purchase);
    savePurchases();
    return purchase;
  };

  return {
    getSettings,
    updateSettings,
    listActivePurchases,
    findPurchase,

    setPurchaseState(storeTransactionId, state) {
      findPurchase(storeTransactionId).state = state;
      savePurchases();
    },

    listProducts(deviceId) {
      assertReachable(deviceId);
      return PRODUCT_LIST;
    },

    listTransactions(deviceId) {
      assertReachable(deviceId);
      return listActivePurchases(deviceId).map(toTransaction);
    },

    /** Uses the device's `nextOutcome` once. An item that the account holds is not sold again. */
    buyProduct(deviceId, { sku, accountToken }) {
      assertReachable(deviceId);
      const { nextOutcome } = getSettings(deviceId);
      updateSettings(deviceId, { nextOutcome: DEFAULT_SETTINGS.nextOutcome });
      const isOnSale = PRODUCT_LIST.some(product => product.sku === sku);
      if (nextOutcome === 'failed' || !isOnSale) {
        throw new Error(`The stand-in store declined to sell ${sku}.`);
      }
      if (nextOutcome === 'cancelled') {
        return { outcome: 'cancelled' };
      }
      const purchase =
        listActivePurchases(deviceId).find(held => held.sku === sku) ??
        addPurchase({
          deviceId,
          sku,
          accountToken,
          state: nextOutcome === 'pending' ? 'pending' : 'paid',
        });
      return {
        outcome: purchase.state === 'pending' ? 'pending' : 'bought',
        transaction: toTransaction(purchase),
      };
    },
  };
};
