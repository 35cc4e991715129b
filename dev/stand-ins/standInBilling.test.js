import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import Fastify from 'fastify';
import { describeBillingContract } from './purchases/billingContract.js';
import { createPurchasesServerStandIns } from './purchases/server.js';
import { createStandInBilling } from './purchases/standInBilling.js';

const dataDirectory = await fs.mkdtemp(
  path.join(os.tmpdir(), 'amikina-store-'),
);
const { controls, registerRoutes } = await createPurchasesServerStandIns({
  dataDirectory,
  clock: { now: () => new Date() },
});
const app = Fastify();
await app.register(async scope => registerRoutes(scope), { prefix: '/dev' });
const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });

after(async () => {
  await app.close();
  await fs.rm(dataDirectory, { recursive: true });
});

describeBillingContract('the stand-in store', () => {
  const { store } = controls;
  const deviceId = randomUUID();
  const findPurchase = sku =>
    store.listActivePurchases(deviceId).find(purchase => purchase.sku === sku);
  const setState = (sku, state) =>
    store.setPurchaseState(findPurchase(sku).storeTransactionId, state);

  return {
    createBilling: () => createStandInBilling({ serverUrl }, deviceId),
    store: {
      setNextOutcome: nextOutcome =>
        store.updateSettings(deviceId, { nextOutcome }),
      setReachable: isReachable =>
        store.updateSettings(deviceId, { isReachable }),
      completePayment: sku => setState(sku, 'paid'),
      refundPurchase: sku => setState(sku, 'revoked'),
      getAccountToken: sku => findPurchase(sku).accountToken,
    },
  };
});
