import { randomInt, randomUUID } from 'node:crypto';
import { PREMIUM } from '@amikina/rules/perks';
import { SKUS } from '@amikina/rules/purchases';
import { jwtVerify } from 'jose';
import { createAppStoreVerifier } from '../../../src/adapters/stores/appStore.js';
import { createLog } from '../../../src/log.js';
import { createCertificateChain, generateEcKeys } from './certificateChain.js';
import { startScriptedServer } from './scriptedServer.js';

const CREDENTIALS = {
  bundleId: 'app.amikina',
  issuerId: 'test-issuer',
  keyId: 'TESTKEY123',
};
const MAX_TOKEN_LIFETIME_SECONDS = 3600;

export const buildAppleError = (status, errorCode, headers) => ({
  status,
  headers,
  body: { errorCode, errorMessage: 'An error occurred.' },
});

// Above Number.MAX_SAFE_INTEGER, so an id that is parsed as a number changes.
export const createTransactionId = () => `20000${randomInt(1e13, 1e14)}`;

/** A loopback App Store Server API with both environments and its own certificate chain. */
export const startLocalAppStore = async clock => {
  const chain = createCertificateChain();
  const apiKeys = generateEcKeys();
  const transactions = new Map();

  const isAuthorized = async authorization => {
    const { payload, protectedHeader } = await jwtVerify(
      authorization.replace('Bearer ', ''),
      apiKeys.publicKey,
      {
        algorithms: ['ES256'],
        typ: 'JWT',
        issuer: CREDENTIALS.issuerId,
        audience: 'appstoreconnect-v1',
        currentDate: clock.now(),
      },
    );
    return (
      protectedHeader.kid === CREDENTIALS.keyId &&
      payload.bid === CREDENTIALS.bundleId &&
      payload.exp - payload.iat <= MAX_TOKEN_LIFETIME_SECONDS
    );
  };

  const signTransaction = (transaction, signer = chain) =>
    signer.signPayload({ ...transaction, signedDate: clock.now().getTime() });

  const server = await startScriptedServer(app =>
    app.get(
      '/:environment/inApps/v1/transactions/:id',
      async ({ headers, params }, reply) => {
        if (!(await isAuthorized(headers.authorization).catch(() => false))) {
          return reply.code(401).send('Unauthenticated');
        }
        const transaction = transactions.get(params.id);
        if (transaction?.environment !== params.environment) {
          return reply.code(404).send(buildAppleError(404, 4040010).body);
        }
        return { signedTransactionInfo: await signTransaction(transaction) };
      },
    ),
  );

  return {
    ...server,
    chain,
    signTransaction,

    createVerifier: overrides =>
      createAppStoreVerifier({
        ...CREDENTIALS,
        privateKey: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        rootCertificate: chain.rootCertificate,
        urls: {
          Production: `${server.url}/Production`,
          Sandbox: `${server.url}/Sandbox`,
        },
        clock,
        log: createLog('silent'),
        ...overrides,
      }),

    /** Returns the stored transaction; changing it changes later responses. */
    addTransaction(overrides) {
      const transactionId = createTransactionId();
      const transaction = {
        transactionId,
        originalTransactionId: transactionId,
        bundleId: CREDENTIALS.bundleId,
        productId: SKUS[PREMIUM],
        type: 'Non-Consumable',
        inAppOwnershipType: 'PURCHASED',
        environment: 'Production',
        purchaseDate: clock.now().getTime(),
        ...overrides,
      };
      transactions.set(transaction.transactionId, transaction);
      return transaction;
    },

    /** Without `transaction` the notification has no `data`. */
    async signNotification(
      notificationType,
      transaction,
      { signer = chain, transactionSigner = chain } = {},
    ) {
      return signer.signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        signedDate: clock.now().getTime(),
        data: transaction && {
          bundleId: transaction.bundleId,
          environment: transaction.environment,
          signedTransactionInfo: await signTransaction(
            transaction,
            transactionSigner,
          ),
        },
      });
    },
  };
};
