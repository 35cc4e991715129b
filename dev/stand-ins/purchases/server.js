import path from 'node:path';
import axios from 'axios';
import { createStandInStore } from './standInStore.js';
import { createStandInVerifier } from './standInVerifier.js';

const DEVICE_PATH = '/store/devices/:deviceId';
const PURCHASE_PATH = '/store/purchases/:storeTransactionId';

export async function createPurchasesServerStandIns({
  publicUrl,
  dataDirectory,
  clock,
}) {
  const store = createStandInStore({
    filePath: path.join(dataDirectory, 'store-purchases.json'),
    clock,
  });

  const completePayment = storeTransactionId =>
    store.setPurchaseState(storeTransactionId, 'paid');

  /** Tells the server through its notification route, as the App Store does. */
  const refundPurchase = async storeTransactionId => {
    store.setPurchaseState(storeTransactionId, 'revoked');
    await axios.post(
      `${publicUrl}/app-store/notifications`,
      { signedPayload: storeTransactionId },
      { proxy: false },
    );
  };

  const registerRoutes = app => {
    app.get(DEVICE_PATH, async ({ params }) => ({
      ...store.getSettings(params.deviceId),
      purchases: store.listActivePurchases(params.deviceId),
    }));
    app.patch(DEVICE_PATH, async ({ params, body }) =>
      store.updateSettings(params.deviceId, body),
    );
    app.get(`${DEVICE_PATH}/products`, async ({ params }) =>
      store.listProducts(params.deviceId),
    );
    app.get(`${DEVICE_PATH}/transactions`, async ({ params }) =>
      store.listTransactions(params.deviceId),
    );
    app.post(`${DEVICE_PATH}/transactions`, async ({ params, body }) =>
      store.buyProduct(params.deviceId, body),
    );
    app.post(`${PURCHASE_PATH}/payment`, async ({ params }) =>
      completePayment(params.storeTransactionId),
    );
    app.post(`${PURCHASE_PATH}/refund`, ({ params }) =>
      refundPurchase(params.storeTransactionId),
    );
  };

  return {
    env: {},
    services: {
      storeVerifiers: { ios: createStandInVerifier({ store, clock }) },
    },
    controls: { store, completePayment, refundPurchase },
    registerRoutes,
  };
}
