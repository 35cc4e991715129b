import {
  BOOLEAN,
  describeObject,
  INSTANT,
  STRING,
} from '../../http/replySchemas.js';

export const entitlementReply = describeObject({
  product: STRING,
  platform: STRING,
  purchasedAt: INSTANT,
});

export const perksReply = describeObject({
  showAds: BOOLEAN,
  hasUnlimitedCheers: BOOLEAN,
  seesCheerSenders: BOOLEAN,
  canChooseRadius: BOOLEAN,
});
