import { defineObject, defineString } from '@amikina/rules/fields';
import { purchaseClaimSchema } from '@amikina/rules/purchases';
import { ACCESS_ACCOUNT, ACCESS_OPEN } from '../../access/viewer.js';
import {
  describeObject,
  describePage,
  NO_CONTENT,
} from '../../http/replySchemas.js';
import { applyAppStoreNotification, claimPurchase } from './actions.js';
import { entitlementReply, perksReply } from './replies.js';

// Each claim can cost a request from the stores' quotas.
export const CLAIM_RATE_LIMIT = {
  name: 'purchase-claims',
  maxCount: 60,
  windowSeconds: 600,
};

const SIGNED_PAYLOAD_MESSAGE = 'signedPayload must be a compact JWS.';

const notificationSchema = defineObject({
  signedPayload: defineString(SIGNED_PAYLOAD_MESSAGE, text =>
    text.trim(),
  ).required(SIGNED_PAYLOAD_MESSAGE),
});

const entitlementsReply = describeObject({
  ...describePage(entitlementReply).properties,
  perks: perksReply,
});

export const purchaseRoutes = async (app, { context }) => {
  app.post('/entitlements', {
    // A paid purchase is granted to unverified and suspended members too.
    config: { access: ACCESS_ACCOUNT, rateLimit: CLAIM_RATE_LIMIT },
    schema: {
      summary: 'Verify a store purchase and list her entitlements',
      body: purchaseClaimSchema,
      response: { 200: entitlementsReply },
    },
    handler: ({ viewer, body }) => claimPurchase(context, viewer.id, body),
  });

  app.post('/app-store/notifications', {
    config: { access: ACCESS_OPEN },
    schema: {
      summary: 'Receive a signed App Store Server Notification (version 2)',
      body: notificationSchema,
      response: NO_CONTENT,
    },
    handler: async ({ body }, reply) => {
      await applyAppStoreNotification(context, body.signedPayload);
      reply.code(204);
    },
  });
};
