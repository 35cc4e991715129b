import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { sql } from 'kysely';
import { buildServer } from '../../src/buildServer.js';
import { createServices } from '../../src/createServices.js';
import {
  claimRetryJob,
  MAX_RETRY_COUNT,
} from '../../src/features/purchases/claimRetries.js';
import { closeServices } from '../../src/startServer.js';
import { buildAppleError } from './support/localAppStore.js';
import {
  ACKNOWLEDGED,
  buildGoogleError,
  UNACKNOWLEDGED,
} from './support/localGooglePlay.js';
import { startPurchaseServer } from './support/purchaseServer.js';

describe('recovery between paying and granting', () => {
  let server;
  let googlePlay;
  let member;

  before(async () => {
    server = await startPurchaseServer();
    ({ googlePlay } = server);
  });
  beforeEach(async () => {
    member = await server.createMember();
  });
  after(() => server.close());

  const countQueuedJobs = async () => {
    const { rows } =
      await sql`select count(*) from graphile_worker.jobs`.execute(
        server.context.db,
      );
    return rows[0].count;
  };

  const assertGrantedAndAcknowledged = async token => {
    assert.deepEqual(await server.listProducts(member), ['premium']);
    assert.equal(googlePlay.getAcknowledgementState(token), ACKNOWLEDGED);
    assert.equal(await countQueuedJobs(), 0);
  };

  /**
   * Posts the claim to a second server on the same database, which aborts the
   * request after executing `statementLimit` statements and is then stopped.
   */
  const postClaimToFailingServer = async (token, statementLimit) => {
    const { config, clock, storeVerifiers } = server.context;
    const services = createServices(config);
    let statementCount = 0;
    const db = services.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => {
        statementCount += 1;
        if (statementCount >= statementLimit) {
          throw new Error(`Server stopped after statement ${statementCount}`);
        }
        return result;
      },
    });
    const app = await buildServer({ ...services, db, clock, storeVerifiers });
    const { statusCode } = await app.inject({
      method: 'POST',
      url: '/entitlements',
      headers: { authorization: `Bearer ${server.createToken(member)}` },
      body: { platform: 'android', storeTransactionId: token },
    });
    await app.close();
    await closeServices(services);
    return statusCode;
  };

  it('a resend completes the purchase, whichever statement the server stopped at', async () => {
    const statuses = [];
    while (!statuses.includes(200)) {
      member = await server.createMember();
      const token = googlePlay.addPurchase();
      const status = await postClaimToFailingServer(token, statuses.length + 1);
      assert.ok(status === 200 || status >= 500, `Unexpected status ${status}`);
      statuses.push(status);
      await server.postClaim(member, 'android', token);
      await server.runJobs();
      await assertGrantedAndAcknowledged(token);
    }
    assert.ok(statuses.length > 5, 'Expected a failure at each statement');
  });

  describe('acknowledgement', () => {
    it('is retried after Google fails', async () => {
      const token = googlePlay.addPurchase();
      await server.postClaim(member, 'android', token);
      googlePlay.respondNext(
        ':acknowledge',
        buildGoogleError(503, 'backendError'),
      );
      await server.runJobs();
      assert.equal(googlePlay.getAcknowledgementState(token), UNACKNOWLEDGED);
      await server.runDelayedJobs();
      await assertGrantedAndAcknowledged(token);
    });

    it('is not sent for a purchase that is already acknowledged', async () => {
      const token = googlePlay.addPurchase({
        acknowledgementState: ACKNOWLEDGED,
      });
      await server.postClaim(member, 'android', token);
      await server.runJobs();
      assert.equal(googlePlay.countRequests(`${token}:acknowledge`), 0);
    });

    it('revokes a purchase that was cancelled in the meantime', async () => {
      const token = googlePlay.addPurchase();
      await server.postClaim(member, 'android', token);
      googlePlay.setPurchaseState(token, 'CANCELLED');
      await server.runJobs();
      assert.deepEqual(await server.listProducts(member), []);
    });

    it('stops when the token is no longer valid', async () => {
      const token = googlePlay.addPurchase();
      await server.postClaim(member, 'android', token);
      googlePlay.respondNext(
        token,
        buildGoogleError(410, 'purchaseTokenNoLongerValid'),
      );
      await server.runJobs();
      assert.equal(await countQueuedJobs(), 0);
    });
  });

  describe('with the app closed', () => {
    it('the server grants the purchase after a store outage', async () => {
      const { transactionId } = server.appStore.addTransaction();
      server.appStore.respondNext(transactionId, buildAppleError(500, 5000001));
      const { status, body } = await server.postClaim(
        member,
        'ios',
        transactionId,
      );
      assert.deepEqual([status, body.error.code], [424, 'store_unavailable']);
      await server.runDelayedJobs();
      assert.deepEqual(await server.listProducts(member), ['premium']);
    });

    it('the server grants and acknowledges a pending purchase once it is paid', async () => {
      const token = googlePlay.addPurchase({ state: 'PENDING' });
      await server.postClaim(member, 'android', token);
      await server.runDelayedJobs();
      assert.deepEqual(await server.listProducts(member), []);
      googlePlay.setPurchaseState(token, 'PURCHASED');
      await server.runDelayedJobs();
      await assertGrantedAndAcknowledged(token);
    });

    it('resends share one retry job, which ends when the payment is cancelled', async () => {
      const token = googlePlay.addPurchase({ state: 'PENDING' });
      await server.postClaim(member, 'android', token);
      await server.postClaim(member, 'android', token);
      assert.equal(await countQueuedJobs(), 1);
      googlePlay.setPurchaseState(token, 'CANCELLED');
      await server.runDelayedJobs();
      assert.equal(await countQueuedJobs(), 0);
    });

    it('retries end at MAX_RETRY_COUNT', async () => {
      const storeTransactionId = googlePlay.addPurchase({ state: 'PENDING' });
      await claimRetryJob.run(server.context, {
        memberId: member.id,
        claim: { platform: 'android', storeTransactionId },
        retryCount: MAX_RETRY_COUNT,
      });
      assert.equal(await countQueuedJobs(), 0);
    });
  });
});
