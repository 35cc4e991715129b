import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { createMember } from '../../support/memberFactories.js';
import { createTestClock } from '../../support/standIns.js';
import { startTestServer } from '../../support/testServer.js';
import { startLocalAppStore } from './localAppStore.js';
import { startLocalGooglePlay } from './localGooglePlay.js';

/** The test server with both real verifiers, each connected to a local store. */
export const startPurchaseServer = async settings => {
  const clock = createTestClock();
  const appStore = await startLocalAppStore(clock);
  const googlePlay = await startLocalGooglePlay(clock);
  const server = await startTestServer({
    clock,
    settings: { LOG_LEVEL: 'silent', ...settings },
    storeVerifiers: {
      ios: appStore.createVerifier(),
      android: googlePlay.createVerifier(),
    },
  });

  const getMe = async member =>
    (await server.sendRequest(member, 'GET', '/me')).body;

  const postClaim = (member, platform, storeTransactionId) =>
    server.sendRequest(member, 'POST', '/entitlements', {
      platform,
      storeTransactionId,
    });

  const listProducts = async member =>
    (await getMe(member)).entitlements.map(({ product }) => product).sort();

  return {
    ...server,
    clock,
    appStore,
    googlePlay,
    getMe,
    postClaim,
    listProducts,

    createMember: options =>
      createMember(server.context, { photoCount: 0, ...options }),

    postNotification: signedPayload =>
      server.sendRequest(null, 'POST', '/app-store/notifications', {
        signedPayload,
      }),

    /** Returns the transaction id. */
    buyOnIos: overrides => appStore.addTransaction(overrides).transactionId,

    async assertRefused(member, platform, storeTransactionId, expectedCode) {
      const { body } = await postClaim(member, platform, storeTransactionId);
      assert.equal(body.error?.code, expectedCode);
      assert.deepEqual(await listProducts(member), []);
    },

    /** Runs each queued job once, whatever its delay. */
    async runDelayedJobs() {
      await sql`
        select graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs), run_at => now()
        )
      `.execute(server.context.db);
      await server.runJobs();
    },

    async close() {
      await server.close();
      await appStore.close();
      await googlePlay.close();
    },
  };
};
