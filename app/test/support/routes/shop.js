import { derivePerks } from '@amikina/rules/perks';
import { TEST_START_TIME } from '../builders';

export const shopRoutes = {
  /** `productsByTransactionId` is what the store would tell the server. */
  createState: () => ({ productsByTransactionId: {} }),

  routes: {
    'POST /entitlements': ({ state, body }) => {
      const product = state.productsByTransactionId[body.storeTransactionId];
      const items = [
        ...state.me.entitlements.filter(owned => owned.product !== product),
        {
          product,
          platform: body.platform,
          purchasedAt: TEST_START_TIME.toISOString(),
        },
      ];
      const perks = derivePerks(items.map(item => item.product));
      state.me = { ...state.me, entitlements: items, perks };
      return { items, nextCursor: null, perks };
    },
  },

  socketHandlers: {},
};
