import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@amikina/rules/durations';
import { PREMIUM } from '@amikina/rules/perks';
import { SKUS } from '@amikina/rules/purchases';
import { jwtVerify } from 'jose';
import { createGooglePlayVerifier } from '../../../src/adapters/stores/googlePlay.js';
import { startScriptedServer } from './scriptedServer.js';

export const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
export const UNACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_PENDING';

const PACKAGE_NAME = 'app.amikina';
const CLIENT_EMAIL = 'verifier@amikina.test';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const TOKEN_LIFETIME_SECONDS = 3600;
const VOIDED_PAGE_SIZE = 2;

export const buildGoogleError = (status, reason) => ({
  status,
  body: { error: { code: status, message: reason, errors: [{ reason }] } },
});

const sendError = (reply, status, reason) =>
  reply.code(status).send(buildGoogleError(status, reason).body);

const registerTokenRoute = (app, { publicKey, tokenExpiries, clock }) => {
  const isValidGrant = async ({ body, host }) => {
    const { payload } = await jwtVerify(body.get('assertion'), publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `http://${host}/oauth`,
      currentDate: clock.now(),
    });
    return (
      body.get('grant_type') ===
        'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      payload.exp - payload.iat <= TOKEN_LIFETIME_SECONDS
    );
  };

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => new URLSearchParams(text),
  );
  app.post('/oauth', async (request, reply) => {
    if (!(await isValidGrant(request).catch(() => false))) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    const token = randomUUID();
    tokenExpiries.set(
      token,
      clock.now().getTime() + TOKEN_LIFETIME_SECONDS * SECOND_MS,
    );
    return { access_token: token, expires_in: TOKEN_LIFETIME_SECONDS };
  });
};

const purchaseRoutes = async (
  app,
  { purchases, voidedPurchases, tokenExpiries, clock },
) => {
  app.addHook('onRequest', async ({ headers }, reply) => {
    const token = headers.authorization.replace('Bearer ', '');
    if ((tokenExpiries.get(token) ?? 0) <= clock.now().getTime()) {
      await sendError(reply, 401, 'authError');
    }
  });

  app.get(
    '/productsv2/tokens/:token',
    async ({ params }, reply) =>
      purchases.get(params.token) ??
      sendError(reply, 404, 'purchaseTokenNotFound'),
  );

  app.post('/products/:sku/tokens/:action', async ({ params }, reply) => {
    const purchase = purchases.get(
      params.action.match(/^(.+):acknowledge$/)[1],
    );
    if (purchase.productLineItem[0].productId !== params.sku) {
      return sendError(reply, 400, 'purchaseTokenDoesNotMatchProductId');
    }
    if (purchase.purchaseStateContext.purchaseState !== 'PURCHASED') {
      return sendError(reply, 400, 'invalidPurchaseState');
    }
    purchase.acknowledgementState = ACKNOWLEDGED;
    return reply.code(204).send();
  });

  app.get('/voidedpurchases', async ({ query }, reply) => {
    if (!query.token && clock.now() - query.startTime > 30 * DAY_MS) {
      return sendError(reply, 400, 'invalid');
    }
    const startIndex = Number(query.token ?? 0);
    const endIndex = startIndex + VOIDED_PAGE_SIZE;
    const page = voidedPurchases.slice(startIndex, endIndex);
    return {
      ...(page.length > 0 && { voidedPurchases: page }),
      ...(endIndex < voidedPurchases.length && {
        tokenPagination: { nextPageToken: String(endIndex) },
      }),
    };
  });
};

/** A loopback Google Play Developer API with its OAuth token endpoint at /oauth. */
export const startLocalGooglePlay = async clock => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const purchases = new Map();
  const voidedPurchases = [];
  const tokenExpiries = new Map();
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };

  const server = await startScriptedServer(app => {
    registerTokenRoute(app, { publicKey, tokenExpiries, clock });
    app.register(purchaseRoutes, {
      prefix: PURCHASES_PATH,
      purchases,
      voidedPurchases,
      tokenExpiries,
      clock,
    });
  });

  const setPurchaseState = (token, purchaseState) =>
    Object.assign(purchases.get(token), {
      purchaseStateContext: { purchaseState },
      ...(purchaseState === 'PURCHASED' && {
        purchaseCompletionTime: clock.now().toISOString(),
      }),
    });

  return {
    ...server,
    serviceAccount,
    setPurchaseState,
    revokeAccessTokens: () => tokenExpiries.clear(),
    getAcknowledgementState: token => purchases.get(token).acknowledgementState,

    createVerifier: overrides =>
      createGooglePlayVerifier({
        packageName: PACKAGE_NAME,
        serviceAccount,
        urls: { token: `${server.url}/oauth`, api: server.url },
        clock,
        ...overrides,
      }),

    /** Returns the purchase token. */
    addPurchase({
      token = `token.${randomUUID()}`,
      sku = SKUS[PREMIUM],
      state = 'PURCHASED',
      ...fields
    } = {}) {
      purchases.set(token, {
        productLineItem: [{ productId: sku }],
        acknowledgementState: UNACKNOWLEDGED,
        ...fields,
      });
      setPurchaseState(token, state);
      return token;
    },

    /** Adds `purchaseToken` to the voided list and leaves its purchase state as it is. */
    voidPurchase: purchaseToken =>
      voidedPurchases.push({
        purchaseToken,
        voidedTimeMillis: String(clock.now().getTime()),
      }),
  };
};
